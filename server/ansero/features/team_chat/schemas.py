from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from ansero.core.schemas import RequestModel, ResponseModel, SequenceNumber
from ansero.features.media.schemas import MediaRead
from ansero.features.messages.schemas import MAX_MENTION_COUNT, Body
from ansero.models.team_chat import ForwardSource

MAX_UNREAD_COUNT = 100


class TeamMessageCreate(RequestModel):
    client_id: UUID
    body: Body | None = None
    media_id: UUID | None = None
    mention_ids: set[UUID] = Field(
        default=set(), max_length=MAX_MENTION_COUNT, description="Non-members are left out."
    )
    forwarded_message_id: UUID | None = Field(
        default=None,
        description="A conversation message. Its stored content replaces body and media_id.",
    )

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not (self.body or self.media_id or self.forwarded_message_id):
            raise ValueError("one of body, media_id and forwarded_message_id is required")
        return self


class TeamMessageRead(ResponseModel):
    id: UUID
    version: int
    company_id: UUID
    channel_key: str
    sequence_number: int
    author_id: UUID
    created_at: datetime
    body: str | None
    media_url: str | None
    media: MediaRead | None
    mention_ids: list[UUID]
    source: ForwardSource | None
    is_erased: bool


class TeamChannelRead(ResponseModel):
    key: str
    queue_name: str | None = Field(description="Also set after the queue has been deleted.")
    last_message: TeamMessageRead
    read_sequence_number: int
    unread_sequence_numbers: list[int] = Field(
        description=f"Of the latest {MAX_UNREAD_COUNT} unread messages by other users."
    )
    mention_sequence_number: int = Field(description="Of the latest unread mention, or 0.")


class TeamReadMarkUpdate(RequestModel):
    sequence_number: SequenceNumber


class TeamReadMarkRead(ResponseModel):
    channel_key: str
    sequence_number: int
