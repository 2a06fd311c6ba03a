"""One transaction stays open until a request waits for its locks, and then commits."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from ansero.core.enums import MessageStatus
from ansero.core.transactions import open_transaction
from ansero.features.conversations.queries import lock_conversation
from ansero.features.conversations.schemas import AssignRequest
from ansero.features.conversations.service import assign_conversation, transfer_conversation
from ansero.features.outbox.dispatch import LEASE_DURATION, RECEIPT_TIMEOUT, dispatch_conversation
from ansero.features.queues.deletion import delete_queue
from ansero.features.tags.service import delete_tag
from tests.support.api import get_conversation, list_conversations, list_messages
from tests.support.factories import create_reply, create_tag
from tests.support.locks import wait_for_blocked_queries


@pytest.fixture
def open_race(context, database_url):
    """Yields a transaction and a function that starts a request and waits until it is blocked."""

    @asynccontextmanager
    async def open_race():
        async with asyncio.TaskGroup() as group, open_transaction(context) as transaction:

            async def start_blocked_request(request):
                task = group.create_task(request)
                await wait_for_blocked_queries(database_url)
                return task

            yield transaction, start_blocked_request

    return open_race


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


async def test_tagging_during_tag_deletion_is_refused(
    open_race, agent_client, session, company, conversation
):
    tag = await create_tag(session, company, "VIP")
    path = f"/conversations/{conversation.id}/tags"

    async with open_race() as (transaction, start_blocked_request):
        await delete_tag(transaction, company.id, tag.id)
        request = agent_client.patch(path, json={"added_ids": [str(tag.id)]})
        tagging = await start_blocked_request(request)

    assert tagging.result().status_code == 404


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
