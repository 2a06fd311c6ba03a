from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request
from fastapi.responses import PlainTextResponse

from ansero.api.client_address import count_auth_failure
from ansero.api.dependencies import ContextDep
from ansero.core.errors import ForbiddenError
from ansero.features.webhooks import gateway, meta

# Meta sends at most 3 MB.
MAX_WEBHOOK_SIZE_BYTES = 4 * 1024 * 1024

router = APIRouter(prefix="/webhooks", tags=["webhooks"], max_body_size=MAX_WEBHOOK_SIZE_BYTES)


@asynccontextmanager
async def _limit_auth_failures(request: Request) -> AsyncIterator[None]:
    try:
        yield
    except ForbiddenError:
        await count_auth_failure(request)
        raise


@router.get("/meta", response_class=PlainTextResponse)
async def verify_meta_subscription(
    request: Request,
    context: ContextDep,
    mode: Annotated[str, Query(alias="hub.mode")] = "",
    verify_token: Annotated[str, Query(alias="hub.verify_token")] = "",
    challenge: Annotated[str, Query(alias="hub.challenge")] = "",
) -> str:
    async with _limit_auth_failures(request):
        meta.verify_subscription(context.settings, mode, verify_token)
    return challenge


@router.post("/meta")
async def receive_meta_webhook(
    request: Request, context: ContextDep, x_hub_signature_256: Annotated[str, Header()] = ""
) -> None:
    async with _limit_auth_failures(request):
        await meta.receive_webhook(context, await request.body(), x_hub_signature_256)


@router.post("/whatsapp-direct/{connection_id}")
async def receive_gateway_webhook(
    connection_id: UUID,
    request: Request,
    context: ContextDep,
    x_webhook_hmac: Annotated[str, Header()] = "",
) -> None:
    async with _limit_auth_failures(request):
        await gateway.receive_webhook(context, connection_id, await request.body(), x_webhook_hmac)
