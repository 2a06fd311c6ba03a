from dev.demo.team_chat import build_direct_key, build_queue_key
from tests.support.factories import create_message
from tests.support.team_chat import send_team_message


async def test_direct_message_notifies_only_the_other_member(
    agent_client, agent, colleague, get_team_pushes
):
    await send_team_message(agent_client, build_direct_key(agent, colleague), "Lunch?")

    assert get_team_pushes() == {"colleague": ["Lunch?"]}


async def test_queue_channel_notifies_only_its_members(admin_client, other_queue, get_team_pushes):
    await send_team_message(admin_client, build_queue_key(other_queue), "Claims are in")

    assert get_team_pushes() == {"supervisor": ["Claims are in"]}


async def test_push_for_a_forward_omits_the_copied_text(admin_client, session, conversation, phone):
    source = await create_message(session, conversation, "My card number")

    await send_team_message(admin_client, body=source.body, forwarded_message_id=str(source.id))

    assert phone.bodies == ["Forwarded a message"]
