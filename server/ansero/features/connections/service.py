from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.meta.subscriptions import WEBHOOK_FIELDS
from ansero.core.enums import Channel, EventType
from ansero.core.jobs import enqueue_job
from ansero.core.queries import lock_record, select_records
from ansero.core.settings import Settings
from ansero.features.connections.pairing import UNLINK_PHONE
from ansero.features.connections.schemas import ConnectionSetupRead, ConnectionUpdate
from ansero.features.webhooks.meta import get_verify_token
from ansero.models.companies import Queue
from ansero.models.connections import Connection
from ansero.realtime.change_log import record_change, record_removal


async def list_connections(session: AsyncSession, company_id: UUID) -> Sequence[Connection]:
    statement = select_records(Connection, company_id)
    return (await session.scalars(statement.order_by(Connection.created_at, Connection.id))).all()


def get_setup(settings: Settings) -> ConnectionSetupRead:
    return ConnectionSetupRead(
        meta_callback_url=f"{settings.public_url}/webhooks/meta",
        meta_verify_token=get_verify_token(settings),
        meta_webhook_fields=WEBHOOK_FIELDS,
        widget_url=f"{settings.public_url}/webchat/widget.js",
    )


async def update_connection(
    session: AsyncSession, company_id: UUID, connection_id: UUID, request: ConnectionUpdate
) -> Connection:
    if request.default_queue_id:
        await lock_record(session, Queue, company_id, request.default_queue_id)
    connection = await lock_record(session, Connection, company_id, connection_id)
    for name, value in request.model_dump(exclude_unset=True).items():
        if value is not None or name == "default_queue_id":
            setattr(connection, name, value)
    record_change(session, EventType.CONNECTION_STATUS, connection)
    await session.flush()
    return connection


async def archive_connection(
    session: AsyncSession, company_id: UUID, connection_id: UUID, now: datetime
) -> None:
    connection = await lock_record(session, Connection, company_id, connection_id)
    connection.archived_at = now
    record_removal(session, EventType.CONNECTION_STATUS, connection)
    if connection.channel == Channel.WHATSAPP_DIRECT:
        enqueue_job(session, UNLINK_PHONE, connection.id, now)
