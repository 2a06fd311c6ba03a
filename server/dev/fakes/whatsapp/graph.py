"""The WhatsApp Cloud API. A business account's id is its phone number id with a suffix."""

from typing import Any

from fastapi import APIRouter, Depends
from fastapi.responses import JSONResponse

from dev.fakes.messaging.graph import build_profile_response
from dev.fakes.meta import require_access_token
from dev.fakes.state import FakeState
from dev.fakes.whatsapp.delivery import deliver_request

BUSINESS_ACCOUNT_SUFFIX = "000"


def get_business_account_id(phone_number_id: str) -> str:
    return phone_number_id + BUSINESS_ACCOUNT_SUFFIX


def create_whatsapp_router(state: FakeState) -> APIRouter:
    router = APIRouter(dependencies=[Depends(require_access_token)])

    @router.get("/{node_id}")
    async def get_node(node_id: str, fields: str = "") -> JSONResponse:
        """Messenger profiles have the same host and path as phone numbers."""
        if "profile_pic" in fields:
            return build_profile_response(state, node_id)
        return JSONResponse({"id": node_id, "display_phone_number": "+1 415-555-0100"})

    @router.get("/{business_account_id}/phone_numbers")
    async def list_phone_numbers(business_account_id: str) -> dict[str, Any]:
        return {"data": [{"id": business_account_id.removesuffix(BUSINESS_ACCOUNT_SUFFIX)}]}

    @router.post("/{phone_number_id}/messages")
    async def send_message(phone_number_id: str, body: dict[str, Any]) -> dict[str, Any]:
        if body.get("status") == "read":
            state.mark_read(body["message_id"])
            return {"success": True}
        message_id = deliver_request(state, phone_number_id, body)
        return {"messaging_product": "whatsapp", "messages": [{"id": message_id}]}

    return router
