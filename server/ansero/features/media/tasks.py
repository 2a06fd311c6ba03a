from datetime import timedelta

from ansero.core.context import AppContext
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.features.media.erasure import erase_abandoned_media
from ansero.features.media.inbound import DOWNLOAD_MEDIA


async def download_pending_media(context: AppContext) -> None:
    await run_due_jobs(context, [DOWNLOAD_MEDIA])


PERIODIC_TASKS = [
    PeriodicTask(download_pending_media, timedelta(seconds=1)),
    PeriodicTask(erase_abandoned_media, timedelta(hours=1)),
]
