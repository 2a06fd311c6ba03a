from uuid import UUID

from pydantic import Field

from ansero.core.enums import Channel, DevicePlatform, NotificationKind
from ansero.core.schemas import RequestModel, ResponseModel
from ansero.features.notifications.initials import COLOR_PAIRS


class DeviceTokenUpdate(RequestModel):
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
    platform: DevicePlatform


class DeviceRegistration(ResponseModel):
    has_push_gateway: bool = Field(description="When false, only the socket delivers.")


class InitialsQuery(RequestModel):
    initials: str = Field(max_length=2)
    color_index: int = Field(ge=0, lt=len(COLOR_PAIRS))


class NotificationRead(ResponseModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    person_name: str | None = Field(description="The contact or colleague that the photo shows.")
    photo_url: str | None
    channel: Channel | None
    conversation_id: UUID | None
    message_id: UUID | None
    connection_id: UUID | None
    channel_key: str | None
