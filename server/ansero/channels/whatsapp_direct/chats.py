"""What the gateway has stored about a session's chats."""

from collections.abc import AsyncIterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from itertools import count
from typing import Any

from pydantic import BaseModel, RootModel

from ansero.channels.errors import ChannelError
from ansero.channels.events import ChannelEvent, Customer
from ansero.channels.parsing import parse_items
from ansero.channels.whatsapp_direct.gateway import GatewayClient
from ansero.channels.whatsapp_direct.identifiers import parse_chat_phone
from ansero.channels.whatsapp_direct.payloads import Acknowledgement, Message
from ansero.channels.whatsapp_direct.webhook import parse_message, parse_receipt

PAGE_SIZE = 100

MessagePage = RootModel[list[Any]]


class PhoneLookup(BaseModel):
    pn: str | None = None


@dataclass(frozen=True)
class GatewayChats:
    gateway: GatewayClient
    session_name: str

    async def add_missing_phone(self, customer: Customer) -> None:
        """The phone matches the customer to a contact. A message does not depend on it."""
        if customer.phone is None:
            path = f"{self.session_name}/lids/{customer.external_id}"
            with suppress(ChannelError):
                lookup = await self.gateway.call_api("GET", path, PhoneLookup)
                customer.phone = parse_chat_phone(lookup.pn)

    async def fetch_message_pages(self, since: datetime) -> AsyncIterator[list[ChannelEvent]]:
        path = f"{self.session_name}/chats/all/messages"
        params = {
            "filter.timestamp.gte": int(since.timestamp()),
            "sortOrder": "asc",
            "downloadMedia": True,
            "limit": PAGE_SIZE,
        }
        for offset in count(step=PAGE_SIZE):
            page = await self.gateway.call_api(
                "GET", path, MessagePage, params=params | {"offset": offset}
            )
            # The gateway removes reactions from each page, so a short page need not be the last.
            if not page.root:
                return
            yield await self._parse_page(page.root)

    async def _parse_page(self, items: list[Any]) -> list[ChannelEvent]:
        events: list[ChannelEvent] = []
        for event in filter(None, map(parse_message, parse_items(Message, items))):
            await self.add_missing_phone(event.customer)
            events.append(event)
        receipts = map(parse_receipt, parse_items(Acknowledgement, items))
        return [*events, *filter(None, receipts)]
