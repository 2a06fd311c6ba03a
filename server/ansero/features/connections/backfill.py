"""The gateway retries webhooks from memory only, so messages are fetched after downtime."""

from datetime import timedelta
from uuid import UUID

import httpx

from ansero.core.context import AppContext
from ansero.core.enums import ConnectionStatus
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_gateway_adapter
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.features.inbound.service import apply_or_store_event
from ansero.models.connections import Connection

GATEWAY_CHECK_INTERVAL = timedelta(minutes=1)
MIN_DOWNTIME = 1.5 * GATEWAY_CHECK_INTERVAL
# Covers clock skew and the webhooks that were in flight when the downtime began.
BACKFILL_OVERLAP = timedelta(minutes=2)
API_CHECK_TIMEOUT_SECONDS = 5


async def backfill_after_downtime(context: AppContext, connection_id: UUID) -> None:
    started_at = context.clock()
    async with open_transaction(context) as session:
        connection = await session.get_one(Connection, connection_id)
    if connection.status != ConnectionStatus.CONNECTED:
        return
    backfilled_until = connection.backfilled_until or connection.created_at
    if started_at - backfilled_until > MIN_DOWNTIME or not await _is_api_available(context):
        chats = create_gateway_adapter(context, connection).chats
        async for events in chats.fetch_message_pages(backfilled_until - BACKFILL_OVERLAP):
            for event in events:
                await apply_or_store_event(context, connection_id, event)
    async with open_transaction(context) as session:
        connection = await lock_connection_unscoped(session, connection_id)
        connection.backfilled_until = started_at


async def _is_api_available(context: AppContext) -> bool:
    """The worker can keep running while the API, which receives the webhooks, is down."""
    url = f"{context.settings.public_url}/health"
    try:
        return (await context.http_client.get(url, timeout=API_CHECK_TIMEOUT_SECONDS)).is_success
    except httpx.HTTPError:
        return False
