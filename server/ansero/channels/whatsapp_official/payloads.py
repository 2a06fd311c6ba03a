"""The parts of a WhatsApp Cloud API webhook that the server reads."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    AliasChoices,
    AliasPath,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)

from ansero.channels.meta.graph import GraphError
from ansero.channels.parsing import (
    UNKNOWN_TIMESTAMP,
    ChannelTimestamp,
    ExternalId,
    OrDefault,
    Payload,
)
from ansero.core.schemas import SequenceNumber

# The message's id and sequence number, joined by a colon.
CallbackData = Annotated[
    tuple[UUID, SequenceNumber], BeforeValidator(lambda value: str(value).split(":"))
]
Phone = Annotated[
    str,
    StringConstraints(pattern=r"^\+?[0-9]{5,20}$"),
    AfterValidator(lambda digits: "+" + digits.lstrip("+")),
]


class Entry(Payload):
    id: OrDefault[str] = ""
    changes: list[Any]


class ThreadItems(Payload):
    contacts: OrDefault[list[Any]] = []
    messages: OrDefault[list[Any]] = []
    message_echoes: OrDefault[list[Any]] = []
    statuses: OrDefault[list[Any]] = []


class Restriction(Payload):
    restriction_type: str


class Value(ThreadItems):
    phone_number_id: OrDefault[str | None] = Field(
        default=None, validation_alias=AliasPath("metadata", "phone_number_id")
    )
    # Holds the items of threads that another app owns.
    standby: OrDefault[ThreadItems] = ThreadItems()
    event: OrDefault[str] = ""
    decision: OrDefault[str] = ""
    ban_state: OrDefault[str] = Field(
        default="", validation_alias=AliasPath("ban_info", "waba_ban_state")
    )
    business_account_id: OrDefault[str | None] = Field(
        default=None, validation_alias=AliasPath("waba_info", "waba_id")
    )
    restriction_info: OrDefault[list[Restriction]] = []


class Change(Payload):
    field: str = "messages"
    value: Value


class Contact(Payload):
    phone: OrDefault[Phone | None] = Field(default=None, validation_alias="wa_id")
    user_id: OrDefault[ExternalId | None] = None
    name: OrDefault[str | None] = Field(default=None, validation_alias=AliasPath("profile", "name"))
    username: OrDefault[str | None] = Field(
        default=None, validation_alias=AliasPath("profile", "username")
    )


class Referral(Payload):
    source_url: str | None = None
    headline: str | None = None
    body: str | None = None


class TypedContent(Payload):
    """WhatsApp puts a message's content under the key that its type names."""

    model_config = ConfigDict(extra="allow")

    type: OrDefault[str] = "unknown"

    @property
    def payload(self) -> Any:
        return (self.model_extra or {}).get(self.type)


class Reaction(Payload):
    message_id: ExternalId
    emoji: str | None = None


class Edit(Payload):
    original_message_id: ExternalId
    message: TypedContent


class Revoke(Payload):
    original_message_id: ExternalId


class SystemNotice(Payload):
    phone: OrDefault[Phone | None] = Field(
        default=None, validation_alias=AliasChoices("wa_id", "new_wa_id")
    )
    user_id: OrDefault[ExternalId | None] = None
    previous_user_id: OrDefault[ExternalId | None] = None
    body: OrDefault[str | None] = None


class Message(TypedContent):
    id: ExternalId
    phone: OrDefault[Phone | None] = Field(default=None, validation_alias="from")
    user_id: OrDefault[ExternalId | None] = Field(default=None, validation_alias="from_user_id")
    timestamp: OrDefault[ChannelTimestamp] = UNKNOWN_TIMESTAMP
    group_id: OrDefault[str | None] = None
    quoted_id: OrDefault[ExternalId | None] = Field(
        default=None, validation_alias=AliasPath("context", "id")
    )
    referral: OrDefault[Referral | None] = None
    reaction: OrDefault[Reaction | None] = None
    edit: OrDefault[Edit | None] = None
    revoke: OrDefault[Revoke | None] = None
    system: OrDefault[SystemNotice | None] = None


class Echo(Message):
    """A message that the business sent, so the customer is its recipient."""

    phone: OrDefault[Phone | None] = Field(default=None, validation_alias="to")
    user_id: OrDefault[ExternalId | None] = Field(default=None, validation_alias="to_user_id")


class Status(Payload):
    id: ExternalId
    status: str
    timestamp: OrDefault[ChannelTimestamp] = UNKNOWN_TIMESTAMP
    errors: OrDefault[list[GraphError]] = []
    biz_opaque_callback_data: OrDefault[CallbackData | None] = None
