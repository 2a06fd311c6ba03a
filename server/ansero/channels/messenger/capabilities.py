from ansero.channels.capabilities import MEGABYTE, Capabilities, MediaRule
from ansero.core.enums import MessageType

MAX_TEXT_LENGTH = 2000
MAX_IMAGE_SIZE_BYTES = 8 * MEGABYTE
MAX_FILE_SIZE_BYTES = 16 * MEGABYTE

CAPABILITIES = Capabilities(
    reply_window_hours=24,
    max_text_length=MAX_TEXT_LENGTH,
    max_caption_length=MAX_TEXT_LENGTH,
    can_start_conversation=False,
    can_edit=False,
    can_react=True,
    has_templates=False,
    has_buttons=True,
    has_lists=True,
    media_rules=[
        MediaRule(type=message_type, mime_types=mime_types, max_size_bytes=max_size_bytes)
        for message_type, mime_types, max_size_bytes in [
            (MessageType.IMAGE, ["image/jpeg", "image/png", "image/gif"], MAX_IMAGE_SIZE_BYTES),
            (MessageType.STICKER, ["image/png"], MAX_IMAGE_SIZE_BYTES),
            (MessageType.VIDEO, ["video/mp4"], MAX_FILE_SIZE_BYTES),
            (MessageType.AUDIO, ["audio/mp4", "audio/mpeg"], MAX_FILE_SIZE_BYTES),
            (MessageType.DOCUMENT, None, MAX_FILE_SIZE_BYTES),
        ]
    ],
)
