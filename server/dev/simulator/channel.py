"""The interface through which the simulator page and the end-to-end tests act on a channel."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime
from typing import ClassVar

import httpx
from pydantic import BaseModel, Field

from ansero.channels.adapter import ChannelAccount
from ansero.core.clock import get_utc_now
from ansero.core.content import ContactCard, Location, Referral
from ansero.core.enums import MessageType
from ansero.core.settings import Settings
from dev.fakes.state import FakeState


class UnsupportedActionError(Exception):
    """The message is shown on the simulator page."""


class Draft(BaseModel):
    """A message that a customer writes."""

    customer_name: str
    type: MessageType = MessageType.TEXT
    body: str | None = None
    reply_to_id: str | None = None
    # The id of the tapped button or list row, whose title is body.
    option_id: str | None = None
    # A key of FakeState.files.
    file_id: str | None = None
    location: Location | None = None
    contact_card: ContactCard | None = None
    referral: Referral | None = None
    sent_at: datetime = Field(default_factory=get_utc_now)


@dataclass(frozen=True)
class ChannelSimulator(ABC):
    """Sends the API what the channel would send when a customer of account acts."""

    account: ChannelAccount
    api_client: httpx.AsyncClient
    state: FakeState
    settings: Settings

    referral_kinds: ClassVar[tuple[str, ...]] = ()

    @staticmethod
    def build_credentials(external_id: str) -> dict[str, str]:
        """Return credentials that the channel's fake accepts."""
        return {}

    @abstractmethod
    async def send_message(self, customer_id: str, draft: Draft) -> str:
        """Return the channel's id for the message."""

    @abstractmethod
    async def send_receipts(self, customer_id: str, message_id: str) -> None:
        """Report that the customer has received and read the company's message."""

    async def refresh_chat(self, customer_id: str) -> None:
        """Update state, on a channel whose adapter calls no fake."""
        return

    async def send_edit(self, customer_id: str, message_id: str, body: str) -> None:
        raise UnsupportedActionError("Customers can’t edit messages on this channel.")

    async def send_deletion(self, customer_id: str, message_id: str) -> None:
        raise UnsupportedActionError("Customers can’t delete messages on this channel.")

    async def send_reaction(self, customer_id: str, message_id: str, emoji: str | None) -> None:
        raise UnsupportedActionError("Customers can’t react on this channel.")

    async def send_connection_error(self) -> None:
        raise UnsupportedActionError("This channel doesn’t report connection errors.")
