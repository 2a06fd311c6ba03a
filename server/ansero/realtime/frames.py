"""Socket frames other than change events."""

from enum import IntEnum, StrEnum, auto
from typing import Annotated, Final, Literal
from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from ansero.core.enums import EventType
from ansero.core.schemas import ResponseModel

REMOVAL_EVENT_TYPE: Final = "entity.removed"


class CloseCode(IntEnum):
    # The client may have missed events. It reconnects and catches up.
    RESYNC = 4000
    INVALID_FRAME = 4400
    UNAUTHENTICATED = 4401
    USER_DISABLED = 4403
    RATE_LIMITED = 4429


class ActivityState(StrEnum):
    VIEWING = auto()
    TYPING = auto()
    LEFT = auto()


class Removal(ResponseModel):
    entity_type: EventType = Field(description="The event that announces updates of the entity.")
    id: UUID


class Activity(ResponseModel):
    conversation_id: UUID
    user_id: UUID | None = Field(description="Null for the customer.")
    state: ActivityState
    is_reply: bool = False


class AuthFrame(BaseModel):
    type: Literal["auth"] = "auth"
    token: str


class PingFrame(BaseModel):
    type: Literal["ping"]


class ActivityFrame(BaseModel):
    type: Literal["activity"]
    conversation_id: UUID
    state: ActivityState
    is_reply: bool = Field(
        default=False, description="The text is not a note, so a web chat visitor sees the typing."
    )


class ClientFrame(RootModel[AuthFrame | PingFrame | ActivityFrame]):
    root: Annotated[AuthFrame | PingFrame | ActivityFrame, Field(discriminator="type")]


class ControlFrame(ResponseModel):
    type: Literal["ready", "pong"]


class ActivityEvent(ResponseModel):
    type: Literal["conversation.activity"] = "conversation.activity"
    data: Activity
