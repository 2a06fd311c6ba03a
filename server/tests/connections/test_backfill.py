import httpx
import pytest

from ansero.channels.whatsapp_direct.chats import PAGE_SIZE
from ansero.features.connections.tasks import check_gateway_connections
from dev.fakes.gateway.api import build_message_payload
from dev.fakes.state import ChatKey, ChatMessage
from tests.support.api import list_conversations, list_messages, send_message


def add_missed_messages(fake_state, gateway, sent_at, message_count):
    key = ChatKey(gateway.connection.external_id, gateway.customer_id)
    for index in range(message_count):
        message = ChatMessage(id=f"MISSED{index}", sender="customer", body="Hi", sent_at=sent_at)
        fake_state.add_message(key, message)


async def test_downtime_is_backfilled_across_pages(
    context, agent_client, gateway, fake_state, clock
):
    add_missed_messages(fake_state, gateway, clock(), PAGE_SIZE + 1)
    clock.advance_time(hours=3)

    await check_gateway_connections(context)

    [conversation] = await list_conversations(agent_client)
    assert conversation["unread"] == PAGE_SIZE + 1


async def test_failed_backfill_is_repeated(
    context, agent_client, gateway, fake_state, network, clock
):
    add_missed_messages(fake_state, gateway, clock(), 1)
    clock.advance_time(hours=3)
    network.answer_next_request(200, {"status": "WORKING"})
    network.fail_next_request(httpx.ReadTimeout("timed out"))
    await check_gateway_connections(context)

    await check_gateway_connections(context)

    assert len(await list_conversations(agent_client)) == 1


@pytest.mark.parametrize(("api_status_code", "expected_count"), [(502, 1), (200, 0)])
async def test_regular_check_backfills_only_while_the_api_is_down(
    context, agent_client, gateway, fake_state, network, clock, api_status_code, expected_count
):
    add_missed_messages(fake_state, gateway, clock(), 1)
    clock.advance_time(minutes=1)
    network.answer_next_request(200, {"status": "WORKING"})
    network.answer_next_request(api_status_code, {})

    await check_gateway_connections(context)

    assert len(await list_conversations(agent_client)) == expected_count


async def test_missed_receipt_is_backfilled(
    context, agent_client, gateway, open_conversation, fake_state, network, clock
):
    conversation = await open_conversation(gateway)
    await send_message(agent_client, conversation)
    [reply] = fake_state.messages.values()
    clock.advance_time(hours=3)
    network.answer_next_request(200, {"status": "WORKING"})
    read_reply = build_message_payload(gateway.customer_id, reply) | {"ack": 3}
    network.answer_next_request(200, [read_reply])

    await check_gateway_connections(context)

    assert (await list_messages(agent_client, conversation))[-1]["status"] == "read"
