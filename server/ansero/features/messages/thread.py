"""Pages of a thread. Each page covers a range of sequence numbers, and the ranges leave no gaps."""

from typing import Literal
from uuid import UUID

from sqlalchemy import Integer, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MessageStatus
from ansero.core.errors import NotFoundError
from ansero.core.pagination import CursorCodec
from ansero.core.rows import RowDict, fetch_rows, get_schema_columns
from ansero.core.schemas import SequenceNumber
from ansero.features.conversations.schemas import ConversationEventRead
from ansero.features.conversations.visibility import IS_VISIBLE_TO_VIEWER, build_viewer_parameters
from ansero.features.messages.queries import get_thread_message
from ansero.features.messages.schemas import MessageRead, ThreadPage, ThreadQuery
from ansero.models.conversations import Conversation, ConversationEvent
from ansero.models.media import Media
from ansero.models.messages import Message
from ansero.models.users import User

MAX_SEQUENCE_NUMBER = 2**31 - 1

CURSOR_CODEC = CursorCodec(tuple[Literal["before", "from"], SequenceNumber])

CONVERSATION_ID = bindparam("conversation_id", type_=Uuid)
POSITION = bindparam("position", type_=Integer)
PAGE_RANGE = (bindparam("first", type_=Integer), bindparam("last", type_=Integer))

SELECT_SEQUENCE_NUMBER = (
    select(Message.sequence_number).where(Message.conversation_id == CONVERSATION_ID).limit(1)
)
# The sequence numbers of the nearest messages on either side of the page.
NUMBER_BEFORE_PAGE = (
    SELECT_SEQUENCE_NUMBER.where(Message.sequence_number < POSITION)
    .order_by(Message.sequence_number.desc())
    .offset(bindparam("older_count"))
    .scalar_subquery()
)
NUMBER_AFTER_PAGE = (
    SELECT_SEQUENCE_NUMBER.where(Message.sequence_number >= POSITION)
    .order_by(Message.sequence_number)
    .offset(bindparam("newer_count"))
    .scalar_subquery()
)
# Returns no row if the viewer may not see the conversation.
SELECT_RANGE = select(NUMBER_BEFORE_PAGE + 1, NUMBER_AFTER_PAGE).where(
    Conversation.id == CONVERSATION_ID, IS_VISIBLE_TO_VIEWER
)

# Scheduled messages have no sequence number yet. They lead the newest page.
IS_SCHEDULED = Message.sequence_number.is_(None) & (Message.status == MessageStatus.SCHEDULED)
SELECT_MESSAGES = (
    select(*get_schema_columns(Message, MessageRead))
    .add_columns(Message.id.label("client_id"), Message.media_id)
    .where(Message.conversation_id == CONVERSATION_ID)
    .where(
        Message.sequence_number.between(*PAGE_RANGE) | (IS_SCHEDULED & bindparam("is_newest_page"))
    )
    .order_by(Message.sequence_number.desc(), Message.scheduled_for.desc())
)
SELECT_EVENTS = (
    select(*get_schema_columns(ConversationEvent, ConversationEventRead))
    .where(ConversationEvent.conversation_id == CONVERSATION_ID)
    .where(ConversationEvent.sequence_number.between(*PAGE_RANGE))
    .order_by(ConversationEvent.sequence_number.desc())
)
SELECT_MEDIA = select(Media).where(Media.id.in_(bindparam("ids")))
SELECT_QUOTED_MESSAGES = select(Message).where(Message.id.in_(bindparam("ids")))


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
    messages = await fetch_rows(session, SELECT_MESSAGES, parameters)
    await _embed_media_and_quotes(session, messages)
    return ThreadPage(
        items=messages,
        events=await fetch_rows(session, SELECT_EVENTS, parameters),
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


async def _embed_media_and_quotes(session: AsyncSession, messages: list[RowDict]) -> None:
    """Joining these to SELECT_MESSAGES would triple the columns of every row."""
    media_by_id, previews_by_id = {}, {}
    if media_ids := [message["media_id"] for message in messages if message["media_id"]]:
        media_records = await session.scalars(SELECT_MEDIA, {"ids": media_ids})
        media_by_id = {media.id: media for media in media_records}
    if quoted_ids := [message["reply_to_id"] for message in messages if message["reply_to_id"]]:
        quoted_messages = await session.scalars(SELECT_QUOTED_MESSAGES, {"ids": quoted_ids})
        previews_by_id = {quoted.id: quoted.preview for quoted in quoted_messages}
    for message in messages:
        message["media"] = media = media_by_id.get(message["media_id"])
        message["media_url"] = media.url if media else None
        message["reply_to"] = previews_by_id.get(message["reply_to_id"])
