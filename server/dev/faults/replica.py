"""A user's cache, kept current by the app's protocol: catch up on connect, then apply frames."""

import asyncio
import json
from contextlib import suppress
from http import HTTPStatus

import httpx
import websockets

from ansero.core.enums import ConversationStatus, EventType
from ansero.core.schemas import JsonObject
from ansero.realtime.frames import REMOVAL_EVENT_TYPE
from dev.faults.api_client import ApiClient
from dev.faults.polling import POLL_INTERVAL_SECONDS

RecordsById = dict[str, JsonObject]


class Replica:
    def __init__(self, name: str, api: ApiClient, token: str) -> None:
        self.name = name
        self.is_connected = False
        self._api = api
        self._token = token
        self._cursor = ""
        self._conversations: RecordsById = {}
        self._threads: dict[str, RecordsById] = {}

    async def follow_socket(self) -> None:
        while True:
            url = f"ws://{await self._api.select_address()}/ws"
            with suppress(OSError, websockets.WebSocketException):
                async with websockets.connect(url, proxy=None, max_queue=None) as socket:
                    await socket.send(json.dumps({"type": "auth", "token": self._token}))
                    async for frame in socket:
                        await self._apply_frame(json.loads(frame))
            self.is_connected = False
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def fetch_changes(self) -> None:
        """An expired cursor raises: nothing in the fault test justifies one."""
        has_more = True
        while has_more:
            page = await self._api.get_json(self._token, "/sync", cursor=self._cursor)
            for event in page["items"]:
                await self._apply_frame(event)
            self._cursor, has_more = page["next_cursor"], page["has_more"]

    async def find_stale_ids(self) -> set[str]:
        """Return the ids of the conversations and messages that differ from a fresh fetch."""
        conversations = await self._api.list_items(
            self._token, "/conversations", status=[status.value for status in ConversationStatus]
        )
        expected = {conversation["id"]: conversation for conversation in conversations}
        for conversation in conversations:
            expected |= await self._fetch_thread(conversation["id"])
        cached = dict(self._conversations)
        for thread in self._threads.values():
            cached |= thread
        return {key for key in expected | cached if expected.get(key) != cached.get(key)}

    async def _apply_frame(self, frame: JsonObject) -> None:
        frame_type, data = frame["type"], frame.get("data", {})
        if frame_type == "ready":
            await self.fetch_changes()
            self.is_connected = True
        elif frame_type == REMOVAL_EVENT_TYPE:
            self._conversations.pop(data["id"], None)
            self._threads.pop(data["id"], None)
        elif frame_type == EventType.CONVERSATION_UPDATED:
            _store_if_newer(self._conversations, data)
            if data["id"] not in self._threads:
                await self._open_thread(data["id"])
        elif frame_type.startswith("message.") and data["conversation_id"] in self._threads:
            _store_if_newer(self._threads[data["conversation_id"]], data)

    async def _open_thread(self, conversation_id: str) -> None:
        try:
            self._threads[conversation_id] = await self._fetch_thread(conversation_id)
        except httpx.HTTPStatusError as error:
            # After a 404, the conversation's removal event is still to come.
            if error.response.status_code != HTTPStatus.NOT_FOUND:
                raise

    async def _fetch_thread(self, conversation_id: str) -> RecordsById:
        path = f"/conversations/{conversation_id}/messages"
        return {message["id"]: message for message in await self._api.list_items(self._token, path)}


def _store_if_newer(records: RecordsById, record: JsonObject) -> None:
    if record["id"] not in records or records[record["id"]]["version"] < record["version"]:
        records[record["id"]] = record
