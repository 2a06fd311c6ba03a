"""Each example is a valid webhook with up to three nodes replaced or removed, signed again."""

import json
from contextlib import suppress
from dataclasses import replace

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from ansero.channels.whatsapp_direct.signature import compute_signature
from ansero.core.content import ContactCard, Location
from ansero.core.enums import Channel
from ansero.models.jobs import InboundEvent
from dev.fakes.state import FakeFile
from dev.simulator.channel import UnsupportedActionError
from tests.properties.strategies import json_values, property_settings
from tests.support.api import list_messages, send_message
from tests.support.media import build_image
from tests.support.whatsapp import post_meta_webhook

WEBHOOK_CHANNELS = [channel for channel in Channel if channel != Channel.WEBCHAT]
WEBHOOKS_PER_EXAMPLE = 6


async def record_webhooks(account, inbound_id, outbound_id):
    """Return the path and body of a webhook for everything that the channel's simulator can do."""
    webhooks = []

    def record_request(request):
        webhooks.append((request.url.path, json.loads(request.content)))
        return httpx.Response(200)

    transport = httpx.MockTransport(record_request)
    recorder = httpx.AsyncClient(transport=transport, base_url="https://ansero.test")
    simulator = replace(account.simulator, api_client=recorder)
    send_as_customer = replace(account, simulator=simulator).send_as_customer
    file = simulator.state.add_file(FakeFile(build_image(), "image/jpeg", "scan.jpg"))
    for action in [
        send_as_customer(reply_to_id=outbound_id, referral={"kind": "ad", "headline": "Offer"}),
        send_as_customer(option_id=f"{account.connection.id}:0"),
        send_as_customer(type="image", file_id=file.id),
        send_as_customer(type="document", file_id=file.id),
        send_as_customer(location=Location(latitude=38.7, longitude=-9.1, name="Clinic")),
        send_as_customer(contact_card=ContactCard(name="Tom", phones=["+14155550143"])),
        simulator.send_receipts(account.customer_id, outbound_id),
        simulator.send_reaction(account.customer_id, outbound_id, "👍"),
        simulator.send_edit(account.customer_id, inbound_id, "Hello again"),
        simulator.send_deletion(account.customer_id, inbound_id),
        simulator.send_connection_error(),
    ]:
        with suppress(UnsupportedActionError):
            await action
    return webhooks


def list_node_paths(node):
    if isinstance(node, dict | list):
        for key in node if isinstance(node, dict) else range(len(node)):
            yield from ((key, *path) for path in list_node_paths(node[key]))
            yield (key,)


def mutate_node(data, body):
    *parent_keys, key = data.draw(st.sampled_from(list(list_node_paths(body))), label="path")
    parent = body
    for parent_key in parent_keys:
        parent = parent[parent_key]
    if parent_keys and data.draw(st.integers(0, 3), label="0 removes the node") == 0:
        del parent[key]
    else:
        parent[key] = json.loads(json.dumps(data.draw(json_values, label="value")))


async def post_signed_webhook(client, account, path, body):
    if account.connection.channel != Channel.WHATSAPP_DIRECT:
        return await post_meta_webhook(client, body)
    content = json.dumps(body).encode()
    signature = compute_signature(content, account.simulator.account.credentials["webhook_key"])
    return await client.post(path, content=content, headers={"X-Webhook-Hmac": signature})


@pytest.fixture(params=WEBHOOK_CHANNELS)
async def account(request, create_account):
    return await create_account(request.param)


@pytest.fixture
async def external_ids(account, open_conversation, agent_client):
    conversation = await open_conversation(account)
    await send_message(agent_client, conversation)
    return [message["external_id"] for message in await list_messages(agent_client, conversation)]


@property_settings
@given(data=st.data())
async def test_webhook_is_applied_or_refused(account, external_ids, client, session, data):
    webhooks = await record_webhooks(account, *external_ids)
    indexes = data.draw(st.permutations(range(len(webhooks))), label="webhook indexes")
    for index in indexes[:WEBHOOKS_PER_EXAMPLE]:
        path, body = webhooks[index]
        for _ in range(data.draw(st.integers(1, 3), label="mutation count")):
            mutate_node(data, body)

        response = await post_signed_webhook(client, account, path, body)

        assert response.status_code in (200, 400), body
    # An event whose processing raised stays behind. So does an update that awaits its message.
    is_known_target = InboundEvent.target_external_id.in_(external_ids)
    has_failed = InboundEvent.target_external_id.is_(None) | is_known_target
    assert await session.scalar(select(func.count()).where(has_failed)) == 0


async def test_watermark_beyond_supported_dates_is_ignored(messenger, session):
    await messenger.send_as_customer()

    read = {"watermark": "9999-12-31T23:59:59-23:59"}
    await messenger.simulator.post_event(messenger.customer_id, read=read)

    assert await session.scalar(select(func.count(InboundEvent.id))) == 0
