from ansero.realtime.frames import CloseCode
from tests.support.accounts import sign_in
from tests.support.api import get_conversation


async def set_active(client, user, active):
    (await client.patch(f"/users/{user.id}", json={"active": active})).raise_for_status()


async def test_next_request_is_refused(admin_client, agent_client, agent):
    await set_active(admin_client, agent, False)

    response = await agent_client.get("/conversations")

    assert (response.status_code, response.json()["code"]) == (403, "user_disabled")


async def test_socket_closes(admin_client, connect_user, agent):
    socket = await connect_user(agent)

    await set_active(admin_client, agent, False)

    assert await socket.wait_for_close_code() == CloseCode.USER_DISABLED


async def test_open_conversation_returns_to_waiting(admin_client, agent, conversation):
    await set_active(admin_client, agent, False)

    result = await get_conversation(admin_client, conversation)
    assert (result["status"], result["assignee_id"]) == ("waiting", None)


async def test_resolved_conversation_stays_resolved(admin_client, agent, conversation):
    await admin_client.post(f"/conversations/{conversation.id}/resolve", json={})

    await set_active(admin_client, agent, False)

    assert (await get_conversation(admin_client, conversation))["status"] == "resolved"


async def test_enabling_does_not_restore_sessions(admin_client, agent_client, agent):
    await set_active(admin_client, agent, False)
    await set_active(admin_client, agent, True)

    assert (await agent_client.get("/company")).status_code == 401


async def test_enabled_user_can_sign_in(admin_client, client, user):
    await set_active(admin_client, user, False)
    await set_active(admin_client, user, True)

    assert (await sign_in(client, user.email)).status_code == 200
