from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from ansero.core.enums import MediaStatus
from ansero.models.base import CompanyRecord


class Media(CompanyRecord):
    __tablename__ = "media"

    status: Mapped[MediaStatus]
    # Not a foreign key, because users references this table for photos.
    uploader_id: Mapped[UUID | None]
    mime_type: Mapped[str]
    file_name: Mapped[str | None]
    size_bytes: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    created_at: Mapped[datetime]

    @property
    def url(self) -> str:
        return f"/media/{self.id}"
