"""Access tokens and webhook signatures, which all of Meta's channels share."""

import json
from http import HTTPStatus
from typing import Annotated, Any

import httpx
from fastapi import Header, Request
from fastapi.responses import JSONResponse

from ansero.channels.meta.signature import compute_app_secret_proof, compute_signature

# Any token with this prefix is valid, so that a test can replace one token with another.
ACCESS_TOKEN = "access-token"
APP_SECRET = "app-secret"

INVALID_TOKEN = {"code": 190, "message": "Invalid OAuth access token"}
INVALID_PROOF = {"code": 100, "message": "Invalid appsecret_proof provided in the API argument"}


class InvalidTokenError(Exception):
    def __init__(self, status_code: HTTPStatus, error: dict[str, Any]) -> None:
        self.response = JSONResponse({"error": error}, status_code)


async def require_access_token(
    authorization: Annotated[str, Header()] = "", appsecret_proof: str | None = None
) -> None:
    if not authorization.startswith(f"Bearer {ACCESS_TOKEN}"):
        raise InvalidTokenError(HTTPStatus.UNAUTHORIZED, INVALID_TOKEN)
    expected_proof = compute_app_secret_proof(authorization.removeprefix("Bearer "), APP_SECRET)
    if appsecret_proof not in (None, expected_proof):
        raise InvalidTokenError(HTTPStatus.BAD_REQUEST, INVALID_PROOF)


async def handle_invalid_token(request: Request, exception: InvalidTokenError) -> JSONResponse:
    return exception.response


async def post_meta_webhook(
    api_client: httpx.AsyncClient, body: dict[str, Any], app_secret: str
) -> None:
    content = json.dumps(body).encode()
    headers = {"X-Hub-Signature-256": compute_signature(content, app_secret)}
    response = await api_client.post("/webhooks/meta", content=content, headers=headers)
    response.raise_for_status()
