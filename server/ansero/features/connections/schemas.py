from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, computed_field, model_validator

from ansero.channels.capabilities import Capabilities
from ansero.channels.registry import ADAPTERS, get_capabilities
from ansero.core.enums import Channel, ConnectionStatus
from ansero.core.schemas import Name, RequestModel, ResponseModel

# These values go into URL paths and headers.
AccountValue = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^[A-Za-z0-9][\x21-\x7e]*$"),
]


class ConnectionCreate(RequestModel):
    channel: Channel
    label: Name
    external_id: AccountValue
    default_queue_id: UUID | None = None
    credentials: dict[str, AccountValue] = {}

    @model_validator(mode="after")
    def require_credentials(self) -> Self:
        for name in ADAPTERS[self.channel].credential_names:
            if name not in self.credentials:
                raise ValueError(f"credentials.{name} is required for channel {self.channel}")
        return self


class ConnectionRead(ResponseModel):
    id: UUID
    version: int
    company_id: UUID
    channel: Channel
    label: str
    external_id: str
    handle: str | None
    status: ConnectionStatus
    error: str | None
    last_event_at: datetime | None
    default_queue_id: UUID | None
    is_rating_enabled: bool
    allowed_origins: list[str]

    @computed_field
    def capabilities(self) -> Capabilities:
        return get_capabilities(self.channel)
