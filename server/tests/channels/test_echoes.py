from dataclasses import replace

import httpx
import pytest

from ansero.features.inbound.tasks import retry_inbound_events
from ansero.features.outbox.tasks import sweep_outbox
from tests.support.api import get_conversation, list_conversations, list_messages, send_message
from tests.support.media import send_media, upload_media


@pytest.fixture
async def conversation(instagram, open_conversation):
    return await open_conversation(instagram)


@pytest.fixture
def post_echo(app, settings, instagram, clock):
    """Its client does not wait for background work, so it can post during a send."""
    api_client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=settings.public_url)
    simulator = replace(instagram.simulator, api_client=api_client)

    async def post_echo(mid, text):
        await simulator.post_event(
            instagram.connection.external_id,
            clock(),
            recipient={"id": instagram.customer_id},
            message={"mid": mid, "text": text, "is_echo": True},
        )

    return post_echo


@pytest.fixture
def echo_before_response(network, post_echo):
    def echo_before_response(mid, text):
        async def handle_send(request):
            await post_echo(mid, text)
            return httpx.Response(200, json={"message_id": "m_ours"})

        network.intercept_next_request(handle_send)

    return echo_before_response


async def list_replies(client, conversation):
    messages = await list_messages(client, conversation)
    return [(item["body"], item["status"]) for item in messages if item["direction"] == "out"]


@pytest.mark.parametrize("echoed_text", ["On our way", "On our way, as the channel formats it"])
async def test_echo_before_send_response_adds_no_message(
    agent_client, conversation, echo_before_response, context, clock, echoed_text
):
    echo_before_response("m_ours", echoed_text)

    await send_message(agent_client, conversation, "On our way")
    clock.advance_time(seconds=5)
    await retry_inbound_events(context)

    assert await list_replies(agent_client, conversation) == [("On our way", "sent")]


async def test_owner_reply_during_a_send_is_kept(
    agent_client, conversation, echo_before_response, context, clock
):
    echo_before_response("m_owner", "Typed in Instagram")

    await send_message(agent_client, conversation, "On our way")
    clock.advance_time(seconds=5)
    await retry_inbound_events(context)

    assert await list_replies(agent_client, conversation) == [
        ("On our way", "sent"),
        ("Typed in Instagram", "sent"),
    ]


async def test_owner_reply_is_outbound_and_adds_no_unread_count(
    agent_client, conversation, post_echo
):
    await post_echo("m_owner", "Typed in Instagram")
    await post_echo("m_owner", "Typed in Instagram")

    result = await get_conversation(agent_client, conversation)
    assert await list_replies(agent_client, conversation) == [("Typed in Instagram", "sent")]
    assert (result["unread"], result["is_unanswered"]) == (0, False)


async def test_owner_reply_opens_no_window(agent_client, conversation, post_echo, clock):
    clock.advance_time(hours=25)
    await post_echo("m_owner", "Typed in Instagram")

    response = await send_message(agent_client, conversation)

    assert response.json()["code"] == "window_closed"


async def test_echo_confirms_a_send_that_timed_out(
    agent_client, conversation, network, post_echo, context, clock
):
    network.fail_next_request(httpx.ReadTimeout("timed out"))
    await send_message(agent_client, conversation, "On our way")
    clock.advance_time(seconds=20)
    await sweep_outbox(context)
    await context.background.wait_until_idle()

    await post_echo("m_ours", "On our way")

    assert await list_replies(agent_client, conversation) == [("On our way", "sent")]


async def test_echo_of_a_caption_adds_no_message(agent_client, conversation, post_echo):
    await send_media(agent_client, conversation, await upload_media(agent_client), "Your scan")

    await post_echo("m_caption", "Your scan")

    assert await list_replies(agent_client, conversation) == [("Your scan", "sent")]


async def test_whatsapp_business_app_reply_is_outbound(agent_client, whatsapp):
    echo = whatsapp.build_message("text", {"body": "Hi"}, phone="+14155550100", to="14155550142")

    await whatsapp.post_value(field="smb_message_echoes", message_echoes=[echo])

    [result] = await list_conversations(agent_client)
    assert result["contact"]["phone"] == "+14155550142"
    assert (result["last_message"]["direction"], result["unread"]) == ("out", 0)
