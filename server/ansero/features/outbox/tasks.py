from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from ansero.core.context import AppContext
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction, run_after_commit
from ansero.features.outbox.actions import SEND_EDIT, SEND_REACTION, SEND_READ_RECEIPT
from ansero.features.outbox.dispatch import IS_IN_OUTBOX, dispatch_conversation
from ansero.models.messages import Message

MAX_CONVERSATIONS_PER_SWEEP = 100


async def sweep_outbox(context: AppContext) -> None:
    """Dispatch conversations whose oldest message awaits a retry or has outlived its lease."""
    oldest_messages = (
        select(Message.conversation_id, Message.next_attempt_at)
        .where(IS_IN_OUTBOX)
        .ext(distinct_on(Message.conversation_id))
        .order_by(Message.conversation_id, Message.sequence_number)
        .subquery()
    )
    statement = (
        select(oldest_messages.c.conversation_id)
        .where(oldest_messages.c.next_attempt_at <= context.clock())
        .order_by(oldest_messages.c.next_attempt_at)
        .limit(MAX_CONVERSATIONS_PER_SWEEP)
    )
    async with open_transaction(context) as session:
        for conversation_id in await session.scalars(statement):
            run_after_commit(session, dispatch_conversation, conversation_id)


async def retry_channel_actions(context: AppContext) -> None:
    await run_due_jobs(context, [SEND_EDIT, SEND_REACTION, SEND_READ_RECEIPT])


PERIODIC_TASKS = [
    PeriodicTask(sweep_outbox, timedelta(seconds=2)),
    PeriodicTask(retry_channel_actions, timedelta(seconds=3)),
]
