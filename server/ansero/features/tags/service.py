from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import DuplicateNameError
from ansero.core.queries import lock_record, select_records
from ansero.core.transactions import flush_unique
from ansero.features.companies.queries import lock_company
from ansero.features.tags.schemas import TagUpdate, TagWrite
from ansero.features.users.access import publish_conversation_changes
from ansero.models.companies import Tag
from ansero.models.conversations import Conversation
from ansero.realtime.change_log import record_change, record_removal


async def list_tags(session: AsyncSession, company_id: UUID) -> Sequence[Tag]:
    return (await session.scalars(select_records(Tag, company_id).order_by(Tag.name))).all()


async def create_tag(session: AsyncSession, company_id: UUID, request: TagWrite) -> Tag:
    return await _save_tag(session, Tag(company_id=company_id), request)


async def update_tag(
    session: AsyncSession, company_id: UUID, tag_id: UUID, request: TagUpdate
) -> Tag:
    return await _save_tag(session, await lock_record(session, Tag, company_id, tag_id), request)


async def delete_tag(session: AsyncSession, company_id: UUID, tag_id: UUID) -> None:
    await lock_company(session, company_id)
    tag = await lock_record(session, Tag, company_id, tag_id)
    conversation_ids = await session.scalars(
        update(Conversation)
        .where(Conversation.company_id == company_id, Conversation.tag_ids.contains([tag.id]))
        .values(tag_ids=func.array_remove(Conversation.tag_ids, tag.id))
        .returning(Conversation.id)
    )
    await publish_conversation_changes(session, company_id, conversation_ids.all())
    record_removal(session, EventType.TAG_UPDATED, tag)
    await session.delete(tag)


async def _save_tag(session: AsyncSession, tag: Tag, request: TagWrite | TagUpdate) -> Tag:
    tag.name = request.name or tag.name
    tag.color = request.color or tag.color
    session.add(tag)
    await flush_unique(session, DuplicateNameError(f"tag name {tag.name!r} is already in use"))
    record_change(session, EventType.TAG_UPDATED, tag)
    return tag
