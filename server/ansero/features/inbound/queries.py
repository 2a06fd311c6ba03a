from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import NewMessage
from ansero.features.messages.queries import find_message
from ansero.models.conversations import Conversation
from ansero.models.messages import Message


def build_external_id_condition(
    connection_id: UUID | ColumnElement[UUID], external_id: str | ColumnElement[str]
) -> ColumnElement[bool]:
    return (Message.connection_id == connection_id) & (Message.external_id == external_id)


SELECT_IS_STORED = select(
    exists().where(
        build_external_id_condition(bindparam("connection_id"), bindparam("external_id"))
    )
)


async def is_message_stored(session: AsyncSession, connection_id: UUID, external_id: str) -> bool:
    parameters = {"connection_id": connection_id, "external_id": external_id}
    return bool(await session.scalar(SELECT_IS_STORED, parameters))


async def find_quoted_message(
    session: AsyncSession, conversation: Conversation, event: NewMessage
) -> Message | None:
    if event.reply_to_external_id is None:
        return None
    is_quoted = build_external_id_condition(conversation.connection_id, event.reply_to_external_id)
    return await find_message(session, conversation, is_quoted)
