"""The gateway reports no message type, so it is derived from the fields that are present."""

import re

from ansero.channels.events import InboundContent, InboundMedia
from ansero.channels.whatsapp_direct.payloads import Media, Message
from ansero.core.content import ContactCard, MessageDetails
from ansero.core.enums import MessageType

VCARD_NAME = re.compile(r"^FN[^:\r\n]*:([^\r\n]*)", re.MULTILINE)
VCARD_PHONE = re.compile(r"^(?:\w+\.)?TEL[^:\r\n]*:([^\r\n]+)", re.MULTILINE)

MEDIA_TYPES = {"image": MessageType.IMAGE, "video": MessageType.VIDEO, "audio": MessageType.AUDIO}


def parse_content(message: Message) -> InboundContent:
    if media := message.media:
        file = InboundMedia(reference=media.url, mime_type=media.mimetype, file_name=media.filename)
        return InboundContent(type=_get_media_type(media), body=message.body or None, media=file)
    if message.location:
        details = MessageDetails(location=message.location)
        return InboundContent(type=MessageType.LOCATION, details=details)
    if message.vcards:
        details = MessageDetails(contact_cards=[_parse_vcard(vcard) for vcard in message.vcards])
        return InboundContent(type=MessageType.CONTACT_CARD, details=details)
    is_text = message.body and not message.has_media
    message_type = MessageType.TEXT if is_text else MessageType.UNSUPPORTED
    return InboundContent(type=message_type, body=message.body or None)


def _get_media_type(media: Media) -> MessageType:
    if media.filename:
        return MessageType.DOCUMENT
    if media.mimetype == "image/webp":
        return MessageType.STICKER
    return MEDIA_TYPES.get(media.mimetype.partition("/")[0], MessageType.DOCUMENT)


def _parse_vcard(vcard: str) -> ContactCard:
    name = VCARD_NAME.search(vcard)
    return ContactCard(name=name[1] if name else "", phones=VCARD_PHONE.findall(vcard))
