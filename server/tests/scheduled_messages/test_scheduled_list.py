from datetime import timedelta

import pytest

from tests.support.api import get_json


async def test_pages_are_soonest_first(agent_client, schedule_message):
    for minutes in (30, 10, 20):
        await schedule_message(f"In {minutes}", minutes)

    first_page = await get_json(agent_client, "/scheduled-messages", limit=2)
    last_page = await get_json(
        agent_client, "/scheduled-messages", cursor=first_page["next_cursor"]
    )

    messages = first_page["items"] + last_page["items"]
    assert [message["body"] for message in messages] == ["In 10", "In 20", "In 30"]
    assert first_page["total_count"] == 3


async def test_item_names_its_contact(colleague_client, schedule_message):
    await schedule_message()

    [message] = (await get_json(colleague_client, "/scheduled-messages"))["items"]

    assert message["conversation"]["contact"]["name"] == "Marina Costa"


async def test_message_in_a_hidden_conversation_is_unreachable(
    agent_client, supervisor_client, schedule_message, hidden_conversation, now
):
    path = await schedule_message(client=supervisor_client, target=hidden_conversation)
    body = {"scheduled_for": (now + timedelta(hours=1)).isoformat()}

    page = await get_json(agent_client, "/scheduled-messages")

    assert (page["items"], page["total_count"]) == ([], 0)
    assert (await agent_client.patch(path, json=body)).status_code == 404
    assert (await agent_client.delete(path)).status_code == 404


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(119, 400), (120, 200)])
async def test_new_time_must_be_two_minutes_ahead(
    agent_client, schedule_message, now, delay_seconds, expected_status
):
    body = {"scheduled_for": (now + timedelta(seconds=delay_seconds)).isoformat()}

    response = await agent_client.patch(await schedule_message(), json=body)

    assert response.status_code == expected_status


async def test_cancelling_twice_succeeds(agent_client, schedule_message):
    path = await schedule_message()
    await agent_client.delete(path)

    assert (await agent_client.delete(path)).status_code == 204
