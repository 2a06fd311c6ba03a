"""The content of a Messenger or Instagram message: one part for each attachment."""

from urllib.parse import unquote

from ansero.channels.events import InboundContent, InboundMedia
from ansero.channels.meta.messaging.payloads import Attachment, Message
from ansero.core.content import Location, MessageDetails, Referral
from ansero.core.enums import MessageType
from ansero.core.sanitize import sanitize_text

MEDIA_TYPES = {
    "image": MessageType.IMAGE,
    "video": MessageType.VIDEO,
    "audio": MessageType.AUDIO,
    "file": MessageType.DOCUMENT,
    "sticker": MessageType.STICKER,
}
SHARE_LABELS = {
    **dict.fromkeys(["post", "ig_post", "share"], "Shared a post"),
    **dict.fromkeys(["reel", "ig_reel"], "Shared a reel"),
    "ig_story": "Shared a story",
    "story_mention": "Mentioned you in their story",
}
TYPES_WITH_BODY = {MessageType.TEXT, MessageType.IMAGE, MessageType.VIDEO, MessageType.DOCUMENT}


def parse_parts(message: Message) -> list[InboundContent]:
    """Return at least one part. What cannot be read becomes a placeholder."""
    parts = [_parse_attachment(attachment) for attachment in message.attachments]
    if message.text:
        _add_text(parts, message.text)
    parts = parts or [InboundContent(type=MessageType.UNSUPPORTED)]
    parts[0].option_id = message.option_id
    if parts[0].details is None and (referral := _get_referral(message)):
        parts[0].details = MessageDetails(referral=referral)
    return parts


def _add_text(parts: list[InboundContent], text: str) -> None:
    if not parts or parts[0].type not in TYPES_WITH_BODY:
        parts.insert(0, InboundContent(type=MessageType.TEXT))
    # A link preview repeats the URL that the text contains.
    new_lines = [line for line in (parts[0].body or "").splitlines() if line not in text]
    parts[0].body = "\n".join([text, *new_lines])


def _get_referral(message: Message) -> Referral | None:
    if message.story:
        return Referral(kind="story_reply", url=message.story.url)
    return Referral(kind="ad", headline=message.ad_title) if message.ad_title else None


def _parse_attachment(attachment: Attachment) -> InboundContent:
    payload = attachment.payload
    if attachment.type in MEDIA_TYPES and payload.url:
        message_type = MessageType.STICKER if payload.sticker_id else MEDIA_TYPES[attachment.type]
        return InboundContent(type=message_type, media=_build_media(message_type, payload.url))
    if attachment.type in SHARE_LABELS:
        return _build_share_content(attachment)
    if payload.coordinates:
        location = Location(latitude=payload.coordinates.lat, longitude=payload.coordinates.long)
        return InboundContent(type=MessageType.LOCATION, details=MessageDetails(location=location))
    if attachment.type in ("fallback", "template") and (body := _format_as_text(attachment)):
        return InboundContent(type=MessageType.TEXT, body=body)
    return InboundContent(type=MessageType.UNSUPPORTED)


def _build_media(message_type: MessageType, url: str) -> InboundMedia:
    file_name = unquote(url.partition("?")[0].rpartition("/")[2])
    is_named = message_type == MessageType.DOCUMENT
    return InboundMedia(reference=url, file_name=sanitize_text(file_name) if is_named else None)


def _build_share_content(attachment: Attachment) -> InboundContent:
    """Only the link is kept: Meta forbids storing a story's media."""
    referral = Referral(
        kind="story_mention" if attachment.type == "story_mention" else "post",
        url=attachment.payload.url,
        headline=attachment.payload.title,
    )
    return InboundContent(
        type=MessageType.TEXT,
        body=SHARE_LABELS[attachment.type],
        details=MessageDetails(referral=referral),
    )


def _format_as_text(attachment: Attachment) -> str:
    payload = attachment.payload
    lines = [
        payload.title or attachment.title,
        *(" – ".join(filter(None, [item.title, item.subtitle])) for item in payload.elements),
        payload.url or attachment.url,
    ]
    return "\n".join(filter(None, lines))
