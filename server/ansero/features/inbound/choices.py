"""Recognizes a customer's answer to buttons, a list or numbered options."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import InboundContent
from ansero.core.enums import Direction, MessageStatus, MessageType
from ansero.features.messages.queries import find_message
from ansero.models.conversations import Conversation
from ansero.models.messages import Message

OPTION_ID = re.compile(r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):(\d)")
OPTION_NUMBER = re.compile(r"\s*(10|[1-9])[.!]?\s*")


@dataclass(frozen=True)
class Choice:
    prompt: Message
    option_index: int
    # Whether the customer wrote the option's number instead of tapping it.
    is_typed: bool = False


async def find_choice(
    session: AsyncSession,
    conversation: Conversation,
    content: InboundContent,
    quoted_message: Message | None,
) -> Choice | None:
    if match := OPTION_ID.fullmatch(content.option_id or ""):
        prompt = await find_message(session, conversation, Message.id == UUID(match[1]))
        is_prompt = prompt is not None and prompt.direction == Direction.OUT
        return Choice(prompt, int(match[2])) if prompt and is_prompt else None
    if content.type == MessageType.TEXT and (match := OPTION_NUMBER.fullmatch(content.body or "")):
        return await _find_numbered_choice(session, conversation, int(match[1]) - 1, quoted_message)
    return None


async def _find_numbered_choice(
    session: AsyncSession,
    conversation: Conversation,
    option_index: int,
    quoted_message: Message | None,
) -> Choice | None:
    """A lone number answers a prompt only if it is the next message and quotes no other."""
    latest_message = await session.scalar(
        select(Message)
        .where(Message.conversation_id == conversation.id, Message.sequence_number.is_not(None))
        .where(Message.direction != Direction.NOTE, Message.status != MessageStatus.FAILED)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    if latest_message is None or latest_message.interactive is None:
        return None
    if quoted_message and quoted_message.id != latest_message.id:
        return None
    is_option = option_index < len(latest_message.interactive.options)
    return Choice(latest_message, option_index, is_typed=True) if is_option else None
