from ansero.core.enums import MessageStatus
from tests.support.api import get_sync_cursor, list_changes, list_conversation_ids
from tests.support.factories import create_message, create_note, create_reply


async def edit_message(client, message, body):
    return await client.patch(f"/messages/{message.id}", json={"body": body})


async def test_edit_is_local_where_channel_cannot_edit(
    agent_client, session, conversation, agent, network
):
    message = await create_reply(session, conversation, agent)

    response = await edit_message(agent_client, message, "Friday at 14:30")

    assert response.json()["is_edit_local"] is True
    assert network.requests == []


async def test_repeated_edits_keep_the_text_that_customer_received(
    agent_client, session, conversation, agent
):
    message = await create_reply(session, conversation, agent, "Friday at 14:00")
    await edit_message(agent_client, message, "Friday at 14:15")

    response = await edit_message(agent_client, message, "Friday at 14:30")

    assert response.json()["body"] == "Friday at 14:30"
    assert response.json()["delivered_body"] == "Friday at 14:00"


async def test_edit_of_unsent_message_is_not_local(agent_client, session, conversation, agent):
    message = await create_reply(session, conversation, agent, status=MessageStatus.FAILED)

    response = await edit_message(agent_client, message, "Friday at 14:30")

    assert response.json()["is_edit_local"] is False


async def test_author_edits_own_note(agent_client, session, conversation, agent):
    note = await create_note(session, conversation, agent)

    response = await edit_message(agent_client, note, "Offer the 12-month plan")

    assert response.json()["body"] == "Offer the 12-month plan"
    assert response.json()["is_edit_local"] is False


async def test_admin_cannot_edit_another_users_message(admin_client, session, conversation, agent):
    message = await create_reply(session, conversation, agent)

    response = await edit_message(admin_client, message, "Changed")

    assert response.json()["code"] == "message_not_editable"


async def test_inbound_message_cannot_be_edited(agent_client, session, conversation):
    message = await create_message(session, conversation)

    response = await edit_message(agent_client, message, "Changed")

    assert response.json()["code"] == "message_not_editable"


async def test_search_finds_edited_text(agent_client, session, conversation, agent):
    message = await create_reply(session, conversation, agent, "Tuesday")

    await edit_message(agent_client, message, "Thursday")

    assert await list_conversation_ids(agent_client, q="thursday") == [conversation.id]


async def test_edit_publishes_replies_that_quote_it(agent_client, session, conversation, agent):
    message = await create_reply(session, conversation, agent, "Tuesday")
    reply = await create_message(session, conversation, quoted_message=message)
    cursor = await get_sync_cursor(agent_client)

    await edit_message(agent_client, message, "Thursday")

    changes = {
        item["data"]["id"]: item["data"] for item in await list_changes(agent_client, cursor)
    }
    assert changes[str(reply.id)]["reply_to"]["body"] == "Thursday"
