"""The WebSocket plumbing: the first frame authenticates, then frames flow both ways."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from ansero.api.client_address import count_auth_failure
from ansero.core.context import AppContext
from ansero.core.errors import RateLimitedError
from ansero.core.local_rate_limiter import LocalRateLimiter
from ansero.realtime.frames import AuthFrame, CloseCode, ControlFrame
from ansero.realtime.hub import Hub
from ansero.realtime.subscriber import Subscriber

logger = structlog.get_logger()

MAX_FRAME_SIZE_BYTES = 16 * 1024
MAX_FRAMES_PER_MINUTE = 600
AUTH_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 5

READY_FRAME = ControlFrame(type="ready").model_dump_json()

SubscriberFactory = Callable[[str], Awaitable[Subscriber | CloseCode]]


async def serve_socket(websocket: WebSocket, create_subscriber: SubscriberFactory) -> None:
    """create_subscriber receives the token and returns a close code to refuse it."""
    await websocket.accept()
    with suppress(WebSocketDisconnect, TimeoutError):
        subscriber = await _authenticate_client(websocket, create_subscriber)
        if isinstance(subscriber, CloseCode):
            close_code = subscriber
        else:
            close_code = await _exchange_frames(websocket, subscriber)
        logger.info("socket_closed", close_code=close_code)
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def _authenticate_client(
    websocket: WebSocket, create_subscriber: SubscriberFactory
) -> Subscriber | CloseCode:
    subscriber = await create_subscriber(await _receive_token(websocket))
    if subscriber == CloseCode.UNAUTHENTICATED:
        try:
            await count_auth_failure(websocket)
        except RateLimitedError:
            return CloseCode.RATE_LIMITED
    return subscriber


async def _receive_token(websocket: WebSocket) -> str:
    try:
        text = await asyncio.wait_for(_receive_text(websocket), AUTH_TIMEOUT_SECONDS)
        return AuthFrame.model_validate_json(text).token
    except (TimeoutError, ValidationError):
        return ""


async def _exchange_frames(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    hub: Hub = websocket.app.state.hub
    async with hub.add_subscriber(subscriber):
        subscriber.queue_frame(READY_FRAME)
        # No event reports a revocation between authentication and subscription.
        await subscriber.verify_session()
        futures = [
            asyncio.ensure_future(_send_frames(websocket, subscriber)),
            asyncio.ensure_future(_receive_frames(websocket, subscriber)),
            subscriber.close_code,
        ]
        try:
            done, _ = await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
            return done.pop().result()
        finally:
            for future in futures:
                future.cancel()
            await asyncio.gather(*futures, return_exceptions=True)


async def _send_frames(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    while True:
        await websocket.send_text(await subscriber.get_next_frame())


async def _receive_frames(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    context: AppContext = websocket.app.state.context
    rate_limiter = LocalRateLimiter(MAX_FRAMES_PER_MINUTE)
    try:
        while True:
            text = await _receive_text(websocket)
            rate_limiter.count_request(subscriber, context.clock())
            await subscriber.handle_frame(text)
    except RateLimitedError:
        return CloseCode.RATE_LIMITED
    except ValidationError:
        return CloseCode.INVALID_FRAME


async def _receive_text(websocket: WebSocket) -> str:
    """A binary frame reads as empty text, which fails validation."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
