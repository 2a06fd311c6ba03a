from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from ansero.core.enums import DevicePlatform, NotificationKind
from ansero.models.base import CompanyRecord, Record


class DeviceToken(Record):
    __tablename__ = "device_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]


class Notification(CompanyRecord):
    """Commits with the change that it announces, and is pruned soon after it has been sent."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_pending", "created_at", postgresql_where="is_pending"),
    )
    # Nothing reads created_at after the insert.
    __mapper_args__ = {"eager_defaults": False}

    kind: Mapped[NotificationKind]
    # Null selects the recipients by the conversation's assignee and queue at the time of sending.
    recipient_ids: Mapped[list[UUID] | None]
    # The user who caused the notification and does not receive it.
    actor_id: Mapped[UUID | None]
    # Null stands for the contact's current name.
    title: Mapped[str | None]
    body: Mapped[str]

    # What a tap opens: a conversation, a connection or a team chat channel.
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None]
    connection_id: Mapped[UUID | None]
    channel_key: Mapped[str | None]

    is_pending: Mapped[bool] = mapped_column(default=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null means due at once. During an attempt it is the end of the lease.
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
