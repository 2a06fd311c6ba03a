from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ansero.core.enums import Availability, Role
from ansero.core.schemas import Name, RequestModel, ResponseModel
from ansero.features.auth.passwords import NewPassword

MAX_QUEUE_COUNT = 200

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+$",
    ),
]


class UserCreate(RequestModel):
    name: Name
    email: Email
    role: Role
    queue_ids: set[UUID] = Field(default=set(), max_length=MAX_QUEUE_COUNT)
    password: NewPassword | None = None


class UserUpdate(RequestModel):
    name: Name | None = None
    email: Email | None = None
    role: Role | None = None
    queue_ids: set[UUID] | None = Field(default=None, max_length=MAX_QUEUE_COUNT)
    active: bool | None = None


class ProfileUpdate(RequestModel):
    name: Name


class ProfilePhotoUpdate(RequestModel):
    media_id: UUID | None


class AvailabilityUpdate(RequestModel):
    availability: Availability


class UserRead(ResponseModel):
    id: UUID
    version: int
    company_id: UUID
    email: str
    name: str
    photo_url: str | None
    role: Role
    queue_ids: list[UUID]
    availability: Availability
    active: bool
    has_password: bool
    last_seen_at: datetime | None
