import asyncio

import pytest

from tests.support.api import get_conversation, get_json, get_sync_cursor, list_changes
from tests.support.confirmations import request_confirmation, tap_button


@pytest.fixture
async def sent_request(agent_client, appointment_path, conversation):
    """A confirmation request in a resolved conversation."""
    await agent_client.post(f"/conversations/{conversation.id}/resolve", json={})
    return await request_confirmation(agent_client, appointment_path)


async def test_confirm_reaches_colleagues(colleague_client, whatsapp, conversation, sent_request):
    cursor = await get_sync_cursor(colleague_client)

    await tap_button(whatsapp, conversation, sent_request, "Confirm")

    changes = await list_changes(colleague_client, cursor)
    [change] = [change for change in changes if change["type"] == "appointment.updated"]
    assert change["data"]["status"] == "confirmed"


async def test_confirm_leaves_the_conversation_resolved(
    agent_client, whatsapp, conversation, sent_request
):
    await tap_button(whatsapp, conversation, sent_request, "Confirm")

    assert (await get_conversation(agent_client, conversation))["status"] == "resolved"


@pytest.mark.usefixtures("sent_request")
async def test_typed_option_number_confirms(agent_client, appointment_path, whatsapp, conversation):
    await whatsapp.post_text("1", phone=conversation.contact.phone)

    assert (await get_json(agent_client, appointment_path))["status"] == "confirmed"


async def test_earlier_request_for_the_same_time_still_confirms(
    agent_client, appointment_path, whatsapp, conversation, sent_request
):
    await request_confirmation(agent_client, appointment_path)

    await tap_button(whatsapp, conversation, sent_request, "Confirm")

    assert (await get_json(agent_client, appointment_path))["status"] == "confirmed"


async def test_reschedule_brings_the_conversation_to_the_queue(
    agent_client, whatsapp, conversation, sent_request
):
    await tap_button(whatsapp, conversation, sent_request, "Reschedule")

    assert (await get_conversation(agent_client, conversation))["status"] == "waiting"


async def test_reschedule_makes_an_open_conversation_unread_for_its_assignee(
    agent_client, agent, appointment_path, whatsapp, conversation
):
    request = await request_confirmation(agent_client, appointment_path)

    await tap_button(whatsapp, conversation, request, "Reschedule")

    body = await get_conversation(agent_client, conversation)
    assert (body["assignee_id"], body["unread"]) == (str(agent.id), 1)


async def test_reschedule_flags_the_appointment(
    agent_client, appointment_path, whatsapp, conversation, sent_request
):
    await tap_button(whatsapp, conversation, sent_request, "Reschedule")

    appointment = await get_json(agent_client, appointment_path)
    assert (appointment["status"], appointment["is_reschedule_requested"]) == ("pending", True)


async def test_agent_confirmation_clears_the_reschedule_flag(
    agent_client, appointment_path, whatsapp, conversation, sent_request
):
    await tap_button(whatsapp, conversation, sent_request, "Reschedule")

    response = await agent_client.patch(appointment_path, json={"status": "confirmed"})

    assert response.json()["is_reschedule_requested"] is False


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({"start": "2027-01-18T09:00:00Z"}, "rescheduled"), ({"status": "cancelled"}, "cancelled")],
)
async def test_void_confirm_changes_nothing_and_reaches_an_agent(
    agent_client, appointment_path, whatsapp, conversation, sent_request, changes, expected_status
):
    await agent_client.patch(appointment_path, json=changes)

    await tap_button(whatsapp, conversation, sent_request, "Confirm")

    assert (await get_json(agent_client, appointment_path))["status"] == expected_status
    assert (await get_conversation(agent_client, conversation))["status"] == "waiting"


async def test_confirm_after_the_start_changes_nothing_and_reaches_an_agent(
    agent_client, appointment_path, whatsapp, conversation, sent_request, clock
):
    clock.advance_time(days=3)

    await tap_button(whatsapp, conversation, sent_request, "Confirm")

    assert (await get_json(agent_client, appointment_path))["status"] == "pending"
    assert (await get_conversation(agent_client, conversation))["status"] == "waiting"


async def test_confirm_during_a_move_never_confirms_the_new_time(
    agent_client, appointment_path, whatsapp, conversation, sent_request
):
    await asyncio.gather(
        tap_button(whatsapp, conversation, sent_request, "Confirm"),
        agent_client.patch(appointment_path, json={"start": "2027-01-18T09:00:00Z"}),
    )

    assert (await get_json(agent_client, appointment_path))["status"] == "rescheduled"
