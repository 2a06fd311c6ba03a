import asyncio

import httpx
import pytest

from ansero.core.enums import MessageStatus
from ansero.features.outbox.tasks import sweep_outbox
from tests.support.api import get_json, list_messages, send_message
from tests.support.factories import create_reply


@pytest.fixture
def run_sweep(context, clock):
    async def run_sweep(**delay):
        clock.advance_time(**delay)
        await sweep_outbox(context)
        await context.background.wait_until_idle()

    return run_sweep


def refuse_next_request(network, code):
    network.answer_next_request(400, {"error": {"code": code, "message": "Refused"}})


async def test_concurrent_sends_reach_channel_in_thread_order(agent_client, conversation, network):
    await asyncio.gather(
        *(send_message(agent_client, conversation, str(index)) for index in range(8))
    )

    messages = await list_messages(agent_client, conversation)
    assert network.get_sent_texts() == [message["body"] for message in messages]


async def test_rate_limited_message_blocks_later_messages_until_its_retry(
    agent_client, conversation, network, run_sweep
):
    refuse_next_request(network, 130429)
    await send_message(agent_client, conversation, "First")
    await send_message(agent_client, conversation, "Second")

    await run_sweep(seconds=1)

    assert network.get_sent_texts() == ["First", "First", "Second"]


async def test_edit_is_not_local_after_another_attempt_sends_it(
    session, conversation, agent, clock, run_sweep
):
    fields = {"status": MessageStatus.QUEUED, "next_attempt_at": clock()}
    reply = await create_reply(
        session, conversation, agent, "After", delivered_body="Before", is_edit_local=True, **fields
    )

    await run_sweep(seconds=1)

    await session.refresh(reply)
    assert (reply.is_edit_local, reply.delivered_body) == (False, None)


async def test_refused_message_fails_with_reason(agent_client, conversation, network):
    refuse_next_request(network, 131026)

    await send_message(agent_client, conversation)

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "failed"
    assert message["failure_reason"] == "this number cannot receive WhatsApp messages"


async def test_invalid_token_sets_connection_to_error(agent_client, conversation, network):
    refuse_next_request(network, 190)

    await send_message(agent_client, conversation)

    [connection] = (await get_json(agent_client, "/connections"))["items"]
    assert connection["status"] == "error"


async def test_unknown_outcome_fails_as_unconfirmed_without_resending(
    agent_client, conversation, network, run_sweep
):
    network.fail_next_request(httpx.ReadTimeout("timeout"))
    await send_message(agent_client, conversation, "Hello")

    await run_sweep(minutes=2)

    [message] = await list_messages(agent_client, conversation)
    assert message["failure_code"] == "delivery_unconfirmed"
    assert network.get_sent_texts() == ["Hello"]


async def post_first_attempt_status(whatsapp, network, status):
    callback_data = network.get_json_bodies("/messages")[0]["biz_opaque_callback_data"]
    await whatsapp.post_status("wamid.1", status, biz_opaque_callback_data=callback_data)


async def test_late_receipt_overrides_unconfirmed_delivery(
    agent_client, conversation, network, run_sweep, whatsapp
):
    network.fail_next_request(httpx.ReadTimeout("timeout"))
    await send_message(agent_client, conversation)
    await run_sweep(minutes=2)

    await post_first_attempt_status(whatsapp, network, "sent")

    [message] = await list_messages(agent_client, conversation)
    assert (message["status"], message["failure_code"]) == ("sent", None)


async def test_retry_sends_failed_message_again(agent_client, conversation, network):
    refuse_next_request(network, 131026)
    response = await send_message(agent_client, conversation)

    await agent_client.post(f"/messages/{response.json()['id']}/retry")

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "sent"


async def test_receipt_of_earlier_attempt_does_not_confirm_retry(
    agent_client, conversation, network, whatsapp
):
    network.answer_next_request(200, {"messages": [{"id": "wamid.1"}]})
    response = await send_message(agent_client, conversation)
    await post_first_attempt_status(whatsapp, network, "failed")
    network.fail_next_request(httpx.ConnectError("refused"))
    await agent_client.post(f"/messages/{response.json()['id']}/retry")

    await post_first_attempt_status(whatsapp, network, "sent")

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "queued"


async def test_retry_rechecks_the_window(agent_client, conversation, network, clock):
    refuse_next_request(network, 131026)
    message = (await send_message(agent_client, conversation)).json()
    clock.advance_time(hours=25)

    response = await agent_client.post(f"/messages/{message['id']}/retry")

    assert response.json()["code"] == "window_closed"
