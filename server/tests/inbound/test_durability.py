from ansero.features.inbound import service
from ansero.features.inbound.tasks import retry_inbound_events
from tests.support.api import list_only_thread_messages


async def raise_connection_error(*args, **kwargs):
    raise ConnectionError("database connection lost")


async def test_worker_applies_event_that_api_process_left_pending(
    context, whatsapp, agent_client, clock, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(service, "apply_event", raise_connection_error)
        await whatsapp.post_text("Hello")
    clock.advance_time(seconds=5)

    await retry_inbound_events(context)

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Hello"


async def test_event_that_is_neither_applied_nor_stored_is_not_acknowledged(whatsapp, monkeypatch):
    monkeypatch.setattr(service, "apply_event", raise_connection_error)
    monkeypatch.setattr(service, "store_events", raise_connection_error)

    response = await whatsapp.post_value(messages=[whatsapp.build_message("text", {"body": "Hi"})])

    assert response.status_code == 500


async def test_batch_above_immediate_limit_is_applied_in_order(whatsapp, agent_client):
    bodies = [f"Message {index}" for index in range(service.MAX_IMMEDIATE_EVENT_COUNT + 2)]

    await whatsapp.post_value(
        messages=[whatsapp.build_message("text", {"body": body}) for body in bodies]
    )

    assert [message["body"] for message in await list_only_thread_messages(agent_client)] == bodies


async def test_next_message_does_not_overtake_stored_message(whatsapp, agent_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(service, "apply_event", raise_connection_error)
        await whatsapp.post_text("First")

    await whatsapp.post_text("Second")

    messages = await list_only_thread_messages(agent_client)
    assert [message["body"] for message in messages] == ["First", "Second"]
