from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import DuplicateNameError
from ansero.core.queries import select_records
from ansero.core.transactions import flush_unique
from ansero.features.tags.schemas import TagWrite
from ansero.models.companies import Tag
from ansero.realtime.change_log import record_change


async def list_tags(session: AsyncSession, company_id: UUID) -> Sequence[Tag]:
    return (await session.scalars(select_records(Tag, company_id).order_by(Tag.name))).all()


async def create_tag(session: AsyncSession, company_id: UUID, request: TagWrite) -> Tag:
    tag = Tag(company_id=company_id, name=request.name, color=request.color)
    session.add(tag)
    await flush_unique(session, DuplicateNameError(f"tag name {request.name!r} is already in use"))
    record_change(session, EventType.TAG_UPDATED, tag)
    return tag
