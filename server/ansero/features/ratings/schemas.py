from datetime import datetime
from uuid import UUID

from pydantic import Field

from ansero.core.enums import Channel
from ansero.core.schemas import ResponseModel

RATINGS = range(1, 6)


class RatingRead(ResponseModel):
    id: UUID = Field(description="The rated cycle.")
    conversation_id: UUID
    channel: Channel
    assignee_id: UUID | None
    rating: int
    rated_at: datetime
