import asyncio
import json
from uuid import uuid4

import pytest
from fastapi import status

from ansero.api.sockets import MAX_FRAME_SIZE_BYTES, MAX_FRAMES_PER_MINUTE
from ansero.core.enums import EventType
from ansero.realtime.change_log import Change, add_change, write_changes
from ansero.realtime.feed import BATCH_SIZE
from ansero.realtime.frames import REMOVAL_EVENT_TYPE, CloseCode
from ansero.realtime.hub import MAX_SOCKETS_PER_OWNER
from ansero.realtime.subscriber import MAX_PENDING_FRAME_COUNT
from dev.faults.polling import TIMEOUT_SECONDS
from tests.support.sockets import connect_socket


@pytest.fixture
async def stalled_close_code(app, socket_base_url, create_token, colleague):
    """Connects a client whose network buffer is full, so that sending it a frame never returns."""
    close_code = asyncio.get_running_loop().create_future()
    is_stalled = asyncio.Event()
    messages = asyncio.Queue()
    messages.put_nowait({"type": "websocket.connect"})
    auth_frame = json.dumps({"token": await create_token(colleague)})
    messages.put_nowait({"type": "websocket.receive", "text": auth_frame})

    async def send_message(message):
        if message["type"] == "websocket.close":
            close_code.set_result(message["code"])
        if message["type"] == "websocket.send":
            is_stalled.set()
            await asyncio.Future()

    scope = {"type": "websocket", "path": "/ws", "headers": [], "query_string": b""}
    task = asyncio.create_task(app(scope, messages.get, send_message))
    await asyncio.wait_for(is_stalled.wait(), TIMEOUT_SECONDS)
    yield close_code
    task.cancel()
    await asyncio.wait([task])


async def test_stalled_client_is_dropped_while_others_receive_every_frame(
    stalled_close_code, connect_user, agent, session
):
    socket = await connect_user(agent)

    for _ in range(MAX_PENDING_FRAME_COUNT // BATCH_SIZE + 1):
        for _ in range(BATCH_SIZE):
            change = Change(EventType.TAG_UPDATED, uuid4(), is_removal=True)
            add_change(session, agent.company_id, change)
        await write_changes(session)
        for _ in range(BATCH_SIZE):
            await socket.receive_frame(REMOVAL_EVENT_TYPE)

    assert await asyncio.wait_for(stalled_close_code, TIMEOUT_SECONDS) == CloseCode.RESYNC


async def test_frame_above_rate_limit_closes_socket(connect_user, agent):
    socket = await connect_user(agent)
    for _ in range(MAX_FRAMES_PER_MINUTE - 1):
        await socket.send_frame({"type": "auth", "token": "ignored"})
    await socket.send_frame({"type": "ping"})
    await socket.receive_frame("pong")

    await socket.send_frame({"type": "ping"})

    assert await socket.wait_for_close_code() == CloseCode.RATE_LIMITED


async def test_socket_limit_applies_to_each_user(
    connect_user, open_socket, create_token, agent, colleague
):
    for user in [colleague, *[agent] * MAX_SOCKETS_PER_OWNER]:
        await connect_user(user)

    socket = await open_socket(await create_token(agent))

    assert await socket.wait_for_close_code() == CloseCode.RATE_LIMITED


async def test_frame_above_size_limit_closes_socket(process_client):
    close_codes = []
    for size_bytes in (MAX_FRAME_SIZE_BYTES, MAX_FRAME_SIZE_BYTES + 1):
        url = str(process_client.base_url.copy_with(scheme="ws", path="/ws"))
        async with connect_socket(url) as socket:
            await socket.websocket.send("a" * size_bytes)
            close_codes.append(await socket.wait_for_close_code())

    assert close_codes == [CloseCode.UNAUTHENTICATED, status.WS_1009_MESSAGE_TOO_BIG]
