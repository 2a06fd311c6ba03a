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
        prompt = await find_unanswered_prompt(session, conversation)
        if prompt and quoted_message in (None, prompt):
            return _build_typed_choice(prompt, int(match[1]) - 1)
    return None


async def find_unanswered_prompt(
    session: AsyncSession, conversation: Conversation
) -> Message | None:
    """Return the latest message between the company and the customer, if it has options."""
    latest_message = await session.scalar(
        select(Message)
        .where(Message.conversation_id == conversation.id, Message.sequence_number.is_not(None))
        .where(Message.direction != Direction.NOTE, Message.status != MessageStatus.FAILED)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    return latest_message if latest_message and latest_message.interactive else None


def _build_typed_choice(prompt: Message, option_index: int) -> Choice | None:
    is_option = prompt.interactive and option_index < len(prompt.interactive.options)
    return Choice(prompt, option_index, is_typed=True) if is_option else None
