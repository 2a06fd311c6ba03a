from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ansero.models.base import Base, Record


class PendingJob(Record):
    __tablename__ = "pending_jobs"
    __table_args__ = (Index(None, "name", "next_attempt_at"),)

    name: Mapped[str]
    entity_id: Mapped[UUID]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime]


class InboundEvent(Base):
    """A channel event that has been acknowledged. Applying it deletes the row."""

    __tablename__ = "inbound_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The message that must be stored before this event can be applied.
    target_external_id: Mapped[str | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=1)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    received_at: Mapped[datetime]
