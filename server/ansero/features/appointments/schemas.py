from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ansero.core.enums import AppointmentStatus, MessageStatus
from ansero.core.schemas import PageQuery, RequestModel, ResponseModel, Timestamp
from ansero.features.contacts.schemas import ContactSummary, Notes

MAX_DURATION_MIN = 24 * 60

DurationMinutes = Annotated[int, Field(ge=1, le=MAX_DURATION_MIN)]
ConfirmationTiming = Literal["now", "day_before"]


class AppointmentQuery(PageQuery):
    ends_after: Timestamp | None = None
    starts_before: Timestamp | None = None
    professional_id: UUID | None = None
    contact_id: UUID | None = None


class AppointmentCreate(RequestModel):
    id: UUID | None = Field(default=None, description="Repeating an id creates nothing new.")
    contact_id: UUID
    professional_id: UUID
    start: Timestamp
    duration_min: DurationMinutes
    status: AppointmentStatus = AppointmentStatus.PENDING
    notes: Notes = ""


class AppointmentUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    contact_id: UUID | None = None
    professional_id: UUID | None = None
    start: Timestamp | None = Field(
        default=None, description="A new start sets status to rescheduled."
    )
    duration_min: DurationMinutes | None = None
    status: AppointmentStatus | None = None
    notes: Notes | None = None


class ConfirmationRequestCreate(RequestModel):
    timing: ConfirmationTiming = "now"


class ConfirmationRequestRead(ResponseModel):
    """The delivery state of the message that asks the customer to confirm."""

    id: UUID
    status: MessageStatus
    created_at: datetime
    scheduled_for: datetime | None


class AppointmentRead(ResponseModel):
    id: UUID
    version: int
    company_id: UUID
    contact_id: UUID
    contact: ContactSummary
    professional_id: UUID
    professional_name: str
    start: datetime
    duration_min: int
    status: AppointmentStatus
    notes: str
    confirmation_request: ConfirmationRequestRead | None
    is_reschedule_requested: bool


class SavedAppointment(AppointmentRead):
    overlaps: list[AppointmentRead] = Field(
        default=[], description="A warning: the professional's other appointments at this time."
    )
