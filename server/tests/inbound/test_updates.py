from tests.support.api import list_conversations, list_only_thread_messages


def build_edit(external_id, body):
    return {"original_message_id": external_id, "message": {"type": "text", "text": {"body": body}}}


async def test_customer_edit_changes_the_same_message(whatsapp, agent_client):
    external_id = await whatsapp.post_text("Tuesday 14:00")

    await whatsapp.post_message("edit", build_edit(external_id, "Thursday 14:00"))

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Thursday 14:00"
    assert message["edited_at"] is not None


async def test_customer_edit_updates_inbox_preview(whatsapp, agent_client):
    external_id = await whatsapp.post_text("Tuesday 14:00")

    await whatsapp.post_message("edit", build_edit(external_id, "Thursday 14:00"))

    [conversation] = await list_conversations(agent_client)
    assert conversation["last_message"]["body"] == "Thursday 14:00"


async def test_edit_that_precedes_its_message_is_applied_later(whatsapp, agent_client):
    await whatsapp.post_message("edit", build_edit("wamid.1", "Thursday 14:00"))

    await whatsapp.post_text("Tuesday 14:00", id="wamid.1")

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Thursday 14:00"


async def test_older_edit_does_not_replace_newer_edit(whatsapp, agent_client, clock):
    external_id = await whatsapp.post_text("Monday")
    older_edit = whatsapp.build_message("edit", build_edit(external_id, "Tuesday"))
    clock.advance_time(seconds=5)
    await whatsapp.post_message("edit", build_edit(external_id, "Wednesday"))

    await whatsapp.post_value(messages=[older_edit])

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Wednesday"


async def test_customer_reaction_replaces_the_previous_one(whatsapp, agent_client):
    external_id = await whatsapp.post_text("Hello")
    await whatsapp.post_message("reaction", {"message_id": external_id, "emoji": "👍"})

    await whatsapp.post_message("reaction", {"message_id": external_id, "emoji": "❤️"})

    [message] = await list_only_thread_messages(agent_client)
    assert message["reactions"] == [{"emoji": "❤️", "user_id": None}]


async def test_reaction_without_emoji_removes_it(whatsapp, agent_client):
    external_id = await whatsapp.post_text("Hello")
    await whatsapp.post_message("reaction", {"message_id": external_id, "emoji": "👍"})

    await whatsapp.post_message("reaction", {"message_id": external_id})

    [message] = await list_only_thread_messages(agent_client)
    assert message["reactions"] == []


async def test_customer_deletion_erases_the_text(whatsapp, agent_client):
    external_id = await whatsapp.post_text("My card number")

    await whatsapp.post_message("revoke", {"original_message_id": external_id})

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] is None
    assert message["deleted_at"] is not None
