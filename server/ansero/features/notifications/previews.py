from ansero.core.enums import MessageType
from ansero.models.media import Media

# At four bytes a character, a title and a body leave room for the data in a 4,096-byte payload.
MAX_TEXT_LENGTH = 180

TYPE_LABELS = {
    MessageType.IMAGE: ("📷", "Photo"),
    MessageType.VIDEO: ("🎥", "Video"),
    MessageType.AUDIO: ("🎤", "Voice message"),
    MessageType.STICKER: ("", "Sticker"),
    MessageType.DOCUMENT: ("📄", "Document"),
    MessageType.LOCATION: ("📍", "Location"),
    MessageType.CONTACT_CARD: ("👤", "Contact"),
    MessageType.UNSUPPORTED: ("", "Unsupported message"),
}


def format_preview(message_type: MessageType, body: str | None, media: Media | None) -> str:
    symbol, label = TYPE_LABELS.get(message_type, ("", "Message"))
    file_name = media.file_name if media and message_type == MessageType.DOCUMENT else None
    return f"{symbol} {body or file_name or label}".strip()


def truncate_text(text: str) -> str:
    """Return one line of at most MAX_TEXT_LENGTH characters."""
    line = " ".join(text.split())
    return line if len(line) <= MAX_TEXT_LENGTH else line[: MAX_TEXT_LENGTH - 1] + "…"
