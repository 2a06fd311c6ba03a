from datetime import timedelta

from sqlalchemy import delete

from ansero.core.context import AppContext
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.password_resets.mail import SEND_LINK_MAIL
from ansero.models.users import PasswordLink


async def retry_link_mails(context: AppContext) -> None:
    await run_due_jobs(context, [SEND_LINK_MAIL])


async def prune_expired_links(context: AppContext) -> None:
    async with open_transaction(context) as session:
        await session.execute(delete(PasswordLink).where(PasswordLink.expires_at < context.clock()))


PERIODIC_TASKS = [
    PeriodicTask(retry_link_mails, timedelta(seconds=10)),
    PeriodicTask(prune_expired_links, timedelta(hours=1)),
]
