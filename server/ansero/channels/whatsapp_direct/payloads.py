"""The parts of a gateway event that the server reads, as the GOWS engine sends them."""

from typing import Annotated, Any

from pydantic import AfterValidator, AliasPath, Field

from ansero.channels.parsing import (
    UNKNOWN_TIMESTAMP,
    ChannelTimestamp,
    ExternalId,
    OrDefault,
    Payload,
)
from ansero.channels.whatsapp_direct.identifiers import get_raw_message_id
from ansero.core.content import Location

MessageId = Annotated[ExternalId, AfterValidator(get_raw_message_id)]


class Envelope(Payload):
    event: str
    payload: Any = None
    own_chat_id: OrDefault[str | None] = Field(default=None, validation_alias=AliasPath("me", "id"))


class SessionStatus(Payload):
    status: str
    failure_event: OrDefault[str | None] = Field(
        default=None, validation_alias=AliasPath("data", "reason", "event")
    )


class MessageEvent(Payload):
    is_from_me: OrDefault[bool] = Field(default=False, validation_alias="fromMe")
    timestamp: OrDefault[ChannelTimestamp] = UNKNOWN_TIMESTAMP
    source: OrDefault[str] = "app"

    @property
    def is_from_server(self) -> bool:
        return self.is_from_me and self.source == "api"


class Media(Payload):
    url: str
    mimetype: OrDefault[str] = "application/octet-stream"
    filename: OrDefault[str | None] = None


class MessageInfo(Payload):
    sender_name: OrDefault[str | None] = Field(default=None, validation_alias="PushName")
    # The other form of the chat id: the phone for an opaque id, and the reverse.
    sender_alias: OrDefault[str] = Field(default="", validation_alias="SenderAlt")
    recipient_alias: OrDefault[str] = Field(default="", validation_alias="RecipientAlt")


class Message(MessageEvent):
    id: MessageId
    chat_id: ExternalId = Field(validation_alias="from")
    body: OrDefault[str | None] = None
    has_media: OrDefault[bool] = Field(default=False, validation_alias="hasMedia")
    media: OrDefault[Media | None] = None
    location: OrDefault[Location | None] = None
    vcards: OrDefault[list[str]] = Field(default=[], validation_alias="vCards")
    quoted_id: OrDefault[MessageId | None] = Field(
        default=None, validation_alias=AliasPath("replyTo", "id")
    )
    info: OrDefault[MessageInfo] = Field(
        default=MessageInfo(), validation_alias=AliasPath("_data", "Info")
    )


class Acknowledgement(MessageEvent):
    id: MessageId
    ack: OrDefault[int] = 0


class Reaction(MessageEvent):
    target_id: MessageId = Field(validation_alias=AliasPath("reaction", "messageId"))
    emoji: OrDefault[str] = Field(default="", validation_alias=AliasPath("reaction", "text"))


class Edit(MessageEvent):
    target_id: MessageId = Field(validation_alias="editedMessageId")
    body: str | None


class Revocation(MessageEvent):
    target_id: MessageId = Field(validation_alias="revokedMessageId")
