from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Availability, EventType, MessageType
from ansero.core.jobs import enqueue_job
from ansero.core.queries import get_records, prevent_deletion
from ansero.core.transactions import flush_unique
from ansero.features.auth.passwords import hash_password
from ansero.features.media.access import get_attachable_media
from ansero.features.media.erasure import release_media
from ansero.features.password_resets.links import INVITATION_LIFETIME, create_link
from ansero.features.password_resets.mail import SEND_LINK_MAIL
from ansero.features.users.errors import DuplicateEmailError
from ansero.features.users.schemas import UserCreate
from ansero.models.companies import Queue
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def create_user(session: AsyncSession, company_id: UUID, request: UserCreate) -> User:
    await prevent_deletion(session, Queue, company_id, request.queue_ids)
    queues = await get_records(session, Queue, company_id, request.queue_ids)
    user = User(
        company_id=company_id,
        name=request.name,
        email=request.email,
        role=request.role,
        queue_ids=[queue.id for queue in queues],
        password_hash=await hash_password(request.password) if request.password else None,
    )
    session.add(user)
    await flush_unique(session, DuplicateEmailError(f"email {request.email!r} is already in use"))
    record_change(session, EventType.USER_UPDATED, user)
    return user


async def invite_user(
    session: AsyncSession, company_id: UUID, request: UserCreate, now: datetime
) -> User:
    user = await create_user(session, company_id, request)
    if not user.has_password:
        link = create_link(session, user, now + INVITATION_LIFETIME)
        enqueue_job(session, SEND_LINK_MAIL, link.id, now)
    return user


async def rename_user(session: AsyncSession, user: User, *, name: str) -> User:
    user.name = name
    record_change(session, EventType.USER_UPDATED, user)
    await session.flush()
    return user


async def set_photo(session: AsyncSession, user: User, media_id: UUID | None) -> User:
    if media_id:
        await get_attachable_media(session, user, media_id, MessageType.IMAGE)
    release_media(session, [user.photo_media_id])
    user.photo_media_id = media_id
    record_change(session, EventType.USER_UPDATED, user)
    await session.flush()
    return user


async def set_availability(session: AsyncSession, user: User, availability: Availability) -> User:
    user.availability = availability
    record_change(session, EventType.PRESENCE, user)
    await session.flush()
    return user
