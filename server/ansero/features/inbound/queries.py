from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, and_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import NewMessage
from ansero.features.messages.queries import find_message
from ansero.models.connections import Connection
from ansero.models.conversations import Conversation
from ansero.models.jobs import InboundEvent
from ansero.models.messages import Message


class StorageState(NamedTuple):
    is_stored: bool
    has_retained_updates: bool


def build_external_id_condition(
    connection_id: UUID | ColumnElement[UUID], external_id: str | ColumnElement[str]
) -> ColumnElement[bool]:
    return (Message.connection_id == connection_id) & (Message.external_id == external_id)


CONNECTION_ID, EXTERNAL_ID = (
    bindparam("connection_id", type_=Uuid),
    bindparam("external_id", type_=Text),
)
IS_RETAINED_UPDATE = and_(
    InboundEvent.connection_id == CONNECTION_ID, InboundEvent.target_external_id == EXTERNAL_ID
)
SELECT_STORAGE_STATE = select(
    exists().where(build_external_id_condition(CONNECTION_ID, EXTERNAL_ID)),
    exists().where(IS_RETAINED_UPDATE),
)

IS_IN_BACKLOG = InboundEvent.target_external_id.is_(None)
# A column for any statement that selects from connections.
HAS_BACKLOG = exists().where(InboundEvent.connection_id == Connection.id, IS_IN_BACKLOG)


async def list_backlog_ids(
    session: AsyncSession, connection_id: UUID, customer_ids: Collection[str]
) -> Sequence[int]:
    statement = (
        select(InboundEvent.id)
        .where(InboundEvent.connection_id == connection_id, IS_IN_BACKLOG)
        .where(InboundEvent.payload["customer"]["external_id"].astext.in_(customer_ids))
        .order_by(InboundEvent.id)
    )
    return (await session.scalars(statement)).all()


async def get_storage_state(
    session: AsyncSession, connection_id: UUID, external_id: str
) -> StorageState:
    parameters = {"connection_id": connection_id, "external_id": external_id}
    return StorageState(*(await session.execute(SELECT_STORAGE_STATE, parameters)).one())


async def is_message_stored(session: AsyncSession, connection_id: UUID, external_id: str) -> bool:
    return (await get_storage_state(session, connection_id, external_id)).is_stored


async def find_quoted_message(
    session: AsyncSession, conversation: Conversation, event: NewMessage
) -> Message | None:
    if event.reply_to_external_id is None:
        return None
    is_quoted = build_external_id_condition(conversation.connection_id, event.reply_to_external_id)
    return await find_message(session, conversation, is_quoted)
