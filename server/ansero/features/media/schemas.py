from uuid import UUID

from ansero.core.enums import MediaStatus
from ansero.core.schemas import ResponseModel


class MediaRead(ResponseModel):
    id: UUID
    url: str
    status: MediaStatus
    mime_type: str
    file_name: str | None
    size_bytes: int | None
    width: int | None
    height: int | None
    duration_ms: int | None
