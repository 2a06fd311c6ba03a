import asyncio

import pytest
from sqlalchemy import func, select

from ansero.core.enums import ConversationStatus
from ansero.models.contacts import Contact
from tests.support.api import get_conversation, list_conversations, list_only_thread_messages
from tests.support.factories import create_conversation, create_message


@pytest.fixture
async def resolved_conversation(session, connection, agent, now):
    return await create_conversation(
        session, connection, assignee=agent, status=ConversationStatus.RESOLVED, resolved_at=now
    )


async def test_first_message_creates_waiting_conversation_in_default_queue(
    whatsapp, agent_client, queue
):
    await whatsapp.post_text("Can I book for Friday?", name="Marina Costa")

    [conversation] = await list_conversations(agent_client, tab="queue")
    assert conversation["status"] == "waiting"
    assert conversation["queue_id"] == str(queue.id)
    assert conversation["contact"]["name"] == "Marina Costa"
    assert conversation["last_message"]["body"] == "Can I book for Friday?"


async def test_concurrent_first_messages_share_one_contact_and_conversation(
    whatsapp, agent_client, session, company
):
    await asyncio.gather(*(whatsapp.post_text(f"Message {index}") for index in range(20)))

    [conversation] = await list_conversations(agent_client)
    assert conversation["unread"] == 20
    assert len(await list_only_thread_messages(agent_client)) == 20
    assert await session.scalar(select(func.count()).where(Contact.company_id == company.id)) == 1


async def test_customers_who_write_in_one_second_are_queued_in_arrival_order(
    whatsapp, agent_client
):
    phones = [f"+1415555010{index}" for index in range(8)]
    for phone in phones:
        await whatsapp.post_text("Hello", phone=phone)

    conversations = await list_conversations(agent_client, tab="queue")

    assert [conversation["contact"]["phone"] for conversation in conversations] == phones


async def test_simultaneous_redelivery_stores_one_message(whatsapp, agent_client):
    await asyncio.gather(*(whatsapp.post_text("Hello", id="wamid.1") for _ in range(2)))

    assert len(await list_only_thread_messages(agent_client)) == 1


async def test_unknown_type_becomes_placeholder(whatsapp, agent_client):
    await whatsapp.post_message("hologram", {"id": "1"})

    [message] = await list_only_thread_messages(agent_client)
    assert message["type"] == "unsupported"


async def test_content_replaces_placeholder_with_same_id(whatsapp, agent_client):
    external_id = await whatsapp.post_message("unsupported", {})

    await whatsapp.post_text("Hello", id=external_id)

    [message] = await list_only_thread_messages(agent_client)
    assert (message["type"], message["body"]) == ("text", "Hello")


async def test_reply_quotes_its_source(whatsapp, agent_client):
    source_id = await whatsapp.post_text("Friday?")

    await whatsapp.post_text("Or Monday", context={"id": source_id})

    _, reply = await list_only_thread_messages(agent_client)
    assert reply["reply_to"]["body"] == "Friday?"


async def test_message_reopens_resolved_conversation_without_assignee(
    whatsapp, agent_client, resolved_conversation, queue
):
    await whatsapp.post_text("One more thing", phone=resolved_conversation.contact.phone)

    conversation = await get_conversation(agent_client, resolved_conversation)
    assert conversation["status"] == "waiting"
    assert conversation["assignee_id"] is None
    assert conversation["queue_id"] == str(queue.id)


async def test_redelivery_does_not_reopen(whatsapp, agent_client, session, resolved_conversation):
    message = await create_message(session, resolved_conversation)

    await whatsapp.post_text(
        "Hello", phone=resolved_conversation.contact.phone, id=message.external_id
    )

    assert (await get_conversation(agent_client, resolved_conversation))["status"] == "resolved"


async def test_reaction_does_not_reopen(whatsapp, agent_client, session, resolved_conversation):
    message = await create_message(session, resolved_conversation)

    await whatsapp.post_message("reaction", {"message_id": message.external_id, "emoji": "👍"})

    assert (await get_conversation(agent_client, resolved_conversation))["status"] == "resolved"


async def test_late_message_does_not_move_window_backwards(whatsapp, agent_client, now):
    await whatsapp.post_text("Second")

    await whatsapp.post_text("First", timestamp=str(int(now.timestamp()) - 3600))

    [conversation] = await list_conversations(agent_client)
    assert conversation["last_customer_message_at"] == "2027-01-13T10:00:00Z"
