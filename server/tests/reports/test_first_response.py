"""From webhooks and requests to the reported figures."""

import pytest

from ansero.core.transactions import open_transaction
from ansero.features.conversations.queries import lock_conversation
from ansero.features.messages.schemas import MessageContent
from ansero.features.messages.sending import create_automatic_message
from tests.support.api import list_messages, send_message
from tests.support.ratings import reply_and_resolve


@pytest.fixture(autouse=True)
async def customer_message(whatsapp, conversation, clock):
    await whatsapp.post_text("Are you open?", phone=conversation.contact.phone)
    clock.advance_time(minutes=4)


async def test_reopened_conversation_adds_second_sample(
    get_report, agent_client, conversation, whatsapp, clock
):
    await reply_and_resolve(agent_client, conversation)
    clock.advance_time(days=4)
    await whatsapp.post_text("One more thing", phone=conversation.contact.phone)
    clock.advance_time(minutes=10)
    await send_message(agent_client, conversation)

    report = await get_report("7d")

    assert (report["first_response_count"], report["average_first_response_seconds"]) == (2, 420)
    assert report["resolved_count"] == 1
    assert [bucket["opened_count"] for bucket in report["volume"]] == [0, 0, 1, 0, 0, 0, 1]


async def test_note_is_no_first_response(get_report, agent_client, conversation, clock):
    await send_message(agent_client, conversation, direction="note")
    clock.advance_time(minutes=1)
    await send_message(agent_client, conversation)

    assert (await get_report())["average_first_response_seconds"] == 300


async def test_failed_send_is_no_first_response(
    get_report, agent_client, conversation, network, clock
):
    network.answer_next_request(400, {"error": {"code": 131026, "message": "Undeliverable"}})
    await send_message(agent_client, conversation)
    clock.advance_time(minutes=1)
    await send_message(agent_client, conversation)

    assert (await get_report())["average_first_response_seconds"] == 300


async def test_automatic_message_is_no_first_response(
    get_report, agent_client, agent, conversation, context, clock
):
    async with open_transaction(context) as session:
        locked = await lock_conversation(session, agent, conversation.id)
        await create_automatic_message(session, locked, MessageContent(body="Hello"), clock())
    await context.background.wait_until_idle()

    assert (await list_messages(agent_client, conversation))[-1]["status"] == "sent"
    assert (await get_report())["first_response_count"] == 0
