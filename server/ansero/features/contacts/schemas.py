from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from ansero.core.enums import Channel
from ansero.core.schemas import Name, PageQuery, RequestModel, ResponseModel

MAX_TOTAL_COUNT = 10_000

Notes = Annotated[str, StringConstraints(strip_whitespace=True, max_length=5000)]
TypedPhone = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=50),
    Field(description="In international format, or the national format of the company's country."),
]


class ContactQuery(PageQuery):
    q: str = Field(default="", max_length=200)
    phone: TypedPhone = ""


class ContactCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating it returns the stored contact.")
    name: Name
    phone: TypedPhone | None = None
    notes: Notes = ""


class ContactUpdate(RequestModel):
    """An omitted field keeps its value. Null removes the phone or the photo."""

    name: Name | None = None
    phone: TypedPhone | None = None
    notes: Notes | None = None
    photo_media_id: UUID | None = None


class ConversationStart(RequestModel):
    connection_id: UUID


class ContactSummary(ResponseModel):
    """The part of a contact that conversations, deals and appointments embed."""

    id: UUID
    version: int
    name: str
    phone: str | None
    formatted_phone: str | None
    photo_url: str | None


class ContactRead(ContactSummary):
    company_id: UUID
    channel_handles: dict[Channel, str]
    notes: str
    created_at: datetime


class ContactCount(ResponseModel):
    total_count: int = Field(le=MAX_TOTAL_COUNT, description="Counting stops at the maximum.")


class ContactDeletionPreview(ResponseModel):
    conversation_count: int
    message_count: int
    scheduled_message_count: int
    deal_count: int
    appointment_count: int
