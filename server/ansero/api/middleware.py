import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ansero.api.error_handlers import build_error_response
from ansero.core.errors import ErrorCode
from ansero.core.schemas import ErrorRead

logger = structlog.get_logger()

BODY_TOO_LARGE = ErrorRead(code=ErrorCode.BODY_TOO_LARGE, detail="body exceeds the route's limit")
INTERNAL_ERROR = ErrorRead(code=ErrorCode.INTERNAL_ERROR, detail="internal server error")


class RequestLogMiddleware:
    """Logs the route template, not the URL, which can hold a token or a search term."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
                logger.info(
                    "request",
                    method=scope.get("method"),
                    route=getattr(scope.get("route"), "path", None),
                    status_code=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            await self.app(scope, receive, send_and_log)


class NoStoreMiddleware:
    """iOS writes a response without Cache-Control to a disk cache that outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control)


class JsonErrorMiddleware:
    """Gives the API's error shape to the two failures that exception handlers do not reach.

    Starlette answers an oversized body in plain text, and an unhandled exception outside the CORS
    middleware, where a browser cannot read the response.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        status_code: int | None = None

        async def send_unless_too_large(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            if status_code != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                await send(message)

        try:
            await self.app(scope, receive, send_unless_too_large)
        except Exception:
            if scope["type"] != "http" or status_code is not None:
                raise
            logger.exception("request_failed")
            response = build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, INTERNAL_ERROR)
            await response(scope, receive, send)
        if status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            await build_error_response(status_code, BODY_TOO_LARGE)(scope, receive, send)
