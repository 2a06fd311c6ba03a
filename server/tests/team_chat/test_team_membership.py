from dev.demo.team_chat import build_direct_key, build_queue_key
from tests.support.api import get_sync_cursor, list_changes
from tests.support.factories import create_company, create_queue, create_user
from tests.support.media import download_file, upload_media
from tests.support.team_chat import (
    list_team_channels,
    list_team_messages,
    mark_team_channel_read,
    post_team_message,
    send_team_message,
)


async def list_status_codes(client, channel_key):
    responses = [
        await client.get(f"/team-channels/{channel_key}/messages"),
        await post_team_message(client, channel_key),
        await mark_team_channel_read(client, 1, channel_key),
    ]
    return [response.status_code for response in responses]


async def test_queue_channel_reaches_members_and_supervisors(
    agent_client, colleague_client, supervisor_client, queue
):
    message = await send_team_message(agent_client, build_queue_key(queue))

    assert await list_team_messages(colleague_client, build_queue_key(queue)) == [message]
    assert await list_team_messages(supervisor_client, build_queue_key(queue)) == [message]


async def test_agent_has_no_access_to_other_queue(agent_client, supervisor_client, other_queue_key):
    cursor = await get_sync_cursor(agent_client)
    await send_team_message(supervisor_client, other_queue_key)

    assert await list_status_codes(agent_client, other_queue_key) == [404, 404, 404]
    assert await list_team_channels(agent_client) == []
    assert await list_changes(agent_client, cursor) == []


async def test_admin_has_no_access_to_direct_messages(agent_client, admin_client, direct_key):
    cursor = await get_sync_cursor(admin_client)
    await send_team_message(agent_client, direct_key)

    assert await list_status_codes(admin_client, direct_key) == [404, 404, 404]
    assert await list_team_channels(admin_client) == []
    assert await list_changes(admin_client, cursor) == []


async def test_direct_message_reaches_only_member_sockets(
    connect_user, agent_client, colleague, admin, direct_key
):
    colleague_socket, admin_socket = await connect_user(colleague), await connect_user(admin)

    await send_team_message(agent_client, direct_key, "Private")
    await send_team_message(agent_client, "general", "Public")

    assert (await colleague_socket.receive_frame("team.message"))["data"]["body"] == "Private"
    await admin_socket.receive_frame("team.message")
    assert "Private" not in str(admin_socket.received_frames)


async def test_only_members_download_attachment(
    agent_client, colleague_client, admin_client, direct_key
):
    photo = await upload_media(agent_client)

    await send_team_message(agent_client, direct_key, None, media_id=photo["id"])

    assert await download_file(colleague_client, photo["url"])
    assert (await admin_client.get(photo["url"])).status_code == 404


async def test_general_is_separate_for_each_company(agent_client, other_company_client):
    await send_team_message(agent_client)

    assert await list_team_messages(other_company_client) == []
    assert await list_team_channels(other_company_client) == []


async def test_channel_of_another_company_is_not_found(admin_client, admin, session):
    company = await create_company(session)
    direct_key = build_direct_key(admin, await create_user(session, company))
    queue_key = build_queue_key(await create_queue(session, company, "Sales"))

    assert (await post_team_message(admin_client, direct_key)).status_code == 404
    assert (await post_team_message(admin_client, queue_key)).status_code == 404


async def test_deleted_queue_leaves_read_only_channel(admin_client, other_queue, other_queue_key):
    message = await send_team_message(admin_client, other_queue_key)

    (await admin_client.delete(f"/queues/{other_queue.id}")).raise_for_status()

    [channel] = await list_team_channels(admin_client)
    assert (channel["queue_name"], channel["last_message"]) == ("Billing", message)
    response = await post_team_message(admin_client, other_queue_key)
    assert response.json()["code"] == "team_channel_closed"


async def test_disabled_user_leaves_read_only_direct_messages(
    agent_client, colleague_client, admin_client, colleague, direct_key
):
    message = await send_team_message(colleague_client, direct_key)

    await admin_client.patch(f"/users/{colleague.id}", json={"active": False})

    assert await list_team_messages(agent_client, direct_key) == [message]
    response = await post_team_message(agent_client, direct_key)
    assert response.json()["code"] == "team_channel_closed"
