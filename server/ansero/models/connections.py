from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ansero.core.enums import Channel, ConnectionStatus
from ansero.models.base import Archivable, CompanyRecord, Versioned


class Connection(CompanyRecord, Archivable, Versioned):
    __tablename__ = "connections"
    __table_args__ = (
        Index(None, "company_id"),
        Index(
            "uq_connections_external_id",
            "channel",
            "external_id",
            unique=True,
            postgresql_where="archived_at IS NULL",
        ),
    )

    channel: Mapped[Channel]
    label: Mapped[str]
    external_id: Mapped[str]
    # WhatsApp addresses account and template events to the business account, not the number.
    business_account_id: Mapped[str | None] = mapped_column(index=True)
    # What customers write to: a phone number, a username or a page name.
    handle: Mapped[str | None]
    status: Mapped[ConnectionStatus]
    error: Mapped[str | None]
    # The error that the latest health check found. It differs from error if an event set that.
    health_check_error: Mapped[str | None]
    last_event_at: Mapped[datetime | None]
    # The gateway's messages up to this time are stored.
    backfilled_until: Mapped[datetime | None]
    default_queue_id: Mapped[UUID | None] = mapped_column(ForeignKey("queues.id"))
    is_rating_enabled: Mapped[bool] = mapped_column(default=True)
    # The sites that may embed a web chat connection's widget.
    allowed_origins: Mapped[list[str]] = mapped_column(default=list)
    encrypted_credentials: Mapped[bytes]
    credentials_updated_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
