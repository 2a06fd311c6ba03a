from tests.support.ratings import reply_and_resolve


async def test_only_the_message_after_a_rating_is_pushed(
    agent_client, conversation, whatsapp, phone
):
    await reply_and_resolve(agent_client, conversation)

    await whatsapp.post_text("5", phone=conversation.contact.phone)
    await whatsapp.post_text("One more thing", phone=conversation.contact.phone)

    assert phone.bodies == ["One more thing"]
