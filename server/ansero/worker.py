"""Celery only keeps time. The work is rows in PostgreSQL, so a lost broker message loses none."""

import asyncio
from threading import Thread

import structlog
from anyio.from_thread import BlockingPortal, start_blocking_portal
from celery import Celery
from celery.beat import Scheduler, Service

from ansero.broker import get_broker_settings
from ansero.core.context import AppContext, open_context
from ansero.core.logs import configure_logging
from ansero.core.periodic import PeriodicTask
from ansero.core.settings import Settings
from ansero.schedule import PERIODIC_TASKS

logger = structlog.get_logger()


def run_worker(settings: Settings) -> None:
    configure_logging()
    logger.info("worker_started")
    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(open_context(settings)) as context,
    ):
        celery = _create_celery(settings)
        for task in PERIODIC_TASKS:
            _register_task(celery, portal, context, task)
        # The default scheduler writes its state to the working directory.
        beat = Service(celery, scheduler_cls=Scheduler)
        Thread(target=beat.start, name="beat", daemon=True).start()
        celery.Worker(
            pool="solo",
            quiet=True,
            without_gossip=True,
            without_mingle=True,
            without_heartbeat=True,
        ).start()


def _create_celery(settings: Settings) -> Celery:
    celery = Celery()
    celery.conf.update(
        get_broker_settings(settings),
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    return celery


def _register_task(
    celery: Celery, portal: BlockingPortal, context: AppContext, task: PeriodicTask
) -> None:
    """Each task runs in the background on the event loop, so a slow one delays no other."""
    current_run: asyncio.Task[None] | None = None

    def start_unless_running() -> None:
        nonlocal current_run
        if current_run is None or current_run.done():
            current_run = context.background.start_task(task.function(context))

    @celery.task(name=task.name)
    def trigger_task() -> None:
        portal.call(start_unless_running)

    celery.add_periodic_task(task.interval.total_seconds(), trigger_task.s(), name=task.name)
