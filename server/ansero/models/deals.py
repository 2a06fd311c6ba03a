from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ansero.models.base import Archivable, CompanyRecord, Record, Versioned
from ansero.models.contacts import Contact


class PipelineStage(CompanyRecord, Archivable):
    __tablename__ = "pipeline_stages"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    color: Mapped[str]
    position: Mapped[int]
    is_won: Mapped[bool] = mapped_column(default=False)
    is_lost: Mapped[bool] = mapped_column(default=False)

    @property
    def is_closing(self) -> bool:
        return self.is_won or self.is_lost


class Deal(CompanyRecord, Versioned):
    __tablename__ = "deals"
    __table_args__ = (
        Index(None, "company_id", "stage_id", "stage_entered_at", "id"),
        Index(None, "owner_id", "stage_id", "stage_entered_at", "id"),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("pipeline_stages.id"))
    title: Mapped[str]
    value: Mapped[Decimal] = mapped_column(Numeric(14, 2))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    stage_entered_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True)
    history: Mapped[list["DealEvent"]] = relationship(
        lazy="raise", viewonly=True, order_by="DealEvent.sequence_number.desc()"
    )


class DealSubtotal(Record):
    """The rows of a stage and owner add up to their deals' exact count and value.

    Only the trigger function update_deal_subtotals writes them, after each change to deals. It
    merges the rows that no other transaction has locked, so writers never wait for each other.
    """

    __tablename__ = "deal_subtotals"
    __table_args__ = (Index(None, "company_id", "stage_id", "owner_id"),)

    # Copies from deals. Foreign keys would lock the referenced rows.
    company_id: Mapped[UUID]
    stage_id: Mapped[UUID]
    owner_id: Mapped[UUID]
    deal_count: Mapped[int]
    total_value: Mapped[Decimal]


class DealEvent(Record):
    __tablename__ = "deal_events"

    deal_id: Mapped[UUID] = mapped_column(ForeignKey("deals.id", ondelete="CASCADE"), index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    from_stage_id: Mapped[UUID | None] = mapped_column(ForeignKey("pipeline_stages.id"))
    to_stage_id: Mapped[UUID] = mapped_column(ForeignKey("pipeline_stages.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]

    from_stage: Mapped[PipelineStage | None] = relationship(
        foreign_keys=from_stage_id, lazy="joined"
    )
    to_stage: Mapped[PipelineStage] = relationship(foreign_keys=to_stage_id, lazy="joined")
