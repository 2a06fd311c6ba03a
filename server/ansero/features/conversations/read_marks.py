"""The unread count belongs to the assignee: a colleague or supervisor who looks leaves it alone."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Direction, EventType
from ansero.core.jobs import enqueue_job
from ansero.features.conversations.queries import lock_conversation
from ansero.features.outbox.actions import SEND_READ_RECEIPT
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def mark_read(
    session: AsyncSession,
    user: User,
    conversation_id: UUID,
    *,
    last_seen_sequence_number: int,
    now: datetime,
) -> Conversation:
    conversation = await lock_conversation(session, user, conversation_id)
    if conversation.assignee_id == user.id:
        await clear_unread(session, conversation, last_seen_sequence_number, now)
        await session.flush()
    return conversation


async def mark_unread(session: AsyncSession, user: User, conversation_id: UUID) -> Conversation:
    conversation = await lock_conversation(session, user, conversation_id)
    if conversation.assignee_id == user.id and conversation.unread == 0:
        conversation.unread = 1
        record_change(session, EventType.CONVERSATION_UPDATED, conversation)
        await session.flush()
    return conversation


async def clear_unread(
    session: AsyncSession, conversation: Conversation, last_seen_sequence_number: int, now: datetime
) -> None:
    """Messages after last_seen_sequence_number stay unread. The customer gets a read receipt."""
    if conversation.unread == 0:
        return
    is_inbound = (Message.conversation_id == conversation.id) & (Message.direction == Direction.IN)
    is_seen = Message.sequence_number <= last_seen_sequence_number
    unseen_count = select(func.count()).where(is_inbound, ~is_seen)
    last_seen_id = (
        select(Message.id).where(is_inbound, is_seen).order_by(Message.sequence_number.desc())
    )
    result = await session.execute(
        select(unseen_count.scalar_subquery(), last_seen_id.limit(1).scalar_subquery())
    )
    unread, message_id = result.one()
    conversation.unread = min(conversation.unread, unread)
    conversation.last_read_sequence_number = max(
        conversation.last_read_sequence_number,
        min(last_seen_sequence_number, conversation.last_sequence_number),
    )
    record_change(session, EventType.CONVERSATION_UPDATED, conversation)
    if message_id:
        enqueue_job(session, SEND_READ_RECEIPT, message_id, now)
