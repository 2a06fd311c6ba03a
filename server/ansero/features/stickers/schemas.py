from datetime import datetime
from uuid import UUID

from ansero.core.schemas import RequestModel, ResponseModel
from ansero.features.media.schemas import MediaRead


class StickerCreate(RequestModel):
    media_id: UUID


class StickerRead(ResponseModel):
    id: UUID
    creator_id: UUID
    media: MediaRead
    created_at: datetime
