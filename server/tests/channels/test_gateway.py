from uuid import uuid4

import httpx
import pytest

from ansero.channels.errors import ChannelError
from ansero.core.content import ContactCard
from ansero.features.connections.adapters import create_adapter
from dev.fakes.state import FakeFile
from tests.support.api import (
    list_conversations,
    list_messages,
    list_only_thread_messages,
    send_message,
)
from tests.support.channels import get_connection


def build_payload(chat_id, **fields):
    return {"id": f"false_{chat_id}_{uuid4().hex}", "from": chat_id, "body": "Hello", **fields}


async def test_wrong_signature_is_refused(client, gateway):
    path = f"/webhooks/whatsapp-direct/{gateway.connection.id}"

    response = await client.post(path, json={"event": "message"}, headers={"X-Webhook-Hmac": "0"})

    assert response.status_code == 403


async def test_connection_of_another_channel_is_unknown(client, connection):
    response = await client.post(f"/webhooks/whatsapp-direct/{connection.id}", json={})

    assert response.status_code == 200


async def test_opaque_chat_id_joins_the_conversation_of_its_phone(agent_client, gateway):
    await gateway.send_as_customer()
    info = {"Info": {"SenderAlt": "14155550142:7@s.whatsapp.net"}}

    await gateway.simulator.post_event("message.any", build_payload("901@lid", _data=info))

    assert len(await list_only_thread_messages(agent_client)) == 2


async def test_missing_phone_is_looked_up(agent_client, gateway, network):
    network.answer_next_request(200, {"pn": "14155550142@c.us"})

    await gateway.simulator.post_event("message.any", build_payload("901@lid"))

    [conversation] = await list_conversations(agent_client)
    assert conversation["contact"]["phone"] == "+14155550142"


async def test_opaque_chat_id_is_not_taken_for_a_phone(agent_client, gateway):
    await gateway.simulator.post_event("message.any", build_payload("14155550199@lid"))

    [conversation] = await list_conversations(agent_client)
    assert conversation["contact"]["phone"] is None


@pytest.mark.parametrize("chat_id", ["1203630@g.us", "status@broadcast", "1203630@newsletter"])
async def test_group_and_broadcast_messages_are_ignored(agent_client, gateway, chat_id):
    info = {"Info": {"SenderAlt": "14155550142@s.whatsapp.net"}}

    await gateway.simulator.post_event("message.any", build_payload(chat_id, _data=info))

    assert await list_conversations(agent_client) == []


async def test_message_typed_on_the_phone_does_not_rename_the_customer(agent_client, gateway):
    await gateway.send_as_customer(customer_name="Marina Costa")
    info = {"Info": {"PushName": "Lumen Dental"}}

    await gateway.simulator.post_event(
        "message.any", build_payload("14155550142@c.us", fromMe=True, source="app", _data=info)
    )

    [conversation] = await list_conversations(agent_client)
    assert conversation["last_message"]["direction"] == "out"
    assert conversation["contact"]["name"] == "Marina Costa"


async def test_contact_card_is_read(agent_client, gateway):
    card = ContactCard(name="Hugo Alves", phones=["+1 415-555-0123"])

    await gateway.send_as_customer(None, contact_card=card)

    [message] = await list_only_thread_messages(agent_client)
    assert message["details"]["contact_cards"] == [card.model_dump()]


async def test_edit_and_reaction_change_the_same_message(agent_client, gateway):
    message_id = await gateway.send_as_customer("Tuesday")

    await gateway.simulator.send_edit(gateway.customer_id, message_id, "Thursday")
    await gateway.simulator.send_reaction(gateway.customer_id, message_id, "👍")

    [message] = await list_only_thread_messages(agent_client)
    assert (message["body"], message["reactions"][0]["emoji"]) == ("Thursday", "👍")


async def test_receipt_matches_under_another_chat_id(
    agent_client, gateway, open_conversation, fake_state
):
    conversation = await open_conversation(gateway)
    await send_message(agent_client, conversation)
    [raw_id] = fake_state.messages

    receipt = {"id": f"true_901@lid_{raw_id}", "fromMe": True, "ack": 3}
    await gateway.simulator.post_event("message.ack", receipt)

    assert (await list_messages(agent_client, conversation))[-1]["status"] == "read"


async def test_number_without_whatsapp_fails_with_the_reason(
    agent_client, gateway, open_conversation, network
):
    conversation = await open_conversation(gateway)
    network.answer_next_request(200, {"numberExists": False, "chatId": "14155550142@c.us"})

    await send_message(agent_client, conversation)

    message = (await list_messages(agent_client, conversation))[-1]
    assert message["failure_reason"] == "this number is not on WhatsApp"


async def test_timeout_of_the_number_lookup_keeps_the_message_queued(
    agent_client, gateway, open_conversation, network
):
    conversation = await open_conversation(gateway)
    network.fail_next_request(httpx.ReadTimeout("timed out"))

    await send_message(agent_client, conversation)

    assert (await list_messages(agent_client, conversation))[-1]["status"] == "queued"


async def test_logout_event_sets_error_with_its_reason(supervisor_client, gateway):
    await gateway.simulator.send_connection_error()

    result = await get_connection(supervisor_client, gateway.connection)
    assert (result["status"], result["error"]) == ("error", "the phone was unlinked from Ansero")


async def test_file_is_downloaded_from_the_configured_gateway(context, gateway, fake_state):
    file = fake_state.add_file(FakeFile(b"content", "application/pdf"))
    reference = f"http://gateway.test/api/files/{gateway.connection.external_id}/{file.id}"

    chunks = create_adapter(context, gateway.connection).download_media(reference)

    assert b"".join([chunk async for chunk in chunks]) == b"content"


@pytest.mark.parametrize("path", ["sessions", "files/other/scan.pdf", "files/{}/../../sessions"])
async def test_download_is_limited_to_the_sessions_own_files(context, gateway, network, path):
    reference = "https://fakes.test/gateway/api/" + path.format(gateway.connection.external_id)

    with pytest.raises(ChannelError):
        await anext(create_adapter(context, gateway.connection).download_media(reference))

    assert network.requests == []
