from datetime import timedelta

import pytest
from sqlalchemy import select

from ansero.models.conversations import ConversationCycle
from ansero.models.messages import Message
from tests.support.api import get_json, get_sync_cursor, list_changes, send_message
from tests.support.deals import create_deal
from tests.support.factories import create_message


@pytest.fixture
async def deal(agent_client, conversation):
    return await create_deal(agent_client, conversation.contact)


@pytest.fixture
async def scheduled_message(agent_client, conversation, now):
    scheduled_for = (now + timedelta(hours=1)).isoformat()
    return (await send_message(agent_client, conversation, scheduled_for=scheduled_for)).json()


@pytest.mark.usefixtures("deal", "scheduled_message")
async def test_preview_counts_dependent_records(agent_client, session, conversation, contact_path):
    await create_message(session, conversation)
    await create_message(session, conversation)

    assert await get_json(agent_client, f"{contact_path}/deletion-preview") == {
        "conversation_count": 1,
        "message_count": 2,
        "scheduled_message_count": 1,
        "deal_count": 1,
        "appointment_count": 0,
    }


@pytest.mark.usefixtures("deal", "scheduled_message")
async def test_deletion_erases_dependent_records(agent_client, session, company, contact_path):
    await agent_client.delete(contact_path)

    for path in ["/contacts", "/conversations", "/deals"]:
        assert (await get_json(agent_client, path))["items"] == []
    assert await session.scalar(select(Message.id).filter_by(company_id=company.id)) is None


async def test_deletion_keeps_anonymous_cycle(agent_client, session, conversation, contact_path):
    await agent_client.delete(contact_path)

    statement = select(ConversationCycle.conversation_id).filter_by(id=conversation.cycle_id)
    assert (await session.scalars(statement)).all() == [None]


async def test_deletion_publishes_removals(
    agent_client, colleague_client, conversation, contact_path, deal, scheduled_message
):
    cursor = await get_sync_cursor(colleague_client)

    await agent_client.delete(contact_path)

    removed_ids = {change["data"]["id"] for change in await list_changes(colleague_client, cursor)}
    assert removed_ids == {
        str(conversation.contact_id),
        str(conversation.id),
        deal["id"],
        scheduled_message["id"],
    }


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("GET", "/deletion-preview")])
async def test_hidden_conversation_blocks_agent(agent_client, hidden_conversation, method, suffix):
    path = f"/contacts/{hidden_conversation.contact_id}{suffix}"

    response = await agent_client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (403, "supervisor_required")


async def test_supervisor_deletes_contact_of_any_queue(supervisor_client, hidden_conversation):
    response = await supervisor_client.delete(f"/contacts/{hidden_conversation.contact_id}")

    assert response.status_code == 204
