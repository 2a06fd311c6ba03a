import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

import structlog
from sqlalchemy import Select, func

from ansero.channels.meta.subscriptions import META_CHANNELS
from ansero.core.context import AppContext
from ansero.core.enums import Channel
from ansero.core.jobs import run_due_jobs
from ansero.core.periodic import PeriodicTask
from ansero.core.transactions import open_transaction
from ansero.features.connections.backfill import GATEWAY_CHECK_INTERVAL, backfill_after_downtime
from ansero.features.connections.health import check_connection
from ansero.features.connections.pairing import UNLINK_PHONE
from ansero.features.connections.queries import select_active_connections
from ansero.features.connections.renewal import renew_instagram_token
from ansero.models.connections import Connection

logger = structlog.get_logger()

MAX_CONCURRENT_CALL_COUNT = 8
# Instagram refuses to renew a token that is under 24 hours old.
MIN_TOKEN_AGE = timedelta(hours=25)

ConnectionTask = Callable[[AppContext, Connection], Awaitable[None]]


async def check_meta_connections(context: AppContext) -> None:
    await _run_for_connections(context, select_active_connections(*META_CHANNELS), check_connection)


async def check_gateway_connections(context: AppContext) -> None:
    statement = select_active_connections(Channel.WHATSAPP_DIRECT)
    await _run_for_connections(context, statement, _check_gateway_connection)


async def renew_instagram_tokens(context: AppContext) -> None:
    updated_at = func.coalesce(Connection.credentials_updated_at, Connection.created_at)
    statement = select_active_connections(Channel.INSTAGRAM).where(
        updated_at < context.clock() - MIN_TOKEN_AGE
    )
    await _run_for_connections(context, statement, renew_instagram_token)


async def retry_phone_unlinking(context: AppContext) -> None:
    await run_due_jobs(context, [UNLINK_PHONE])


async def _check_gateway_connection(context: AppContext, connection: Connection) -> None:
    await check_connection(context, connection)
    await backfill_after_downtime(context, connection.id)


async def _run_for_connections(
    context: AppContext, statement: Select[Connection], task: ConnectionTask
) -> None:
    async with open_transaction(context) as session:
        connections = (await session.scalars(statement)).all()
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_CALL_COUNT)

    async def run_task(connection: Connection) -> None:
        async with semaphore:
            try:
                await task(context, connection)
            except Exception:
                logger.exception("connection_task_failed", connection_id=str(connection.id))

    await asyncio.gather(*map(run_task, connections))


PERIODIC_TASKS = [
    PeriodicTask(check_meta_connections, timedelta(minutes=5)),
    PeriodicTask(check_gateway_connections, GATEWAY_CHECK_INTERVAL),
    PeriodicTask(renew_instagram_tokens, timedelta(hours=1)),
    PeriodicTask(retry_phone_unlinking, timedelta(minutes=1)),
]
