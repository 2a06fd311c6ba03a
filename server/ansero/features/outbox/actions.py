"""Reactions, edits and read receipts. Each job sends the message's state at the time it runs."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import joinedload

from ansero.channels.adapter import ChannelAdapter
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.outbound import MessageReference, Recipient
from ansero.core.context import AppContext
from ansero.core.jobs import JobType
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.messages.queries import lock_message_unscoped
from ansero.features.messages.store import record_message_change
from ansero.features.outbox.conversion import build_recipient, build_reference
from ansero.models.messages import Message

TRANSIENT_FAILURES = {FailureKind.RETRYABLE, FailureKind.UNKNOWN_OUTCOME}


@dataclass(frozen=True)
class Target:
    message: Message
    adapter: ChannelAdapter
    recipient: Recipient
    reference: MessageReference


def get_team_emoji(message: Message) -> str | None:
    """A channel shows one reaction for the whole company: the latest by any user."""
    emojis = [reaction.emoji for reaction in message.reactions if reaction.user_id]
    return emojis[-1] if emojis else None


def is_permanent_failure(error: Exception) -> bool:
    return isinstance(error, ChannelError) and error.failure.kind not in TRANSIENT_FAILURES


async def send_read_receipt(context: AppContext, message_id: UUID) -> None:
    target = await _load_target(context, message_id)
    await target.adapter.send_read_receipt(target.recipient, target.reference)


async def send_reaction(context: AppContext, message_id: UUID) -> None:
    target = await _load_target(context, message_id)
    emoji = get_team_emoji(target.message)
    await target.adapter.send_reaction(target.recipient, target.reference, emoji)
    # A later change may have overtaken this call on its way to the channel.
    if get_team_emoji((await _load_target(context, message_id)).message) != emoji:
        await send_reaction(context, message_id)


async def send_edit(context: AppContext, message_id: UUID) -> None:
    target = await _load_target(context, message_id)
    body = target.message.body or ""
    await target.adapter.send_edit(target.recipient, target.reference, body)
    async with open_transaction(context) as session:
        message = await lock_message_unscoped(session, Message.id == message_id)
        if message is None:
            return
        message.delivered_body = None if message.body == body else body
        record_message_change(session, message)
    if message.delivered_body is not None and not message.is_edit_local:
        await send_edit(context, message_id)


async def _mark_edit_local(context: AppContext, message_id: UUID) -> None:
    async with open_transaction(context) as session:
        if message := await lock_message_unscoped(session, Message.id == message_id):
            message.is_edit_local = message.delivered_body not in (None, message.body)
            record_message_change(session, message)


async def _load_target(context: AppContext, message_id: UUID) -> Target:
    async with open_transaction(context) as session:
        message = await session.get(Message, message_id, options=[joinedload(Message.conversation)])
    if message is None or message.conversation.connection.archived_at:
        raise ChannelError(FailureKind.MESSAGE, "the message is no longer on this channel")
    reference = build_reference(message)
    if reference is None:
        raise ChannelError(FailureKind.RETRYABLE, "the message has not been sent yet")
    adapter = create_adapter(context, message.conversation.connection)
    return Target(message, adapter, build_recipient(message.conversation), reference)


SEND_READ_RECEIPT = JobType(
    "send_read_receipt", send_read_receipt, is_permanent_failure=is_permanent_failure
)
SEND_REACTION = JobType("send_reaction", send_reaction, is_permanent_failure=is_permanent_failure)
SEND_EDIT = JobType(
    "send_edit", send_edit, is_permanent_failure=is_permanent_failure, on_failure=_mark_edit_local
)
