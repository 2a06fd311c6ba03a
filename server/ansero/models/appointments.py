from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ansero.core.enums import AppointmentStatus
from ansero.models.base import Archivable, CompanyRecord, Versioned
from ansero.models.contacts import Contact
from ansero.models.messages import Message


class Professional(CompanyRecord, Archivable):
    __tablename__ = "professionals"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]


class Appointment(CompanyRecord, Versioned):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "company_id", "start", "id"),
        Index(
            None, "confirmation_request_id", postgresql_where="confirmation_request_id IS NOT NULL"
        ),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    professional_id: Mapped[UUID] = mapped_column(ForeignKey("professionals.id"))
    start: Mapped[datetime]
    duration_min: Mapped[int]
    status: Mapped[AppointmentStatus]
    notes: Mapped[str] = mapped_column(default="")
    # The latest message that asks the customer to confirm.
    confirmation_request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL")
    )
    # Every such message since the appointment last moved. The buttons of any other are void.
    valid_request_ids: Mapped[list[UUID]] = mapped_column(default=list)
    is_reschedule_requested: Mapped[bool] = mapped_column(default=False)

    # Not joined: a locking SELECT drops a row whose join key changed while it waited.
    contact: Mapped[Contact] = relationship(lazy="selectin")
    professional: Mapped[Professional] = relationship(lazy="selectin")
    confirmation_request: Mapped[Message | None] = relationship(lazy="selectin")

    @property
    def end(self) -> datetime:
        return self.start + timedelta(minutes=self.duration_min)

    @property
    def professional_name(self) -> str:
        return self.professional.name
