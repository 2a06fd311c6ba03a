from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ansero.core.content import MessagePreview
from ansero.core.enums import Channel, ConversationEventType, ConversationStatus
from ansero.models.base import CompanyRecord, PydanticJson, Versioned
from ansero.models.connections import Connection
from ansero.models.contacts import Contact, ContactIdentity


class Conversation(CompanyRecord, Versioned):
    """Lock this row before changing it or any of its messages."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "company_id", "last_message_at", "id"),
        # One index per inbox tab. With the included columns, its counts do not read the table.
        Index(
            "ix_conversations_unresolved",
            "company_id",
            "last_message_at",
            "id",
            postgresql_where="status <> 'resolved'",
            postgresql_include=["status", "queue_id", "assignee_id"],
        ),
        Index(
            "ix_conversations_open",
            "assignee_id",
            "last_message_at",
            "id",
            postgresql_where="status = 'open'",
            postgresql_include=["company_id", "queue_id", "unread"],
        ),
        Index(
            "ix_conversations_waiting",
            "company_id",
            "waiting_since",
            "id",
            postgresql_where="status = 'waiting'",
            postgresql_include=["queue_id", "assignee_id"],
        ),
        Index(None, "company_id", "resolved_at", postgresql_where="resolved_at IS NOT NULL"),
        Index(None, "tag_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    identity_id: Mapped[UUID] = mapped_column(
        ForeignKey("contact_identities.id", ondelete="CASCADE"), unique=True
    )
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    channel: Mapped[Channel]
    queue_id: Mapped[UUID | None] = mapped_column(ForeignKey("queues.id"), index=True)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[ConversationStatus]
    waiting_since: Mapped[datetime | None]
    tag_ids: Mapped[list[UUID]] = mapped_column(default=list)
    unread: Mapped[int] = mapped_column(default=0)
    is_unanswered: Mapped[bool] = mapped_column(default=False)
    last_message: Mapped[MessagePreview | None] = mapped_column(PydanticJson(MessagePreview))
    last_message_at: Mapped[datetime]
    last_customer_message_at: Mapped[datetime | None]
    # Messages and events share one sequence, which orders the thread.
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_inbound_sequence_number: Mapped[int] = mapped_column(default=0)
    # What the assignee has read. Unlike unread, it never moves backwards.
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    # The latest ConversationCycle, and copies of its figures.
    cycle_id: Mapped[UUID]
    first_inbound_at: Mapped[datetime | None]
    first_response_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    rating: Mapped[int | None]
    created_at: Mapped[datetime]

    # These never change, and a flush skips the tables behind viewonly relationships.
    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True, viewonly=True)
    identity: Mapped[ContactIdentity] = relationship(lazy="joined", innerjoin=True, viewonly=True)
    connection: Mapped[Connection] = relationship(lazy="joined", innerjoin=True, viewonly=True)


class ConversationCycle(CompanyRecord):
    """One period from opening to resolving. It outlives a deleted contact, anonymously."""

    __tablename__ = "conversation_cycles"
    __table_args__ = (Index(None, "company_id", "last_event_at", "opened_at"),)

    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="SET NULL"), index=True
    )
    channel: Mapped[Channel]
    queue_id: Mapped[UUID | None] = mapped_column(ForeignKey("queues.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    opened_at: Mapped[datetime]
    first_inbound_at: Mapped[datetime | None]
    first_response_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    # A message id. It has no foreign key, because the cycle outlives the message.
    rating_request_id: Mapped[UUID | None]
    rating: Mapped[int | None]
    rated_at: Mapped[datetime | None]
    # Lets one index range find every cycle that has an event in a report's period.
    last_event_at: Mapped[datetime] = mapped_column(
        Computed("GREATEST(opened_at, first_response_at, resolved_at, rated_at)", persisted=True)
    )

    conversation: Mapped[Conversation | None] = relationship(lazy="raise")


class ConversationEvent(CompanyRecord):
    __tablename__ = "conversation_events"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence_number"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence_number: Mapped[int]
    type: Mapped[ConversationEventType]
    # Null when the customer or the server caused the event.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The name that the assignee, queue or tag had at the time.
    subject_name: Mapped[str | None]
    rating: Mapped[int | None]
    created_at: Mapped[datetime]

    conversation: Mapped[Conversation] = relationship(lazy="raise")
