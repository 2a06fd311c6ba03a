import httpx
import pytest

from ansero.core.enums import FailureCode, MessageStatus
from tests.support.api import get_conversation, list_conversations, list_messages, send_message
from tests.support.factories import create_reply
from tests.support.whatsapp import WhatsAppWebhooks


@pytest.fixture
async def deleted_reply(agent_client, session, conversation, agent):
    """Deleted after it failed as unconfirmed."""
    fields = {"status": MessageStatus.FAILED, "failure_code": FailureCode.DELIVERY_UNCONFIRMED}
    reply = await create_reply(session, conversation, agent, "Price list", **fields)
    (await agent_client.delete(f"/messages/{reply.id}")).raise_for_status()
    return reply


async def test_status_never_moves_backwards(agent_client, session, conversation, agent, whatsapp):
    reply = await create_reply(session, conversation, agent)

    for status in ("read", "delivered", "sent"):
        await whatsapp.post_status(reply.external_id, status)

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "read"


@pytest.mark.parametrize("has_callback_data", [True, False])
async def test_status_before_send_response_is_kept(
    app, agent_client, conversation, connection, network, clock, has_callback_data
):
    # The shared client would wait for the dispatch that is making this request.
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://ansero.test")

    async def post_status_then_respond(request):
        [body] = network.get_json_bodies("/messages")
        callback_data = body["biz_opaque_callback_data"] if has_callback_data else None
        await WhatsAppWebhooks(client, connection, clock).post_status(
            "wamid.1", "read", biz_opaque_callback_data=callback_data
        )
        return httpx.Response(200, json={"messages": [{"id": "wamid.1"}]})

    network.intercept_next_request(post_status_then_respond)

    await send_message(agent_client, conversation)

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "read"


async def test_failure_after_acceptance_fails_the_message(
    agent_client, session, conversation, agent, whatsapp
):
    reply = await create_reply(session, conversation, agent)

    await whatsapp.post_status(reply.external_id, "failed", errors=[{"code": 131047}])

    [message] = await list_messages(agent_client, conversation)
    assert (message["status"], message["failure_reason"]) == ("failed", "window closed")


async def test_sent_reply_records_first_response(agent_client, conversation, whatsapp, clock):
    await whatsapp.post_text("Hello", phone=conversation.contact.phone)
    clock.advance_time(minutes=4)

    await send_message(agent_client, conversation)

    first_response_at = (await get_conversation(agent_client, conversation))["first_response_at"]
    assert first_response_at == "2027-01-13T10:04:00Z"


async def test_reply_that_fails_later_is_no_response(agent_client, conversation, whatsapp):
    await whatsapp.post_text("Hello", phone=conversation.contact.phone)
    await send_message(agent_client, conversation)
    _, reply = await list_messages(agent_client, conversation)

    await whatsapp.post_status(reply["external_id"], "failed")

    updated_conversation = await get_conversation(agent_client, conversation)
    assert updated_conversation["first_response_at"] is None
    assert updated_conversation["is_unanswered"] is True


async def test_deleted_reply_is_no_response(agent_client, conversation, whatsapp, network):
    await whatsapp.post_text("Hello", phone=conversation.contact.phone)

    for _ in range(2):
        network.answer_next_request(400, {"error": {"code": 131026}})
        reply = (await send_message(agent_client, conversation)).json()
        await agent_client.delete(f"/messages/{reply['id']}")

    assert (await get_conversation(agent_client, conversation))["is_unanswered"] is True


async def test_receipt_restores_deleted_reply_in_inbox(agent_client, deleted_reply, whatsapp):
    await whatsapp.post_status(deleted_reply.external_id, "delivered")

    [conversation] = await list_conversations(agent_client, q="price")
    assert conversation["last_message"]["status"] == "delivered"


async def test_failure_does_not_restore_deleted_reply(
    agent_client, conversation, deleted_reply, whatsapp
):
    await whatsapp.post_status(deleted_reply.external_id, "failed")

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "cancelled"
