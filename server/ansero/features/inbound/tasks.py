from datetime import timedelta

from sqlalchemy import select

from ansero.core.backoff import get_retry_delay
from ansero.core.context import AppContext
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.inbound.profiles import FETCH_PROFILE
from ansero.features.inbound.service import apply_stored_events
from ansero.models.jobs import InboundEvent

RETRY_BATCH_SIZE = 500


async def retry_inbound_events(context: AppContext) -> None:
    now = context.clock()
    statement = (
        select(InboundEvent)
        .where(InboundEvent.next_attempt_at <= now)
        .order_by(InboundEvent.id)
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with open_transaction(context) as session:
        events = list(await session.scalars(statement))
        for event in events:
            event.attempt_count += 1
            event.next_attempt_at = now + get_retry_delay(event.attempt_count)
    await apply_stored_events(context, [event.id for event in events])


async def retry_profile_fetches(context: AppContext) -> None:
    await run_due_jobs(context, [FETCH_PROFILE])


PERIODIC_TASKS = [
    PeriodicTask(retry_inbound_events, timedelta(seconds=3)),
    PeriodicTask(retry_profile_fetches, timedelta(seconds=15)),
]
