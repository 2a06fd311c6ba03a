from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select

from ansero.core.enums import Channel
from ansero.models.conversations import Conversation
from tests.support.api import send_message
from tests.support.visitors import ORIGIN, create_visitor


@pytest.fixture
def client(app, context):
    """Has an address of its own, so that tests share no rate limit."""
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app, client=(uuid4().hex, 0)),
        base_url=context.settings.public_url,
        event_hooks={"response": [lambda _: context.background.wait_until_idle()]},
    )


@pytest.fixture
async def webchat(create_account):
    return (await create_account(Channel.WEBCHAT, allowed_origins=[ORIGIN])).connection


@pytest.fixture
async def visitor(client, webchat):
    return await create_visitor(client, webchat)


@pytest.fixture
async def other_visitor(client, webchat):
    return await create_visitor(client, webchat)


@pytest.fixture
async def conversation(session, webchat, visitor, agent_client, agent):
    """visitor has written Hello, and agent is the assignee."""
    await visitor.send_text("Hello")
    conversation = await session.scalar(
        select(Conversation).where(Conversation.connection_id == webchat.id)
    )
    path = f"/conversations/{conversation.id}/assign"
    (await agent_client.post(path, json={"assignee_id": str(agent.id)})).raise_for_status()
    return conversation


@pytest.fixture
def send_as_agent(agent_client, conversation):
    async def send_as_agent(body, **fields):
        response = await send_message(agent_client, conversation, body, **fields)
        return response.raise_for_status().json()

    return send_as_agent


@pytest.fixture
def connect_visitor(open_socket):
    async def connect_visitor(visitor):
        socket = await open_socket(visitor.token, f"{visitor.chat_path}/ws")
        await socket.receive_frame("ready")
        return socket

    return connect_visitor
