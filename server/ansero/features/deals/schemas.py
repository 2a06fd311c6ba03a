from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from ansero.core.schemas import Name, PageQuery, RequestModel, ResponseModel
from ansero.features.contacts.schemas import ContactSummary, Notes

Amount = Annotated[Decimal, Field(ge=0, max_digits=14, decimal_places=2)]


class DealQuery(PageQuery):
    stage_id: UUID | None = None
    owner_id: UUID | None = None
    contact_id: UUID | None = None


class DealCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating it returns the stored deal.")
    contact_id: UUID
    stage_id: UUID
    title: Name
    value: Amount = Decimal(0)
    owner_id: UUID | None = Field(default=None, description="The signed-in user by default.")
    notes: Notes = ""


class DealUpdate(RequestModel):
    """An omitted field keeps its value. A different stage_id moves the deal."""

    stage_id: UUID | None = None
    title: Name | None = None
    value: Amount | None = None
    owner_id: UUID | None = None
    notes: Notes | None = None


class DealRead(ResponseModel):
    id: UUID
    version: int
    company_id: UUID
    contact_id: UUID
    contact: ContactSummary
    stage_id: UUID
    title: str
    value: Decimal
    owner_id: UUID
    notes: str
    created_at: datetime
    stage_entered_at: datetime
    closed_at: datetime | None


class DealEventStage(ResponseModel):
    """Embedded, because history also names stages that have been deleted."""

    name: str
    color: str


class DealEventRead(ResponseModel):
    id: UUID
    deal_id: UUID
    from_stage_id: UUID | None
    from_stage: DealEventStage | None
    to_stage_id: UUID
    to_stage: DealEventStage
    user_id: UUID
    at: datetime


class DealDetail(DealRead):
    history: list[DealEventRead] = Field(description="Newest first.")


class StageTotal(ResponseModel):
    stage_id: UUID
    deal_count: int
    total_value: Decimal
