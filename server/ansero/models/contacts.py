from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ansero.models.base import CompanyRecord, Record, Versioned, WithPhoto, create_search_index


class Contact(CompanyRecord, Versioned, WithPhoto):
    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("company_id", "phone"),
        Index(None, "company_id", "sort_key", "id"),
        # Its equal keys are deduplicated, so a count reads a fraction of the other indexes' pages.
        Index(None, "company_id"),
        create_search_index("contacts"),
    )

    name: Mapped[str]
    # Set when an agent types the name; a channel profile then never overwrites it.
    is_name_edited: Mapped[bool] = mapped_column(default=False)
    phone: Mapped[str | None]
    formatted_phone: Mapped[str | None]
    channel_handles: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    notes: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)
    sort_key: Mapped[str] = mapped_column(Computed("left(search_text, 64)", persisted=True))
    created_at: Mapped[datetime]


class ContactIdentity(Record):
    """A contact's address on one connection."""

    __tablename__ = "contact_identities"
    __table_args__ = (
        UniqueConstraint("connection_id", "external_id"),
        Index(None, "connection_id", "phone"),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    # The channel's user id, or the phone until the channel has reported one.
    external_id: Mapped[str]
    # E.164, exactly as the channel reports it, which can differ from the dialled number.
    phone: Mapped[str | None]
