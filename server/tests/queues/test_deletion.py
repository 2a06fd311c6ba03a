from uuid import uuid4

from ansero.core.transactions import open_transaction
from ansero.features.users.access import MAX_BULK_CHANGE_COUNT, publish_conversation_changes
from ansero.models.conversations import ConversationCycle
from tests.support.api import get_conversation, get_json, get_sync_cursor, list_changes
from tests.support.factories import create_user


async def delete_queue(client, queue, destination=None):
    params = {"destination_id": str(destination.id)} if destination else {}
    return await client.delete(f"/queues/{queue.id}", params=params)


async def test_unused_queue_needs_no_destination(admin_client, session, queue, agent):
    await delete_queue(admin_client, queue)

    await session.refresh(agent)
    assert (await get_json(admin_client, "/queues"))["items"] == []
    assert agent.queue_ids == []


async def test_queue_with_conversations_needs_destination(
    admin_client, other_queue, hidden_conversation
):
    error = (await delete_queue(admin_client, other_queue)).json()

    assert (error["code"], error["field"]) == ("destination_required", "destination_id")


async def test_default_queue_of_connection_needs_destination(admin_client, queue, connection):
    assert (await delete_queue(admin_client, queue)).json()["code"] == "destination_required"


async def test_queue_is_not_its_own_destination(admin_client, queue, conversation):
    assert (await delete_queue(admin_client, queue, queue)).json()["code"] == "destination_required"


async def test_conversation_moves_and_keeps_assignee(
    admin_client, queue, other_queue, agent, conversation
):
    await delete_queue(admin_client, queue, other_queue)

    result = await get_conversation(admin_client, conversation)
    assert (result["queue_id"], result["assignee_id"]) == (str(other_queue.id), str(agent.id))


async def test_members_and_connections_move(
    admin_client, session, queue, other_queue, agent, connection
):
    await delete_queue(admin_client, queue, other_queue)

    await session.refresh(agent)
    await session.refresh(connection)
    assert (agent.queue_ids, connection.default_queue_id) == ([other_queue.id], other_queue.id)


async def test_resolved_cycle_keeps_its_queue(
    admin_client, session, queue, other_queue, conversation
):
    await admin_client.post(f"/conversations/{conversation.id}/resolve", json={})

    await delete_queue(admin_client, queue, other_queue)

    cycle = await session.get_one(ConversationCycle, conversation.cycle_id, populate_existing=True)
    assert cycle.queue_id == queue.id


async def test_moved_conversation_reaches_members_of_destination(
    admin_client, create_client, session, company, queue, other_queue, conversation
):
    client = await create_client(await create_user(session, company, queue_ids=[other_queue.id]))
    cursor = await get_sync_cursor(client)

    await delete_queue(admin_client, queue, other_queue)

    changes = {change["type"]: change["data"] for change in await list_changes(client, cursor)}
    assert changes["conversation.updated"]["version"] > conversation.version


async def test_large_bulk_change_expires_sync_cursors(agent_client, context, company):
    cursor = await get_sync_cursor(agent_client)
    conversation_ids = [uuid4() for _ in range(MAX_BULK_CHANGE_COUNT + 1)]

    async with open_transaction(context) as session:
        await publish_conversation_changes(session, company.id, conversation_ids)

    response = await agent_client.get("/sync", params={"cursor": cursor})
    assert response.json()["code"] == "cursor_expired"
