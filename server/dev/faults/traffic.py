"""One customer's messages and the team's actions on their conversation."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from itertools import count
from random import Random
from typing import Any
from uuid import uuid4

from ansero.core.clock import get_utc_now
from dev.fakes.whatsapp.webhooks import build_contact, build_message
from dev.faults.api_client import ApiClient, build_headers
from dev.faults.company import SeededCompany
from dev.faults.polling import wait_until

MESSAGES_PER_CUSTOMER = 100
CONCURRENT_FIRST_MESSAGE_COUNT = 20
TEXT_PREFIX = "Confidential text"


class CustomerTraffic:
    """Every text is unique. It joins one of the four lists once the server has acknowledged it."""

    def __init__(self, api: ApiClient, company: SeededCompany, seed: int, index: int) -> None:
        self.phone = f"+1628555{index:04}"
        self.conversation_path = ""
        self.inbound_texts: list[str] = []
        self.reply_texts: list[str] = []
        self.scheduled_texts: list[str] = []
        self.note_texts: list[str] = []
        self._api = api
        self._company = company
        self._random = Random(f"{seed}:{index}")
        self._texts = (f"{TEXT_PREFIX} {index}-{number}" for number in count())

    @property
    def acknowledged_texts(self) -> list[str]:
        return self.inbound_texts + self.reply_texts + self.scheduled_texts + self.note_texts

    async def send_traffic(self) -> None:
        await asyncio.gather(*(self._send_inbound() for _ in range(CONCURRENT_FIRST_MESSAGE_COUNT)))
        await wait_until(self._find_conversation, f"{self.phone} has a conversation")
        action_weights: dict[Callable[[], Awaitable[None]], int] = {
            self._send_reply: 45,
            self._send_inbound: 25,
            self._send_inbound_twice: 5,
            self._add_note: 7,
            self._schedule_reply: 3,
            self._transfer_conversation: 7,
            self._assign_conversation: 4,
            self._resolve_conversation: 4,
        }
        while len(self.acknowledged_texts) < MESSAGES_PER_CUSTOMER:
            [run_action] = self._random.choices(list(action_weights), list(action_weights.values()))
            await run_action()

    async def _find_conversation(self) -> bool:
        token = self._company.supervisor_token
        if conversations := await self._api.list_items(token, "/conversations", q=self.phone):
            self.conversation_path = f"/conversations/{conversations[0]['id']}"
        return bool(conversations)

    async def _send_inbound(self, delivery_count: int = 1) -> None:
        text = next(self._texts)
        value = {
            "contacts": [build_contact(self.phone, "Marina Costa")],
            "messages": [build_message(self.phone, "text", {"body": text}, get_utc_now())],
        }
        await asyncio.gather(*(self._api.post_webhook(**value) for _ in range(delivery_count)))
        self.inbound_texts.append(text)

    async def _send_inbound_twice(self) -> None:
        await self._send_inbound(delivery_count=2)

    async def _send_reply(self) -> None:
        self.reply_texts.append(await self._post_message())

    async def _add_note(self) -> None:
        self.note_texts.append(await self._post_message(direction="note"))

    async def _schedule_reply(self) -> None:
        scheduled_for = get_utc_now() + timedelta(hours=12)
        self.scheduled_texts.append(await self._post_message(scheduled_for=str(scheduled_for)))

    async def _transfer_conversation(self) -> None:
        await self._post_action("transfer", queue_id=self._random.choice(self._company.queue_ids))

    async def _assign_conversation(self) -> None:
        await self._post_action("assign", assignee_id=self._random.choice(self._company.agent_ids))

    async def _resolve_conversation(self) -> None:
        await self._post_action("resolve", request_rating=False)

    async def _post_message(self, **fields: str) -> str:
        text = next(self._texts)
        await self._post_action("messages", client_id=str(uuid4()), body=text, **fields)
        return text

    async def _post_action(self, action: str, **body: Any) -> None:
        headers = build_headers(self._company.supervisor_token)
        path = f"{self.conversation_path}/{action}"
        await self._api.send_request("POST", path, json=body, headers=headers)
