import re
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, TypeVar

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from ansero.channels.errors import ChannelError, ChannelFailure, FailureKind
from ansero.channels.meta.signature import compute_app_secret_proof
from ansero.channels.transport import send_request

ResponseT = TypeVar("ResponseT", bound=BaseModel)

CODE_PREFIX = re.compile(r"^\(#\d+\) *")
REFUSED_STATUS_CODES = {HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE}
PROOF_PARAMETER = "appsecret_proof"

WRONG_APP_SECRET = ChannelFailure(
    kind=FailureKind.CONNECTION,
    reason="the app secret is wrong, or the access token is from another Meta app",
)


class GraphError(BaseModel):
    code: int
    error_subcode: int | None = None
    message: str | None = None
    details: str | None = Field(default=None, validation_alias=AliasPath("error_data", "details"))

    @property
    def reason(self) -> str:
        """Meta's own explanation, without the error code that it starts with."""
        return CODE_PREFIX.sub("", self.details or self.message or "")


class ErrorResponse(BaseModel):
    error: GraphError


class EmptyResponse(BaseModel):
    pass


@dataclass(frozen=True)
class GraphClient:
    http_client: httpx.AsyncClient
    base_url: str
    access_token: str
    classify_error: Callable[[GraphError], ChannelFailure]
    # When set, Meta refuses every call unless it is the secret of the app that issued access_token.
    app_secret: str | None = None

    async def call_api(
        self, method: str, path: str, response_type: type[ResponseT], **request_options: Any
    ) -> ResponseT:
        request = self.http_client.build_request(
            method,
            f"{self.base_url}/{path}",
            headers={"Authorization": f"Bearer {self.access_token}"},
            **request_options,
        )
        if self.app_secret:
            proof = compute_app_secret_proof(self.access_token, self.app_secret)
            request.url = request.url.copy_set_param(PROOF_PARAMETER, proof)
        response = await send_request(self.http_client, request)
        try:
            if response.is_success:
                return response_type.model_validate_json(response.content)
            error = ErrorResponse.model_validate_json(response.content).error
            # This failure has no code of its own.
            is_proof_invalid = f"Invalid {PROOF_PARAMETER}" in error.reason
            failure = WRONG_APP_SECRET if is_proof_invalid else self.classify_error(error)
        except ValidationError:
            failure = _classify_unreadable_response(response)
        raise ChannelError(failure.kind, failure.reason)


def _classify_unreadable_response(response: httpx.Response) -> ChannelFailure:
    is_refused = response.status_code in REFUSED_STATUS_CODES
    return ChannelFailure(
        kind=FailureKind.RETRYABLE if is_refused else FailureKind.UNKNOWN_OUTCOME,
        reason="Meta is not answering normally",
    )
