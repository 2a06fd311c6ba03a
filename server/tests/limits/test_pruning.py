from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from ansero.features.auth.sessions import SESSION_LIFETIME
from ansero.features.password_resets.links import INVITATION_LIFETIME
from ansero.features.retention import tasks
from ansero.models.changes import ChangeLogEntry
from ansero.models.jobs import InboundEvent
from ansero.models.requests import IdempotencyKey
from ansero.models.users import PasswordLink, UserSession
from tests.support.api import get_sync_cursor, list_changes
from tests.support.factories import save_record


@pytest.fixture
def count_rows_around(context, session, clock):
    """Prune when retention has just passed and a second later. Return both row counts."""

    async def count_rows_around(retention, condition):
        row_counts = []
        for duration in (retention, timedelta(seconds=1)):
            clock.advance_time(seconds=duration.total_seconds())
            await tasks.prune_expired_rows(context)
            row_counts.append(await session.scalar(select(func.count()).where(condition)))
        return row_counts

    return count_rows_around


async def test_change_log_keeps_only_the_entry_of_current_cursors(
    count_rows_around, agent_client, session, company, now
):
    is_company_entry = ChangeLogEntry.company_id == company.id
    await agent_client.patch("/me", json={"name": "Bea"})
    await session.execute(update(ChangeLogEntry).where(is_company_entry).values(created_at=now))
    cursor = await get_sync_cursor(agent_client)

    count_before, count_after = await count_rows_around(
        tasks.CHANGE_LOG_RETENTION, is_company_entry
    )

    assert count_before > count_after == 1
    assert await list_changes(agent_client, cursor) == []


async def test_processed_webhook_event_is_deleted_at_once(whatsapp, session):
    await whatsapp.post_text("Hello")

    assert await session.scalar(select(func.count(InboundEvent.id))) == 0


async def test_receipt_for_unknown_message_is_pruned(count_rows_around, whatsapp, connection):
    await whatsapp.post_status("wamid.unknown", "read")

    is_retained = InboundEvent.connection_id == connection.id
    assert await count_rows_around(tasks.RETAINED_UPDATE_RETENTION, is_retained) == [1, 0]


async def test_unprocessed_message_is_never_pruned(count_rows_around, session, connection, now):
    event = InboundEvent(
        connection_id=connection.id, payload={}, next_attempt_at=now, received_at=now
    )
    await save_record(session, event)

    assert await count_rows_around(timedelta(days=365), InboundEvent.id == event.id) == [1, 1]


async def test_idempotency_key_is_pruned(count_rows_around, agent_client, agent):
    await agent_client.patch("/me", json={"name": "Bea"}, headers={"Idempotency-Key": "rename"})

    is_own_key = IdempotencyKey.user_id == agent.id
    assert await count_rows_around(tasks.IDEMPOTENCY_KEY_RETENTION, is_own_key) == [1, 0]


async def test_expired_session_is_pruned(count_rows_around, create_token, agent):
    await create_token(agent)

    assert await count_rows_around(SESSION_LIFETIME, UserSession.user_id == agent.id) == [1, 0]


async def test_expired_password_link_is_pruned(count_rows_around, admin_client, agent):
    await admin_client.post(f"/users/{agent.id}/password-links", json={})

    assert await count_rows_around(INVITATION_LIFETIME, PasswordLink.user_id == agent.id) == [1, 0]
