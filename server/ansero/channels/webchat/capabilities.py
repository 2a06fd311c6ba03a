from ansero.channels.capabilities import MEGABYTE, Capabilities, MediaRule
from ansero.core.enums import MessageType

MAX_TEXT_LENGTH = 4096
MAX_FILE_SIZE_BYTES = 16 * MEGABYTE

CAPABILITIES = Capabilities(
    reply_window_hours=None,
    max_text_length=MAX_TEXT_LENGTH,
    max_caption_length=MAX_TEXT_LENGTH,
    can_start_conversation=False,
    can_edit=True,
    can_react=True,
    has_templates=False,
    has_buttons=True,
    has_lists=True,
    media_rules=[
        MediaRule(type=media_type, mime_types=None, max_size_bytes=MAX_FILE_SIZE_BYTES)
        for media_type in (
            MessageType.IMAGE,
            MessageType.VIDEO,
            MessageType.AUDIO,
            MessageType.STICKER,
            MessageType.DOCUMENT,
        )
    ],
)
