from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ansero.core.enums import MediaStatus, MessageType
from ansero.models.base import CompanyRecord


class Media(CompanyRecord):
    """A row that no foreign key references is erased, so index every column that references it."""

    __tablename__ = "media"

    type: Mapped[MessageType]
    status: Mapped[MediaStatus]
    # Not a foreign key, because users references this table for photos.
    uploader_id: Mapped[UUID | None]
    # What the channel's adapter needs to download the file. Null once the file is stored.
    download_reference: Mapped[str | None]
    mime_type: Mapped[str]
    file_name: Mapped[str | None]
    size_bytes: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[datetime]

    @property
    def url(self) -> str:
        return f"/media/{self.id}"

    @property
    def thumbnail_url(self) -> str | None:
        has_thumbnail = self.type in (MessageType.IMAGE, MessageType.VIDEO)
        return f"{self.url}/thumbnail" if has_thumbnail else None


class Sticker(CompanyRecord):
    __tablename__ = "stickers"

    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), unique=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
