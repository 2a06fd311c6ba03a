from sqlalchemy import text

from ansero.realtime.frames import CloseCode


async def test_inbound_message_arrives_on_socket(connect_user, agent, whatsapp):
    socket = await connect_user(agent)

    await whatsapp.post_text("Hello")

    assert (await socket.receive_frame("message.new"))["data"]["body"] == "Hello"


async def test_socket_carries_nothing_of_another_queue(
    connect_user, agent, whatsapp, conversation, hidden_conversation
):
    socket = await connect_user(agent)

    await whatsapp.post_text("Hidden", phone=hidden_conversation.contact.phone)
    await whatsapp.post_text("Visible", phone=conversation.contact.phone)

    await socket.receive_frame("message.new")
    assert str(hidden_conversation.id) not in str(socket.received_frames)


async def test_invalid_token_closes_socket(open_socket):
    socket = await open_socket("invalid")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_signing_out_closes_socket(open_socket, create_token, client, agent):
    token = await create_token(agent)
    socket = await open_socket(token)
    await socket.receive_frame("ready")

    await client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_ping_is_answered(connect_user, agent):
    socket = await connect_user(agent)

    await socket.send_frame({"type": "ping"})

    assert await socket.receive_frame("pong") == {"type": "pong"}


async def test_invalid_frame_closes_socket(connect_user, agent):
    socket = await connect_user(agent)

    await socket.send_frame({"type": "unknown"})

    assert await socket.wait_for_close_code() == CloseCode.INVALID_FRAME


async def test_colleague_sees_who_is_typing(connect_user, agent, colleague, conversation):
    agent_socket = await connect_user(agent)
    colleague_socket = await connect_user(colleague)
    activity = {"conversation_id": str(conversation.id), "state": "typing", "is_reply": True}

    await agent_socket.send_frame({"type": "activity", **activity})

    frame = await colleague_socket.receive_frame("conversation.activity")
    assert frame["data"] == {**activity, "user_id": str(agent.id)}


async def test_losing_listener_closes_sockets(connect_user, agent, session):
    socket = await connect_user(agent)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'ansero-listener'"
        )
    )

    assert await socket.wait_for_close_code() == CloseCode.RESYNC
