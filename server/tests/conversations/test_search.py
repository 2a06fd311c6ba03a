import pytest

from tests.support.api import list_conversation_ids, list_conversations
from tests.support.factories import create_conversation, create_message

pytestmark = pytest.mark.usefixtures("waiting_conversation")


@pytest.mark.parametrize("query", ["joao", " JOÃO  silva ", "jo"])
async def test_name_matches_without_case_or_accents(agent_client, session, connection, query):
    expected = await create_conversation(session, connection, name="João Silva")

    assert await list_conversation_ids(agent_client, q=query) == [expected.id]


@pytest.mark.parametrize(
    "query", ["(31) 98765-0142", "+55 31 98765 0142", "031987650142", "8765-0142"]
)
async def test_phone_matches_as_people_type_it(agent_client, session, connection, query):
    expected = await create_conversation(session, connection, phone="+553187650142")

    assert await list_conversation_ids(agent_client, q=query) == [expected.id]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("Order AB-9204173", "920417"),
        ("我想预约明天", "预约"),
        ("50% off", "50%"),
        ("I’m late", "i'm"),
    ],
)
async def test_message_text_matches(agent_client, session, conversation, body, query):
    await create_message(session, conversation, body)

    assert await list_conversation_ids(agent_client, q=query) == [conversation.id]


@pytest.mark.parametrize("query", ["%", "h_llo", "\\", "'; --", "\0x"])
async def test_special_characters_are_plain_text(agent_client, session, conversation, query):
    await create_message(session, conversation, "hello")

    assert await list_conversations(agent_client, q=query) == []


async def test_result_has_excerpt_around_the_match(agent_client, session, conversation):
    body = "Good morning, I was in last week and\nI still need the INVOICE for my insurer"
    message = await create_message(session, conversation, body)

    [item] = await list_conversations(agent_client, q="invoice")

    assert item["search_match"] == {
        "message_id": str(message.id),
        "excerpt": "…still need the INVOICE for my insurer",
    }
