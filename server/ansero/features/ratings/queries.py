from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.conversations.visibility import build_visibility_condition
from ansero.models.conversations import Conversation, ConversationCycle
from ansero.models.users import User

MAX_RATING_COUNT = 5


async def list_latest_ratings(
    session: AsyncSession, user: User, contact_id: UUID
) -> Sequence[ConversationCycle]:
    cycles = await session.scalars(
        select(ConversationCycle)
        .join(ConversationCycle.conversation)
        .where(Conversation.contact_id == contact_id, build_visibility_condition(user))
        .where(ConversationCycle.rating.is_not(None))
        .order_by(ConversationCycle.rated_at.desc())
        .limit(MAX_RATING_COUNT)
    )
    return cycles.all()
