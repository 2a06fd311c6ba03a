"""Pages of a thread. Each page covers a range of sequence numbers, and the ranges leave no gaps."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MessageStatus
from ansero.core.errors import NotFoundError
from ansero.core.pagination import CursorCodec
from ansero.core.schemas import SequenceNumber
from ansero.features.conversations.visibility import build_visibility_condition
from ansero.features.messages.queries import get_thread_message
from ansero.features.messages.schemas import ThreadPage, ThreadQuery
from ansero.models.conversations import Conversation, ConversationEvent
from ansero.models.messages import Message
from ansero.models.users import User

MAX_SEQUENCE_NUMBER = 2**31 - 1

CURSOR_CODEC = CursorCodec(tuple[Literal["before", "from"], SequenceNumber])


async def get_thread_page(
    session: AsyncSession, user: User, conversation_id: UUID, query: ThreadQuery
) -> ThreadPage:
    position, older_count, newer_count = await _locate_page(session, conversation_id, query)
    start, end = await _find_range(
        session, user, conversation_id, position, older_count, newer_count
    )
    bounds = (start or 0, (end or MAX_SEQUENCE_NUMBER) - 1)

    is_on_page = Message.sequence_number.between(*bounds)
    # Scheduled messages have no sequence number yet. They lead the newest page.
    is_scheduled = Message.sequence_number.is_(None) & (Message.status == MessageStatus.SCHEDULED)
    messages = await session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation_id)
        .where(is_on_page if end else is_on_page | is_scheduled)
        .order_by(Message.sequence_number.desc(), Message.scheduled_for.desc())
    )
    events = await session.scalars(
        select(ConversationEvent)
        .where(ConversationEvent.conversation_id == conversation_id)
        .where(ConversationEvent.sequence_number.between(*bounds))
        .order_by(ConversationEvent.sequence_number.desc())
    )
    return ThreadPage(
        items=messages.all(),
        events=events.all(),
        next_cursor=CURSOR_CODEC.encode_key(("before", start)) if start else None,
        previous_cursor=CURSOR_CODEC.encode_key(("from", end)) if end else None,
    )


async def _locate_page(
    session: AsyncSession, conversation_id: UUID, query: ThreadQuery
) -> tuple[int, int, int]:
    """Return a sequence number, and how many messages to take before it and from it on."""
    if query.cursor:
        direction, position = CURSOR_CODEC.decode_cursor(query.cursor)
        return (position, query.limit, 0) if direction == "before" else (position, 0, query.limit)
    if query.around:
        anchor = await get_thread_message(session, conversation_id, query.around)
        if anchor.sequence_number:
            older_count = query.limit // 2
            return anchor.sequence_number, older_count, query.limit - older_count
    return MAX_SEQUENCE_NUMBER, query.limit, 0


async def _find_range(
    session: AsyncSession,
    user: User,
    conversation_id: UUID,
    position: int,
    older_count: int,
    newer_count: int,
) -> tuple[int | None, int | None]:
    """Return the half-open range [start, end). A bound is None where no message lies beyond it."""
    sequence_number = Message.sequence_number
    numbers = select(sequence_number).where(Message.conversation_id == conversation_id).limit(1)
    older = numbers.where(sequence_number < position).order_by(sequence_number.desc())
    newer = numbers.where(sequence_number >= position).order_by(sequence_number)
    statement = select(
        older.offset(older_count).scalar_subquery() + 1,
        newer.offset(newer_count).scalar_subquery(),
    ).where(Conversation.id == conversation_id, build_visibility_condition(user))
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    start, end = row
    # A page that continues another begins exactly where that one ends, so no event is repeated.
    if older_count == 0:
        start = position
    if newer_count == 0 and position != MAX_SEQUENCE_NUMBER:
        end = position
    return start, end
