from uuid import uuid4

from tests.support.api import list_conversation_ids, list_conversations
from tests.support.factories import create_conversation


def build_message_without_phone(whatsapp, user_id):
    message = whatsapp.build_message("text", {"body": "Hello"}, from_user_id=user_id)
    del message["from"]
    return message


async def test_brazilian_mobile_matches_without_its_ninth_digit(
    whatsapp, agent_client, session, connection
):
    conversation = await create_conversation(session, connection, phone="+5531987650142")

    await whatsapp.post_text("Oi", phone="553187650142")

    assert await list_conversation_ids(agent_client) == [conversation.id]


async def test_brazilian_landline_does_not_match_a_mobile(
    whatsapp, agent_client, session, connection
):
    await create_conversation(session, connection, phone="+5531932650142")

    await whatsapp.post_text("Oi", phone="553132650142")

    phones = {item["contact"]["phone"] for item in await list_conversations(agent_client)}
    assert phones == {"+5531932650142", "+553132650142"}


async def test_sender_without_phone_is_answered_by_user_id(whatsapp, agent_client, network):
    await whatsapp.post_value(messages=[build_message_without_phone(whatsapp, "BR.4471")])
    [conversation] = await list_conversations(agent_client)

    await agent_client.post(
        f"/conversations/{conversation['id']}/messages",
        json={"client_id": str(uuid4()), "body": "Hi"},
    )

    [body] = [body for body in network.get_json_bodies("/messages") if "text" in body]
    assert body["recipient"] == "BR.4471"
    assert "to" not in body


async def test_contact_gains_phone_from_later_webhook(whatsapp, agent_client):
    await whatsapp.post_value(messages=[build_message_without_phone(whatsapp, "BR.4471")])

    await whatsapp.post_text("Again", phone="5531987650142", from_user_id="BR.4471")

    [conversation] = await list_conversations(agent_client)
    assert conversation["contact"]["phone"] == "+5531987650142"


async def test_profile_does_not_overwrite_edited_name(
    whatsapp, agent_client, session, conversation
):
    conversation.contact.is_name_edited = True
    await session.flush()

    await whatsapp.post_text("Hello", phone=conversation.contact.phone, name="mari ✨")

    [item] = await list_conversations(agent_client)
    assert item["contact"]["name"] == "Marina Costa"
