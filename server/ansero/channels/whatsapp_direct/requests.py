import base64
from typing import Any

from ansero.channels.outbound import OutboundMessage, Recipient
from ansero.channels.whatsapp_direct.identifiers import build_message_id
from ansero.core.enums import MessageType

SEND_PATHS = {
    MessageType.TEXT: "sendText",
    MessageType.IMAGE: "sendImage",
    MessageType.VIDEO: "sendVideo",
    MessageType.AUDIO: "sendVoice",
    MessageType.STICKER: "sendSticker",
    MessageType.DOCUMENT: "sendFile",
}


def build_message_content(recipient: Recipient, message: OutboundMessage) -> dict[str, Any]:
    content: dict[str, Any] = {}
    if message.body:
        content["caption" if message.media else "text"] = message.body
    if message.media:
        content["file"] = {
            "mimetype": message.media.mime_type,
            "filename": message.media.file_name,
            "data": base64.b64encode(message.media.content).decode(),
        }
    if message.type in (MessageType.AUDIO, MessageType.VIDEO):
        content["convert"] = True
    if message.reply_to:
        content["reply_to"] = build_message_id(recipient, message.reply_to)
    return content
