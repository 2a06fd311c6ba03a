"""Converts stored records to what an adapter takes."""

from ansero.channels.capabilities import Capabilities
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.core.content import Interactive
from ansero.core.context import AppContext
from ansero.core.enums import Direction, MessageType
from ansero.features.media.outbound import prepare_outbound_media
from ansero.models.conversations import Conversation
from ansero.models.messages import Message


def build_recipient(conversation: Conversation) -> Recipient:
    return Recipient(conversation.identity.external_id, conversation.identity.phone)


def build_reference(message: Message | None) -> MessageReference | None:
    """Return None for a message that the channel does not know."""
    if message is None or message.external_id is None:
        return None
    return MessageReference(message.external_id, is_outbound=message.direction == Direction.OUT)


async def build_outbound_message(
    context: AppContext, message: Message, capabilities: Capabilities
) -> OutboundMessage:
    reply_to = build_reference(message.quoted_message)
    interactive = message.interactive
    if interactive and not _is_supported(interactive, capabilities):
        body = _format_numbered_options(message.body or "", interactive)
        return OutboundMessage(
            message.id, MessageType.TEXT, body, reply_to, sequence_number=message.sequence_number
        )
    media = None
    if message.media:
        media = await prepare_outbound_media(context, capabilities, message.media)
    return OutboundMessage(
        message.id,
        message.type,
        message.body,
        reply_to,
        media=media,
        interactive=interactive,
        template=message.template,
        sequence_number=message.sequence_number,
    )


def _format_numbered_options(body: str, interactive: Interactive) -> str:
    lines = [
        f"{number}. {option.format_line()}"
        for number, option in enumerate(interactive.options, start=1)
    ]
    return "\n".join([body, "", *lines])


def _is_supported(interactive: Interactive, capabilities: Capabilities) -> bool:
    return capabilities.has_lists if interactive.kind == "list" else capabilities.has_buttons
