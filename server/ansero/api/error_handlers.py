from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from ansero.api.client_address import count_auth_failure
from ansero.core.errors import DomainError, ErrorCode, RateLimitedError
from ansero.core.schemas import ErrorRead
from ansero.features.auth.errors import UnauthenticatedError
from ansero.features.idempotency.service import ReplayedRequestError

REPLAY_HEADER = "Idempotent-Replayed"


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(UnauthenticatedError)(_handle_auth_failure)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(ClientDisconnect)(_handle_client_disconnect)
    app.exception_handler(ReplayedRequestError)(_handle_replayed_request)


def build_error_response(status_code: int, error: ErrorRead) -> Response:
    return Response(error.model_dump_json(), status_code, media_type="application/json")


async def _handle_domain_error(request: Request, error: DomainError) -> Response:
    body = ErrorRead.model_validate(error)
    return build_error_response(error.status_code, body)


async def _handle_auth_failure(request: Request, error: UnauthenticatedError) -> Response:
    try:
        await count_auth_failure(request)
    except RateLimitedError as rate_limited_error:
        return await _handle_domain_error(request, rate_limited_error)
    return await _handle_domain_error(request, error)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    first_error = error.errors()[0]
    source, *path = first_error["loc"]
    # The path of a JSON syntax error is a character offset, not a field.
    field = "" if first_error["type"] == "json_invalid" else ".".join(map(str, path))
    body = ErrorRead(
        code=ErrorCode.VALIDATION_ERROR,
        detail=f"{field or source}: {first_error['msg']}",
        field=field or None,
    )
    return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def _handle_http_error(request: Request, error: HTTPException) -> Response:
    is_not_found = error.status_code == HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.VALIDATION_ERROR
    return build_error_response(error.status_code, ErrorRead(code=code, detail=error.detail))


async def _handle_client_disconnect(request: Request, error: ClientDisconnect) -> Response:
    """A cancelled upload is not a server error. Nobody reads this response."""
    return Response(status_code=HTTPStatus.BAD_REQUEST)


async def _handle_replayed_request(request: Request, error: ReplayedRequestError) -> Response:
    return Response(status_code=HTTPStatus.NO_CONTENT, headers={REPLAY_HEADER: "true"})
