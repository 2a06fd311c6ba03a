"""Sends pending notifications in batches: once to the sockets, with retries to the relay."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, literal, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.backoff import get_retry_delay
from ansero.core.context import AppContext
from ansero.core.enums import EventType
from ansero.core.transactions import open_transaction
from ansero.features.notifications.pushes import build_pushes
from ansero.features.notifications.queries import SELECT_NOTIFICATIONS
from ansero.integrations.push import Push, PushError, PushSender
from ansero.models.notifications import DeviceToken, Notification
from ansero.realtime.change_log import Change, add_change

logger = structlog.get_logger()

BATCH_SIZE = 200
BATCH_INTERVAL_SECONDS = 0.25
LEASE_DURATION = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 8

IS_DUE = or_(
    Notification.next_attempt_at.is_(None), Notification.next_attempt_at <= bindparam("now")
)
LOCK_DUE_ROWS = (
    SELECT_NOTIFICATIONS.where(Notification.is_pending, IS_DUE)
    .order_by(Notification.created_at)
    .limit(BATCH_SIZE)
    .with_for_update(of=Notification, skip_locked=True)
)


async def dispatch_notifications(context: AppContext) -> None:
    """Concurrent calls share their batches, so a burst costs few statements and relay requests."""
    await context.background.run_coalesced(
        __name__, lambda: _dispatch_batches(context), BATCH_INTERVAL_SECONDS
    )


async def _dispatch_batches(context: AppContext) -> None:
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        row_count = await _dispatch_batch(context)


async def _dispatch_batch(context: AppContext) -> int:
    now = context.clock()
    sender = context.push_sender
    async with open_transaction(context) as session:
        rows = (await session.execute(LOCK_DUE_ROWS, {"now": now})).all()
        if not rows:
            return 0
        pushes = await build_pushes(session, context.settings, rows, now) if sender else []
        await _update_rows(
            session,
            [row.id for row in rows],
            is_pending=bool(pushes),
            attempt_count=Notification.attempt_count + 1,
            next_attempt_at=now + LEASE_DURATION,
        )
        _publish_new_rows(session, rows)
    if sender and pushes:
        # A slow relay must not delay the next batch's socket events.
        context.background.start_task(_send_pushes(context, sender, pushes, rows))
    return len(rows)


def _publish_new_rows(session: AsyncSession, rows: Sequence[Any]) -> None:
    # Locking the companies' change counters in one order prevents deadlocks between processes.
    for row in sorted(rows, key=lambda row: row.company_id):
        if row.attempt_count == 0 and row.user_ids:
            add_change(session, row.company_id, Change(EventType.NOTIFICATION_NEW, row.id))


async def _send_pushes(
    context: AppContext, sender: PushSender, pushes: Sequence[Push], rows: Sequence[Any]
) -> None:
    try:
        invalid_tokens = await sender.send_pushes(pushes)
    except PushError as error:
        logger.warning("push_failed", error=str(error), push_count=len(pushes))
        await _schedule_retries(context, rows)
        return
    async with open_transaction(context) as session:
        await _update_rows(session, [row.id for row in rows], is_pending=False)
        if invalid_tokens:
            await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(invalid_tokens)))


async def _schedule_retries(context: AppContext, rows: Sequence[Any]) -> None:
    ids_by_attempt_count = defaultdict(list)
    for row in rows:
        ids_by_attempt_count[row.attempt_count + 1].append(row.id)
    async with open_transaction(context) as session:
        for attempt_count, notification_ids in ids_by_attempt_count.items():
            await _update_rows(
                session,
                notification_ids,
                is_pending=attempt_count < MAX_ATTEMPT_COUNT,
                next_attempt_at=context.clock() + get_retry_delay(attempt_count),
            )


async def _update_rows(
    session: AsyncSession, notification_ids: Collection[UUID], **values: Any
) -> None:
    # Unlike IN, one array parameter lets batches of every size share a prepared statement.
    is_selected = Notification.id == any_(literal(list(notification_ids), ARRAY(Uuid)))
    statement = update(Notification).where(is_selected).values(values)
    await session.execute(statement.execution_options(synchronize_session=False))
