"""The one rule for who may see a conversation and everything in it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    literal,
    or_,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Role
from ansero.models.conversations import Conversation
from ansero.models.users import User

VIEWER_FIELDS = ("id", "company_id", "role", "queue_ids")


def build_visibility_condition(user: User | type[User]) -> ColumnElement[bool]:
    """Pass a user to filter conversations, or the User class to filter users."""
    return and_(
        Conversation.company_id == user.company_id,
        _build_access_condition(user, Conversation.queue_id, Conversation.assignee_id),
    )


def _build_access_condition(
    user: User | type[User],
    queue_id: SQLColumnExpression[UUID | None],
    assignee_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    return or_(
        type_coerce(user.role, User.role.type) != Role.AGENT,
        assignee_id == user.id,
        queue_id == any_(type_coerce(user.queue_ids, User.queue_ids.type)),
    )


# For statements that are built once. Their parameters come from build_viewer_parameters.
VIEWER = User(**{name: bindparam(f"viewer_{name}") for name in VIEWER_FIELDS})
IS_VISIBLE_TO_VIEWER = build_visibility_condition(VIEWER)

# A column for any statement that selects from conversations.
VIEWER_IDS: ColumnElement[list[UUID]] = func.array(
    select(User.id)
    .where(User.active, build_visibility_condition(User))
    .correlate(Conversation)
    .scalar_subquery(),
    type_=ARRAY(Uuid),
).label("viewer_ids")


def build_viewer_parameters(user: User) -> dict[str, object]:
    return {f"viewer_{name}": getattr(user, name) for name in VIEWER_FIELDS}


async def get_viewer_ids(session: AsyncSession, conversation_id: UUID) -> list[UUID]:
    statement = (
        select(VIEWER_IDS).select_from(Conversation).where(Conversation.id == conversation_id)
    )
    return await session.scalar(statement) or []


async def find_users_losing_access(
    session: AsyncSession, conversation_id: UUID, queue_id: UUID | None, assignee_id: UUID | None
) -> Sequence[UUID]:
    """Return the ids of the viewers who would not see it with this queue_id and assignee_id."""
    keeps_access = _build_access_condition(
        User, literal(queue_id, Uuid), literal(assignee_id, Uuid)
    )
    statement = (
        select(User.id)
        .join(Conversation, build_visibility_condition(User))
        .where(Conversation.id == conversation_id, keeps_access.is_not(True))
    )
    return (await session.scalars(statement)).all()
