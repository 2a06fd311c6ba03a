from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ansero.core.enums import Direction
from ansero.core.schemas import ResponseModel
from ansero.models.base import CompanyRecord, PydanticJson, Versioned
from ansero.models.media import Media


class ForwardSource(ResponseModel):
    """The conversation message that a team message copies, as of the forward."""

    message_id: UUID
    conversation_id: UUID
    contact_name: str
    direction: Direction


class TeamChannel(CompanyRecord):
    """Created by the channel's first message. Its row lock orders the messages."""

    __tablename__ = "team_channels"
    __table_args__ = (UniqueConstraint("company_id", "key"),)

    key: Mapped[str]
    queue_id: Mapped[UUID | None] = mapped_column(ForeignKey("queues.id"))
    last_sequence_number: Mapped[int] = mapped_column(default=0)


class TeamMessage(CompanyRecord, Versioned):
    __tablename__ = "team_messages"
    __table_args__ = (
        UniqueConstraint("company_id", "channel_key", "sequence_number"),
        Index(
            "ix_team_messages_mentions",
            "company_id",
            "channel_key",
            "sequence_number",
            postgresql_where="mention_ids <> '{}'",
        ),
        Index(None, "media_id", postgresql_where="media_id IS NOT NULL"),
        Index(None, "forwarded_message_id", postgresql_where="forwarded_message_id IS NOT NULL"),
    )

    channel_key: Mapped[str]
    sequence_number: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    body: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    mention_ids: Mapped[list[UUID]] = mapped_column(default=list)
    forwarded_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL")
    )
    source: Mapped[ForwardSource | None] = mapped_column(PydanticJson(ForwardSource))
    is_erased: Mapped[bool] = mapped_column(default=False)

    media: Mapped[Media | None] = relationship(lazy="joined")

    @property
    def media_url(self) -> str | None:
        return self.media.url if self.media else None


class TeamReadMark(CompanyRecord):
    __tablename__ = "team_read_marks"
    __table_args__ = (UniqueConstraint("user_id", "channel_key"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    channel_key: Mapped[str]
    sequence_number: Mapped[int]
