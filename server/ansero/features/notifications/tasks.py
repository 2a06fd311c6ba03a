from datetime import timedelta

from sqlalchemy import delete

from ansero.core.context import AppContext
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.notifications.dispatch import dispatch_notifications
from ansero.models.notifications import Notification


async def prune_notifications(context: AppContext) -> None:
    """A sent row stays until its lease ends, because the sockets' feeds load it after commit."""
    statement = delete(Notification).where(
        ~Notification.is_pending, Notification.next_attempt_at < context.clock()
    )
    async with open_transaction(context) as session:
        await session.execute(statement.execution_options(synchronize_session=False))


PERIODIC_TASKS = [
    PeriodicTask(dispatch_notifications, timedelta(seconds=3)),
    PeriodicTask(prune_notifications, timedelta(minutes=1)),
]
