from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.errors import NotFoundError
from ansero.core.queries import select_records
from ansero.models.users import User


async def list_users(session: AsyncSession, company_id: UUID) -> Sequence[User]:
    statement = select_records(User, company_id).order_by(User.name, User.id)
    return (await session.scalars(statement)).all()


async def get_active_user(session: AsyncSession, company_id: UUID, user_id: UUID) -> User:
    statement = select_records(User, company_id).where(User.id == user_id, User.active)
    # FOR SHARE stops the user from being disabled while they are being given work.
    user = await session.scalar(statement.with_for_update(read=True))
    if user is None:
        raise NotFoundError(f"active User {user_id} not found")
    return user
