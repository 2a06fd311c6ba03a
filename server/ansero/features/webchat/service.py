"""Turns a visitor's actions into channel events, which features/inbound applies."""

from collections.abc import AsyncIterable

from ansero.channels.events import (
    Customer,
    InboundContent,
    MessageEdited,
    MessageReceived,
    ReactionChanged,
    StatusChanged,
)
from ansero.core.context import AppContext
from ansero.core.enums import Direction, MessageStatus, MessageType
from ansero.core.errors import InvalidRequestError
from ansero.core.rate_limits import enforce_rate_limit
from ansero.core.transactions import open_transaction
from ansero.features.inbound.service import receive_events
from ansero.features.media.service import store_media
from ansero.features.messages.errors import MessageNotEditableError
from ansero.features.webchat import history, limits, queries, schemas
from ansero.features.webchat.schemas import VisitorMessage
from ansero.features.webchat.visitors import Visitor
from ansero.models.messages import Message


async def send_text(
    context: AppContext, visitor: Visitor, request: schemas.VisitorTextCreate
) -> VisitorMessage:
    await _enforce_message_limits(context, visitor)
    content = InboundContent(type=MessageType.TEXT, body=request.body)
    if request.option_index is not None:
        prompt = await _get_target(context, visitor, request.reply_to_id or "")
        content = _build_choice(prompt, request.option_index)
    return await _store_message(context, visitor, request, content)


async def send_file(
    context: AppContext,
    visitor: Visitor,
    query: schemas.VisitorFileQuery,
    chunks: AsyncIterable[bytes],
) -> VisitorMessage:
    await _enforce_message_limits(context, visitor)
    await enforce_rate_limit(context, limits.UPLOADS_PER_ADDRESS, visitor.client_address)
    company_id = visitor.connection.company_id
    media = await store_media(context, company_id, chunks, file_name=query.file_name)
    content = InboundContent(type=media.type, stored_media_id=media.id)
    return await _store_message(context, visitor, query, content)


async def edit_message(
    context: AppContext, visitor: Visitor, external_id: str, body: str
) -> VisitorMessage:
    message = await _get_target(context, visitor, external_id)
    if message.direction != Direction.IN or message.type != MessageType.TEXT:
        raise MessageNotEditableError(f"Message {external_id} is not a text by the visitor")
    event = MessageEdited(target_external_id=external_id, body=body, timestamp=context.clock())
    await receive_events(context, visitor.connection, [event])
    return await history.get_message(context, visitor, external_id)


async def react_to_message(
    context: AppContext, visitor: Visitor, external_id: str, emoji: str | None
) -> VisitorMessage:
    await _get_target(context, visitor, external_id)
    event = ReactionChanged(target_external_id=external_id, emoji=emoji, timestamp=context.clock())
    await receive_events(context, visitor.connection, [event])
    return await history.get_message(context, visitor, external_id)


async def record_receipt(
    context: AppContext, visitor: Visitor, receipt: schemas.VisitorReceipt
) -> None:
    last_message = await _get_target(context, visitor, receipt.last_message_id)
    statement = queries.select_visitor_messages(visitor).where(
        Message.sequence_number <= last_message.sequence_number,
        Message.status.in_({MessageStatus.SENT, MessageStatus.DELIVERED} - {receipt.status}),
    )
    async with open_transaction(context) as session:
        external_ids = await session.scalars(statement.with_only_columns(Message.external_id))
    now = context.clock()
    events = [
        StatusChanged(target_external_id=external_id, status=receipt.status, timestamp=now)
        for external_id in external_ids
    ]
    await receive_events(context, visitor.connection, events)


async def _enforce_message_limits(context: AppContext, visitor: Visitor) -> None:
    subject = f"{visitor.connection.id}:{visitor.id}"
    await enforce_rate_limit(context, limits.MESSAGES_PER_VISITOR, subject)
    await enforce_rate_limit(context, limits.MESSAGES_PER_ADDRESS, visitor.client_address)


async def _get_target(context: AppContext, visitor: Visitor, external_id: str) -> Message:
    async with open_transaction(context) as session:
        return await queries.get_visitor_message(session, visitor, external_id)


def _build_choice(prompt: Message, option_index: int) -> InboundContent:
    options = prompt.interactive.options if prompt.interactive else []
    if option_index >= len(options):
        raise InvalidRequestError(f"option_index must be < {len(options)}, got {option_index}")
    return InboundContent(
        type=MessageType.TEXT,
        body=options[option_index].title,
        option_id=f"{prompt.id}:{option_index}",
    )


async def _store_message(
    context: AppContext,
    visitor: Visitor,
    submission: schemas.VisitorSubmission,
    content: InboundContent,
) -> VisitorMessage:
    event = MessageReceived(
        external_id=visitor.message_id_prefix + submission.client_id,
        customer=Customer(external_id=visitor.id, name=submission.name),
        content=content,
        reply_to_external_id=submission.reply_to_id,
        timestamp=context.clock(),
    )
    await receive_events(context, visitor.connection, [event])
    return await history.get_message(context, visitor, event.external_id)
