from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ansero.core.enums import Availability, Role
from ansero.models.base import CompanyRecord, Record, Versioned, WithPhoto


class User(CompanyRecord, Versioned, WithPhoto):
    __tablename__ = "users"
    __table_args__ = (Index(None, "company_id"),)

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    queue_ids: Mapped[list[UUID]] = mapped_column(default=list)
    availability: Mapped[Availability] = mapped_column(default=Availability.AWAY)
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]
    last_seen_at: Mapped[datetime | None]
    # Incremented when role or queue_ids changes, which expires the user's sync cursors.
    access_version: Mapped[int] = mapped_column(default=1)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Record):
    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime]


class PasswordLink(Record):
    """Its URL holds this row's id and a signature, so the database alone yields no usable link."""

    __tablename__ = "password_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
