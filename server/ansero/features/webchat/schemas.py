"""Everything that a visitor can send or receive. A message's id is its external_id."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field, RootModel, StringConstraints

from ansero.channels.webchat.capabilities import MAX_FILE_SIZE_BYTES, MAX_TEXT_LENGTH
from ansero.core.content import Interactive
from ansero.core.enums import MessageStatus, MessageType
from ansero.core.schemas import Name, RequestModel, ResponseModel
from ansero.realtime.frames import PingFrame

Sender = Literal["visitor", "company"]
MessageId = Annotated[str, StringConstraints(pattern=r"^[!-~]{1,200}$")]
Text = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]


class WidgetConfig(ResponseModel):
    company_name: str
    max_text_length: int = MAX_TEXT_LENGTH
    max_file_size_bytes: int = MAX_FILE_SIZE_BYTES


class VisitorToken(ResponseModel):
    token: str


class VisitorSubmission(RequestModel):
    client_id: str = Field(pattern=r"^[A-Za-z0-9-]{8,64}$", description="A repeat stores nothing.")
    name: Name | None = None
    reply_to_id: MessageId | None = None


class VisitorTextCreate(VisitorSubmission):
    body: Text
    option_index: int | None = Field(
        default=None, ge=0, description="An option of reply_to_id. Its title replaces body."
    )


class VisitorFileQuery(VisitorSubmission):
    file_name: str = Field(max_length=1000)


class VisitorMessageEdit(RequestModel):
    body: Text


class VisitorReceipt(RequestModel):
    last_message_id: MessageId = Field(description="The receipt also covers earlier messages.")
    status: Literal[MessageStatus.DELIVERED, MessageStatus.READ]


class VisitorMedia(ResponseModel):
    url: str
    thumbnail_url: str | None
    file_name: str | None
    size_bytes: int | None
    width: int | None
    height: int | None


class VisitorQuote(ResponseModel):
    id: str
    sender: Sender
    type: MessageType
    body: str | None


class VisitorMessage(VisitorQuote):
    client_id: str | None
    version: int
    author_name: str | None = Field(description="The agent's first name.")
    created_at: datetime
    status: Literal[MessageStatus.SENT, MessageStatus.DELIVERED, MessageStatus.READ]
    is_edited: bool
    media: VisitorMedia | None
    interactive: Interactive | None
    quote: VisitorQuote | None
    visitor_reaction: str | None
    company_reaction: str | None


class MessageFrame(BaseModel):
    type: Literal["message"] = "message"
    data: VisitorMessage


class TypingFrame(BaseModel):
    type: Literal["typing"] = "typing"
    is_typing: bool


class VisitorFrame(RootModel[PingFrame | TypingFrame]):
    root: Annotated[PingFrame | TypingFrame, Field(discriminator="type")]
