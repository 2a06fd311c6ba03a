import pytest

from tests.support.api import get_thread
from tests.support.factories import create_message
from tests.support.media import send_media, upload_media
from tests.support.statements import record_statements


@pytest.fixture
async def messages(session, conversation):
    """Nine messages that share one timestamp, each quoting the one before."""
    messages = []
    for number in range(1, 10):
        quoted_message = messages[-1] if messages else None
        messages.append(
            await create_message(session, conversation, str(number), quoted_message=quoted_message)
        )
    return messages


def get_bodies(page):
    return "".join(message["body"] for message in page["items"])


@pytest.mark.usefixtures("messages")
async def test_pages_neither_skip_nor_repeat_messages_of_one_second(agent_client, conversation):
    first = await get_thread(agent_client, conversation, limit=4)
    second = await get_thread(agent_client, conversation, limit=4, cursor=first["next_cursor"])
    third = await get_thread(agent_client, conversation, limit=4, cursor=second["next_cursor"])

    assert [get_bodies(page) for page in (first, second, third)] == ["9876", "5432", "1"]
    assert third["next_cursor"] is None


async def test_page_around_message_is_centred_on_it(agent_client, conversation, messages):
    page = await get_thread(agent_client, conversation, limit=3, around=str(messages[3].id))

    assert get_bodies(page) == "543"


async def test_previous_cursor_leads_to_newer_messages(agent_client, conversation, messages):
    page = await get_thread(agent_client, conversation, limit=3, around=str(messages[3].id))

    newer_page = await get_thread(agent_client, conversation, cursor=page["previous_cursor"])

    assert get_bodies(newer_page) == "9876"
    assert newer_page["previous_cursor"] is None


async def test_event_between_pages_appears_once(agent_client, session, conversation):
    await create_message(session, conversation)
    await agent_client.post(f"/conversations/{conversation.id}/resolve", json={})
    await create_message(session, conversation)

    first = await get_thread(agent_client, conversation, limit=1)
    second = await get_thread(agent_client, conversation, limit=1, cursor=first["next_cursor"])

    assert [event["type"] for event in first["events"] + second["events"]] == ["resolved"]


@pytest.mark.usefixtures("messages")
async def test_statement_count_does_not_depend_on_page_size(agent_client, conversation, engine):
    with record_statements(engine) as small_page_statements:
        await get_thread(agent_client, conversation, limit=1)
    with record_statements(engine) as large_page_statements:
        await get_thread(agent_client, conversation, limit=100)

    assert len(large_page_statements) == len(small_page_statements)


async def test_page_embeds_same_media_and_quote_as_send_response(
    agent_client, session, conversation
):
    quoted_message = await create_message(session, conversation)
    media = await upload_media(agent_client)
    response = await send_media(
        agent_client, conversation, media, direction="note", reply_to_id=str(quoted_message.id)
    )

    note, _ = (await get_thread(agent_client, conversation))["items"]

    assert note == response.json()
    assert (note["media_url"], note["reply_to"]["body"]) == (media["url"], "Hello")


async def test_malformed_cursor_is_refused(agent_client, conversation):
    response = await agent_client.get(f"/conversations/{conversation.id}/messages?cursor=%00x")

    assert response.json()["code"] == "validation_error"
