"""Channel events are stored first and applied afterwards, each in its own transaction."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.adapter import AccountState
from ansero.channels.events import (
    ChannelEvent,
    ConnectionChanged,
    IdentityChanged,
    MessageEchoed,
    MessageReceived,
    MessageUpdate,
    TemplatesChanged,
    WatermarkReached,
)
from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.features.connections.status import apply_account_state, record_event_time
from ansero.features.inbound.echoes import apply_echo
from ansero.features.inbound.identity_changes import apply_identity_change
from ansero.features.inbound.messages import store_inbound_message
from ansero.features.inbound.updates import EVENT_ADAPTER, TargetNotStoredError, apply_update
from ansero.features.inbound.watermarks import apply_watermark
from ansero.features.templates.sync import enqueue_template_sync
from ansero.models.connections import Connection
from ansero.models.jobs import InboundEvent

logger = structlog.get_logger()

# The worker takes over an event that the API process has not applied within this time.
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RESPONSE_DELAY_SECONDS = 2
MAX_CONFLICT_RETRY_COUNT = 3

# Deleting the row claims the event. A rollback restores it for the worker.
CLAIM_EVENT = (
    delete(InboundEvent)
    .where(InboundEvent.id == bindparam("event_id"))
    .returning(InboundEvent.connection_id, InboundEvent.payload)
    .execution_options(synchronize_session=False)
)


async def store_events(
    session: AsyncSession, connection: Connection, events: Sequence[ChannelEvent], now: datetime
) -> list[int]:
    rows = [
        InboundEvent(
            connection_id=connection.id,
            payload=event.model_dump(mode="json"),
            target_external_id=event.target_external_id
            if isinstance(event, MessageUpdate)
            else None,
            next_attempt_at=now + FIRST_RETRY_DELAY,
            received_at=now,
        )
        for event in events
    ]
    session.add_all(rows)
    record_event_time(session, connection, now)
    await session.flush()
    return [row.id for row in rows]


async def commit_events(
    context: AppContext, connection_id: UUID, events: Sequence[ChannelEvent]
) -> list[int]:
    async with open_transaction(context) as session:
        connection = await session.get_one(Connection, connection_id)
        return await store_events(session, connection, events, context.clock())


async def process_events_with_timeout(context: AppContext, event_ids: Sequence[int]) -> None:
    """Waiting keeps consecutive webhooks in order. A large batch continues after the response."""
    task = context.background.start_task(process_events(context, event_ids))
    await asyncio.wait([task], timeout=MAX_RESPONSE_DELAY_SECONDS)


async def process_events(context: AppContext, event_ids: Sequence[int]) -> None:
    for event_id in event_ids:
        try:
            await _process_event(context, event_id, MAX_CONFLICT_RETRY_COUNT)
        except TargetNotStoredError:
            continue
        except Exception:
            logger.exception("inbound_event_failed", event_id=event_id)


async def _process_event(context: AppContext, event_id: int, retry_count: int) -> None:
    try:
        async with open_transaction(context) as session:
            if row := (await session.execute(CLAIM_EVENT, {"event_id": event_id})).one_or_none():
                event = EVENT_ADAPTER.validate_python(row.payload)
                await apply_event(session, row.connection_id, event, context.clock())
    except IntegrityError:
        # A concurrent event has created the same contact or message, which a new attempt finds.
        if retry_count == 0:
            raise
        await _process_event(context, event_id, retry_count - 1)


async def apply_event(
    session: AsyncSession, connection_id: UUID, event: ChannelEvent, now: datetime
) -> None:
    match event:
        case MessageReceived():
            await store_inbound_message(session, connection_id, event, now)
        case MessageEchoed():
            await apply_echo(session, connection_id, event, now)
        case IdentityChanged():
            await apply_identity_change(session, connection_id, event, now)
        case WatermarkReached():
            await apply_watermark(session, connection_id, event, now)
        case MessageUpdate():
            await apply_update(session, connection_id, event, now)
        case TemplatesChanged():
            enqueue_template_sync(session, await session.get_one(Connection, connection_id), now)
        case ConnectionChanged():
            connection = await lock_connection_unscoped(session, connection_id)
            state = AccountState(event.status, event.handle, event.error)
            apply_account_state(session, connection, state)
