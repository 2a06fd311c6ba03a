from ansero.core.enums import ConversationStatus, Role
from tests.support.api import list_conversation_ids, list_conversations
from tests.support.factories import create_company, create_conversation, create_message, create_user


async def test_search_does_not_reach_another_queue(agent_client, session, connection, other_queue):
    conversation = await create_conversation(
        session, connection, queue_id=other_queue.id, status=ConversationStatus.RESOLVED
    )
    await create_message(session, conversation, "chargeback")

    assert await list_conversations(agent_client, q="chargeback") == []


async def test_another_queues_thread_is_not_found(agent_client, hidden_conversation):
    response = await agent_client.get(f"/conversations/{hidden_conversation.id}/messages")

    assert response.status_code == 404


async def test_assignee_sees_conversation_outside_own_queues(
    agent_client, session, connection, other_queue, agent
):
    conversation = await create_conversation(
        session, connection, queue_id=other_queue.id, assignee=agent
    )

    assert await list_conversation_ids(agent_client) == [conversation.id]


async def test_supervisor_sees_every_queue(supervisor_client, hidden_conversation):
    assert await list_conversation_ids(supervisor_client, tab="all") == [hidden_conversation.id]


async def test_admin_of_another_company_sees_nothing(create_client, session, conversation):
    other_admin = await create_user(session, await create_company(session), role=Role.ADMIN)

    response = await (await create_client(other_admin)).get(f"/conversations/{conversation.id}")

    assert response.status_code == 404
