"""A push relay with gorush's API. The browser preview polls it for its device's pushes."""

from typing import Any

from fastapi import APIRouter, Response
from pydantic import BaseModel, Field

from dev.fakes.state import CapturedMessage, FakeState

UNREGISTERED_TOKEN_PREFIX = "unregistered"


class RelayEntry(BaseModel):
    notif_id: str
    tokens: list[str]
    title: str
    message: str
    data: dict[str, Any]


class RelayRequest(BaseModel):
    notifications: list[RelayEntry] = Field(min_length=1, max_length=100)


def create_push_router(state: FakeState) -> APIRouter:
    router = APIRouter()

    @router.post("/api/push")
    async def send_pushes(request: RelayRequest) -> dict[str, Any]:
        targets = [(entry, token) for entry in request.notifications for token in entry.tokens]
        logs = []
        for entry, token in targets:
            if token.startswith(UNREGISTERED_TOKEN_PREFIX):
                logs.append(_build_failure_log(entry, token))
            else:
                state.captured_messages.append(_build_captured_message(entry, token))
        return {"success": "ok", "counts": len(targets), "logs": logs}

    @router.get("/devices/{token}")
    async def list_pushes(token: str, response: Response) -> list[CapturedMessage]:
        response.headers["Access-Control-Allow-Origin"] = "*"
        return [
            message
            for message in state.captured_messages
            if (message.kind, message.recipient) == ("push", token)
        ]

    return router


def _build_captured_message(entry: RelayEntry, token: str) -> CapturedMessage:
    return CapturedMessage(
        kind="push", recipient=token, title=entry.title, body=entry.message, data=entry.data
    )


def _build_failure_log(entry: RelayEntry, token: str) -> dict[str, str]:
    return {
        "notif_id": entry.notif_id,
        "type": "failed-push",
        "token": "*" * len(token),
        "error": "Unregistered",
    }
