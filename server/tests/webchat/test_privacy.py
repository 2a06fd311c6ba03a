from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from ansero.models.messages import Message


async def update_message(session, message, **columns):
    await session.execute(update(Message).where(Message.id == UUID(message["id"])).values(columns))


async def test_note_is_absent_from_history(visitor, send_as_agent):
    await send_as_agent("Owes us $200", direction="note")
    await send_as_agent("Hi Emma")

    assert await visitor.list_bodies() == ["Hello", "Hi Emma"]


async def test_note_is_absent_from_quotes(visitor, send_as_agent, session):
    note = await send_as_agent("Owes us $200", direction="note")
    # The send path refuses such a quote, so the row is changed directly.
    await update_message(session, await send_as_agent("Hi Emma"), reply_to_id=UUID(note["id"]))

    assert (await visitor.list_messages())[-1]["quote"] is None


async def test_note_is_absent_from_events(visitor, send_as_agent, agent_client, connect_visitor):
    socket = await connect_visitor(visitor)
    note = await send_as_agent("Owes us $200", direction="note")
    path = f"/messages/{note['id']}"
    (await agent_client.patch(path, json={"body": "Owes us $300"})).raise_for_status()
    (await agent_client.put(f"{path}/reaction", json={"emoji": "😮"})).raise_for_status()

    await send_as_agent("Hi Emma")

    assert (await socket.receive_frame("message"))["data"]["body"] == "Hi Emma"
    assert [frame["type"] for frame in socket.received_frames] == ["ready", "message"]


async def test_scheduled_message_is_absent_from_history(visitor, send_as_agent, now):
    await send_as_agent("Reminder", scheduled_for=(now + timedelta(days=1)).isoformat())

    assert await visitor.list_bodies() == ["Hello"]


@pytest.mark.parametrize("status", ["queued", "sending", "failed", "cancelled"])
async def test_unsent_message_is_absent_from_history_and_quotes(
    visitor, send_as_agent, session, status
):
    unsent_message = await send_as_agent("Wrong price")
    await send_as_agent("Correction", reply_to_id=unsent_message["id"])
    await update_message(session, unsent_message, status=status)

    assert await visitor.list_bodies() == ["Hello", "Correction"]
    assert "Wrong price" not in (await visitor.get_history()).text


async def test_history_has_no_internal_id_or_surname(visitor, send_as_agent, agent, conversation):
    message = await send_as_agent("Hi Emma")

    response = await visitor.get_history()

    ids = [
        UUID(message["id"]),
        agent.id,
        agent.company_id,
        conversation.id,
        conversation.contact_id,
    ]
    assert [value for value in ids if value.hex in response.text.replace("-", "")] == []
    assert response.json()["items"][0]["author_name"] == agent.name.split()[0] != agent.name


async def test_visitors_with_one_client_id_have_separate_chats(visitor, other_visitor):
    await visitor.send_text("Mine", client_id="client-0001")
    await other_visitor.send_text("Theirs", client_id="client-0001")

    assert (await visitor.list_bodies(), await other_visitor.list_bodies()) == (
        ["Mine"],
        ["Theirs"],
    )


async def test_other_visitors_message_cannot_be_addressed(visitor, other_visitor):
    message = await visitor.send_text("Private")
    answer = await other_visitor.send_text(reply_to_id=message["id"])

    responses = [
        await other_visitor.edit_message(message, "Changed"),
        await other_visitor.react_to_message(message, "👍"),
        await other_visitor.post_receipt(message, "read"),
        await other_visitor.get_history(cursor=message["id"]),
    ]

    assert answer["quote"] is None
    assert [response.status_code for response in responses] == [404] * 4
    assert await visitor.list_messages() == [message]


async def test_other_visitors_messages_are_absent_from_events(
    visitor, other_visitor, send_as_agent, connect_visitor
):
    socket = await connect_visitor(visitor)

    await other_visitor.send_text("Private")
    await send_as_agent("Hi Emma")

    assert (await socket.receive_frame("message"))["data"]["body"] == "Hi Emma"
