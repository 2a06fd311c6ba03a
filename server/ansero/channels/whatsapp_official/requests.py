"""Bodies for POST /{phone_number_id}/messages."""

from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.channels.whatsapp_official.media import build_media_content
from ansero.channels.whatsapp_official.template_requests import build_template_content
from ansero.core.content import Interactive
from ansero.core.schemas import JsonObject


def build_message_body(
    recipient: Recipient, message: OutboundMessage, media_id: str | None
) -> JsonObject:
    body = _build_envelope(recipient, message.type, _build_content(message, media_id))
    body["biz_opaque_callback_data"] = f"{message.id}:{message.sequence_number}"
    if message.reply_to:
        body["context"] = {"message_id": message.reply_to.external_id}
    return body


def build_reaction_body(
    recipient: Recipient, target: MessageReference, emoji: str | None
) -> JsonObject:
    content = {"message_id": target.external_id, "emoji": emoji or ""}
    return _build_envelope(recipient, "reaction", content)


def build_read_receipt_body(target: MessageReference) -> JsonObject:
    return {"messaging_product": "whatsapp", "status": "read", "message_id": target.external_id}


def _build_envelope(recipient: Recipient, message_type: str, content: JsonObject) -> JsonObject:
    address = (
        {"to": recipient.phone.removeprefix("+")}
        if recipient.phone
        else {"recipient": recipient.external_id}
    )
    return {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        **address,
        "type": message_type,
        message_type: content,
    }


def _build_content(message: OutboundMessage, media_id: str | None) -> JsonObject:
    if message.template:
        return build_template_content(message, message.template, media_id)
    if media_id:
        return build_media_content(message, media_id)
    if message.interactive:
        return {"body": {"text": message.body}, **_build_action(message, message.interactive)}
    return {"body": message.body}


def _build_action(message: OutboundMessage, interactive: Interactive) -> JsonObject:
    rows = [
        {"id": message.get_option_id(index), **option.model_dump(exclude_none=True)}
        for index, option in enumerate(interactive.options)
    ]
    if interactive.kind == "list":
        action = {"button": interactive.list_label, "sections": [{"rows": rows}]}
        return {"type": "list", "action": action}
    buttons = [{"type": "reply", "reply": {"id": row["id"], "title": row["title"]}} for row in rows]
    return {"type": "button", "action": {"buttons": buttons}}
