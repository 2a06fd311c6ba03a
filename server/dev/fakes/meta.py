"""Access tokens and webhook signatures, which all of Meta's channels share."""

import json
from http import HTTPStatus
from typing import Annotated, Any

import httpx
from fastapi import Header, Request
from fastapi.responses import JSONResponse

from ansero.channels.meta.signature import compute_signature

# Any token with this prefix is valid, so that a test can replace one token with another.
ACCESS_TOKEN = "access-token"
APP_SECRET = "app-secret"
INVALID_TOKEN_CODE = 190


class InvalidTokenError(Exception):
    pass


async def require_access_token(authorization: Annotated[str, Header()] = "") -> None:
    if not authorization.startswith(f"Bearer {ACCESS_TOKEN}"):
        raise InvalidTokenError


async def handle_invalid_token(request: Request, exception: Exception) -> JSONResponse:
    error = {
        "message": "Invalid OAuth access token",
        "type": "OAuthException",
        "code": INVALID_TOKEN_CODE,
    }
    return JSONResponse({"error": error}, HTTPStatus.UNAUTHORIZED)


async def post_meta_webhook(
    api_client: httpx.AsyncClient, body: dict[str, Any], app_secret: str
) -> None:
    content = json.dumps(body).encode()
    headers = {"X-Hub-Signature-256": compute_signature(content, app_secret)}
    response = await api_client.post("/webhooks/meta", content=content, headers=headers)
    response.raise_for_status()
