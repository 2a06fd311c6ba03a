from pydantic import Field

from ansero.core.enums import MessageType
from ansero.core.schemas import ResponseModel

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


class MediaRule(ResponseModel):
    type: MessageType
    mime_types: list[str] | None = Field(
        description="What the channel accepts, the conversion target first. Null means any."
    )
    max_size_bytes: int


class Capabilities(ResponseModel):
    reply_window_hours: int | None = Field(description="Null when the channel has no window.")
    max_text_length: int
    max_text_bytes: int | None = Field(default=None, description="In UTF-8.")
    max_caption_length: int
    can_start_conversation: bool
    can_edit: bool
    edit_window_minutes: int | None = None
    can_react: bool
    has_templates: bool
    has_buttons: bool
    has_lists: bool
    media_rules: list[MediaRule]
