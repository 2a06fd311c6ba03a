"""HTTP calls to the WAHA gateway."""

import re
from collections.abc import AsyncIterator
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from ansero.channels.downloads import AllowedHosts, stream_download
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.transport import send_request
from ansero.core.errors import InvalidRequestError
from ansero.core.sanitize import parse_json
from ansero.core.settings import Settings

ResponseT = TypeVar("ResponseT", bound=BaseModel)

NOT_ANSWERING_REASON = "the WhatsApp gateway is not answering"
NEW_CONTACT_LIMIT_ERROR = re.compile(r"error (463|475)\b")


class SessionNotFoundError(ChannelError):
    def __init__(self) -> None:
        super().__init__(FailureKind.CONNECTION, "the WhatsApp gateway no longer has this number")


@dataclass(frozen=True)
class GatewayClient:
    http_client: httpx.AsyncClient
    settings: Settings

    def build_request(self, method: str, path: str, **request_options: Any) -> httpx.Request:
        base_url = self.settings.whatsapp_gateway_url
        api_key = self.settings.whatsapp_gateway_api_key
        if base_url is None or api_key is None:
            raise ChannelError(FailureKind.CONNECTION, "this server has no WhatsApp gateway set up")
        headers = {"X-Api-Key": api_key.get_secret_value(), "Accept": "application/json"}
        return self.http_client.build_request(
            method, f"{base_url}/api/{path}", headers=headers, **request_options
        )

    async def send_command(self, method: str, path: str, **request_options: Any) -> httpx.Response:
        request = self.build_request(method, path, **request_options)
        response = await send_request(self.http_client, request)
        if not response.is_success:
            raise _classify_error(response)
        return response

    def download_file(self, path: str) -> AsyncIterator[bytes]:
        request = self.build_request("GET", path)
        url = str(request.url)
        return stream_download(self.http_client, url, AllowedHosts(url), dict(request.headers))

    async def call_api(
        self, method: str, path: str, response_type: type[ResponseT], **request_options: Any
    ) -> ResponseT:
        response = await self.send_command(method, path, **request_options)
        try:
            return response_type.model_validate(parse_json(response.content))
        except (InvalidRequestError, ValidationError) as error:
            raise ChannelError(FailureKind.UNKNOWN_OUTCOME, NOT_ANSWERING_REASON) from error


def _classify_error(response: httpx.Response) -> ChannelError:
    if NEW_CONTACT_LIMIT_ERROR.search(response.text):
        return ChannelError(FailureKind.MESSAGE, "WhatsApp is limiting messages to new contacts")
    match response.status_code:
        case HTTPStatus.UNAUTHORIZED | HTTPStatus.FORBIDDEN:
            return ChannelError(FailureKind.CONNECTION, "the WhatsApp gateway refused the API key")
        case HTTPStatus.NOT_FOUND:
            return SessionNotFoundError()
        # The gateway also answers 422 to a message that it cannot process.
        case HTTPStatus.UNPROCESSABLE_ENTITY if "session" in response.text.lower():
            return _classify_session_error(response)
        case HTTPStatus.TOO_MANY_REQUESTS | HTTPStatus.SERVICE_UNAVAILABLE:
            return ChannelError(FailureKind.RETRYABLE, "the WhatsApp gateway is busy")
        case _ if response.is_client_error:
            return ChannelError(FailureKind.MESSAGE, "the WhatsApp gateway refused it")
        case _:
            return ChannelError(FailureKind.UNKNOWN_OUTCOME, NOT_ANSWERING_REASON)


def _classify_session_error(response: httpx.Response) -> ChannelError:
    if '"STARTING"' in response.text:
        return ChannelError(FailureKind.RETRYABLE, "the phone is reconnecting")
    return ChannelError(FailureKind.CONNECTION, "the phone is not linked")
