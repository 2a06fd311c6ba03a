from ansero.channels.capabilities import KILOBYTE, MEGABYTE, Capabilities, MediaRule
from ansero.core.enums import MessageType

DOCUMENT_MIME_TYPES = [
    "application/pdf",
    "text/plain",
    "application/msword",
    "application/vnd.ms-excel",
    "application/vnd.ms-powerpoint",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "application/vnd.openxmlformats-officedocument.presentationml.presentation",
]

CAPABILITIES = Capabilities(
    reply_window_hours=24,
    max_text_length=4096,
    max_caption_length=1024,
    can_start_conversation=True,
    can_edit=False,
    can_react=True,
    has_templates=True,
    has_buttons=True,
    has_lists=True,
    media_rules=[
        MediaRule(
            type=MessageType.IMAGE,
            mime_types=["image/jpeg", "image/png"],
            max_size_bytes=5 * MEGABYTE,
        ),
        MediaRule(type=MessageType.VIDEO, mime_types=["video/mp4"], max_size_bytes=16 * MEGABYTE),
        MediaRule(type=MessageType.AUDIO, mime_types=["audio/ogg"], max_size_bytes=16 * MEGABYTE),
        MediaRule(
            type=MessageType.STICKER, mime_types=["image/webp"], max_size_bytes=100 * KILOBYTE
        ),
        MediaRule(
            type=MessageType.DOCUMENT, mime_types=DOCUMENT_MIME_TYPES, max_size_bytes=16 * MEGABYTE
        ),
    ],
)
