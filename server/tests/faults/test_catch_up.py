import pytest

from tests.support.api import get_sync_cursor, list_changes


@pytest.fixture
def list_round_trip_events(supervisor_client, waiting_conversation, queue, other_queue):
    """The conversation's events after a transfer to another queue and back."""

    async def list_round_trip_events(client):
        cursor = await get_sync_cursor(client)
        for destination in (other_queue, queue):
            path = f"/conversations/{waiting_conversation.id}/transfer"
            await supervisor_client.post(path, json={"queue_id": str(destination.id)})
        events = await list_changes(client, cursor)
        return [
            item["type"] for item in events if item["data"]["id"] == str(waiting_conversation.id)
        ]

    return list_round_trip_events


async def test_interrupted_access_discards_cached_thread(list_round_trip_events, agent_client):
    event_types = await list_round_trip_events(agent_client)

    assert event_types == ["entity.removed", "conversation.updated"]


async def test_uninterrupted_access_keeps_cached_thread(list_round_trip_events, admin_client):
    assert await list_round_trip_events(admin_client) == ["conversation.updated"]
