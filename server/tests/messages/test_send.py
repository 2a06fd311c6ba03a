import asyncio
from datetime import timedelta
from uuid import uuid4

from tests.support.api import get_conversation, list_messages, send_message
from tests.support.factories import create_message


async def test_reply_is_sent_through_the_channel(agent_client, conversation, network):
    await send_message(agent_client, conversation, "See you Friday")

    [body] = network.get_json_bodies("/messages")
    assert body["to"] == conversation.contact.phone.removeprefix("+")
    assert body["text"] == {"body": "See you Friday"}


async def test_reply_carries_the_quoted_external_id(agent_client, session, conversation, network):
    source = await create_message(session, conversation)

    await send_message(agent_client, conversation, reply_to_id=str(source.id))

    [body] = network.get_json_bodies("/messages")
    assert body["context"] == {"message_id": source.external_id}


async def test_reply_cannot_quote_another_conversation(
    agent_client, session, conversation, hidden_conversation
):
    source = await create_message(session, hidden_conversation)

    response = await send_message(agent_client, conversation, reply_to_id=str(source.id))

    assert response.status_code == 404


async def test_concurrent_requests_with_one_client_id_send_once(
    agent_client, conversation, network
):
    client_id = str(uuid4())

    responses = await asyncio.gather(
        *(send_message(agent_client, conversation, client_id=client_id) for _ in range(3))
    )

    assert [response.json()["id"] for response in responses] == [client_id] * 3
    assert len(network.get_json_bodies("/messages")) == 1


async def test_repeated_send_succeeds_after_losing_access(agent_client, conversation, other_queue):
    client_id = str(uuid4())
    await send_message(agent_client, conversation, client_id=client_id)
    await agent_client.post(
        f"/conversations/{conversation.id}/transfer", json={"queue_id": str(other_queue.id)}
    )

    response = await send_message(agent_client, conversation, client_id=client_id)

    assert response.json()["id"] == client_id


async def test_reply_assigns_waiting_conversation_to_sender(
    agent_client, agent, waiting_conversation
):
    await send_message(agent_client, waiting_conversation)

    conversation = await get_conversation(agent_client, waiting_conversation)
    assert (conversation["status"], conversation["assignee_id"]) == ("open", str(agent.id))


async def test_claiming_reply_leaves_unseen_message_unread(
    agent_client, waiting_conversation, whatsapp
):
    await whatsapp.post_text("One more thing", phone=waiting_conversation.contact.phone)

    await send_message(agent_client, waiting_conversation, last_seen_sequence_number=0)

    assert (await get_conversation(agent_client, waiting_conversation))["unread"] == 1


async def test_claiming_reply_names_the_colleague_who_won(colleague_client, conversation, agent):
    response = await send_message(colleague_client, conversation, is_claim=True)

    assert response.json()["code"] == "already_claimed"
    assert response.json()["parameters"] == {"assignee_name": agent.name}


async def test_free_text_is_accepted_at_exactly_24_hours(agent_client, conversation, clock):
    clock.advance_time(hours=24)

    response = await send_message(agent_client, conversation)

    assert response.status_code == 201


async def test_free_text_is_refused_after_24_hours(agent_client, conversation, clock):
    clock.advance_time(hours=24, seconds=1)

    response = await send_message(agent_client, conversation)

    assert response.json()["code"] == "window_closed"


async def test_text_over_channel_limit_is_refused(agent_client, conversation):
    response = await send_message(agent_client, conversation, "a" * 4097)

    assert response.json()["code"] == "text_too_long"


async def test_blank_text_is_refused(agent_client, conversation):
    response = await send_message(agent_client, conversation, " \n")

    assert response.status_code == 422


async def test_unstorable_characters_are_replaced(agent_client, conversation):
    content = f'{{"client_id": "{uuid4()}", "body": "a\\u0000b\\ud83d"}}'

    await agent_client.post(
        f"/conversations/{conversation.id}/messages",
        content=content,
        headers={"Content-Type": "application/json"},
    )

    [message] = await list_messages(agent_client, conversation)
    assert message["body"] == "ab\ufffd"


async def test_scheduled_message_is_not_sent_at_once(agent_client, conversation, network, now):
    scheduled_for = (now + timedelta(minutes=5)).isoformat()

    await send_message(agent_client, conversation, scheduled_for=scheduled_for)

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "scheduled"
    assert network.requests == []
