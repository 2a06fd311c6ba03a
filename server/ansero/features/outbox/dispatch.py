"""Sends a conversation's queued messages one at a time, oldest first."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.errors import WINDOW_CLOSED, ChannelError, ChannelFailure, FailureKind
from ansero.core.backoff import get_retry_delay
from ansero.core.context import AppContext
from ansero.core.enums import EventType, MessageStatus
from ansero.core.queries import add_row_lock
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.inbound.updates import apply_retained_updates
from ansero.features.messages.queries import find_message, lock_message_unscoped
from ansero.features.messages.rules import is_blocked_by_window
from ansero.features.messages.store import record_message_change
from ansero.features.outbox.conversion import build_outbound_message, build_recipient
from ansero.features.outbox.statuses import advance_status, fail_message
from ansero.models.conversations import Conversation
from ansero.models.messages import Message

# Longer than a channel call can take, plus time for a receipt to settle an unknown outcome.
LEASE_DURATION = timedelta(seconds=90)
RECEIPT_TIMEOUT = timedelta(seconds=15)
MAX_ATTEMPT_COUNT = 6

IS_IN_OUTBOX = Message.status.in_([MessageStatus.QUEUED, MessageStatus.SENDING])

UNCONFIRMED = ChannelFailure(
    kind=FailureKind.UNKNOWN_OUTCOME, reason="the channel did not confirm delivery"
)
ARCHIVED = ChannelFailure(kind=FailureKind.MESSAGE, reason="this connection was archived")


async def dispatch_conversation(context: AppContext, conversation_id: UUID) -> None:
    while message := await _claim_next_message(context, conversation_id):
        try:
            external_id = await _send_within_lease(context, message)
        except TimeoutError:
            await _record_failure(context, message.id, UNCONFIRMED)
        except ChannelError as error:
            await _record_failure(context, message.id, error.failure)
        else:
            await _record_success(context, message.id, external_id)


async def _send_within_lease(context: AppContext, message: Message) -> str:
    """Once the lease expires the next message is sent, so this one must not still be on its way."""
    now = context.clock()
    timeout = (message.next_attempt_at or now) - RECEIPT_TIMEOUT - now
    adapter = create_adapter(context, message.conversation.connection)
    async with asyncio.timeout(timeout.total_seconds()):
        outbound_message = await build_outbound_message(context, message, adapter.capabilities)
        return await adapter.send_message(build_recipient(message.conversation), outbound_message)


async def _claim_next_message(context: AppContext, conversation_id: UUID) -> Message | None:
    """Only the oldest message can be claimed: skipping a busy one would reorder the thread."""
    now = context.clock()
    has_outbox = exists().where(Message.conversation_id == conversation_id, IS_IN_OUTBOX)
    statement = select(Conversation).where(Conversation.id == conversation_id, has_outbox)
    async with open_transaction(context) as session:
        conversation = await session.scalar(add_row_lock(statement, Conversation))
        while conversation and (message := await _find_due_message(session, conversation, now)):
            if failure := _get_claim_failure(message, now):
                await fail_message(session, message, failure)
                continue
            message.attempt_count += 1
            # This attempt includes any edit that was made during or after an earlier one.
            message.delivered_body = None
            message.is_edit_local = False
            _set_outbox_status(session, message, MessageStatus.SENDING, now + LEASE_DURATION)
            return message
    return None


async def _find_due_message(
    session: AsyncSession, conversation: Conversation, now: datetime
) -> Message | None:
    message = await find_message(session, conversation, IS_IN_OUTBOX)
    is_due = message and message.next_attempt_at and message.next_attempt_at <= now
    return message if is_due else None


def _get_claim_failure(message: Message, now: datetime) -> ChannelFailure | None:
    if message.status == MessageStatus.SENDING:
        # The lease has expired. The channel may have the message, so it is never sent again.
        return UNCONFIRMED
    if message.conversation.connection.archived_at:
        return ARCHIVED
    if is_blocked_by_window(message.conversation, message.type, now):
        return WINDOW_CLOSED
    return None


async def _record_success(context: AppContext, message_id: UUID, external_id: str) -> None:
    now = context.clock()
    async with open_transaction(context) as session:
        if message := await lock_message_unscoped(session, Message.id == message_id):
            message.external_id = external_id
            await advance_status(session, message, MessageStatus.SENT, now)
            await apply_retained_updates(session, message, now)


async def _record_failure(context: AppContext, message_id: UUID, failure: ChannelFailure) -> None:
    now = context.clock()
    async with open_transaction(context) as session:
        message = await lock_message_unscoped(session, Message.id == message_id)
        if message is None or message.status != MessageStatus.SENDING:
            return
        if failure.kind == FailureKind.UNKNOWN_OUTCOME:
            _set_outbox_status(session, message, MessageStatus.SENDING, now + RECEIPT_TIMEOUT)
        elif failure.kind == FailureKind.RETRYABLE and message.attempt_count < MAX_ATTEMPT_COUNT:
            retry_at = now + get_retry_delay(message.attempt_count)
            _set_outbox_status(session, message, MessageStatus.QUEUED, retry_at)
        else:
            await fail_message(session, message, failure)


def _set_outbox_status(
    session: AsyncSession, message: Message, status: MessageStatus, next_attempt_at: datetime
) -> None:
    message.status = status
    message.next_attempt_at = next_attempt_at
    record_message_change(session, message, EventType.MESSAGE_STATUS)
