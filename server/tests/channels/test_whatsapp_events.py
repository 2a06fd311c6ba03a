import pytest

from tests.support.api import list_conversations, list_only_thread_messages
from tests.support.channels import get_connection

NEW_PHONE = "+14155550177"
NUMBER_CHANGE = {"type": "user_changed_number", "wa_id": "14155550177"}


async def test_number_change_keeps_the_conversation(agent_client, whatsapp):
    await whatsapp.post_text("Hello")

    await whatsapp.post_message("system", NUMBER_CHANGE)
    await whatsapp.post_text("New number", phone=NEW_PHONE)

    [conversation] = await list_conversations(agent_client)
    assert (conversation["contact"]["phone"], conversation["unread"]) == (NEW_PHONE, 2)


async def test_redelivered_number_change_shows_once(agent_client, whatsapp):
    await whatsapp.post_message("system", NUMBER_CHANGE, id="wamid.change")
    await whatsapp.post_message("system", NUMBER_CHANGE, id="wamid.change")

    [notice] = await list_only_thread_messages(agent_client)
    assert notice["body"] == "Changed their WhatsApp number from +1 415-555-0142 to +1 415-555-0177"


async def test_number_change_to_a_known_number_keeps_both_conversations(agent_client, whatsapp):
    await whatsapp.post_text("Hello")
    await whatsapp.post_text("New number", phone=NEW_PHONE)

    await whatsapp.post_message("system", NUMBER_CHANGE)

    previews = {
        item["contact"]["phone"]: item["last_message"]["body"]
        for item in await list_conversations(agent_client)
    }
    assert previews[NEW_PHONE] == "New number"
    assert previews["+14155550142"].startswith("Changed their WhatsApp number")


async def test_user_id_change_keeps_the_conversation(agent_client, whatsapp):
    def build_text(user_id):
        return {"id": user_id, "from_user_id": user_id, "type": "text", "text": {"body": "Hi"}}

    system = {"type": "user_changed_user_id", "previous_user_id": "US.1", "user_id": "US.2"}
    change = {"id": "wamid.change", "type": "system", "system": system}

    await whatsapp.post_value(messages=[build_text("US.1"), change, build_text("US.2")])

    assert len(await list_only_thread_messages(agent_client)) == 3


async def test_standby_message_appears(agent_client, whatsapp):
    message = whatsapp.build_message("text", {"body": "Anyone there?"})

    await whatsapp.post_value(field="standby", standby={"messages": [message]})

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Anyone there?"


@pytest.mark.parametrize(
    ("value", "expected_status"),
    [
        ({"event": "ACCOUNT_DELETED"}, "error"),
        ({"field": "account_review_update", "decision": "REJECTED"}, "error"),
        (
            {"restriction_info": [{"restriction_type": "RESTRICTED_BIZ_INITIATED_MESSAGING"}]},
            "error",
        ),
        (
            {"restriction_info": [{"restriction_type": "RESTRICTED_ADD_PHONE_NUMBER_ACTION"}]},
            "connected",
        ),
        ({"event": "PARTNER_APP_UNINSTALLED"}, "connected"),
        ({"field": "message_template_status_update", "event": "REJECTED"}, "connected"),
    ],
)
async def test_account_event_sets_error_only_when_messaging_stops(
    supervisor_client, connection, whatsapp, value, expected_status
):
    await whatsapp.post_value(**({"field": "account_update"} | value))

    assert (await get_connection(supervisor_client, connection))["status"] == expected_status


async def test_reinstatement_clears_the_error(supervisor_client, connection, whatsapp):
    for ban_state in ("DISABLE", "REINSTATE"):
        await whatsapp.post_value(field="account_update", ban_info={"waba_ban_state": ban_state})

    result = await get_connection(supervisor_client, connection)
    assert (result["status"], result["error"]) == ("connected", None)
