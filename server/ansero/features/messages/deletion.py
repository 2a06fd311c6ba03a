from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType, MessageStatus
from ansero.core.errors import ConflictError
from ansero.features.messages.queries import lock_message
from ansero.features.messages.store import set_body
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def delete_failed_message(session: AsyncSession, user: User, message_id: UUID) -> None:
    """The row stays as cancelled, so that repeating its client_id still sends nothing."""
    message = await lock_message(session, user, message_id)
    if message.status == MessageStatus.CANCELLED:
        return
    if message.status != MessageStatus.FAILED:
        raise ConflictError(f"status must be failed, got {message.status}")
    message.status = MessageStatus.CANCELLED
    message.search_text = ""
    record_change(session, EventType.MESSAGE_STATUS, message)
    await session.flush()
    await _refresh_last_message(session, message.conversation)


async def restore_deleted_message(session: AsyncSession, message: Message) -> None:
    """For an unconfirmed message that was deleted, once a receipt has replaced its status."""
    set_body(message, message.body)
    await _refresh_last_message(session, message.conversation)


async def _refresh_last_message(session: AsyncSession, conversation: Conversation) -> None:
    last_message = await session.scalar(
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .where(Message.sequence_number.is_not(None), Message.status != MessageStatus.CANCELLED)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    conversation.last_message = last_message.preview if last_message else None
    conversation.last_message_at = (last_message or conversation).created_at
    record_change(session, EventType.CONVERSATION_UPDATED, conversation)
