import asyncio
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import func, select

from ansero.features.notifications.dispatch import MAX_ATTEMPT_COUNT
from ansero.features.notifications.tasks import prune_notifications
from ansero.features.notifications.triggers import notify_team_message
from ansero.models.notifications import Notification
from tests.support.api import get_sync_cursor, list_changes


@pytest.fixture
async def pending_push(whatsapp, conversation, phone, network):
    """A message in conversation whose push did not reach the relay."""
    network.fail_next_request(httpx.ConnectError("refused"))
    await whatsapp.post_text("Hello", phone=conversation.contact.phone)
    assert phone.pushes == []


async def test_webhook_delivered_twice_at_once_gives_one_push(whatsapp, phone):
    await asyncio.gather(*(whatsapp.post_text("Hello", id="wamid.same") for _ in range(2)))

    assert phone.bodies == ["Hello"]


async def test_burst_gives_one_push_per_message(whatsapp, phone):
    texts = [f"Part {number}" for number in range(10)]

    await asyncio.gather(*map(whatsapp.post_text, texts))

    assert sorted(phone.bodies) == texts


async def test_push_is_sent_once_after_a_relay_outage(pending_push, phone, network, run_worker):
    network.answer_next_request(503, {})

    for _ in range(3):
        await run_worker(minutes=2)

    assert phone.bodies == ["Hello"]


async def test_push_is_abandoned_after_the_last_attempt(pending_push, phone, network, run_worker):
    for _ in range(MAX_ATTEMPT_COUNT - 1):
        network.answer_next_request(503, {})
        await run_worker(hours=1)

    await run_worker(hours=1)

    assert phone.pushes == []


async def test_retry_skips_a_message_that_was_read(pending_push, phone, conversation, run_worker):
    path = f"/conversations/{conversation.id}/read"
    (await phone.client.post(path, json={"last_seen_sequence_number": 1})).raise_for_status()

    await run_worker(minutes=1)

    assert phone.pushes == []


async def test_retry_skips_a_user_who_lost_access(
    supervisor_client, hidden_conversation, agent, supervisor, phone, network, run_worker
):
    path = f"/conversations/{hidden_conversation.id}/assign"
    network.answer_next_request(503, {})
    for assignee in (agent, supervisor):
        await supervisor_client.post(path, json={"assignee_id": str(assignee.id)})

    await run_worker(minutes=1)

    assert phone.pushes == []


async def test_worker_sends_a_backlog_in_order(session, phone, agent, colleague, run_worker):
    texts = [f"Part {number}" for number in range(250)]
    for text in texts:
        notify_team_message(
            session,
            colleague,
            [agent.id],
            channel_key="general",
            channel_name="General",
            preview=text,
        )
    await session.flush()

    await run_worker()

    assert phone.bodies == texts


async def test_pruning_keeps_only_pending_notifications(
    pending_push, whatsapp, session, context, clock
):
    await whatsapp.post_text("Sent at once")
    clock.advance_time(minutes=2)

    await prune_notifications(context)

    assert await session.scalar(select(func.array_agg(Notification.body))) == ["Hello"]


async def test_sync_replays_no_notification(whatsapp, agent_client):
    cursor = await get_sync_cursor(agent_client)

    await whatsapp.post_text("Hello")

    event_types = {event["type"] for event in await list_changes(agent_client, cursor)}
    assert event_types & {"message.new", "notification.new"} == {"message.new"}


async def test_socket_notifies_only_recipients_without_a_relay(
    app, context, whatsapp, conversation, connect_user, agent, colleague
):
    agent_socket, colleague_socket = await connect_user(agent), await connect_user(colleague)
    app.state.context = replace(context, push_sender=None)

    await whatsapp.post_text("For Bea", phone=conversation.contact.phone)
    await whatsapp.post_text("For the queue")

    agent_frame = await agent_socket.receive_frame("notification.new")
    colleague_frame = await colleague_socket.receive_frame("notification.new")
    assert agent_frame["data"]["body"] == "For Bea"
    assert colleague_frame["data"]["body"] == "For the queue"
