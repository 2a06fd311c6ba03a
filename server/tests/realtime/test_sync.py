from sqlalchemy import update

from ansero.features.retention.tasks import prune_expired_rows
from ansero.models.changes import ChangeLogEntry
from tests.support.api import get_json, get_sync_cursor, list_changes, send_message


async def test_sync_returns_current_state_of_changed_entities(agent_client, conversation):
    cursor = await get_sync_cursor(agent_client)
    await send_message(agent_client, conversation, "Hello")

    changes = {item["type"]: item["data"] for item in await list_changes(agent_client, cursor)}

    assert changes["message.new"]["status"] == "sent"
    assert changes["conversation.updated"]["last_message"]["body"] == "Hello"


async def test_next_cursor_skips_delivered_changes(agent_client, conversation):
    cursor = await get_sync_cursor(agent_client)
    await send_message(agent_client, conversation)
    page = await get_json(agent_client, "/sync", cursor=cursor)

    assert await list_changes(agent_client, page["next_cursor"]) == []


async def test_transfer_out_of_own_queues_is_a_removal(agent_client, conversation, other_queue):
    cursor = await get_sync_cursor(agent_client)

    await agent_client.post(
        f"/conversations/{conversation.id}/transfer", json={"queue_id": str(other_queue.id)}
    )

    removal = {"entity_type": "conversation.updated", "id": str(conversation.id)}
    assert await list_changes(agent_client, cursor) == [{"type": "entity.removed", "data": removal}]


async def test_sync_reveals_nothing_of_another_queue(
    agent_client, supervisor_client, hidden_conversation
):
    cursor = await get_sync_cursor(agent_client)

    await send_message(supervisor_client, hidden_conversation)

    assert await list_changes(agent_client, cursor) == []


async def test_cursor_expires_when_access_changes(agent_client, session, agent):
    cursor = await get_sync_cursor(agent_client)
    agent.access_version += 1
    await session.flush()

    response = await agent_client.get("/sync", params={"cursor": cursor})

    assert response.json()["code"] == "cursor_expired"


async def test_cursor_expires_when_its_entry_is_pruned(
    agent_client, context, session, company, conversation, clock
):
    is_company_entry = ChangeLogEntry.company_id == company.id
    await session.execute(update(ChangeLogEntry).where(is_company_entry).values(created_at=clock()))
    cursor = await get_sync_cursor(agent_client)
    await send_message(agent_client, conversation)
    clock.advance_time(days=8)
    await prune_expired_rows(context)

    response = await agent_client.get("/sync", params={"cursor": cursor})

    assert response.json()["code"] == "cursor_expired"
