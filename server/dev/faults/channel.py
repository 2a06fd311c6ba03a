"""The fake WhatsApp Cloud API, with faults in front of its send route."""

import asyncio
import socket
from collections import Counter
from enum import StrEnum
from http import HTTPStatus
from random import Random

from fastapi import FastAPI, Response
from fastapi.responses import JSONResponse
from starlette.types import Receive, Scope, Send

from ansero.core.clock import get_utc_now
from ansero.core.schemas import JsonObject
from dev.fakes.app import create_fakes_app
from dev.fakes.state import ChatKey, FakeState
from dev.fakes.whatsapp.delivery import deliver_request
from dev.fakes.whatsapp.webhooks import build_status
from dev.faults.api_client import ApiClient
from dev.faults.company import PHONE_NUMBER_ID
from dev.faults.polling import wait_until
from dev.processes import serve_app

MAX_DELAY_SECONDS = 1.5
RECEIPT_PROBABILITY = 0.6
RATE_LIMIT_CODE = 130429
UNKNOWN_ERROR_CODE = 131000


class Outcome(StrEnum):
    ACCEPTED = "accepted"
    DELAYED = "accepted slowly"
    RATE_LIMITED = "429"
    SERVER_ERROR = "500"
    DISCONNECTED = "accepted, then disconnected"


OUTCOME_WEIGHTS = {
    Outcome.ACCEPTED: 82,
    Outcome.DELAYED: 8,
    Outcome.RATE_LIMITED: 3,
    Outcome.SERVER_ERROR: 3,
    Outcome.DISCONNECTED: 4,
}


class DisconnectingResponse(Response):
    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Uvicorn closes the connection when a response ends without its body."""
        await send({"type": "http.response.start", "status": HTTPStatus.OK})


class FaultyChannel:
    def __init__(self, listener: socket.socket, seed: int) -> None:
        self.outcome_counts: Counter[Outcome] = Counter()
        self.pending_receipts: asyncio.Queue[JsonObject] = asyncio.Queue()
        self._listener = listener
        self._seed = seed
        self._has_faults = True
        self._delayed_request_count = 0
        self._state = FakeState()
        self._attempt_counts: Counter[str] = Counter()

    async def serve_requests(self) -> None:
        app = FastAPI(openapi_url=None)
        app.post(f"/meta/{PHONE_NUMBER_ID}/messages")(self._send_message)
        app.mount("/", create_fakes_app(self._state))
        await serve_app(app, self._listener)

    def list_delivered_texts(self, phone: str) -> list[str]:
        return [
            message.body or "" for message in self._state.chats[ChatKey(PHONE_NUMBER_ID, phone)]
        ]

    async def post_receipts(self, api: ApiClient) -> None:
        while True:
            await api.post_webhook(statuses=[await self.pending_receipts.get()])
            self.pending_receipts.task_done()

    async def stop_faults(self) -> None:
        async def is_idle() -> bool:
            return self._delayed_request_count == 0

        self._has_faults = False
        await wait_until(is_idle, "the channel has answered every delayed request")

    async def _send_message(self, body: JsonObject) -> Response:
        if body.get("status") == "read":
            return JSONResponse({"success": True})
        text = body["text"]["body"]
        self._attempt_counts[text] += 1
        # An attempt has the same outcome in every run, whatever the order of arrival.
        random = Random(f"{self._seed}:{text}:{self._attempt_counts[text]}")
        [outcome] = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
        outcome = outcome if self._has_faults else Outcome.ACCEPTED
        self.outcome_counts[outcome] += 1

        if outcome == Outcome.RATE_LIMITED:
            return _build_error_response(HTTPStatus.TOO_MANY_REQUESTS, RATE_LIMIT_CODE)
        if outcome == Outcome.SERVER_ERROR:
            return _build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, UNKNOWN_ERROR_CODE)
        if outcome == Outcome.DELAYED:
            self._delayed_request_count += 1
            await asyncio.sleep(random.uniform(0, MAX_DELAY_SECONDS))
            self._delayed_request_count -= 1
        message_id = deliver_request(self._state, PHONE_NUMBER_ID, body)
        if random.random() < RECEIPT_PROBABILITY:
            receipt = build_status(message_id, "delivered", get_utc_now())
            receipt["biz_opaque_callback_data"] = body["biz_opaque_callback_data"]
            self.pending_receipts.put_nowait(receipt)
        if outcome == Outcome.DISCONNECTED:
            return DisconnectingResponse()
        return JSONResponse({"messages": [{"id": message_id}]})


def _build_error_response(status_code: int, error_code: int) -> Response:
    return JSONResponse({"error": {"code": error_code}}, status_code)
