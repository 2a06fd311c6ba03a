from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.queries import add_row_lock, get_records, select_records
from ansero.features.users.access import expire_sync_cursors
from ansero.models.companies import Queue
from ansero.models.users import User


async def set_members(session: AsyncSession, queue: Queue, member_ids: set[UUID]) -> None:
    members = await get_records(session, User, queue.company_id, member_ids)
    is_listed = User.id.in_([member.id for member in members])
    changed_users = select_records(User, queue.company_id).where(
        is_listed != User.queue_ids.contains([queue.id])
    )
    for user in await session.scalars(add_row_lock(changed_users, User)):
        user.queue_ids = list(set(user.queue_ids) ^ {queue.id})
        expire_sync_cursors(session, user)


async def move_members(session: AsyncSession, queue: Queue, destination_ids: set[UUID]) -> None:
    members = select_records(User, queue.company_id).where(User.queue_ids.contains([queue.id]))
    for member in await session.scalars(add_row_lock(members, User)):
        member.queue_ids = list(set(member.queue_ids) - {queue.id} | destination_ids)
        expire_sync_cursors(session, member)
