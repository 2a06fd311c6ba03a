"""Events about an earlier message: receipts, reactions, edits and deletions."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.errors import ChannelFailure, FailureKind
from ansero.channels.events import (
    PART_SEPARATOR,
    ChannelEvent,
    MessageDeleted,
    MessageEdited,
    MessageUpdate,
    ReactionChanged,
    StatusChanged,
)
from ansero.core.enums import Direction, MessageStatus
from ansero.features.inbound.queries import IS_RETAINED_UPDATE
from ansero.features.media.erasure import release_media
from ansero.features.messages.queries import lock_message_unscoped
from ansero.features.messages.quotes import record_quote_changes
from ansero.features.messages.store import record_message_change, set_body, set_reaction
from ansero.features.outbox.statuses import advance_status, fail_message
from ansero.features.team_chat.forwards import erase_forwarded_copies
from ansero.models.jobs import InboundEvent
from ansero.models.messages import Message

EVENT_ADAPTER: TypeAdapter[ChannelEvent] = TypeAdapter(ChannelEvent)

UNSPECIFIED_FAILURE = ChannelFailure(kind=FailureKind.MESSAGE, reason="the channel refused it")

# A locked row is skipped: its holder is applying it and may be waiting for our conversation lock.
RETAINED_IDS = select(InboundEvent.id).where(IS_RETAINED_UPDATE).with_for_update(skip_locked=True)
CLAIM_RETAINED_EVENTS = (
    delete(InboundEvent)
    .where(InboundEvent.id.in_(RETAINED_IDS))
    .returning(InboundEvent.id, InboundEvent.payload)
    .execution_options(synchronize_session=False)
)


class TargetNotStoredError(Exception):
    """The event stays in inbound_events until its target message is stored."""


async def apply_update(
    session: AsyncSession, connection_id: UUID, event: MessageUpdate, now: datetime
) -> None:
    is_target = Message.external_id == event.target_external_id
    if isinstance(event, StatusChanged) and event.message_id:
        # After Retry, a receipt for the earlier attempt has another sequence_number.
        is_same_attempt = Message.sequence_number == event.sequence_number
        is_unconfirmed = Message.external_id.is_(None)
        is_target |= (Message.id == event.message_id) & is_same_attempt & is_unconfirmed
    message = await lock_message_unscoped(
        session, (Message.connection_id == connection_id) & is_target
    )
    if message is None:
        raise TargetNotStoredError
    message.external_id = event.target_external_id
    await _apply_to_message(session, message, event, now)


async def apply_retained_updates(session: AsyncSession, message: Message, now: datetime) -> None:
    """Apply the events that arrived before message had its external_id."""
    parameters = {"connection_id": message.connection_id, "external_id": message.external_id}
    rows = await session.execute(CLAIM_RETAINED_EVENTS, parameters)
    for row in sorted(rows, key=lambda row: row.id):
        await _apply_to_message(session, message, EVENT_ADAPTER.validate_python(row.payload), now)


async def _apply_to_message(
    session: AsyncSession, message: Message, event: ChannelEvent | MessageUpdate, now: datetime
) -> None:
    match event:
        case StatusChanged() if message.direction == Direction.OUT:
            await _apply_status(session, message, event, now)
        case ReactionChanged():
            _apply_reaction(session, message, event.emoji, min(event.timestamp, now))
        case MessageEdited():
            await _apply_edit(session, message, event.body, min(event.timestamp, now))
        case MessageDeleted():
            for part in await _list_parts(session, message):
                await _apply_deletion(session, part, now)


async def _apply_status(
    session: AsyncSession, message: Message, event: StatusChanged, now: datetime
) -> None:
    if event.status == MessageStatus.FAILED:
        await fail_message(session, message, event.failure or UNSPECIFIED_FAILURE)
    else:
        await advance_status(session, message, event.status, now)


def _apply_reaction(
    session: AsyncSession, message: Message, emoji: str | None, reacted_at: datetime
) -> None:
    if message.customer_reacted_at is None or reacted_at >= message.customer_reacted_at:
        message.customer_reacted_at = reacted_at
        set_reaction(session, message, None, emoji)


async def _apply_edit(
    session: AsyncSession, message: Message, body: str | None, edited_at: datetime
) -> None:
    is_superseded = message.edited_at is not None and edited_at < message.edited_at
    if is_superseded or message.deleted_at:
        return
    set_body(message, body)
    message.edited_at = edited_at
    record_message_change(session, message)
    await record_quote_changes(session, message)


async def _list_parts(session: AsyncSession, message: Message) -> list[Message]:
    prefix = f"{message.external_id}{PART_SEPARATOR}"
    statement = select(Message).where(
        Message.conversation_id == message.conversation_id,
        Message.external_id.startswith(prefix, autoescape=True),
    )
    return [*await session.scalars(statement), message]


async def _apply_deletion(session: AsyncSession, message: Message, now: datetime) -> None:
    set_body(message, None)
    release_media(session, [message.media_id])
    message.media = None
    message.details = None
    message.deleted_at = message.deleted_at or now
    record_message_change(session, message)
    await erase_forwarded_copies(session, Message.id == message.id)
    await record_quote_changes(session, message)
