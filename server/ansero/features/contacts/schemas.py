from datetime import datetime
from uuid import UUID

from ansero.core.enums import Channel
from ansero.core.schemas import ResponseModel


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
