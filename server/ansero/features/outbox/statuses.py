"""Delivery status. Receipts arrive in any order, so a status only ever moves forwards."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.errors import ChannelFailure, FailureKind
from ansero.core.enums import ConnectionStatus, EventType, FailureCode, MessageStatus
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.features.connections.status import set_connection_status
from ansero.features.messages.deletion import restore_deleted_message
from ansero.features.messages.store import record_message_change
from ansero.features.notifications.triggers import notify_failed_send
from ansero.features.outbox.responses import record_response, retract_response
from ansero.models.messages import Message

# A failure outranks sent, because a channel can accept a message and refuse it later.
STATUS_RANKS = {
    MessageStatus.QUEUED: 0,
    MessageStatus.SENDING: 0,
    MessageStatus.SENT: 1,
    MessageStatus.FAILED: 2,
    MessageStatus.CANCELLED: 2,
    MessageStatus.DELIVERED: 3,
    MessageStatus.READ: 4,
}

FAILURE_CODES = {
    FailureKind.RETRYABLE: FailureCode.CHANNEL_UNAVAILABLE,
    FailureKind.MESSAGE: FailureCode.REJECTED,
    FailureKind.WINDOW_CLOSED: FailureCode.WINDOW_CLOSED,
    FailureKind.CONNECTION: FailureCode.CONNECTION_FAILED,
    FailureKind.UNKNOWN_OUTCOME: FailureCode.DELIVERY_UNCONFIRMED,
}


async def advance_status(
    session: AsyncSession, message: Message, status: MessageStatus, now: datetime
) -> None:
    if STATUS_RANKS[status] <= _get_rank(message):
        return
    was_deleted = message.status == MessageStatus.CANCELLED
    message.status = status
    message.failure_code = None
    message.failure_reason = None
    record_message_change(session, message, EventType.MESSAGE_STATUS)
    if was_deleted:
        await restore_deleted_message(session, message)
    if message.sent_at is None:
        message.sent_at = now
        await record_response(session, message)


async def fail_message(session: AsyncSession, message: Message, failure: ChannelFailure) -> None:
    is_deleted = message.status == MessageStatus.CANCELLED
    if is_deleted or STATUS_RANKS[MessageStatus.FAILED] <= _get_rank(message):
        return
    message.status = MessageStatus.FAILED
    message.failure_code = FAILURE_CODES[failure.kind]
    message.failure_reason = failure.reason
    message.sent_at = None
    record_message_change(session, message, EventType.MESSAGE_STATUS)
    notify_failed_send(session, message)
    await retract_response(session, message)
    if failure.kind == FailureKind.CONNECTION:
        connection = await lock_connection_unscoped(session, message.connection_id)
        set_connection_status(session, connection, ConnectionStatus.ERROR, failure.reason)


def _get_rank(message: Message) -> int:
    is_unconfirmed = message.failure_code == FailureCode.DELIVERY_UNCONFIRMED
    return STATUS_RANKS[MessageStatus.SENDING if is_unconfirmed else message.status]
