"""One transaction stays open until a request waits for its locks, and then commits."""

import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta
from itertools import count

import pytest
from sqlalchemy import text

from ansero.core.enums import ConversationStatus, MessageStatus
from ansero.core.transactions import open_transaction
from ansero.features.auth.sessions import revoke_sessions
from ansero.features.conversations.queries import lock_conversation
from ansero.features.conversations.schemas import AssignRequest
from ansero.features.conversations.service import assign_conversation, transfer_conversation
from ansero.features.outbox.dispatch import LEASE_DURATION, RECEIPT_TIMEOUT, dispatch_conversation
from ansero.features.queues.deletion import delete_queue
from ansero.features.tags.service import delete_tag
from ansero.realtime.frames import CloseCode
from tests.support.api import get_conversation, list_conversations, list_messages
from tests.support.factories import create_connection, create_conversation, create_reply, create_tag
from tests.support.locks import wait_for_blocked_queries


@pytest.fixture
def open_race(context, database_url):
    """Yields a transaction and a function that starts a request and waits until it is blocked."""

    @asynccontextmanager
    async def open_race():
        async with asyncio.TaskGroup() as group, open_transaction(context) as transaction:
            request_counts = count(1)

            async def start_blocked_request(request):
                task = group.create_task(request)
                await wait_for_blocked_queries(database_url, next(request_counts))
                return task

            yield transaction, start_blocked_request

    return open_race


@pytest.fixture
async def tag(session, company):
    return await create_tag(session, company, "VIP")


@pytest.fixture
async def conversation_pair(session, settings, company, queue, agent, tag):
    """One contact's conversations in the order of a table scan, the reverse of their id order."""
    conversations = []
    for _ in range(2):
        connection = await create_connection(session, settings, company)
        conversations.append(await create_conversation(session, connection, phone="+14155550142"))
    conversations.sort(key=lambda conversation: conversation.id, reverse=True)
    for index, conversation in enumerate(conversations):
        conversation.queue_id, conversation.tag_ids = queue.id, [tag.id]
        conversation.assignee_id, conversation.status = agent.id, ConversationStatus.OPEN
        conversation.last_message_at += timedelta(seconds=index)
        await session.flush()
    return conversations


async def test_first_message_during_queue_deletion_reaches_destination(
    open_race, admin_client, whatsapp, queue, other_queue, now
):
    async with open_race() as (transaction, start_blocked_request):
        await delete_queue(transaction, queue.company_id, queue.id, other_queue.id, now)
        await start_blocked_request(whatsapp.post_text("Hello"))

    [conversation] = await list_conversations(admin_client)
    assert conversation["queue_id"] == str(other_queue.id)


async def test_transfer_during_queue_deletion_is_refused(
    open_race, admin_client, conversation, other_queue, now
):
    path = f"/conversations/{conversation.id}/transfer"

    async with open_race() as (transaction, start_blocked_request):
        await delete_queue(transaction, other_queue.company_id, other_queue.id, None, now)
        request = admin_client.post(path, json={"queue_id": str(other_queue.id)})
        transfer = await start_blocked_request(request)

    assert transfer.result().status_code == 404


async def test_queue_deletion_moves_conversation_that_is_being_transferred(
    open_race, admin_client, admin, conversation, queue, other_queue, now
):
    async with open_race() as (transaction, start_blocked_request):
        await transfer_conversation(
            transaction, admin, conversation.id, queue_id=other_queue.id, now=now
        )
        path = f"/queues/{other_queue.id}?destination_id={queue.id}"
        await start_blocked_request(admin_client.delete(path))

    assert (await get_conversation(admin_client, conversation))["queue_id"] == str(queue.id)


async def test_queue_deletion_does_not_deadlock_with_assignment(
    open_race, admin_client, admin, agent, waiting_conversation, queue, other_queue, now
):
    async with open_race() as (transaction, start_blocked_request):
        await lock_conversation(transaction, admin, waiting_conversation.id)
        path = f"/queues/{queue.id}?destination_id={other_queue.id}"
        deletion = await start_blocked_request(admin_client.delete(path))
        request = AssignRequest(assignee_id=agent.id)
        await assign_conversation(transaction, admin, waiting_conversation.id, request, now)

    assert deletion.result().is_success


async def test_user_creation_during_queue_deletion_is_refused(open_race, admin_client, queue, now):
    body = {
        "name": "Iris",
        "email": "iris@example.com",
        "role": "agent",
        "queue_ids": [str(queue.id)],
    }

    async with open_race() as (transaction, start_blocked_request):
        await delete_queue(transaction, queue.company_id, queue.id, None, now)
        creation = await start_blocked_request(admin_client.post("/users", json=body))

    assert creation.result().status_code == 404


@pytest.mark.parametrize("bulk_change", ["queue deletion", "tag deletion", "user deactivation"])
async def test_contact_deletion_does_not_deadlock_with_bulk_change(
    open_race, admin_client, admin, agent, tag, queue, other_queue, conversation_pair, bulk_change
):
    first, second = conversation_pair
    method, path, body = {
        "queue deletion": ("DELETE", f"/queues/{queue.id}?destination_id={other_queue.id}", None),
        "tag deletion": ("DELETE", f"/tags/{tag.id}", None),
        "user deactivation": ("PATCH", f"/users/{agent.id}", {"active": False}),
    }[bulk_change]

    async with open_race() as (transaction, start_blocked_request):
        await lock_conversation(transaction, admin, first.id)
        requests = [
            await start_blocked_request(admin_client.request(method, path, json=body)),
            await start_blocked_request(admin_client.delete(f"/contacts/{second.contact_id}")),
        ]

    assert all(request.result().is_success for request in requests)


async def test_tagging_during_tag_deletion_is_refused(open_race, agent_client, tag, conversation):
    path = f"/conversations/{conversation.id}/tags"

    async with open_race() as (transaction, start_blocked_request):
        await delete_tag(transaction, tag.company_id, tag.id)
        request = agent_client.patch(path, json={"added_ids": [str(tag.id)]})
        tagging = await start_blocked_request(request)

    assert tagging.result().status_code == 404


async def test_revocation_during_subscription_closes_socket(
    open_race, open_socket, create_token, agent
):
    token = await create_token(agent)

    async with open_race() as (transaction, start_blocked_request):
        await transaction.execute(text("LOCK TABLE change_log"))
        connection = await start_blocked_request(open_socket(token))
        await revoke_sessions(transaction, agent)

    assert await connection.result().wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_send_is_abandoned_before_its_lease_expires(
    open_race, context, session, network, clock, agent, agent_client, conversation
):
    fields = {"status": MessageStatus.QUEUED, "next_attempt_at": clock(), "external_id": None}
    await create_reply(session, conversation, agent, **fields)
    network.intercept_next_request(lambda _: asyncio.Future())

    async with open_race() as (transaction, start_blocked_request):
        await lock_conversation(transaction, agent, conversation.id)
        await start_blocked_request(dispatch_conversation(context, conversation.id))
        clock.advance_time(seconds=(LEASE_DURATION - RECEIPT_TIMEOUT).total_seconds())
    clock.advance_time(seconds=RECEIPT_TIMEOUT.total_seconds())
    await dispatch_conversation(context, conversation.id)

    [message] = await list_messages(agent_client, conversation)
    assert message["failure_code"] == "delivery_unconfirmed"
