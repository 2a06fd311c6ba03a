"""What a channel reports, in a form that is the same for every channel."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from ansero.channels.errors import ChannelFailure
from ansero.core.content import MessageDetails
from ansero.core.enums import ConnectionStatus, MessageStatus, MessageType

# A message with several attachments is stored as one message for each. The last has the channel's
# id; the others have that id followed by this separator and their index.
PART_SEPARATOR = "#"


class Customer(BaseModel):
    # The channel's user id, or the phone when the channel reports no id.
    external_id: str
    phone: str | None = None
    name: str | None = None
    username: str | None = None


class InboundMedia(BaseModel):
    # What the adapter needs to download the file: a media id or a URL.
    reference: str
    mime_type: str | None = None
    file_name: str | None = None


class InboundContent(BaseModel):
    type: MessageType
    body: str | None = None
    media: InboundMedia | None = None
    # A file that the customer uploaded to this server, in place of media.
    stored_media_id: UUID | None = None
    details: MessageDetails | None = None
    # The id of the button or list row that the customer tapped.
    option_id: str | None = None


class NewMessage(BaseModel):
    external_id: str
    customer: Customer
    content: InboundContent
    reply_to_external_id: str | None = None
    timestamp: datetime


class MessageReceived(NewMessage):
    kind: Literal["message"] = "message"


class MessageEchoed(NewMessage):
    """A message to the customer, sent by this server or typed in the channel's own app."""

    kind: Literal["echo"] = "echo"
    # False also when the channel does not say where the message came from.
    is_from_server: bool = False


class IdentityChanged(NewMessage):
    """customer is now reached as new_customer. content is the notice for the thread."""

    kind: Literal["identity"] = "identity"
    new_customer: Customer


class WatermarkReached(BaseModel):
    """Every message sent to customer up to watermark has reached status."""

    kind: Literal["watermark"] = "watermark"
    customer: Customer
    status: MessageStatus
    watermark: datetime


class MessageUpdate(BaseModel):
    """An event about an earlier message, which can arrive before that message."""

    target_external_id: str
    timestamp: datetime


class MessageEdited(MessageUpdate):
    kind: Literal["edit"] = "edit"
    body: str | None


class MessageDeleted(MessageUpdate):
    kind: Literal["deletion"] = "deletion"


class ReactionChanged(MessageUpdate):
    kind: Literal["reaction"] = "reaction"
    emoji: str | None


class StatusChanged(MessageUpdate):
    kind: Literal["status"] = "status"
    # Our own id, when the channel returns it. It matches before the send response has arrived.
    message_id: UUID | None = None
    sequence_number: int | None = None
    status: MessageStatus
    failure: ChannelFailure | None = None


class ConnectionChanged(BaseModel):
    kind: Literal["connection"] = "connection"
    status: ConnectionStatus
    handle: str | None = None
    error: str | None = None


class TemplatesChanged(BaseModel):
    kind: Literal["templates"] = "templates"


ChannelEvent = Annotated[
    MessageReceived
    | MessageEchoed
    | IdentityChanged
    | WatermarkReached
    | MessageEdited
    | MessageDeleted
    | ReactionChanged
    | StatusChanged
    | ConnectionChanged
    | TemplatesChanged,
    Field(discriminator="kind"),
]


@dataclass(frozen=True)
class AccountEvents:
    # A connection's external_id or business_account_id.
    account_id: str
    events: list[ChannelEvent]
