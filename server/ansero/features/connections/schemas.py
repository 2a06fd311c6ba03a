import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    StringConstraints,
    computed_field,
    model_validator,
)

from ansero.channels.capabilities import Capabilities
from ansero.channels.meta.subscriptions import META_CHANNELS
from ansero.channels.registry import ADAPTERS, get_capabilities
from ansero.core.enums import Channel, ConnectionStatus
from ansero.core.schemas import Name, RequestModel, ResponseModel

MAX_ORIGIN_COUNT = 20
ORIGIN = re.compile(r"https?://[a-z0-9_.-]+(:[0-9]+)?(?=/)")


def _parse_origin(address: str) -> str:
    """Return the Origin header that a browser sends from the page at address."""
    url = HttpUrl(address if "://" in address else f"https://{address}")
    match = ORIGIN.match(str(url))
    if match is None:
        raise ValueError(f"origin must have a host name without wildcard or user, got {address!r}")
    return match[0]


# An account id goes into URL paths. The gateway allows 54 characters.
AccountId = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9_-]{1,54}$")
]
# A secret goes into headers.
Secret = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^[\x21-\x7e]+$")
]
Origin = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000), AfterValidator(_parse_origin)
]
Origins = Annotated[
    list[Origin],
    Field(max_length=MAX_ORIGIN_COUNT),
    AfterValidator(lambda origins: list(dict.fromkeys(origins))),
]


class Credentials(RequestModel):
    access_token: Secret | None = None
    app_secret: Secret | None = None
    meta_app_secret: Secret | None = Field(
        default=None, description="Instagram only: a second secret that may sign webhooks."
    )
    business_account_id: AccountId | None = None
    webhook_key: Secret | None = Field(
        default=None, description="Direct WhatsApp only. Generated when omitted."
    )


class ConnectionCreate(RequestModel):
    channel: Channel
    label: Name
    external_id: AccountId | None = Field(
        default=None, description="Generated for direct WhatsApp and web chat when omitted."
    )
    default_queue_id: UUID | None = None
    is_rating_enabled: bool = True
    allowed_origins: Origins = []
    credentials: Credentials = Field(default_factory=Credentials)

    @model_validator(mode="after")
    def require_meta_account(self) -> Self:
        if self.channel not in META_CHANNELS:
            return self
        if self.external_id is None:
            raise ValueError(f"external_id is required for channel {self.channel}")
        for name in ADAPTERS[self.channel].credential_names:
            if getattr(self.credentials, name) is None:
                raise ValueError(f"credentials.{name} is required for channel {self.channel}")
        return self


class ConnectionUpdate(RequestModel):
    """An omitted field keeps its value. A null default_queue_id removes the default queue."""

    label: Name | None = None
    default_queue_id: UUID | None = None
    is_rating_enabled: bool | None = None
    allowed_origins: Origins | None = None


class ReconnectRequest(RequestModel):
    credentials: Credentials = Field(
        default_factory=Credentials, description="An omitted credential keeps its value."
    )


class PairingCodeRequest(RequestModel):
    phone: str = Field(max_length=40)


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


class ConnectionSetupRead(ResponseModel):
    """What an administrator pastes into Meta's dashboard or the company's site."""

    meta_callback_url: str
    meta_verify_token: str
    meta_webhook_fields: dict[Channel, list[str]]
    widget_url: str


class QrCodeRead(ResponseModel):
    image_url: str | None = Field(description="A data URL. Null while no code is on offer.")


class PairingCodeRead(ResponseModel):
    code: str
