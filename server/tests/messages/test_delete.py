from datetime import timedelta

import pytest

from ansero.core.enums import MessageStatus
from tests.support.factories import create_message, create_reply


@pytest.fixture
async def failed_reply(session, conversation, agent):
    await create_message(session, conversation, "How much is it?")
    return await create_reply(
        session, conversation, agent, "Price list", status=MessageStatus.FAILED
    )


async def test_delete_cancels_failed_message(agent_client, conversation, failed_reply):
    response = await agent_client.delete(f"/messages/{failed_reply.id}")

    assert response.status_code == 204
    thread = (await agent_client.get(f"/conversations/{conversation.id}/messages")).json()
    assert thread["items"][0]["status"] == "cancelled"


async def test_delete_can_be_repeated(agent_client, failed_reply):
    await agent_client.delete(f"/messages/{failed_reply.id}")

    assert (await agent_client.delete(f"/messages/{failed_reply.id}")).status_code == 204


async def test_delete_restores_previous_preview(agent_client, conversation, failed_reply):
    await agent_client.delete(f"/messages/{failed_reply.id}")

    response = await agent_client.get(f"/conversations/{conversation.id}")
    assert response.json()["last_message"]["body"] == "How much is it?"


async def test_delete_restores_previous_message_time(agent_client, session, conversation, agent):
    question = await create_message(session, conversation)
    replied_at = question.created_at + timedelta(hours=1)
    reply = await create_reply(
        session, conversation, agent, created_at=replied_at, status=MessageStatus.FAILED
    )

    await agent_client.delete(f"/messages/{reply.id}")

    await session.refresh(conversation)
    assert conversation.last_message_at == question.created_at


async def test_deleted_message_is_not_found_by_search(agent_client, failed_reply):
    assert (await agent_client.get("/conversations?q=price")).json()["items"] != []

    await agent_client.delete(f"/messages/{failed_reply.id}")

    assert (await agent_client.get("/conversations?q=price")).json()["items"] == []


async def test_deleted_message_cannot_be_retried(agent_client, failed_reply):
    await agent_client.delete(f"/messages/{failed_reply.id}")

    response = await agent_client.post(f"/messages/{failed_reply.id}/retry")

    assert response.json()["status"] == "cancelled"


async def test_delete_rejects_sent_message(agent_client, session, conversation, agent):
    reply = await create_reply(session, conversation, agent)

    assert (await agent_client.delete(f"/messages/{reply.id}")).status_code == 409
