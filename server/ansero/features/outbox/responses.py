"""A response is a message that a person wrote and that the channel accepted."""

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import ConversationStatus, Direction, EventType, MessageStatus
from ansero.models.conversations import ConversationCycle
from ansero.models.messages import Message
from ansero.realtime.change_log import record_change

IS_HUMAN_REPLY = (Message.direction == Direction.OUT) & ~Message.is_automatic


async def record_response(session: AsyncSession, message: Message) -> None:
    conversation = message.conversation
    has_earlier_response = (
        message.cycle_id == conversation.cycle_id and conversation.first_response_at is not None
    )
    if not message.is_automatic and not has_earlier_response:
        await _update_first_response(session, message)


async def retract_response(session: AsyncSession, message: Message) -> None:
    """A failed message does not count as a response."""
    if message.is_automatic:
        return
    await _update_first_response(session, message)
    conversation = message.conversation
    if conversation.first_inbound_at and conversation.status != ConversationStatus.RESOLVED:
        has_reply = exists().where(
            Message.conversation_id == conversation.id,
            Message.sequence_number > conversation.last_inbound_sequence_number,
            Message.status.not_in([MessageStatus.FAILED, MessageStatus.CANCELLED]),
            IS_HUMAN_REPLY,
        )
        conversation.is_unanswered = not await session.scalar(select(has_reply))
        record_change(session, EventType.CONVERSATION_UPDATED, conversation)


async def _update_first_response(session: AsyncSession, message: Message) -> None:
    first_sent_at = select(func.min(Message.sent_at)).where(
        Message.conversation_id == message.conversation_id,
        Message.cycle_id == message.cycle_id,
        Message.sent_at >= ConversationCycle.first_inbound_at,
        IS_HUMAN_REPLY,
    )
    first_response_at = await session.scalar(
        update(ConversationCycle)
        .where(ConversationCycle.id == message.cycle_id)
        .values(first_response_at=first_sent_at.scalar_subquery())
        .returning(ConversationCycle.first_response_at)
    )
    if message.cycle_id == message.conversation.cycle_id:
        message.conversation.first_response_at = first_response_at
        record_change(session, EventType.CONVERSATION_UPDATED, message.conversation)
