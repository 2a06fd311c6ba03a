"""The one rule for who may see a team channel and everything in it."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Exists,
    Select,
    Text,
    any_,
    cast,
    exists,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import SQLColumnExpression, type_coerce

from ansero.core.enums import Role
from ansero.core.errors import NotFoundError
from ansero.features.team_chat.keys import (
    DIRECT_PREFIX,
    GENERAL_KEY,
    QUEUE_PREFIX,
    parse_queue_id,
    parse_user_ids,
)
from ansero.models.base import CompanyRecord
from ansero.models.companies import Queue
from ansero.models.users import User


def build_membership_condition(
    user: User | type[User], channel_key: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Pass a user to filter channels, or the User class to filter users, within one company."""
    is_supervisor = type_coerce(user.role, User.role.type) != Role.AGENT
    queue_ids = cast(type_coerce(user.queue_ids, User.queue_ids.type), ARRAY(Text))
    is_in_queue = func.split_part(channel_key, ":", 2) == any_(queue_ids)
    user_id = cast(type_coerce(user.id, User.id.type), Text)
    return or_(
        channel_key == GENERAL_KEY,
        channel_key.startswith(QUEUE_PREFIX) & (is_supervisor | is_in_queue),
        channel_key.startswith(DIRECT_PREFIX) & channel_key.contains(user_id),
    )


def select_member_ids(
    company_id: UUID | SQLColumnExpression[UUID], channel_key: SQLColumnExpression[str]
) -> Select[UUID]:
    return select(User.id).where(
        User.company_id == company_id, User.active, build_membership_condition(User, channel_key)
    )


async def require_member(session: AsyncSession, user: User, channel_key: str) -> set[UUID]:
    """Return the ids of the channel's active members."""
    statement = select_member_ids(user.company_id, literal(channel_key))
    if queue_id := parse_queue_id(channel_key):
        statement = statement.where(_build_exists(Queue, user.company_id, queue_id))
    for user_id in parse_user_ids(channel_key):
        statement = statement.where(_build_exists(User, user.company_id, user_id))
    member_ids = set(await session.scalars(statement))
    if user.id not in member_ids:
        raise NotFoundError(f"TeamChannel {channel_key} not found")
    return member_ids


def _build_exists(model: type[CompanyRecord], company_id: UUID, record_id: UUID) -> Exists:
    """An archived queue counts, because its channel stays readable."""
    return exists().where(model.company_id == company_id, model.id == record_id).correlate(None)
