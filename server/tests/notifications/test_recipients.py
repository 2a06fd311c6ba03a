from datetime import timedelta
from uuid import uuid4

from ansero.core.enums import Availability, ConnectionStatus, Role
from ansero.features.scheduled_messages.tasks import release_due_messages
from dev.demo.team_chat import build_direct_key
from tests.support import factories
from tests.support.api import send_message
from tests.support.ratings import reply_and_resolve

INVALID_TOKEN_ERROR = {"error": {"code": 190}}


async def set_away(session, *users):
    for user in users:
        user.availability = Availability.AWAY
        await factories.save_record(session, user)


async def assign_conversation(client, conversation, assignee):
    body = {"assignee_id": assignee and str(assignee.id)}
    (await client.post(f"/conversations/{conversation.id}/assign", json=body)).raise_for_status()


async def test_message_notifies_only_the_assignee_even_when_away(
    session, whatsapp, conversation, agent, get_team_pushes
):
    await set_away(session, agent)

    await whatsapp.post_text("Hello", phone=conversation.contact.phone)

    assert get_team_pushes() == {"agent": ["Hello"]}


async def test_waiting_conversation_notifies_available_queue_members(
    session, whatsapp, agent, get_team_pushes
):
    await set_away(session, agent)

    await whatsapp.post_text("Hello")

    assert get_team_pushes() == {"colleague": ["Hello"]}


async def test_supervisors_are_notified_when_no_member_is_available(
    session, whatsapp, agent, colleague, get_team_pushes
):
    await set_away(session, agent, colleague)

    await whatsapp.post_text("Hello")

    assert get_team_pushes().keys() == {"supervisor", "admin"}


async def test_agents_get_no_push_from_another_queue(
    whatsapp, hidden_conversation, get_team_pushes
):
    await whatsapp.post_text("Hello", phone=hidden_conversation.contact.phone)

    assert get_team_pushes().keys() == {"supervisor", "admin"}


async def test_another_company_gets_no_push(session, whatsapp, register_phone):
    other_company = await factories.create_company(session)
    outsider = await factories.create_user(session, other_company, role=Role.ADMIN)
    phone = await register_phone(outsider)

    await whatsapp.post_text("Hello")

    assert phone.pushes == []


async def test_rating_notifies_nobody(agent_client, whatsapp, conversation, get_team_pushes):
    await reply_and_resolve(agent_client, conversation)

    await whatsapp.post_text("5", phone=conversation.contact.phone)

    assert get_team_pushes() == {}


async def test_direct_team_message_notifies_only_the_other_member(
    agent_client, agent, colleague, get_team_pushes
):
    path = f"/team-channels/{build_direct_key(agent, colleague)}/messages"

    await agent_client.post(path, json={"client_id": str(uuid4()), "body": "Lunch?"})

    assert get_team_pushes() == {"colleague": ["Lunch?"]}


async def test_hand_over_notifies_the_new_assignee(
    agent_client, conversation, colleague, get_team_pushes
):
    await assign_conversation(agent_client, conversation, colleague)

    assert get_team_pushes() == {"colleague": ["Bea Novak assigned this conversation to you"]}


async def test_claim_notifies_nobody(agent_client, waiting_conversation, agent, get_team_pushes):
    await assign_conversation(agent_client, waiting_conversation, agent)

    assert get_team_pushes() == {}


async def test_return_to_queue_notifies_the_other_members(
    agent_client, conversation, get_team_pushes
):
    await assign_conversation(agent_client, conversation, None)

    assert get_team_pushes() == {"colleague": ["Bea Novak returned this conversation to the queue"]}


async def test_transfer_notifies_the_destination_queue(
    supervisor_client, hidden_conversation, queue, get_team_pushes
):
    path = f"/conversations/{hidden_conversation.id}/transfer"

    await supervisor_client.post(path, json={"queue_id": str(queue.id)})

    bodies = ["Ben Cole transferred this conversation to Reception"]
    assert get_team_pushes() == {"agent": bodies, "colleague": bodies}


async def test_edited_note_notifies_each_mentioned_user_once(
    agent_client, conversation, colleague, supervisor, get_team_pushes
):
    mention_ids = [str(colleague.id), str(supervisor.id)]
    response = await send_message(
        agent_client, conversation, "@Cleo", direction="note", mention_ids=mention_ids[:1]
    )

    edit = {"body": "@Cleo @Ben", "mention_ids": mention_ids}
    await agent_client.patch(f"/messages/{response.json()['id']}", json=edit)

    assert get_team_pushes() == {
        "colleague": ["Bea Novak mentioned you: @Cleo"],
        "supervisor": ["Bea Novak mentioned you: @Cleo @Ben"],
    }


async def test_reply_and_note_without_mention_notify_nobody(
    supervisor_client, conversation, get_team_pushes
):
    await send_message(supervisor_client, conversation)
    await send_message(supervisor_client, conversation, direction="note")

    assert get_team_pushes() == {}


async def test_failed_send_notifies_its_author(
    supervisor_client, conversation, network, get_team_pushes
):
    network.answer_next_request(400, {"error": {"code": 131047}})

    await send_message(supervisor_client, conversation)

    assert get_team_pushes() == {"supervisor": ["Your message failed: window closed"]}


async def test_failed_scheduled_message_notifies_its_author(phone, conversation, context, clock):
    scheduled_for = (clock() + timedelta(hours=25)).isoformat()
    await send_message(phone.client, conversation, scheduled_for=scheduled_for)
    clock.advance_time(hours=25)

    await release_due_messages(context)
    await context.background.wait_until_idle()

    assert phone.bodies == ["Your scheduled message failed: window closed"]


async def test_broken_connection_notifies_supervisors(
    agent_client, conversation, connection, network, register_phone, supervisor, colleague
):
    supervisor_phone = await register_phone(supervisor)
    colleague_phone = await register_phone(colleague)
    network.answer_next_request(401, INVALID_TOKEN_ERROR)

    await send_message(agent_client, conversation)

    [push] = supervisor_phone.pushes
    assert push.title == "Main line needs attention"
    assert push.data["connection_id"] == str(connection.id)
    assert colleague_phone.pushes == []


async def test_connection_that_stays_broken_notifies_no_supervisor_again(
    session, agent_client, conversation, connection, network, get_team_pushes
):
    connection.status = ConnectionStatus.DISCONNECTED
    await factories.save_record(session, connection)
    network.answer_next_request(401, INVALID_TOKEN_ERROR)

    await send_message(agent_client, conversation)

    assert get_team_pushes().keys() == {"agent"}
