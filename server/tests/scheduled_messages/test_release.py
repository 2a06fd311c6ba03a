import asyncio
from datetime import timedelta

from ansero.features.outbox.tasks import sweep_outbox
from tests.support.api import list_messages
from tests.support.templates import send_template, sync_templates


async def test_message_is_not_sent_early(schedule_message, run_worker, network, clock):
    await schedule_message()
    clock.advance_time(seconds=299)

    await run_worker()

    assert network.get_sent_texts() == []


async def test_two_workers_send_each_message_once_and_in_order(
    schedule_message, run_worker, network, clock
):
    texts = [f"Part {number}" for number in range(5)]
    for text in texts:
        await schedule_message(text)
        clock.advance_time(seconds=1)
    clock.advance_time(minutes=5)

    await asyncio.gather(run_worker(), run_worker())

    assert network.get_sent_texts() == texts


async def test_message_released_before_a_crash_is_sent_once_after_it(
    schedule_message, run_worker, network, clock, context, monkeypatch
):
    await schedule_message()
    clock.advance_time(minutes=5)
    with monkeypatch.context() as patch:
        patch.setattr(context.background, "start_task", lambda coroutine: coroutine.close())
        await run_worker()

    await sweep_outbox(context)
    await run_worker()

    assert network.get_sent_texts() == ["Hello"]


async def test_closed_window_fails_the_message(
    agent_client, conversation, schedule_message, run_worker, clock
):
    await schedule_message(minutes=25 * 60)
    clock.advance_time(hours=25)

    await run_worker()

    [message] = await list_messages(agent_client, conversation)
    assert (message["status"], message["failure_reason"]) == ("failed", "window closed")


async def test_template_is_sent_after_the_window_closes(
    agent_client, connection, conversation, run_worker, clock, now
):
    template = (await sync_templates(agent_client, connection))["check_up_due"]
    scheduled_for = (now + timedelta(days=2)).isoformat()
    await send_template(
        agent_client, conversation, template, {"body_1": "Marina"}, scheduled_for=scheduled_for
    )
    clock.advance_time(days=2)

    await run_worker()

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "sent"


async def test_cancelled_message_is_not_sent(
    agent_client, schedule_message, run_worker, network, clock
):
    await agent_client.delete(await schedule_message())
    clock.advance_time(minutes=5)

    await run_worker()

    assert network.get_sent_texts() == []


async def test_sent_message_cannot_be_cancelled(agent_client, schedule_message, run_worker, clock):
    path = await schedule_message()
    clock.advance_time(minutes=5)
    await run_worker()

    assert (await agent_client.delete(path)).json()["code"] == "message_not_scheduled"


async def test_cancellation_and_dispatch_exclude_each_other(
    agent_client, schedule_message, run_worker, network, clock
):
    paths = {text: await schedule_message(text) for text in "ABCDEF"}
    clock.advance_time(minutes=5)

    _, *responses = await asyncio.gather(run_worker(), *map(agent_client.delete, paths.values()))

    refused_texts = [
        text for text, response in zip(paths, responses, strict=True) if response.is_error
    ]
    assert sorted(network.get_sent_texts()) == refused_texts


async def test_rescheduled_message_waits_for_its_new_time(
    agent_client, schedule_message, run_worker, network, clock, now
):
    body = {"scheduled_for": (now + timedelta(hours=1)).isoformat()}
    await agent_client.patch(await schedule_message(), json=body)
    clock.advance_time(minutes=59)
    await run_worker()
    assert network.get_sent_texts() == []

    clock.advance_time(minutes=1)
    await run_worker()

    assert network.get_sent_texts() == ["Hello"]
