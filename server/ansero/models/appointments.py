from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ansero.core.enums import AppointmentStatus
from ansero.models.base import Archivable, CompanyRecord, Versioned


class Professional(CompanyRecord, Archivable):
    __tablename__ = "professionals"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]


class Appointment(CompanyRecord, Versioned):
    __tablename__ = "appointments"
    __table_args__ = (Index(None, "company_id", "start"),)

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    professional_id: Mapped[UUID] = mapped_column(ForeignKey("professionals.id"))
    start: Mapped[datetime]
    duration_min: Mapped[int]
    status: Mapped[AppointmentStatus]
    notes: Mapped[str] = mapped_column(default="")
