"""What the server asks a channel to send."""

from dataclasses import dataclass
from uuid import UUID

from ansero.core.content import Interactive
from ansero.core.enums import MessageType
from ansero.core.template_content import FilledTemplate


@dataclass(frozen=True)
class Recipient:
    external_id: str
    phone: str | None


@dataclass(frozen=True)
class MessageReference:
    external_id: str
    is_outbound: bool


@dataclass(frozen=True)
class OutboundMedia:
    """A file already converted to a format and size that the channel accepts."""

    content: bytes
    mime_type: str
    file_name: str
    # For channels that fetch the file themselves.
    signed_url: str


@dataclass(frozen=True)
class OutboundMessage:
    id: UUID
    type: MessageType
    body: str | None
    reply_to: MessageReference | None = None
    media: OutboundMedia | None = None
    interactive: Interactive | None = None
    template: FilledTemplate | None = None
    # Retry assigns a new one, so it tells the receipts of two attempts apart.
    sequence_number: int | None = None

    def get_option_id(self, option_index: int) -> str:
        """The channel returns this id with the customer's choice."""
        return f"{self.id}:{option_index}"
