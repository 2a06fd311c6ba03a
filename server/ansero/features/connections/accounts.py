"""The channel checks an account's credentials between two transactions, not inside one."""

import secrets
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.adapter import AccountState
from ansero.core.context import AppContext
from ansero.core.encryption import decrypt_credentials, encrypt_credentials
from ansero.core.enums import Channel, EventType
from ansero.core.queries import get_record, lock_record
from ansero.core.transactions import flush_unique, open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.connections.errors import DuplicateConnectionError, translate_channel_errors
from ansero.features.connections.queries import select_active_connections
from ansero.features.connections.schemas import ConnectionCreate, Credentials
from ansero.features.connections.status import apply_account_state
from ansero.features.templates.sync import enqueue_template_sync
from ansero.models.companies import Queue
from ansero.models.connections import Connection
from ansero.realtime.change_log import record_change


async def create_connection(
    context: AppContext, company_id: UUID, request: ConnectionCreate
) -> Connection:
    connection = _build_connection(context, company_id, request)
    duplicate_error = DuplicateConnectionError(
        f"{connection.channel} account {connection.external_id} is already connected"
    )
    async with open_transaction(context) as session:
        if request.default_queue_id:
            await get_record(session, Queue, company_id, request.default_queue_id)
        if await _is_duplicate(session, connection):
            raise duplicate_error
    state = await _connect_account(context, connection)
    connection.status, connection.handle, connection.error = state.status, state.handle, state.error
    async with open_transaction(context) as session:
        if request.default_queue_id:
            await lock_record(session, Queue, company_id, request.default_queue_id)
        session.add(connection)
        record_change(session, EventType.CONNECTION_STATUS, connection)
        await flush_unique(session, duplicate_error)
        enqueue_template_sync(session, connection, context.clock())
    return connection


async def reconnect_account(
    context: AppContext, company_id: UUID, connection_id: UUID, new_credentials: Credentials
) -> Connection:
    """The stored credentials are replaced only after the channel has accepted the new ones."""
    async with open_transaction(context) as session:
        candidate = await get_record(session, Connection, company_id, connection_id)
    credentials = decrypt_credentials(context.settings, candidate.encrypted_credentials)
    credentials |= new_credentials.model_dump(exclude_none=True)
    set_credentials(context, candidate, credentials)
    state = await _connect_account(context, candidate)
    async with open_transaction(context) as session:
        connection = await lock_record(session, Connection, company_id, connection_id)
        set_credentials(context, connection, credentials)
        apply_account_state(session, connection, state)
        enqueue_template_sync(session, connection, context.clock())
        record_change(session, EventType.CONNECTION_STATUS, connection)
    return connection


def set_credentials(
    context: AppContext, connection: Connection, credentials: dict[str, str]
) -> None:
    connection.encrypted_credentials = encrypt_credentials(context.settings, credentials)
    connection.credentials_updated_at = context.clock()
    # Webhooks are routed by this id, and only this channel verifies that the account owns it.
    if connection.channel == Channel.WHATSAPP_OFFICIAL:
        connection.business_account_id = credentials["business_account_id"]


def _build_connection(
    context: AppContext, company_id: UUID, request: ConnectionCreate
) -> Connection:
    connection_id = uuid4()
    connection = Connection(
        **request.model_dump(exclude={"external_id", "credentials"}),
        id=connection_id,
        company_id=company_id,
        external_id=request.external_id or str(connection_id),
        created_at=context.clock(),
    )
    credentials = request.credentials.model_dump(exclude_none=True)
    if request.channel == Channel.WHATSAPP_DIRECT:
        credentials.setdefault("webhook_key", secrets.token_urlsafe())
    set_credentials(context, connection, credentials)
    return connection


async def _is_duplicate(session: AsyncSession, connection: Connection) -> bool:
    statement = select_active_connections(connection.channel)
    is_same_account = Connection.external_id == connection.external_id
    return await session.scalar(statement.where(is_same_account)) is not None


async def _connect_account(context: AppContext, connection: Connection) -> AccountState:
    with translate_channel_errors():
        return await create_adapter(context, connection).connect_account()
