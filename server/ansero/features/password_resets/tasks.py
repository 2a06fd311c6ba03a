from datetime import timedelta

from ansero.core.context import AppContext
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.features.password_resets.mail import SEND_LINK_MAIL


async def retry_link_mails(context: AppContext) -> None:
    await run_due_jobs(context, [SEND_LINK_MAIL])


PERIODIC_TASKS = [PeriodicTask(retry_link_mails, timedelta(seconds=10))]
