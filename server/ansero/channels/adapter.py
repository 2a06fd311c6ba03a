from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import ClassVar, Protocol
from uuid import UUID

import httpx

from ansero.channels.capabilities import Capabilities
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.core.enums import ConnectionStatus
from ansero.core.settings import Settings


@dataclass(frozen=True)
class ChannelAccount:
    connection_id: UUID
    external_id: str
    credentials: dict[str, str]


@dataclass(frozen=True)
class AccountState:
    status: ConnectionStatus
    handle: str | None = None
    error: str | None = None


class ChannelAdapter(Protocol):
    """One account on one channel. Every method raises ChannelError when its call fails."""

    capabilities: ClassVar[Capabilities]
    credential_names: ClassVar[tuple[str, ...]]

    def __init__(
        self, account: ChannelAccount, http_client: httpx.AsyncClient, settings: Settings
    ) -> None: ...

    async def connect_account(self) -> AccountState:
        """Check the credentials and subscribe to the account's events."""
        ...

    async def send_message(self, recipient: Recipient, message: OutboundMessage) -> str:
        """Return the channel's id for the message."""
        ...

    def download_media(self, reference: str) -> AsyncIterator[bytes]:
        """Stream the file that an InboundMedia.reference names."""
        ...

    async def send_edit(
        self, recipient: Recipient, target: MessageReference, body: str
    ) -> None: ...

    async def send_reaction(
        self, recipient: Recipient, target: MessageReference, emoji: str | None
    ) -> None: ...

    async def send_read_receipt(self, recipient: Recipient, target: MessageReference) -> None: ...
