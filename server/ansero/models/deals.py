from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from ansero.models.base import Archivable, CompanyRecord, Record, Versioned


class PipelineStage(CompanyRecord, Archivable):
    __tablename__ = "pipeline_stages"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    color: Mapped[str]
    position: Mapped[int]
    is_won: Mapped[bool] = mapped_column(default=False)
    is_lost: Mapped[bool] = mapped_column(default=False)


class Deal(CompanyRecord, Versioned):
    __tablename__ = "deals"

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("pipeline_stages.id"))
    title: Mapped[str]
    value: Mapped[Decimal] = mapped_column(Numeric(14, 2))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


class DealEvent(Record):
    __tablename__ = "deal_events"

    deal_id: Mapped[UUID] = mapped_column(ForeignKey("deals.id", ondelete="CASCADE"), index=True)
    from_stage_id: Mapped[UUID | None] = mapped_column(ForeignKey("pipeline_stages.id"))
    to_stage_id: Mapped[UUID] = mapped_column(ForeignKey("pipeline_stages.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
