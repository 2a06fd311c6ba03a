from ansero.channels.messenger.capabilities import CAPABILITIES as MESSENGER_CAPABILITIES
from ansero.core.enums import MessageType

MAX_TEXT_BYTES = 1000

MIME_TYPES = {
    MessageType.IMAGE: ["image/jpeg", "image/png"],
    MessageType.STICKER: ["image/png"],
    MessageType.VIDEO: ["video/mp4"],
    MessageType.AUDIO: ["audio/mp4"],
    MessageType.DOCUMENT: ["application/pdf"],
}

CAPABILITIES = MESSENGER_CAPABILITIES.model_copy(
    update={
        "max_text_length": MAX_TEXT_BYTES,
        "max_text_bytes": MAX_TEXT_BYTES,
        "max_caption_length": MAX_TEXT_BYTES,
        "media_rules": [
            rule.model_copy(update={"mime_types": MIME_TYPES[rule.type]})
            for rule in MESSENGER_CAPABILITIES.media_rules
        ],
    }
)
