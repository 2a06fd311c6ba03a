from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from ansero.core.content import Interactive, MessageDetails, MessagePreview, Reaction
from ansero.core.enums import Direction, FailureCode, MessageStatus, MessageType
from ansero.core.template_content import FilledTemplate
from ansero.models.base import CompanyRecord, PydanticJson, Versioned, create_search_index
from ansero.models.conversations import Conversation
from ansero.models.media import Media

PREVIEW_LENGTH = 160


class Message(CompanyRecord, Versioned):
    """Rows with status queued or sending are the outbox."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("connection_id", "external_id"),
        CheckConstraint("direction <> 'note' OR status = 'sent'", name="note_is_not_in_outbox"),
        Index(
            "ix_messages_outbox",
            "conversation_id",
            "sequence_number",
            postgresql_where="status IN ('queued', 'sending')",
        ),
        Index("ix_messages_scheduled", "scheduled_for", postgresql_where="status = 'scheduled'"),
        Index(None, "reply_to_id", postgresql_where="reply_to_id IS NOT NULL"),
        Index(None, "media_id", postgresql_where="media_id IS NOT NULL"),
        create_search_index("messages"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    connection_id: Mapped[UUID]
    # Both are null until a scheduled message is released.
    sequence_number: Mapped[int | None]
    cycle_id: Mapped[UUID | None]
    direction: Mapped[Direction]
    type: Mapped[MessageType]
    # Null for inbound and automatic messages, and for replies typed in the channel's own app.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_automatic: Mapped[bool] = mapped_column(default=False)
    is_forwarded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    body: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(default="", deferred=True, deferred_raiseload=True)
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="SET NULL"))
    template_name: Mapped[str | None]
    template: Mapped[FilledTemplate | None] = mapped_column(PydanticJson(FilledTemplate))
    interactive: Mapped[Interactive | None] = mapped_column(PydanticJson(Interactive))
    details: Mapped[MessageDetails | None] = mapped_column(PydanticJson(MessageDetails))
    mention_ids: Mapped[list[UUID]] = mapped_column(default=list)

    reactions: Mapped[list[Reaction]] = mapped_column(PydanticJson(list[Reaction]), default=list)
    customer_reacted_at: Mapped[datetime | None]
    edited_at: Mapped[datetime | None]
    # The text that the customer still sees while an edit has not reached the channel.
    delivered_body: Mapped[str | None]
    is_edit_local: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]

    status: Mapped[MessageStatus]
    external_id: Mapped[str | None]
    scheduled_for: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    failure_code: Mapped[FailureCode | None]
    failure_reason: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When a queued message is due, or when the lease of a sending one expires.
    next_attempt_at: Mapped[datetime | None]

    conversation: Mapped[Conversation] = relationship(lazy="raise_on_sql")
    media: Mapped[Media | None] = relationship(lazy="joined")
    # A writable self-reference would make every flush of a message sort its rows one by one.
    quoted_message: Mapped["Message | None"] = relationship(
        remote_side="Message.id", lazy="joined", join_depth=1, viewonly=True
    )

    @validates("quoted_message")
    def _set_reply_to_id(self, key: str, quoted_message: "Message | None") -> "Message | None":
        self.reply_to_id = quoted_message.id if quoted_message else None
        return quoted_message

    @property
    def client_id(self) -> UUID:
        """The client's id is the primary key, so a queued message can be quoted or edited."""
        return self.id

    @property
    def media_url(self) -> str | None:
        return self.media.url if self.media else None

    @property
    def reply_to(self) -> MessagePreview | None:
        return self.quoted_message.preview if self.quoted_message else None

    @property
    def preview(self) -> MessagePreview:
        return MessagePreview(
            id=self.id,
            direction=self.direction,
            type=self.type,
            status=self.status,
            author_id=self.author_id,
            body=self.body[:PREVIEW_LENGTH] if self.body else None,
            file_name=self.media.file_name if self.media else None,
            duration_ms=self.media.duration_ms if self.media else None,
            is_deleted=self.deleted_at is not None,
        )
