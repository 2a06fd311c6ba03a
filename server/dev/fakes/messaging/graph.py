"""The Messenger and Instagram APIs. An access token ends with its account's id."""

from http import HTTPStatus
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends, Header
from fastapi.responses import JSONResponse

from ansero.core.schemas import JsonObject
from dev.fakes.meta import ACCESS_TOKEN, require_access_token
from dev.fakes.state import ChatKey, ChatMessage, ChatOption, FakeState


def build_access_token(account_id: str) -> str:
    return f"{ACCESS_TOKEN}-{account_id}"


def create_message_id() -> str:
    return f"m_{uuid4().hex}"


async def get_account_id(authorization: Annotated[str, Header()]) -> str:
    return authorization.rpartition("-")[2]


AccountIdDep = Annotated[str, Depends(get_account_id)]


def build_profile_response(state: FakeState, customer_id: str) -> JSONResponse:
    if customer_id in state.profiles:
        return JSONResponse(state.profiles[customer_id])
    error = {"code": 100, "error_subcode": 2018218, "message": "(#100) No profile available"}
    return JSONResponse({"error": error}, HTTPStatus.BAD_REQUEST)


def create_messaging_router(state: FakeState) -> APIRouter:
    router = APIRouter(dependencies=[Depends(require_access_token)])

    @router.get("/me")
    async def get_account(account_id: AccountIdDep) -> JsonObject:
        names = {"name": "Lumen Dental", "username": "lumendental"}
        return {"id": account_id, "user_id": account_id, **names}

    @router.post("/{node_id}/subscribed_apps")
    async def subscribe_app() -> JsonObject:
        return {"success": True}

    @router.post("/me/messages")
    async def send_message(account_id: AccountIdDep, body: JsonObject) -> JsonObject:
        key = ChatKey(account_id, body["recipient"]["id"])
        if "sender_action" in body:
            _apply_sender_action(state, key, body)
            return {"recipient_id": key.customer_id}
        message = _parse_message(body)
        state.deliver_message(key, message)
        return {"recipient_id": key.customer_id, "message_id": message.id}

    return router


def create_instagram_router(state: FakeState) -> APIRouter:
    router = APIRouter(dependencies=[Depends(require_access_token)])
    router.include_router(create_messaging_router(state), prefix="/{version}")

    @router.get("/refresh_access_token")
    async def renew_access_token(account_id: AccountIdDep) -> JsonObject:
        access_token = build_access_token(f"{uuid4().hex}-{account_id}")
        return {"access_token": access_token, "expires_in": 60 * 24 * 3600}

    @router.get("/{version}/{customer_id}")
    async def get_profile(customer_id: str) -> JSONResponse:
        return build_profile_response(state, customer_id)

    return router


def _apply_sender_action(state: FakeState, key: ChatKey, body: JsonObject) -> None:
    if payload := body.get("payload"):
        state.set_reaction(payload["message_id"], "company", payload.get("reaction"))
        return
    for message in state.chats[key]:
        if message.sender == "customer":
            state.mark_read(message.id)


def _parse_message(body: JsonObject) -> ChatMessage:
    content = body["message"]
    attachment = content.get("attachment", {"type": "text", "payload": {}})
    payload = attachment["payload"]
    options = content.get("quick_replies", payload.get("buttons", []))
    return ChatMessage(
        id=create_message_id(),
        type="interactive" if options else attachment["type"].replace("file", "document"),
        body=content.get("text", payload.get("text")),
        reply_to_id=body.get("reply_to", {}).get("mid"),
        options=[ChatOption(id=option["payload"], title=option["title"]) for option in options],
        media_url=payload.get("url"),
    )
