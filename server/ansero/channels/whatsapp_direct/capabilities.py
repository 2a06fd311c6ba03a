from ansero.channels.whatsapp_official.capabilities import CAPABILITIES as OFFICIAL_CAPABILITIES
from ansero.core.enums import MessageType

CAPABILITIES = OFFICIAL_CAPABILITIES.model_copy(
    update={
        "reply_window_hours": None,
        "can_edit": True,
        "edit_window_minutes": 15,
        "has_templates": False,
        "has_buttons": False,
        "has_lists": False,
        "media_rules": [
            rule.model_copy(update={"mime_types": None})
            if rule.type == MessageType.DOCUMENT
            else rule
            for rule in OFFICIAL_CAPABILITIES.media_rules
        ],
    }
)
