from datetime import timedelta

import structlog

from ansero.core.context import AppContext
from ansero.core.enums import Channel
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.connections.queries import select_active_connections
from ansero.features.templates.sync import SYNC_TEMPLATES, sync_templates

logger = structlog.get_logger()


async def sync_all_templates(context: AppContext) -> None:
    """Catches the changes whose webhook was missed."""
    async with open_transaction(context) as session:
        connections = await session.scalars(select_active_connections(Channel.WHATSAPP_OFFICIAL))
        connection_ids = [connection.id for connection in connections]
    for connection_id in connection_ids:
        try:
            await sync_templates(context, connection_id)
        except Exception:
            logger.exception("template_sync_failed", connection_id=str(connection_id))


async def retry_template_syncs(context: AppContext) -> None:
    await run_due_jobs(context, [SYNC_TEMPLATES])


PERIODIC_TASKS = [
    PeriodicTask(sync_all_templates, timedelta(hours=1)),
    PeriodicTask(retry_template_syncs, timedelta(seconds=30)),
]
