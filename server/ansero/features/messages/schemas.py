from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from ansero.core.content import Interactive, MessageDetails, MessagePreview, Reaction
from ansero.core.enums import Direction, FailureCode, MessageStatus, MessageType
from ansero.core.schemas import (
    Page,
    PageQuery,
    RequestModel,
    ResponseModel,
    SequenceNumber,
    Timestamp,
)
from ansero.core.template_content import FilledTemplate
from ansero.features.conversations.schemas import ConversationEventRead
from ansero.features.media.schemas import MEDIA_TYPES, MediaRead
from ansero.features.templates.schemas import TemplateSelection

MAX_BODY_LENGTH = 10_000
MAX_MENTION_COUNT = 50

FLAG = r"\p{Regional_Indicator}{2}"
KEYCAP = r"[0-9#*]\x{FE0F}?\x{20E3}"
PICTOGRAPH = r"\p{Extended_Pictographic}[\p{Emoji_Modifier}\x{FE0F}\x{E0020}-\x{E007F}]*"
EMOJI = f"{FLAG}|{KEYCAP}|{PICTOGRAPH}(\N{ZERO WIDTH JOINER}{PICTOGRAPH})*"

Body = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_BODY_LENGTH)]


class MessageContent(RequestModel):
    """What a message says, whoever sends it."""

    type: MessageType = MessageType.TEXT
    body: Body | None = None
    interactive: Interactive | None = None
    template: TemplateSelection | None = Field(
        default=None, description="Its text replaces body. media_id is its header's file."
    )

    @model_validator(mode="after")
    def validate_parts(self) -> Self:
        if self.type in (MessageType.TEXT, MessageType.INTERACTIVE) and not self.body:
            raise ValueError(f"body must not be empty for type {self.type}")
        if (self.template is not None) != (self.type == MessageType.TEMPLATE):
            raise ValueError("template must be set if and only if type is template")
        if (self.interactive is not None) != (self.type == MessageType.INTERACTIVE):
            raise ValueError("interactive must be set if and only if type is interactive")
        return self


class MessageCreate(MessageContent):
    client_id: UUID
    media_id: UUID | None = None
    direction: Literal[Direction.OUT, Direction.NOTE] = Direction.OUT
    reply_to_id: UUID | None = None
    forwarded_message_id: UUID | None = Field(
        default=None, description="The message whose content this one copies."
    )
    mention_ids: set[UUID] = Field(default=set(), max_length=MAX_MENTION_COUNT)
    scheduled_for: Timestamp | None = None
    is_claim: bool = Field(
        default=False, description="Refuse the reply if a colleague has the conversation."
    )
    last_seen_sequence_number: SequenceNumber | None = Field(
        default=None, description="A reply that claims leaves later messages unread."
    )

    @model_validator(mode="after")
    def validate_media_id(self) -> Self:
        if not self.template and (self.media_id is not None) != (self.type in MEDIA_TYPES):
            raise ValueError("media_id must be set if and only if type is a media type")
        return self

    @model_validator(mode="after")
    def refuse_rating_request(self) -> Self:
        if self.interactive and self.interactive.is_rating:
            raise ValueError("interactive.is_rating must be false in a user's message")
        return self


class MessageEdit(RequestModel):
    body: Body = Field(min_length=1)
    mention_ids: set[UUID] | None = Field(default=None, max_length=MAX_MENTION_COUNT)


class ReactionUpdate(RequestModel):
    emoji: str | None = Field(
        pattern=f"^({EMOJI})?$", max_length=32, description="Null or empty removes the reaction."
    )


class MessageRead(ResponseModel):
    id: UUID
    version: int
    client_id: UUID
    conversation_id: UUID
    sequence_number: int | None
    direction: Direction
    type: MessageType
    author_id: UUID | None
    is_automatic: bool
    is_forwarded: bool
    created_at: datetime
    body: str | None
    media_url: str | None
    media: MediaRead | None
    reply_to_id: UUID | None
    reply_to: MessagePreview | None
    template_name: str | None
    template: FilledTemplate | None
    interactive: Interactive | None
    details: MessageDetails | None
    mention_ids: list[UUID]
    reactions: list[Reaction]
    edited_at: datetime | None
    is_edit_local: bool
    delivered_body: str | None
    deleted_at: datetime | None
    status: MessageStatus
    external_id: str | None
    scheduled_for: datetime | None
    failure_code: FailureCode | None
    failure_reason: str | None


class ThreadQuery(PageQuery):
    around: UUID | None = Field(default=None, description="Centre the page on this message.")


class ThreadPage(Page[MessageRead]):
    """Newest first. next_cursor leads to older messages and previous_cursor to newer ones."""

    events: list[ConversationEventRead]
    previous_cursor: str | None
