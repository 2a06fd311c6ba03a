"""Writes to a message that also maintain the inbox preview, the search text and the change log."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from uuid_utils.compat import uuid7

from ansero.core.content import Reaction
from ansero.core.enums import EventType
from ansero.core.search_text import build_search_text
from ansero.features.conversations.timeline import allocate_sequence_number
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.realtime.change_log import record_change


def build_message(conversation: Conversation, *, body: str | None, **fields: Any) -> Message:
    # Relationships need a value: loading an unset one later would query outside an await.
    defaults = {"id": uuid7(), "media": None, "quoted_message": None}
    message = Message(
        company_id=conversation.company_id,
        conversation=conversation,
        conversation_id=conversation.id,
        connection_id=conversation.connection_id,
        **(defaults | fields),
    )
    set_body(message, body)
    return message


def append_to_thread(session: AsyncSession, message: Message, created_at: datetime) -> None:
    conversation = message.conversation
    message.created_at = created_at
    message.cycle_id = conversation.cycle_id
    message.sequence_number = allocate_sequence_number(session, conversation)
    conversation.last_message = message.preview
    conversation.last_message_at = max(conversation.last_message_at, created_at)
    session.add(message)
    record_change(session, EventType.MESSAGE_NEW, message)


def set_body(message: Message, body: str | None) -> None:
    message.body = body
    message.search_text = build_search_text(body)


def set_reaction(
    session: AsyncSession, message: Message, user_id: UUID | None, emoji: str | None
) -> None:
    reactions = [reaction for reaction in message.reactions if reaction.user_id != user_id]
    message.reactions = [*reactions, Reaction(emoji=emoji, user_id=user_id)] if emoji else reactions
    record_message_change(session, message)


def record_message_change(
    session: AsyncSession, message: Message, event_type: EventType = EventType.MESSAGE_UPDATED
) -> None:
    record_change(session, event_type, message)
    conversation = message.conversation
    preview = conversation.last_message
    if preview and preview.id == message.id and preview != message.preview:
        conversation.last_message = message.preview
        record_change(session, EventType.CONVERSATION_UPDATED, conversation)
