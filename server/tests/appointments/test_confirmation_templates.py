from tests.support.api import get_json, list_messages
from tests.support.confirmations import post_confirmation_request, request_confirmation
from tests.support.templates import build_listed_template, sync_templates


async def test_template_button_confirms_with_the_window_closed(
    agent_client, appointment_path, connection, conversation, clock, fake_state, whatsapp
):
    await sync_templates(agent_client, connection)
    clock.advance_time(hours=25)
    await request_confirmation(agent_client, appointment_path)
    [delivered_message] = fake_state.messages.values()

    content = {"payload": delivered_message.options[0].id, "text": "Confirm"}
    await whatsapp.post_message("button", content, phone=conversation.contact.phone)

    assert (await get_json(agent_client, appointment_path))["status"] == "confirmed"


async def test_template_is_scheduled_when_the_window_closes_first(
    agent_client, appointment_path, connection, conversation, professional
):
    await sync_templates(agent_client, connection)

    await request_confirmation(agent_client, appointment_path, "day_before")

    [message] = await list_messages(agent_client, conversation)
    assert (message["type"], message["status"]) == ("template", "scheduled")
    assert f"with {professional.name} on Friday 15 January" in message["body"]


async def test_template_without_the_expected_parts_is_not_used(
    agent_client, appointment_path, connection, fake_state
):
    fake_state.templates = [build_listed_template("appointment_confirmation")]
    await sync_templates(agent_client, connection)

    response = await post_confirmation_request(agent_client, appointment_path, "day_before")

    assert response.json()["code"] == "confirmation_window_closed"
