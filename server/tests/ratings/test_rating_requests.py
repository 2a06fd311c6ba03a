import pytest

from ansero.core.enums import ConnectionStatus, MessageStatus
from tests.support import factories
from tests.support.api import get_conversation, send_message
from tests.support.clock import START_TIME
from tests.support.ratings import list_rating_requests, reply_and_resolve, resolve_conversation

QUESTION = "How did we do? Please rate this conversation from 1 to 5."
TITLES = ["⭐ Very poor", "⭐⭐ Poor", "⭐⭐⭐ Okay", "⭐⭐⭐⭐ Good", "⭐⭐⭐⭐⭐ Excellent"]


async def send_options_and_resolve(client, conversation):
    interactive = {"kind": "buttons", "options": [{"title": "Monday"}, {"title": "Friday"}]}
    response = await send_message(client, conversation, type="interactive", interactive=interactive)
    response.raise_for_status()
    await resolve_conversation(client, conversation)


async def test_official_whatsapp_gets_a_list(agent_client, conversation, network):
    await reply_and_resolve(agent_client, conversation)

    interactive = network.get_json_bodies("/messages")[-1]["interactive"]
    [section] = interactive["action"]["sections"]
    assert interactive["body"]["text"] == QUESTION
    assert [row["title"] for row in section["rows"]] == TITLES


async def test_messenger_gets_quick_replies(agent_client, messenger, open_conversation, network):
    await reply_and_resolve(agent_client, await open_conversation(messenger))

    message = network.get_json_bodies("/messages")[-1]["message"]
    assert message["text"] == QUESTION
    assert [reply["title"] for reply in message["quick_replies"]] == TITLES


async def test_direct_whatsapp_gets_numbered_text(
    agent_client, gateway, open_conversation, fake_state
):
    await reply_and_resolve(agent_client, await open_conversation(gateway))

    lines = list(fake_state.messages.values())[-1].body.splitlines()
    assert (lines[0], lines[2], lines[6]) == (QUESTION, f"1. {TITLES[0]}", f"5. {TITLES[4]}")


async def test_unanswered_numbered_options_prevent_request(
    agent_client, gateway, open_conversation
):
    conversation = await open_conversation(gateway)

    await send_options_and_resolve(agent_client, conversation)

    assert await list_rating_requests(agent_client, conversation) == []


async def test_unanswered_buttons_allow_request(agent_client, conversation):
    await send_options_and_resolve(agent_client, conversation)

    assert len(await list_rating_requests(agent_client, conversation)) == 1


async def test_request_leaves_conversation_resolved(agent_client, conversation):
    await reply_and_resolve(agent_client, conversation)

    assert (await get_conversation(agent_client, conversation))["status"] == "resolved"


async def test_repeated_resolve_sends_one_request(agent_client, conversation):
    await reply_and_resolve(agent_client, conversation)
    await resolve_conversation(agent_client, conversation)

    assert len(await list_rating_requests(agent_client, conversation)) == 1


async def test_each_answered_cycle_gets_a_request(agent_client, conversation):
    await reply_and_resolve(agent_client, conversation)
    await reply_and_resolve(agent_client, conversation)

    assert len(await list_rating_requests(agent_client, conversation)) == 2


async def test_reply_in_earlier_cycle_causes_no_request(agent_client, conversation, whatsapp):
    await reply_and_resolve(agent_client, conversation, request_rating=False)
    await whatsapp.post_text("Thanks!", phone=conversation.contact.phone)

    await resolve_conversation(agent_client, conversation)

    assert await list_rating_requests(agent_client, conversation) == []


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"status": MessageStatus.QUEUED, "next_attempt_at": START_TIME}, 1),
        ({"status": MessageStatus.FAILED}, 0),
        ({"is_automatic": True}, 0),
        ({"direction": "note"}, 0),
    ],
)
async def test_request_needs_a_human_reply(
    agent_client, session, conversation, agent, fields, expected_count
):
    await factories.create_reply(session, conversation, agent, **fields)

    await resolve_conversation(agent_client, conversation)

    assert len(await list_rating_requests(agent_client, conversation)) == expected_count


async def test_agent_can_resolve_without_request(agent_client, conversation):
    await reply_and_resolve(agent_client, conversation, request_rating=False)

    assert await list_rating_requests(agent_client, conversation) == []


async def test_closed_window_prevents_request(agent_client, conversation, clock):
    await send_message(agent_client, conversation)
    clock.advance_time(hours=24, seconds=1)

    await resolve_conversation(agent_client, conversation)

    assert await list_rating_requests(agent_client, conversation) == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("is_rating_enabled", False), ("status", ConnectionStatus.ERROR), ("archived_at", START_TIME)],
)
async def test_connection_prevents_request(
    agent_client, session, connection, conversation, field_name, value
):
    await send_message(agent_client, conversation)
    setattr(connection, field_name, value)
    await session.flush()

    await resolve_conversation(agent_client, conversation)

    assert await list_rating_requests(agent_client, conversation) == []


async def test_user_cannot_set_is_rating(agent_client, conversation):
    interactive = {"kind": "list", "options": [{"title": "Good"}], "is_rating": True}

    response = await send_message(
        agent_client, conversation, type="interactive", interactive=interactive
    )

    assert response.is_client_error
    assert "is_rating" in response.json()["detail"]
