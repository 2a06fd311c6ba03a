from datetime import timedelta

from sqlalchemy import delete, select, text

from ansero.core.context import AppContext
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.auth.sessions import SESSION_LIFETIME
from ansero.models.changes import ChangeLogEntry, CompanyCounter
from ansero.models.jobs import InboundEvent
from ansero.models.requests import IdempotencyKey, RateLimitCounter
from ansero.models.users import PasswordLink, UserSession

CHANGE_LOG_RETENTION = timedelta(days=7)
# WhatsApp retries a message for 7 days, so an update's target can arrive that late.
RETAINED_UPDATE_RETENTION = timedelta(days=7)
# A phone keeps its queue after its session has expired.
IDEMPOTENCY_KEY_RETENTION = 3 * SESSION_LIFETIME


async def prune_expired_rows(context: AppContext) -> None:
    now = context.clock()
    last_sequence_number = (
        select(CompanyCounter.last_sequence_number)
        .where(CompanyCounter.company_id == ChangeLogEntry.company_id)
        .scalar_subquery()
    )
    statements = [
        # A company's latest entry stays, because current cursors point at it.
        delete(ChangeLogEntry).where(
            ChangeLogEntry.created_at < now - CHANGE_LOG_RETENTION,
            ChangeLogEntry.sequence_number < last_sequence_number,
        ),
        delete(InboundEvent).where(
            InboundEvent.target_external_id.is_not(None),
            InboundEvent.received_at < now - RETAINED_UPDATE_RETENTION,
        ),
        delete(IdempotencyKey).where(IdempotencyKey.created_at < now - IDEMPOTENCY_KEY_RETENTION),
        delete(PasswordLink).where(PasswordLink.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_LIFETIME),
    ]
    for statement in statements:
        async with open_transaction(context) as session:
            await session.execute(statement.execution_options(synchronize_session=False))


async def prune_broker_messages(context: AppContext) -> None:
    """Celery's PostgreSQL transport marks a message as consumed and never deletes it."""
    if context.settings.broker_url is None:
        async with open_transaction(context) as session:
            await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


PERIODIC_TASKS = [
    PeriodicTask(prune_expired_rows, timedelta(minutes=30)),
    PeriodicTask(prune_broker_messages, timedelta(minutes=1)),
]
