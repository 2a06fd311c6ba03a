from datetime import timedelta

import httpx
import pytest

from ansero.core.enums import Channel
from ansero.features.inbound.tasks import retry_inbound_events
from dev.simulator.app import create_simulator_app
from dev.simulator.service import Simulator
from tests.support.api import get_json, list_messages, list_only_thread_messages, send_message
from tests.support.factories import create_connection, create_message


@pytest.fixture
async def simulator_client(app, context, fake_state):
    api_client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="https://ansero.test"
    )
    simulator_app = create_simulator_app(
        Simulator(context, fake_state, api_client, context.clock())
    )
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(simulator_app), base_url="http://localhost"
    )


@pytest.fixture
def chat_path(conversation):
    customer_id = conversation.identity.phone
    return f"/simulator/connections/{conversation.connection_id}/customers/{customer_id}/messages"


@pytest.mark.usefixtures("simulator_client")
async def test_reply_is_answered_with_receipts(agent_client, conversation, context, clock):
    await send_message(agent_client, conversation)
    # A receipt that arrives while the send commits is left to the worker.
    clock.advance_time(seconds=5)
    await retry_inbound_events(context)

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "read"


async def test_customer_sees_a_reply_once(agent_client, conversation, simulator_client, chat_path):
    await send_message(agent_client, conversation, "Until six")

    messages = await get_json(simulator_client, chat_path)

    assert [message["body"] for message in messages] == ["Until six"]


async def test_chat_starts_with_stored_history(
    session, now, conversation, simulator_client, chat_path
):
    await create_message(session, conversation, "Hello", now - timedelta(days=1))

    messages = await get_json(simulator_client, chat_path)

    assert [message["body"] for message in messages] == ["Hello"]


async def test_edit_reaches_the_thread(
    session, agent_client, conversation, simulator_client, chat_path
):
    original = await create_message(session, conversation, "Monday")

    await simulator_client.patch(f"{chat_path}/{original.external_id}", json={"body": "Friday"})

    [message] = await list_messages(agent_client, conversation)
    assert message["body"] == "Friday"


async def test_deletion_reaches_the_thread(
    session, agent_client, conversation, simulator_client, chat_path
):
    original = await create_message(session, conversation)

    await simulator_client.delete(f"{chat_path}/{original.external_id}")

    [message] = await list_messages(agent_client, conversation)
    assert message["deleted_at"] is not None


async def test_simulator_refuses_another_host_name(simulator_client):
    response = await simulator_client.get("/", headers={"Host": "example.test"})

    assert response.status_code == 400


async def test_web_chat_customer_sees_and_reads_a_reply(
    context, create_account, open_conversation, agent_client, simulator_client
):
    account = await create_account(Channel.WEBCHAT)
    conversation = await open_conversation(account)
    await send_message(agent_client, conversation, "Until six")
    path = f"/simulator/connections/{account.connection.id}/customers/{account.customer_id}"

    messages = await get_json(simulator_client, f"{path}/messages")
    await context.background.wait_until_idle()

    assert messages[-1]["body"] == "Until six"
    assert (await list_messages(agent_client, conversation))[-1]["status"] == "read"


@pytest.mark.parametrize(
    ("channel", "kind"),
    [
        (Channel.WHATSAPP_OFFICIAL, "ad"),
        (Channel.MESSENGER, "ad"),
        (Channel.INSTAGRAM, "story_reply"),
    ],
)
async def test_referral_reaches_the_thread(
    session, settings, company, admin_client, simulator_client, context, channel, kind
):
    connection = await create_connection(session, settings, company, channel=channel)
    path = f"/simulator/connections/{connection.id}/customers/+14155550101/messages"
    draft = {"customer_name": "Marina", "body": "Hi", "referral": {"kind": kind, "headline": "Ad"}}

    await simulator_client.post(path, json=draft)
    await context.background.wait_until_idle()

    [message] = await list_only_thread_messages(admin_client)
    assert message["details"]["referral"]["kind"] == kind
