import pytest

from tests.support.api import get_conversation


@pytest.fixture
async def external_ids(whatsapp, conversation):
    """Two unread messages."""
    return [await whatsapp.post_text(body, phone=conversation.contact.phone) for body in "ab"]


async def mark_read(client, conversation, sequence_number):
    body = {"last_seen_sequence_number": sequence_number}
    return (await client.post(f"/conversations/{conversation.id}/read", json=body)).json()


@pytest.mark.usefixtures("external_ids")
async def test_assignee_clears_unread(agent_client, conversation):
    assert (await mark_read(agent_client, conversation, 2))["unread"] == 0


@pytest.mark.usefixtures("external_ids")
async def test_unseen_message_stays_unread(agent_client, conversation):
    assert (await mark_read(agent_client, conversation, 1))["unread"] == 1


@pytest.mark.usefixtures("external_ids")
async def test_supervisor_does_not_clear_unread(supervisor_client, conversation):
    assert (await mark_read(supervisor_client, conversation, 2))["unread"] == 2


async def test_reading_sends_receipt_for_last_seen_message(
    agent_client, conversation, external_ids, network
):
    await mark_read(agent_client, conversation, 2)

    [body] = network.get_json_bodies("/messages")
    assert (body["status"], body["message_id"]) == ("read", external_ids[1])


async def test_claiming_clears_unread(agent_client, agent, whatsapp, waiting_conversation):
    await whatsapp.post_text("Hello", phone=waiting_conversation.contact.phone)

    response = await agent_client.post(
        f"/conversations/{waiting_conversation.id}/assign", json={"assignee_id": str(agent.id)}
    )

    assert response.json()["unread"] == 0


async def test_assignee_marks_conversation_unread(agent_client, conversation):
    await agent_client.post(f"/conversations/{conversation.id}/unread")

    assert (await get_conversation(agent_client, conversation))["unread"] == 1
