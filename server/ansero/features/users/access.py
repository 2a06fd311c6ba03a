from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.queries import add_row_lock, select_records
from ansero.models.users import User
from ansero.realtime.change_log import Change, add_change, record_change

MAX_BULK_CHANGE_COUNT = 200


def expire_sync_cursors(session: AsyncSession, user: User) -> None:
    """Make the user's phones reload what they may see. The caller holds the user's row lock."""
    user.access_version += 1
    record_change(session, EventType.USER_UPDATED, user)


async def publish_conversation_changes(
    session: AsyncSession, company_id: UUID, conversation_ids: Collection[UUID]
) -> None:
    """Above MAX_BULK_CHANGE_COUNT, phones reload instead of receiving each conversation."""
    if len(conversation_ids) > MAX_BULK_CHANGE_COUNT:
        for user in await session.scalars(add_row_lock(select_records(User, company_id), User)):
            expire_sync_cursors(session, user)
        return
    for conversation_id in conversation_ids:
        add_change(session, company_id, Change(EventType.CONVERSATION_UPDATED, conversation_id))
