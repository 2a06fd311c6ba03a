from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from ansero.core.enums import EventType
from ansero.models.base import Base


class CompanyCounter(Base):
    __tablename__ = "company_counters"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    last_sequence_number: Mapped[int] = mapped_column(BigInteger)


class ChangeLogEntry(Base):
    __tablename__ = "change_log"

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    event_type: Mapped[EventType]
    entity_id: Mapped[UUID]
    is_removal: Mapped[bool]
    # For a removal: the users who could see the entity before it. Null means every user.
    former_viewer_ids: Mapped[list[UUID] | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
