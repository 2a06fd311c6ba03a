"""Pages of a thread. Each page covers a range of sequence numbers, and the ranges leave no gaps."""

from typing import Literal
from uuid import UUID

from sqlalchemy import Integer, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MessageStatus
from ansero.core.errors import NotFoundError
from ansero.core.pagination import CursorCodec
from ansero.core.schemas import SequenceNumber
from ansero.features.conversations.visibility import IS_VISIBLE_TO_VIEWER, build_viewer_parameters
from ansero.features.messages.queries import get_thread_message
from ansero.features.messages.schemas import ThreadPage, ThreadQuery
from ansero.models.conversations import Conversation, ConversationEvent
from ansero.models.messages import Message
from ansero.models.users import User

MAX_SEQUENCE_NUMBER = 2**31 - 1

CURSOR_CODEC = CursorCodec(tuple[Literal["before", "from"], SequenceNumber])

CONVERSATION_ID = bindparam("conversation_id", type_=Uuid)
POSITION = bindparam("position", type_=Integer)
BOUNDS = (bindparam("first", type_=Integer), bindparam("last", type_=Integer))

NUMBERS = select(Message.sequence_number).where(Message.conversation_id == CONVERSATION_ID).limit(1)
OLDER = NUMBERS.where(Message.sequence_number < POSITION).order_by(Message.sequence_number.desc())
NEWER = NUMBERS.where(Message.sequence_number >= POSITION).order_by(Message.sequence_number)
SELECT_RANGE = select(
    OLDER.offset(bindparam("older_count")).scalar_subquery() + 1,
    NEWER.offset(bindparam("newer_count")).scalar_subquery(),
).where(Conversation.id == CONVERSATION_ID, IS_VISIBLE_TO_VIEWER)

# Scheduled messages have no sequence number yet. They lead the newest page.
IS_SCHEDULED = Message.sequence_number.is_(None) & (Message.status == MessageStatus.SCHEDULED)
SELECT_MESSAGES = (
    select(Message)
    .where(Message.conversation_id == CONVERSATION_ID)
    .where(Message.sequence_number.between(*BOUNDS) | (IS_SCHEDULED & bindparam("is_newest_page")))
    .order_by(Message.sequence_number.desc(), Message.scheduled_for.desc())
)
SELECT_EVENTS = (
    select(ConversationEvent)
    .where(ConversationEvent.conversation_id == CONVERSATION_ID)
    .where(ConversationEvent.sequence_number.between(*BOUNDS))
    .order_by(ConversationEvent.sequence_number.desc())
)


async def get_thread_page(
    session: AsyncSession, user: User, conversation_id: UUID, query: ThreadQuery
) -> ThreadPage:
    position, older_count, newer_count = await _locate_page(session, conversation_id, query)
    start, end = await _find_range(
        session, user, conversation_id, position, older_count, newer_count
    )
    parameters = {
        "conversation_id": conversation_id,
        "first": start or 0,
        "last": (end or MAX_SEQUENCE_NUMBER) - 1,
        "is_newest_page": not end,
    }
    messages = await session.scalars(SELECT_MESSAGES, parameters)
    events = await session.scalars(SELECT_EVENTS, parameters)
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
    parameters = build_viewer_parameters(user) | {
        "conversation_id": conversation_id,
        "position": position,
        "older_count": older_count,
        "newer_count": newer_count,
    }
    row = (await session.execute(SELECT_RANGE, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    start, end = row
    # A page that continues another begins exactly where that one ends, so no event is repeated.
    if older_count == 0:
        start = position
    if newer_count == 0 and position != MAX_SEQUENCE_NUMBER:
        end = position
    return start, end
