"""Structured message content, shared by the database, the API and the channel adapters."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints, model_validator

from ansero.core.enums import Direction, MessageStatus, MessageType
from ansero.core.schemas import ResponseModel

MAX_BUTTON_COUNT = 3
MAX_BUTTON_TITLE_LENGTH = 20
MAX_LIST_ROW_COUNT = 10
MAX_INTERACTIVE_BODY_LENGTH = 1024

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class InteractiveOption(BaseModel):
    title: TrimmedText = Field(max_length=24)
    description: TrimmedText | None = Field(default=None, max_length=72)

    def format_line(self) -> str:
        return f"{self.title} – {self.description}" if self.description else self.title


class Interactive(BaseModel):
    kind: Literal["buttons", "list"]
    options: list[InteractiveOption] = Field(min_length=1, max_length=MAX_LIST_ROW_COUNT)
    list_label: TrimmedText = Field(default="Choose", max_length=MAX_BUTTON_TITLE_LENGTH)
    is_rating: bool = Field(
        default=False, description="Only the server sets it. Option index 0 is one star."
    )

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        titles = [option.title for option in self.options]
        if len(set(titles)) < len(titles):
            raise ValueError("option titles must be unique")
        if self.kind == "list":
            return self
        if len(titles) > MAX_BUTTON_COUNT:
            raise ValueError(f"button_count must be 1 to {MAX_BUTTON_COUNT}, got {len(titles)}")
        if max(map(len, titles)) > MAX_BUTTON_TITLE_LENGTH:
            raise ValueError(f"button title length must be <= {MAX_BUTTON_TITLE_LENGTH}")
        return self


class Location(ResponseModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    name: str | None = None
    address: str | None = None


class ContactCard(ResponseModel):
    name: str
    phones: list[str]


class Referral(ResponseModel):
    """The advertisement, story or post from which the customer wrote."""

    kind: Literal["ad", "story_reply", "story_mention", "post"]
    url: str | None = None
    headline: str | None = None
    body: str | None = None


class MessageDetails(ResponseModel):
    """Content that only inbound messages have."""

    location: Location | None = None
    contact_cards: list[ContactCard] = []
    referral: Referral | None = None


class Reaction(ResponseModel):
    emoji: str
    user_id: UUID | None = Field(description="Null for the customer's reaction.")


class MessagePreview(ResponseModel):
    """An excerpt of a message, for inbox rows and quotes."""

    id: UUID
    direction: Direction
    type: MessageType
    status: MessageStatus
    author_id: UUID | None
    body: str | None
    file_name: str | None
    duration_ms: int | None
    is_deleted: bool
