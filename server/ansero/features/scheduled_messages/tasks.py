from datetime import timedelta

from sqlalchemy import select

from ansero.core.context import AppContext
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.messages.queries import lock_message_unscoped
from ansero.features.messages.sending import add_to_outbox
from ansero.features.scheduled_messages.queries import IS_SCHEDULED, SEND_ORDER
from ansero.models.messages import Message


async def release_due_messages(context: AppContext) -> None:
    """Move due messages to the outbox, which checks the reply window and sends them."""
    is_due = IS_SCHEDULED & (Message.scheduled_for <= context.clock())
    statement = select(Message.id).where(is_due).order_by(*SEND_ORDER)
    async with open_transaction(context) as session:
        message_ids = list(await session.scalars(statement))
    for message_id in message_ids:
        async with open_transaction(context) as session:
            # A cancellation, a new time or another worker may have come first, so is_due is
            # checked again under the lock.
            if message := await lock_message_unscoped(session, (Message.id == message_id) & is_due):
                add_to_outbox(session, message, context.clock())


PERIODIC_TASKS = [PeriodicTask(release_due_messages, timedelta(seconds=1))]
