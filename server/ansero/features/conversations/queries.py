from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.errors import NotFoundError
from ansero.core.queries import add_row_lock
from ansero.features.conversations.visibility import build_visibility_condition
from ansero.models.conversations import Conversation
from ansero.models.users import User


def select_visible_conversations(user: User) -> Select[Conversation]:
    return select(Conversation).where(build_visibility_condition(user))


async def get_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> Conversation:
    return await _fetch_conversation(session, select_visible_conversations(user), conversation_id)


async def lock_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> Conversation:
    statement = add_row_lock(select_visible_conversations(user), Conversation)
    return await _fetch_conversation(session, statement, conversation_id)


async def lock_conversation_unscoped(session: AsyncSession, conversation_id: UUID) -> Conversation:
    """For work that the server does on nobody's behalf."""
    statement = add_row_lock(select(Conversation), Conversation)
    return await _fetch_conversation(session, statement, conversation_id)


async def _fetch_conversation(
    session: AsyncSession, statement: Select[Conversation], conversation_id: UUID
) -> Conversation:
    conversation = await session.scalar(statement.where(Conversation.id == conversation_id))
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    return conversation
