from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType, MessageType, Role
from ansero.core.errors import ConflictError
from ansero.core.queries import lock_record, select_records
from ansero.core.transactions import flush_unique
from ansero.features.auth.roles import require_role
from ansero.features.media.access import get_attachable_media
from ansero.features.media.erasure import release_media
from ansero.models.media import Sticker
from ansero.models.users import User
from ansero.realtime.change_log import record_change, record_removal

MAX_STICKER_COUNT = 100


async def list_stickers(session: AsyncSession, company_id: UUID) -> Sequence[Sticker]:
    statement = select_records(Sticker, company_id).order_by(Sticker.created_at)
    return (await session.scalars(statement)).all()


async def create_sticker(
    session: AsyncSession, user: User, media_id: UUID, now: datetime
) -> Sticker:
    count_statement = select(func.count()).where(Sticker.company_id == user.company_id)
    if (await session.execute(count_statement)).scalar_one() >= MAX_STICKER_COUNT:
        raise ConflictError(f"sticker_count must be <= {MAX_STICKER_COUNT}")
    media = await get_attachable_media(session, user, media_id, MessageType.STICKER)
    sticker = Sticker(company_id=user.company_id, media=media, creator_id=user.id, created_at=now)
    session.add(sticker)
    await flush_unique(session, ConflictError(f"Media {media_id} is already a sticker"))
    record_change(session, EventType.STICKER_UPDATED, sticker)
    return sticker


async def delete_sticker(session: AsyncSession, user: User, sticker_id: UUID) -> None:
    sticker = await lock_record(session, Sticker, user.company_id, sticker_id)
    if sticker.creator_id != user.id:
        require_role(user, Role.SUPERVISOR)
    record_removal(session, EventType.STICKER_UPDATED, sticker)
    release_media(session, [sticker.media_id])
    await session.delete(sticker)
