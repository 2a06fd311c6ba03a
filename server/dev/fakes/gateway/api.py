"""The WAHA gateway."""

import base64
from http import HTTPStatus
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends, Header, HTTPException, Query, Response

from ansero.core.schemas import JsonObject
from dev.fakes.gateway.sessions import create_sessions_router
from dev.fakes.state import ChatKey, ChatMessage, FakeFile, FakeState


def create_message_id() -> str:
    return uuid4().hex.upper()


def build_message_payload(customer_id: str, message: ChatMessage) -> JsonObject:
    is_from_me = message.sender == "company"
    chat_id = f"{customer_id.removeprefix('+')}@c.us"
    return {
        "id": f"{str(is_from_me).lower()}_{chat_id}_{message.id}",
        "timestamp": int(message.sent_at.timestamp()),
        "from": chat_id,
        "fromMe": is_from_me,
        "source": "api" if is_from_me else "app",
        "body": message.body,
        "replyTo": {"id": message.reply_to_id} if message.reply_to_id else None,
    }


async def require_api_key(x_api_key: Annotated[str, Header()] = "") -> None:
    if not x_api_key:
        raise HTTPException(HTTPStatus.UNAUTHORIZED)


def create_gateway_router(state: FakeState) -> APIRouter:
    router = APIRouter(prefix="/api", dependencies=[Depends(require_api_key)])
    router.include_router(create_sessions_router(state))

    @router.post("/sendSeen")
    async def mark_seen(body: JsonObject) -> None:
        for message_id in body["messageIds"]:
            state.mark_read(_get_raw_id(message_id))

    @router.post("/send{content_type}")
    async def send_message(content_type: str, body: JsonObject) -> JsonObject:
        key = ChatKey(body["session"], "+" + body["chatId"].partition("@")[0])
        message = _parse_message(state, content_type, body)
        state.deliver_message(key, message)
        return build_message_payload(key.customer_id, message)

    @router.put("/reaction")
    async def set_reaction(body: JsonObject) -> None:
        state.set_reaction(_get_raw_id(body["messageId"]), "company", body["reaction"])

    @router.put("/{session}/chats/{chat_id}/messages/{message_id}")
    async def edit_message(message_id: str, body: JsonObject) -> None:
        state.edit_message(_get_raw_id(message_id), body["text"])

    @router.get("/{session}/chats/all/messages")
    async def list_messages(
        session: str,
        min_timestamp: Annotated[int, Query(alias="filter.timestamp.gte")],
        limit: int,
        offset: int,
    ) -> list[JsonObject]:
        payloads = [
            build_message_payload(key.customer_id, message)
            for key, messages in state.chats.items()
            for message in messages
            if key.account_id == session and message.sent_at.timestamp() >= min_timestamp
        ]
        return payloads[offset : offset + limit]

    @router.get("/contacts/check-exists")
    async def check_number(phone: str) -> JsonObject:
        return {"numberExists": True, "chatId": f"{phone}@c.us"}

    @router.get("/contacts/profile-picture")
    async def get_profile_picture() -> JsonObject:
        return {"profilePictureURL": None}

    @router.get("/files/{session}/{file_id}")
    async def download_file(file_id: str) -> Response:
        return Response(state.files[file_id].content)

    return router


def _get_raw_id(message_id: str) -> str:
    return message_id.split("_", maxsplit=2)[2]


def _parse_message(state: FakeState, content_type: str, body: JsonObject) -> ChatMessage:
    message = ChatMessage(
        id=create_message_id(),
        type={"Voice": "audio", "File": "document"}.get(content_type, content_type.lower()),
        body=body.get("text", body.get("caption")),
        reply_to_id=_get_raw_id(body["reply_to"]) if "reply_to" in body else None,
        sent_at=state.clock(),
    )
    if file := body.get("file"):
        content = base64.b64decode(file["data"])
        message.media_url = state.add_file(FakeFile(content, file["mimetype"])).path
    return message
