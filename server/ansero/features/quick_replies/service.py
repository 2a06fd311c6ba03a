from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.queries import lock_record, select_records
from ansero.core.transactions import flush_unique
from ansero.features.quick_replies.errors import DuplicateShortcutError
from ansero.features.quick_replies.schemas import QuickReplyWrite
from ansero.models.quick_replies import QuickReply
from ansero.realtime.change_log import record_change, record_removal


async def list_quick_replies(session: AsyncSession, company_id: UUID) -> Sequence[QuickReply]:
    statement = select_records(QuickReply, company_id).order_by(QuickReply.shortcut)
    return (await session.scalars(statement)).all()


async def create_quick_reply(
    session: AsyncSession, company_id: UUID, request: QuickReplyWrite
) -> QuickReply:
    return await _save_quick_reply(session, QuickReply(company_id=company_id), request)


async def update_quick_reply(
    session: AsyncSession, company_id: UUID, quick_reply_id: UUID, request: QuickReplyWrite
) -> QuickReply:
    quick_reply = await lock_record(session, QuickReply, company_id, quick_reply_id)
    return await _save_quick_reply(session, quick_reply, request)


async def delete_quick_reply(session: AsyncSession, company_id: UUID, quick_reply_id: UUID) -> None:
    quick_reply = await lock_record(session, QuickReply, company_id, quick_reply_id)
    record_removal(session, EventType.QUICK_REPLY_UPDATED, quick_reply)
    await session.delete(quick_reply)


async def _save_quick_reply(
    session: AsyncSession, quick_reply: QuickReply, request: QuickReplyWrite
) -> QuickReply:
    quick_reply.shortcut = request.shortcut
    quick_reply.body = request.body
    session.add(quick_reply)
    await flush_unique(
        session, DuplicateShortcutError(f"shortcut {request.shortcut!r} is already in use")
    )
    record_change(session, EventType.QUICK_REPLY_UPDATED, quick_reply)
    return quick_reply
