"""The one rule for who may see a conversation and everything in it."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, func, or_, select, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Role
from ansero.models.conversations import Conversation
from ansero.models.users import User


def build_visibility_condition(user: User | type[User]) -> ColumnElement[bool]:
    """Pass a user to filter conversations, or the User class to filter users."""
    return and_(
        Conversation.company_id == user.company_id,
        or_(
            type_coerce(user.role, User.role.type) != Role.AGENT,
            Conversation.assignee_id == user.id,
            Conversation.queue_id == any_(type_coerce(user.queue_ids, User.queue_ids.type)),
        ),
    )


# A column for any statement that selects from conversations.
VIEWER_IDS: ColumnElement[list[UUID]] = func.array(
    select(User.id)
    .where(User.active, build_visibility_condition(User))
    .correlate(Conversation)
    .scalar_subquery(),
    type_=ARRAY(Uuid),
).label("viewer_ids")


async def get_viewer_ids(session: AsyncSession, conversation_id: UUID) -> list[UUID]:
    statement = (
        select(VIEWER_IDS).select_from(Conversation).where(Conversation.id == conversation_id)
    )
    return await session.scalar(statement) or []
