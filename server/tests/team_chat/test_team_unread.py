from tests.support.api import get_sync_cursor, list_changes
from tests.support.team_chat import list_team_channels, mark_team_channel_read, send_team_message


async def list_unread_numbers(client):
    [channel] = await list_team_channels(client)
    return channel["unread_sequence_numbers"]


async def test_each_user_has_own_unread_messages(agent_client, colleague_client, admin_client):
    await send_team_message(agent_client)
    await send_team_message(agent_client)

    await mark_team_channel_read(colleague_client, 1)

    assert await list_unread_numbers(agent_client) == []
    assert await list_unread_numbers(colleague_client) == [2]
    assert await list_unread_numbers(admin_client) == [2, 1]


async def test_sending_leaves_earlier_messages_unread(agent_client, colleague_client):
    await send_team_message(colleague_client)

    await send_team_message(agent_client)

    assert await list_unread_numbers(agent_client) == [1]


async def test_read_mark_never_moves_back(agent_client, colleague_client):
    await send_team_message(colleague_client)
    await mark_team_channel_read(agent_client, 1)

    await mark_team_channel_read(agent_client, 0)

    assert await list_unread_numbers(agent_client) == []


async def test_read_mark_does_not_cover_future_messages(agent_client, colleague_client):
    (await mark_team_channel_read(agent_client, 50)).raise_for_status()

    await send_team_message(colleague_client)

    assert await list_unread_numbers(agent_client) == [1]


async def test_mention_is_reported_to_the_mentioned_user_only(
    agent, agent_client, colleague_client, admin_client
):
    await send_team_message(colleague_client, body="@Bea", mention_ids=[str(agent.id)])
    await send_team_message(colleague_client)

    assert (await list_team_channels(agent_client))[0]["mention_sequence_number"] == 1
    assert (await list_team_channels(admin_client))[0]["mention_sequence_number"] == 0


async def test_read_mark_syncs_to_own_phones_only(
    agent, agent_client, colleague_client, create_client
):
    second_phone = await create_client(agent)
    await send_team_message(colleague_client)
    own_cursor = await get_sync_cursor(second_phone)
    colleague_cursor = await get_sync_cursor(colleague_client)

    await mark_team_channel_read(agent_client, 1)

    event = {"type": "team.read", "data": {"channel_key": "general", "sequence_number": 1}}
    assert event in await list_changes(second_phone, own_cursor)
    assert event not in await list_changes(colleague_client, colleague_cursor)
