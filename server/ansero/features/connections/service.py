from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.adapter import AccountState
from ansero.channels.errors import ChannelError
from ansero.core.context import AppContext
from ansero.core.encryption import encrypt_credentials
from ansero.core.enums import EventType
from ansero.core.queries import get_record, select_records
from ansero.core.transactions import flush_unique, open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.connections.errors import ChannelRejectedError, DuplicateConnectionError
from ansero.features.connections.schemas import ConnectionCreate
from ansero.models.companies import Queue
from ansero.models.connections import Connection
from ansero.realtime.change_log import record_change


async def list_connections(session: AsyncSession, company_id: UUID) -> Sequence[Connection]:
    statement = select_records(Connection, company_id).order_by(Connection.created_at)
    return (await session.scalars(statement)).all()


async def create_connection(
    context: AppContext, company_id: UUID, request: ConnectionCreate
) -> Connection:
    """The channel checks the credentials between two transactions, not inside one."""
    if request.default_queue_id:
        async with open_transaction(context) as session:
            await get_record(session, Queue, company_id, request.default_queue_id)
    connection = Connection(
        id=uuid4(),
        company_id=company_id,
        channel=request.channel,
        label=request.label,
        external_id=request.external_id,
        business_account_id=request.credentials.get("business_account_id"),
        default_queue_id=request.default_queue_id,
        encrypted_credentials=encrypt_credentials(context.settings, request.credentials),
        created_at=context.clock(),
    )
    state = await _connect_account(context, connection)
    connection.status = state.status
    connection.handle = state.handle
    async with open_transaction(context) as session:
        session.add(connection)
        record_change(session, EventType.CONNECTION_STATUS, connection)
        detail = f"{request.channel} account {request.external_id} is already connected"
        await flush_unique(session, DuplicateConnectionError(detail))
    return connection


async def _connect_account(context: AppContext, connection: Connection) -> AccountState:
    try:
        return await create_adapter(context, connection).connect_account()
    except ChannelError as error:
        reason = error.failure.reason
        raise ChannelRejectedError(
            f"channel refused the account: {reason}", reason=reason
        ) from error
