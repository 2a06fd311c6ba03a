from types import SimpleNamespace

from tests.support.api import list_conversations, send_message
from tests.support.contacts import create_contact


async def start_conversation(client, contact, connection):
    path = f"/contacts/{contact.id}/conversations"
    return await client.post(path, json={"connection_id": str(connection.id)})


async def test_new_conversation_is_assigned_to_user(agent_client, session, company, connection):
    contact = await create_contact(session, company, phone="+14155550142")

    response = await start_conversation(agent_client, contact, connection)

    assert await list_conversations(agent_client, tab="mine") == [response.json()]


async def test_new_conversation_refuses_free_text(agent_client, session, company, connection):
    contact = await create_contact(session, company, phone="+14155550142")
    conversation = (await start_conversation(agent_client, contact, connection)).json()

    response = await send_message(agent_client, SimpleNamespace(**conversation))

    assert response.json()["code"] == "window_closed"


async def test_existing_conversation_keeps_its_assignee(
    colleague_client, conversation, connection, agent
):
    response = await start_conversation(colleague_client, conversation.contact, connection)

    assert response.json()["id"] == str(conversation.id)
    assert response.json()["assignee_id"] == str(agent.id)


async def test_changed_phone_gets_new_conversation(agent_client, conversation, connection):
    await agent_client.patch(f"/contacts/{conversation.contact_id}", json={"phone": "415 555 0199"})

    response = await start_conversation(agent_client, conversation.contact, connection)

    assert response.json()["id"] != str(conversation.id)


async def test_reply_without_ninth_digit_joins_conversation(
    agent_client, session, company, connection, whatsapp
):
    contact = await create_contact(session, company, phone="+55 31 98765-0142")
    response = await start_conversation(agent_client, contact, connection)

    await whatsapp.post_text("Oi", phone="+553187650142")

    [conversation] = await list_conversations(agent_client)
    assert (conversation["id"], conversation["unread"]) == (response.json()["id"], 1)


async def test_hidden_conversation_is_not_revealed(agent_client, hidden_conversation, connection):
    response = await start_conversation(agent_client, hidden_conversation.contact, connection)

    assert response.json()["code"] == "supervisor_required"
    assert str(hidden_conversation.id) not in response.text


async def test_contact_without_phone_is_refused(agent_client, session, company, connection):
    contact = await create_contact(session, company)

    response = await start_conversation(agent_client, contact, connection)

    assert response.json()["code"] == "cannot_start_conversation"
