from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import InboundContent, MessageReceived
from ansero.core.enums import ConversationStatus, Direction, MessageStatus, MessageType
from ansero.features.appointments.answers import handle_confirmation_choice
from ansero.features.conversations.state import reopen_for_customer, update_cycle
from ansero.features.inbound.choices import Choice, find_choice
from ansero.features.inbound.conversations import lock_or_create_conversation
from ansero.features.inbound.profiles import enqueue_profile_fetch, get_profile_deadline
from ansero.features.inbound.queries import (
    build_external_id_condition,
    find_quoted_message,
    get_storage_state,
)
from ansero.features.inbound.updates import apply_retained_updates
from ansero.features.media.inbound import attach_inbound_media
from ansero.features.messages import store
from ansero.features.messages.queries import lock_message_unscoped
from ansero.features.notifications.triggers import notify_inbound_message
from ansero.features.ratings.answers import handle_rating_choice
from ansero.models.conversations import Conversation
from ansero.models.media import Media
from ansero.models.messages import Message

# A handler returns True when it has dealt with the choice, so that no agent needs to.
ChoiceHandler = Callable[[AsyncSession, Conversation, Choice, datetime], Awaitable[bool]]

CHOICE_HANDLERS: list[ChoiceHandler] = [handle_confirmation_choice, handle_rating_choice]


async def store_inbound_message(
    session: AsyncSession, connection_id: UUID, event: MessageReceived, now: datetime
) -> None:
    # Concurrent deliveries both pass this check; the unique constraint then makes one retry.
    storage_state = await get_storage_state(session, connection_id, event.external_id)
    if storage_state.is_stored:
        await _replace_placeholder(session, connection_id, event, now)
        return
    sent_at = min(event.timestamp, now)
    conversation = await lock_or_create_conversation(
        session, connection_id, event.customer, sent_at
    )
    previous_message_at = conversation.last_customer_message_at
    conversation.last_customer_message_at = max(previous_message_at or sent_at, sent_at)

    quoted_message = await find_quoted_message(session, conversation, event)
    choice = await find_choice(session, conversation, event.content, quoted_message)
    needs_agent = choice is None or not await _handle_choice(session, conversation, choice, sent_at)
    if needs_agent and conversation.status == ConversationStatus.RESOLVED:
        await reopen_for_customer(session, conversation, sent_at)

    media_id = event.content.stored_media_id
    message = store.build_message(
        conversation,
        direction=Direction.IN,
        status=MessageStatus.RECEIVED,
        external_id=event.external_id,
        quoted_message=choice.prompt if choice else quoted_message,
        media=await session.get_one(Media, media_id) if media_id else None,
        body=None,
    )
    set_inbound_content(session, message, event.content, now)
    store.append_to_thread(session, message, sent_at)
    enqueue_profile_fetch(session, message, previous_message_at, now)
    if needs_agent:
        await _mark_unanswered(session, conversation, sent_at)
        profile_deadline = get_profile_deadline(conversation, previous_message_at, now)
        notify_inbound_message(session, message, deferred_until=profile_deadline)
    if storage_state.has_retained_updates:
        await apply_retained_updates(session, message, now)


def set_inbound_content(
    session: AsyncSession, message: Message, content: InboundContent, now: datetime
) -> None:
    message.type = content.type
    message.details = content.details
    store.set_body(message, content.body)
    if content.media:
        attach_inbound_media(session, message, content.media, now)


async def _replace_placeholder(
    session: AsyncSession, connection_id: UUID, event: MessageReceived, now: datetime
) -> None:
    """A redelivery can hold the content that the first delivery reported as unsupported."""
    if event.content.type == MessageType.UNSUPPORTED:
        return
    is_same = build_external_id_condition(connection_id, event.external_id)
    is_placeholder = Message.type == MessageType.UNSUPPORTED
    if message := await lock_message_unscoped(session, is_same & is_placeholder):
        set_inbound_content(session, message, event.content, now)
        store.record_message_change(session, message)


async def _handle_choice(
    session: AsyncSession, conversation: Conversation, choice: Choice, sent_at: datetime
) -> bool:
    for handle_choice in CHOICE_HANDLERS:
        if await handle_choice(session, conversation, choice, sent_at):
            return True
    return False


async def _mark_unanswered(
    session: AsyncSession, conversation: Conversation, sent_at: datetime
) -> None:
    conversation.unread += 1
    conversation.is_unanswered = True
    conversation.last_inbound_sequence_number = conversation.last_sequence_number
    if conversation.first_inbound_at is None or sent_at < conversation.first_inbound_at:
        conversation.first_inbound_at = sent_at
        await update_cycle(session, conversation.cycle_id, first_inbound_at=sent_at)
