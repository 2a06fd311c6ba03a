from datetime import timedelta

import pytest

from ansero.core.enums import ConversationStatus
from tests.support.api import get_conversation, get_json, list_conversation_ids, list_conversations
from tests.support.clock import START_TIME
from tests.support.factories import create_conversation, create_tag
from tests.support.statements import record_statements


@pytest.mark.usefixtures("waiting_conversation")
async def test_mine_lists_own_open_conversations(
    agent_client, session, connection, conversation, colleague
):
    await create_conversation(session, connection, assignee=colleague)

    assert await list_conversation_ids(agent_client, tab="mine") == [conversation.id]


async def test_queue_lists_longest_wait_first(agent_client, session, connection, now):
    conversations = [
        await create_conversation(
            session, connection, waiting_since=now - timedelta(minutes=minutes)
        )
        for minutes in (18, 9, 1)
    ]

    expected_ids = [conversation.id for conversation in conversations]
    assert await list_conversation_ids(agent_client, tab="queue") == expected_ids


async def test_agent_cannot_list_all(agent_client):
    response = await agent_client.get("/conversations?tab=all")

    assert response.status_code == 403


async def test_status_filter_reaches_resolved_conversations(agent_client, session, connection):
    resolved = await create_conversation(session, connection, status=ConversationStatus.RESOLVED)

    assert await list_conversation_ids(agent_client, tab="mine", status="resolved") == [resolved.id]


@pytest.mark.usefixtures("waiting_conversation")
async def test_tag_filter_narrows_the_tab(agent_client, session, company, connection):
    tag = await create_tag(session, company, "VIP")
    tagged = await create_conversation(session, connection, tag_ids=[tag.id])

    assert await list_conversation_ids(agent_client, tab="queue", tag_id=str(tag.id)) == [tagged.id]


@pytest.mark.usefixtures("waiting_conversation")
@pytest.mark.parametrize(
    ("filter_name", "fields"), [("unread", {"unread": 2}), ("unanswered", {"is_unanswered": True})]
)
async def test_flag_filter_selects_matching_conversations(
    agent_client, session, connection, filter_name, fields
):
    expected = await create_conversation(session, connection, **fields)

    assert await list_conversation_ids(agent_client, **{filter_name: True}) == [expected.id]


@pytest.mark.usefixtures("waiting_conversation")
async def test_without_queue_narrows_the_tab(admin_client, session, connection):
    expected = await create_conversation(session, connection, queue_id=None)

    conversation_ids = await list_conversation_ids(admin_client, tab="queue", without_queue=True)

    assert conversation_ids == [expected.id]


async def test_resolved_since_excludes_earlier_resolutions(admin_client, session, connection):
    _, expected = [
        await create_conversation(
            session, connection, status=ConversationStatus.RESOLVED, resolved_at=resolved_at
        )
        for resolved_at in (START_TIME - timedelta(seconds=1), START_TIME)
    ]

    conversation_ids = await list_conversation_ids(
        admin_client, tab="all", resolved_since=START_TIME.isoformat()
    )

    assert conversation_ids == [expected.id]


@pytest.mark.parametrize("tab", ["queue", "all"])
async def test_pages_cover_conversations_with_equal_timestamps(
    admin_client, session, connection, tab
):
    expected_ids = {str((await create_conversation(session, connection)).id) for _ in range(4)}

    first = await get_json(admin_client, "/conversations", tab=tab, limit=2)
    second = await get_json(admin_client, "/conversations", tab=tab, cursor=first["next_cursor"])

    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(expected_ids)


async def test_listed_conversation_equals_fetched_conversation(agent_client, conversation):
    [item] = await list_conversations(agent_client)

    assert item == await get_conversation(agent_client, conversation)


@pytest.mark.usefixtures("conversation", "waiting_conversation", "hidden_conversation")
async def test_counts_cover_visible_conversations_only(agent_client):
    counts = await get_json(agent_client, "/conversations/counts")

    assert counts == {"mine": 1, "queue": 1, "all": 2, "unread": 0, "has_conversations": True}


async def test_statement_count_does_not_depend_on_page_size(
    agent_client, session, connection, engine
):
    for _ in range(5):
        await create_conversation(session, connection)

    with record_statements(engine) as small_page_statements:
        await list_conversations(agent_client, limit=1)
    with record_statements(engine) as large_page_statements:
        await list_conversations(agent_client, limit=100)

    assert len(large_page_statements) == len(small_page_statements)
