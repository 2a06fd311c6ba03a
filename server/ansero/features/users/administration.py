"""An administrator's changes to a user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Availability, ConversationStatus, EventType, Role
from ansero.core.queries import add_row_lock, get_records, lock_record, select_records
from ansero.core.transactions import flush_unique
from ansero.features.auth.sessions import revoke_sessions
from ansero.features.companies.queries import lock_company
from ansero.features.conversations.state import return_to_queue
from ansero.features.password_resets.links import revoke_links
from ansero.features.users.access import expire_sync_cursors
from ansero.features.users.errors import DuplicateEmailError, LastAdminError
from ansero.features.users.schemas import UserUpdate
from ansero.models.companies import Queue
from ansero.models.conversations import Conversation
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def update_user(
    session: AsyncSession, admin: User, user_id: UUID, request: UserUpdate, now: datetime
) -> User:
    await lock_company(session, admin.company_id)
    user = await lock_record(session, User, admin.company_id, user_id)
    if request.active is False or request.role not in (None, Role.ADMIN):
        await _require_other_admin(session, user)

    user.name = request.name or user.name
    if request.email is not None and request.email != user.email:
        await _change_email(session, user, request.email)
    if request.role is not None and request.role != user.role:
        user.role = request.role
        expire_sync_cursors(session, user)
    if request.queue_ids is not None and request.queue_ids != set(user.queue_ids):
        queues = await get_records(session, Queue, user.company_id, request.queue_ids)
        user.queue_ids = [queue.id for queue in queues]
        expire_sync_cursors(session, user)
    if request.active is False:
        await _disable_user(session, admin, user, now)
    elif request.active:
        user.active = True

    record_change(session, EventType.USER_UPDATED, user)
    await session.flush()
    return user


async def _require_other_admin(session: AsyncSession, user: User) -> None:
    other_admins = select_records(User, user.company_id).where(
        User.role == Role.ADMIN, User.active, User.id != user.id
    )
    if await session.scalar(other_admins.limit(1)) is None:
        raise LastAdminError(f"User {user.id} is the company's last active administrator")


async def _change_email(session: AsyncSession, user: User, email: str) -> None:
    # Links that went to the former address must stop working.
    await revoke_links(session, user)
    user.email = email
    await flush_unique(session, DuplicateEmailError(f"email {email!r} is already in use"))


async def _disable_user(session: AsyncSession, admin: User, user: User, now: datetime) -> None:
    user.active = False
    user.availability = Availability.AWAY
    await revoke_sessions(session, user)
    await revoke_links(session, user)
    open_conversations = select_records(Conversation, user.company_id).where(
        Conversation.assignee_id == user.id, Conversation.status == ConversationStatus.OPEN
    )
    for conversation in await session.scalars(add_row_lock(open_conversations, Conversation)):
        await return_to_queue(session, conversation, admin, now)
