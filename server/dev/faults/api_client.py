import asyncio
import json
from contextlib import suppress
from itertools import count
from typing import Any

import httpx

from ansero.channels.meta.signature import compute_signature
from ansero.core.schemas import MAX_PAGE_SIZE, JsonObject
from dev.fakes.meta import APP_SECRET
from dev.fakes.whatsapp.webhooks import build_webhook
from dev.faults.cluster import Cluster
from dev.faults.company import PHONE_NUMBER_ID
from dev.faults.polling import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS


class ApiClient:
    """Balances requests over the API processes and repeats them, as the app and Meta do."""

    def __init__(self, cluster: Cluster, http_client: httpx.AsyncClient) -> None:
        self.retry_count = 0
        self._cluster = cluster
        self._http_client = http_client
        self._request_indexes = count()

    async def select_address(self) -> str:
        while True:
            self._cluster.require_no_crash()
            if addresses := self._cluster.list_api_addresses():
                return addresses[next(self._request_indexes) % len(addresses)]
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        """Repeat the request after a lost connection or a 5xx. A 4xx raises HTTPStatusError."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                url = f"http://{await self.select_address()}{path}"
                with suppress(httpx.TransportError):
                    response = await self._http_client.request(method, url, **options)
                    if not response.is_server_error:
                        return response.raise_for_status()
                self.retry_count += 1
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def get_json(self, token: str, path: str, **params: Any) -> Any:
        response = await self.send_request("GET", path, params=params, headers=build_headers(token))
        return response.json()

    async def list_items(self, token: str, path: str, **params: Any) -> list[JsonObject]:
        """Return the items of every page."""
        page = await self.get_json(token, path, limit=MAX_PAGE_SIZE, **params)
        items: list[JsonObject] = page["items"]
        while cursor := page["next_cursor"]:
            page = await self.get_json(token, path, limit=MAX_PAGE_SIZE, cursor=cursor, **params)
            items += page["items"]
        return items

    async def post_webhook(self, **value: Any) -> None:
        content = json.dumps(build_webhook(PHONE_NUMBER_ID, **value)).encode()
        headers = {"X-Hub-Signature-256": compute_signature(content, APP_SECRET)}
        await self.send_request("POST", "/webhooks/meta", content=content, headers=headers)


def build_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}
