"""What a channel reports, in a form that is the same for every channel."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from ansero.channels.errors import ChannelFailure
from ansero.core.content import MessageDetails
from ansero.core.enums import ConnectionStatus, MessageStatus, MessageType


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
    details: MessageDetails | None = None
    # The id of the button or list row that the customer tapped.
    option_id: str | None = None


class MessageReceived(BaseModel):
    kind: Literal["message"] = "message"
    external_id: str
    customer: Customer
    content: InboundContent
    reply_to_external_id: str | None = None
    timestamp: datetime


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
    status: MessageStatus
    failure: ChannelFailure | None = None


class ConnectionChanged(BaseModel):
    kind: Literal["connection"] = "connection"
    status: ConnectionStatus
    error: str | None = None


ChannelEvent = Annotated[
    MessageReceived
    | MessageEdited
    | MessageDeleted
    | ReactionChanged
    | StatusChanged
    | ConnectionChanged,
    Field(discriminator="kind"),
]


@dataclass(frozen=True)
class AccountEvents:
    # A connection's external_id or business_account_id.
    account_id: str
    events: list[ChannelEvent]
