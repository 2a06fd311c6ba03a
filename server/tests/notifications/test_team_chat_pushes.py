from dev.demo.team_chat import build_direct_key, build_queue_key
from tests.support.factories import create_message
from tests.support.team_chat import mark_team_channel_read, send_team_message


async def test_direct_message_notifies_only_the_other_member(
    agent_client, agent, colleague, get_team_pushes
):
    await send_team_message(agent_client, build_direct_key(agent, colleague), "Lunch?")

    assert get_team_pushes() == {"colleague": ["Lunch?"]}


async def test_queue_channel_notifies_only_the_queue(agent_client, queue, get_team_pushes):
    await send_team_message(agent_client, build_queue_key(queue), "Room 2 is ready")

    assert get_team_pushes() == {"colleague": ["Room 2 is ready"]}


async def test_mention_notifies_a_supervisor_outside_the_queue(
    admin_client, other_queue, supervisor, get_team_pushes
):
    channel_key = build_queue_key(other_queue)

    await send_team_message(admin_client, channel_key, "@Ben", mention_ids=[str(supervisor.id)])

    assert get_team_pushes() == {"supervisor": ["@Ben"]}


async def test_ios_badge_counts_visible_channels_with_unread_messages(
    admin_client, agent_client, admin, agent, queue, other_queue, register_phone, network
):
    await send_team_message(admin_client, build_queue_key(other_queue), "Hidden")
    await send_team_message(agent_client, build_queue_key(queue), "Own")
    read_message = await send_team_message(admin_client, body="Read")
    await mark_team_channel_read(agent_client, read_message["sequence_number"])
    await send_team_message(admin_client, build_direct_key(admin, agent), "Unread")
    await register_phone(agent, platform="ios")

    await send_team_message(admin_client, build_direct_key(admin, agent), "Also unread")

    [entry] = network.get_json_bodies("/api/push")[0]["notifications"]
    assert entry["badge"] == 1


async def test_push_for_a_forward_omits_the_copied_text(admin_client, session, conversation, phone):
    source = await create_message(session, conversation, "My card number")

    await send_team_message(admin_client, forwarded_message_id=str(source.id))

    assert phone.bodies == ["Forwarded a message"]
