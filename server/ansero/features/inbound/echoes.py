"""An echo either confirms one of the server's sends or is a reply typed in the channel's app."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import InboundContent, MessageEchoed
from ansero.core.enums import Direction, FailureCode, MessageStatus, MessageType
from ansero.features.inbound.conversations import (
    lock_customer_conversation,
    lock_or_create_conversation,
)
from ansero.features.inbound.messages import set_inbound_content
from ansero.features.inbound.queries import find_quoted_message, is_message_stored
from ansero.features.inbound.updates import TargetNotStoredError, apply_retained_updates
from ansero.features.messages import store
from ansero.features.messages.queries import find_message
from ansero.features.outbox.responses import record_response
from ansero.features.outbox.statuses import advance_status
from ansero.models.conversations import Conversation
from ansero.models.messages import Message

# An echo is matched by content only to messages queued at most this long before it.
CONTENT_MATCH_WINDOW = timedelta(minutes=10)


async def apply_echo(
    session: AsyncSession, connection_id: UUID, event: MessageEchoed, now: datetime
) -> None:
    conversation = await lock_customer_conversation(session, connection_id, event.customer)
    if await is_message_stored(session, connection_id, event.external_id):
        return
    if conversation and await _match_own_send(session, conversation, event, now):
        return
    if not event.is_from_server:
        await _store_external_reply(session, connection_id, event, now)


async def _match_own_send(
    session: AsyncSession, conversation: Conversation, event: MessageEchoed, now: datetime
) -> bool:
    min_created_at = min(event.timestamp, now) - CONTENT_MATCH_WINDOW
    if message := await _find_unconfirmed(session, conversation, event.content, min_created_at):
        message.external_id = event.external_id
        await advance_status(session, message, MessageStatus.SENT, now)
        await apply_retained_updates(session, message, now)
        return True
    if await find_message(session, conversation, Message.status == MessageStatus.SENDING):
        # The send response will tell whether the echo's id is that message's.
        raise TargetNotStoredError
    return await _is_caption(session, conversation, event.content, min_created_at)


async def _find_unconfirmed(
    session: AsyncSession,
    conversation: Conversation,
    content: InboundContent,
    min_created_at: datetime,
) -> Message | None:
    """Equal text identifies a send in flight. Two files look alike, so those await the response."""
    is_unconfirmed = Message.failure_code == FailureCode.DELIVERY_UNCONFIRMED
    if content.media:
        is_match = is_unconfirmed & (Message.type == content.type)
    else:
        is_unconfirmed |= Message.status == MessageStatus.SENDING
        is_match = is_unconfirmed & Message.media_id.is_(None) & (Message.body == content.body)
    is_candidate = Message.external_id.is_(None) & (Message.created_at >= min_created_at)
    return await find_message(session, conversation, is_candidate & is_match)


async def _is_caption(
    session: AsyncSession,
    conversation: Conversation,
    content: InboundContent,
    min_created_at: datetime,
) -> bool:
    """Messenger and Instagram take a caption as a second message, which has its own echo."""
    if content.type != MessageType.TEXT:
        return False
    has_caption = (
        Message.media_id.is_not(None)
        & (Message.attempt_count > 0)
        & (Message.created_at >= min_created_at)
        & (func.coalesce(Message.delivered_body, Message.body) == content.body)
    )
    return await find_message(session, conversation, has_caption) is not None


async def _store_external_reply(
    session: AsyncSession, connection_id: UUID, event: MessageEchoed, now: datetime
) -> None:
    sent_at = min(event.timestamp, now)
    conversation = await lock_or_create_conversation(
        session, connection_id, event.customer, sent_at
    )
    message = store.build_message(
        conversation,
        direction=Direction.OUT,
        status=MessageStatus.SENT,
        sent_at=sent_at,
        external_id=event.external_id,
        quoted_message=await find_quoted_message(session, conversation, event),
        body=None,
    )
    set_inbound_content(session, message, event.content, now)
    store.append_to_thread(session, message, sent_at)
    if sent_at >= (conversation.last_customer_message_at or sent_at):
        conversation.is_unanswered = False
    await record_response(session, message)
    await apply_retained_updates(session, message, now)
