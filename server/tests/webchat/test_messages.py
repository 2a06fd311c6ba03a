import pytest

from tests.support.api import list_conversations, list_messages
from tests.support.media import build_image, build_pdf, send_media, upload_media

BUTTONS = {"kind": "buttons", "options": [{"title": "Morning"}, {"title": "Afternoon"}]}


async def test_no_conversation_exists_before_the_first_message(visitor, admin_client):
    assert await visitor.list_messages() == []
    assert await list_conversations(admin_client) == []


@pytest.mark.parametrize(
    ("name", "expected_name"), [(" Emma  Rossi ", "Emma Rossi"), (None, "Website visitor")]
)
async def test_first_message_waits_in_default_queue(
    visitor, admin_client, queue, name, expected_name
):
    await visitor.send_text(name=name)

    [conversation] = await list_conversations(admin_client)
    assert conversation["contact"]["name"] == expected_name
    assert (conversation["status"], conversation["queue_id"]) == ("waiting", str(queue.id))


async def test_repeated_client_id_stores_one_message(visitor):
    message = await visitor.send_text(client_id="client-0001")

    assert await visitor.send_text(client_id="client-0001") == message
    assert await visitor.list_messages() == [message]


@pytest.mark.parametrize("body", ["", " \n ", "x" * 4097], ids=["empty", "blank", "long"])
async def test_invalid_text_is_refused(visitor, body):
    assert (await visitor.post_text(body)).json()["code"] == "validation_error"


async def test_history_is_paged_newest_first(visitor):
    for body in ["one", "two", "three"]:
        await visitor.send_text(body)

    first_page = (await visitor.get_history(limit=2)).json()
    last_page = (await visitor.get_history(limit=2, cursor=first_page["next_cursor"])).json()

    items = first_page["items"] + last_page["items"]
    assert [item["body"] for item in items] == ["three", "two", "one"]
    assert last_page["next_cursor"] is None


async def test_choice_is_stored_with_the_option_title(visitor, send_as_agent):
    await send_as_agent("When?", type="interactive", interactive=BUTTONS)
    prompt = (await visitor.list_messages())[-1]

    answer = await visitor.send_text("Never", reply_to_id=prompt["id"], option_index=1)

    assert (answer["body"], answer["quote"]["id"]) == ("Afternoon", prompt["id"])


async def test_unknown_option_is_refused(visitor, send_as_agent):
    await send_as_agent("When?", type="interactive", interactive=BUTTONS)
    prompt = (await visitor.list_messages())[-1]

    assert (await visitor.post_text(reply_to_id=prompt["id"], option_index=2)).status_code == 400


async def test_visitor_edit_reaches_agent(visitor, agent_client, conversation):
    [own_message] = await visitor.list_messages()

    await visitor.edit_message(own_message, "Good morning")

    [message] = await list_messages(agent_client, conversation)
    assert message["body"] == "Good morning"


async def test_visitor_cannot_edit_agent_message(visitor, send_as_agent):
    await send_as_agent("It costs $90")
    agent_message = (await visitor.list_messages())[-1]

    response = await visitor.edit_message(agent_message, "It is free")

    assert response.json()["code"] == "message_not_editable"


async def test_receipt_covers_earlier_messages(visitor, send_as_agent, agent_client, conversation):
    for body in ["one", "two", "three", "four"]:
        await send_as_agent(body)
    replies = (await visitor.list_messages())[1:]

    await visitor.post_receipt(replies[1], "read")
    await visitor.post_receipt(replies[2], "delivered")

    messages = (await list_messages(agent_client, conversation))[1:]
    assert [message["status"] for message in messages] == ["read", "read", "delivered", "sent"]


async def test_visitor_file_reaches_agent(visitor, agent_client, conversation):
    content = build_pdf()

    await visitor.post_file(content, "Insurance.pdf")

    media = (await list_messages(agent_client, conversation))[-1]["media"]
    assert (media["type"], media["file_name"]) == ("document", "Insurance.pdf")
    assert (await agent_client.get(media["url"])).content == content


async def test_empty_file_is_refused(visitor):
    assert (await visitor.post_file(b"", "empty.pdf")).json()["code"] == "invalid_media"
    assert await visitor.list_messages() == []


async def test_agent_photo_has_an_expiring_url(visitor, client, agent_client, conversation, clock):
    await send_media(agent_client, conversation, await upload_media(agent_client, build_image()))
    url = (await visitor.list_messages())[-1]["media"]["url"]

    assert (await client.get(url)).status_code == 200
    clock.advance_time(days=2)
    assert (await client.get(url)).status_code == 404
