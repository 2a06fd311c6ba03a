from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import ClassVar
from uuid import uuid4

import httpx

from ansero.channels.adapter import AccountState, ChannelAccount
from ansero.channels.capabilities import Capabilities
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.channels.webchat.capabilities import CAPABILITIES
from ansero.core.enums import ConnectionStatus
from ansero.core.settings import Settings


@dataclass(frozen=True)
class WebChatAdapter:
    """Makes no request: features/webchat serves visitors the stored state of sent messages."""

    capabilities: ClassVar[Capabilities] = CAPABILITIES
    credential_names: ClassVar[tuple[str, ...]] = ()

    account: ChannelAccount
    http_client: httpx.AsyncClient
    settings: Settings

    async def connect_account(self) -> AccountState:
        return AccountState(ConnectionStatus.CONNECTED)

    async def send_message(self, recipient: Recipient, message: OutboundMessage) -> str:
        return uuid4().hex

    def download_media(self, reference: str) -> AsyncIterator[bytes]:
        raise ChannelError(FailureKind.MESSAGE, "web chat files are uploaded, not downloaded")

    async def send_edit(self, recipient: Recipient, target: MessageReference, body: str) -> None:
        pass

    async def send_reaction(
        self, recipient: Recipient, target: MessageReference, emoji: str | None
    ) -> None:
        pass

    async def send_read_receipt(self, recipient: Recipient, target: MessageReference) -> None:
        pass
