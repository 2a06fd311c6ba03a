from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.adapter import AccountState
from ansero.core.context import AppContext
from ansero.core.enums import ConnectionStatus, EventType
from ansero.core.transactions import open_transaction
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.features.notifications.triggers import notify_broken_connection
from ansero.models.connections import Connection
from ansero.realtime.change_log import record_change

# Updating the row for every event would serialize a connection's webhooks.
LAST_EVENT_RESOLUTION = timedelta(seconds=30)
BROKEN_STATUSES = {ConnectionStatus.ERROR, ConnectionStatus.DISCONNECTED}


def set_connection_status(
    session: AsyncSession, connection: Connection, status: ConnectionStatus, error: str | None
) -> None:
    if (connection.status, connection.error) != (status, error):
        was_broken = connection.status in BROKEN_STATUSES
        connection.status = status
        connection.error = error
        record_change(session, EventType.CONNECTION_STATUS, connection)
        if status in BROKEN_STATUSES and not was_broken:
            notify_broken_connection(session, connection)


async def record_event_time(context: AppContext, connection: Connection) -> None:
    now = context.clock()
    if connection.last_event_at and now - connection.last_event_at <= LAST_EVENT_RESOLUTION:
        return
    async with open_transaction(context) as session:
        connection = await lock_connection_unscoped(session, connection.id)
        connection.last_event_at = now
        record_change(session, EventType.CONNECTION_STATUS, connection)


def apply_account_state(session: AsyncSession, connection: Connection, state: AccountState) -> None:
    if state.handle not in (None, connection.handle):
        connection.handle = state.handle
        record_change(session, EventType.CONNECTION_STATUS, connection)
    set_connection_status(session, connection, state.status, state.error)
