"""Bodies for POST /me/messages."""

from ansero.channels.events import PART_SEPARATOR
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.core.content import Interactive
from ansero.core.enums import MessageType
from ansero.core.schemas import JsonObject

MAX_BUTTON_TEMPLATE_TEXT_LENGTH = 640
MAX_QUICK_REPLY_TITLE_LENGTH = 20

ATTACHMENT_TYPES = {
    MessageType.IMAGE: "image",
    MessageType.STICKER: "image",
    MessageType.VIDEO: "video",
    MessageType.AUDIO: "audio",
    MessageType.DOCUMENT: "file",
}


def build_message_body(recipient: Recipient, message: OutboundMessage) -> JsonObject:
    body = {
        "recipient": {"id": recipient.external_id},
        "messaging_type": "RESPONSE",
        "message": _build_content(message),
    }
    if message.reply_to:
        body["reply_to"] = {"mid": _get_message_id(message.reply_to)}
    return body


def build_reaction_body(
    recipient: Recipient, target: MessageReference, emoji: str | None
) -> JsonObject:
    payload = {"message_id": _get_message_id(target)} | ({"reaction": emoji} if emoji else {})
    return build_action_body(recipient, "react" if emoji else "unreact") | {"payload": payload}


def build_action_body(recipient: Recipient, sender_action: str) -> JsonObject:
    return {"recipient": {"id": recipient.external_id}, "sender_action": sender_action}


def _get_message_id(reference: MessageReference) -> str:
    """Meta knows the attachments of one message under one id, without the part's index."""
    return reference.external_id.partition(PART_SEPARATOR)[0]


def _build_content(message: OutboundMessage) -> JsonObject:
    if message.media:
        payload = {"url": message.media.signed_url}
        return {"attachment": {"type": ATTACHMENT_TYPES[message.type], "payload": payload}}
    if message.interactive is None:
        return {"text": message.body}
    fits_template = len(message.body or "") <= MAX_BUTTON_TEMPLATE_TEXT_LENGTH
    if message.interactive.kind == "buttons" and fits_template:
        return _build_button_template(message, message.interactive)
    return _build_quick_replies(message, message.interactive)


def _build_button_template(message: OutboundMessage, interactive: Interactive) -> JsonObject:
    buttons = [
        {"type": "postback", "title": option.title, "payload": message.get_option_id(index)}
        for index, option in enumerate(interactive.options)
    ]
    payload = {"template_type": "button", "text": message.body, "buttons": buttons}
    return {"attachment": {"type": "template", "payload": payload}}


def _build_quick_replies(message: OutboundMessage, interactive: Interactive) -> JsonObject:
    """A quick reply has only a short title, so the text spells out the options that need more."""
    quick_replies = [
        {
            "content_type": "text",
            "title": option.title[:MAX_QUICK_REPLY_TITLE_LENGTH],
            "payload": message.get_option_id(index),
        }
        for index, option in enumerate(interactive.options)
    ]
    lines = [
        option.format_line()
        for option in interactive.options
        if option.description or len(option.title) > MAX_QUICK_REPLY_TITLE_LENGTH
    ]
    text = "\n".join([message.body or "", "", *lines]).strip()
    return {"text": text, "quick_replies": quick_replies}
