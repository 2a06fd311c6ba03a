from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.errors import NotFoundError
from ansero.core.queries import add_row_lock
from ansero.features.conversations.visibility import (
    IS_VISIBLE_TO_VIEWER,
    build_viewer_parameters,
    build_visibility_condition,
)
from ansero.models.conversations import Conversation
from ansero.models.users import User

SELECT_VISIBLE_BY_ID = select(Conversation).where(
    Conversation.id == bindparam("conversation_id"), IS_VISIBLE_TO_VIEWER
)
LOCK_VISIBLE_BY_ID = add_row_lock(SELECT_VISIBLE_BY_ID, Conversation)


def select_visible_conversations(user: User) -> Select[Conversation]:
    return select(Conversation).where(build_visibility_condition(user))


async def get_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> Conversation:
    return await _fetch_conversation(session, SELECT_VISIBLE_BY_ID, user, conversation_id)


async def lock_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> Conversation:
    return await _fetch_conversation(session, LOCK_VISIBLE_BY_ID, user, conversation_id)


async def _fetch_conversation(
    session: AsyncSession, statement: Select[Conversation], user: User, conversation_id: UUID
) -> Conversation:
    parameters = {"conversation_id": conversation_id, **build_viewer_parameters(user)}
    conversation = await session.scalar(statement, parameters)
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    return conversation
