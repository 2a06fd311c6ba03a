from ansero.channels.adapter import AccountState
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.health import HealthCheckable
from ansero.core.context import AppContext
from ansero.core.enums import Channel, ConnectionStatus
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.features.connections.status import apply_account_state
from ansero.models.connections import Connection


async def check_connection(context: AppContext, snapshot: Connection) -> None:
    state = await _fetch_state(context, snapshot)
    if state is None:
        return
    async with open_transaction(context) as session:
        connection = await lock_connection_unscoped(session, snapshot.id)
        if _has_changed(connection, snapshot):
            return
        if _can_apply_state(connection, state):
            apply_account_state(session, connection, state)
        connection.health_check_error = state.error


async def _fetch_state(context: AppContext, connection: Connection) -> AccountState | None:
    """Return None when the check says nothing about the account, as after a rate limit."""
    adapter = create_adapter(context, connection)
    try:
        return await adapter.check_account() if isinstance(adapter, HealthCheckable) else None
    except ChannelError as error:
        if error.failure.kind != FailureKind.CONNECTION:
            return None
        return AccountState(ConnectionStatus.ERROR, error=error.failure.reason)


def _has_changed(connection: Connection, snapshot: Connection) -> bool:
    return (
        connection.archived_at is not None
        or connection.status != snapshot.status
        or connection.encrypted_credentials != snapshot.encrypted_credentials
    )


def _can_apply_state(connection: Connection, state: AccountState) -> bool:
    """An error from an event is more specific, and a blocked Meta account still passes checks."""
    is_error_from_event = (
        connection.status == ConnectionStatus.ERROR
        and connection.error != connection.health_check_error
    )
    has_session_recovered = (
        connection.channel == Channel.WHATSAPP_DIRECT and state.status != ConnectionStatus.ERROR
    )
    return not is_error_from_event or has_session_recovered
