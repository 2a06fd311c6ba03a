from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import Field

from ansero.core.enums import MediaStatus, MessageType
from ansero.core.schemas import RequestModel, ResponseModel

MediaType = Literal[
    MessageType.IMAGE,
    MessageType.VIDEO,
    MessageType.AUDIO,
    MessageType.STICKER,
    MessageType.DOCUMENT,
]
MEDIA_TYPES: frozenset[MessageType] = frozenset(get_args(MediaType))


class UploadQuery(RequestModel):
    type: MediaType | None = Field(default=None, description="By default, the content decides.")
    file_name: str | None = Field(
        default=None, max_length=1000, description="Replaces the name of the form's file."
    )


class SignedUrlQuery(RequestModel):
    variant: str
    expires: int
    signature: str


class MediaRead(ResponseModel):
    id: UUID
    type: MediaType
    url: str
    thumbnail_url: str | None
    status: MediaStatus
    mime_type: str
    file_name: str | None
    size_bytes: int | None
    width: int | None
    height: int | None
    duration_ms: int | None
    waveform: list[int] | None = Field(description="Loudness from 0 to 100, at equal intervals.")


class UploadRead(MediaRead):
    media_url: Annotated[str, Field(validation_alias="url")]
