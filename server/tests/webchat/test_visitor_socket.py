import pytest

from ansero.realtime.frames import CloseCode
from tests.support.api import list_messages


@pytest.fixture
async def socket(visitor, conversation, connect_visitor):
    return await connect_visitor(visitor)


async def receive_message(socket, **expected_fields):
    while True:
        message = (await socket.receive_frame("message"))["data"]
        if expected_fields.items() <= message.items():
            return message


def build_activity(conversation, state, **fields):
    return {"type": "activity", "conversation_id": str(conversation.id), "state": state, **fields}


async def test_agent_edit_reaches_visitor(socket, send_as_agent, agent_client):
    message = await send_as_agent("At 14:30")

    response = await agent_client.patch(f"/messages/{message['id']}", json={"body": "At 15:00"})

    assert response.json()["is_edit_local"] is False
    assert (await receive_message(socket, is_edited=True))["body"] == "At 15:00"


async def test_agent_reaction_reaches_visitor(socket, agent_client, conversation):
    [message] = await list_messages(agent_client, conversation)

    await agent_client.put(f"/messages/{message['id']}/reaction", json={"emoji": "❤️"})

    assert (await receive_message(socket, company_reaction="❤️"))["body"] == "Hello"


async def mark_read(client, conversation):
    body = {"last_seen_sequence_number": 1000}
    response = await client.post(f"/conversations/{conversation.id}/read", json=body)
    response.raise_for_status()


async def test_agent_read_receipt_reaches_visitor(socket, visitor, agent_client, conversation):
    await visitor.send_text("Are you open?")

    await mark_read(agent_client, conversation)

    assert (await receive_message(socket, status="read"))["body"] == "Are you open?"


async def test_message_after_read_mark_is_only_delivered(visitor, agent_client, conversation):
    await mark_read(agent_client, conversation)

    assert (await visitor.send_text("One more thing"))["status"] == "delivered"


async def test_only_typing_of_a_reply_reaches_visitor(
    socket, connect_user, agent, supervisor, conversation
):
    agent_socket, supervisor_socket = await connect_user(agent), await connect_user(supervisor)

    for is_reply in [False, True, False, False]:
        await agent_socket.send_frame(build_activity(conversation, "typing", is_reply=is_reply))
        await supervisor_socket.receive_frame("conversation.activity")
    await socket.send_frame({"type": "ping"})
    await socket.receive_frame("pong")

    assert socket.received_frames[1:-1] == [
        {"type": "typing", "is_typing": True},
        {"type": "typing", "is_typing": False},
    ]


async def test_visitor_typing_reaches_agent(socket, connect_user, agent):
    agent_socket = await connect_user(agent)

    for is_typing, expected_state in [(True, "typing"), (False, "left")]:
        await socket.send_frame({"type": "typing", "is_typing": is_typing})

        activity = (await agent_socket.receive_frame("conversation.activity"))["data"]
        assert (activity["user_id"], activity["state"]) == (None, expected_state)


async def test_first_message_asks_an_earlier_socket_to_resync(visitor, connect_visitor):
    socket = await connect_visitor(visitor)

    await visitor.send_text()

    assert await socket.wait_for_close_code() == CloseCode.RESYNC


async def test_team_frame_closes_the_socket(socket, conversation):
    await socket.send_frame(build_activity(conversation, "viewing"))

    assert await socket.wait_for_close_code() == CloseCode.INVALID_FRAME
