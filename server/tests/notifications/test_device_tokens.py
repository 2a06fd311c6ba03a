from uuid import uuid4

import pytest


async def test_repeated_registration_gets_one_push(whatsapp, phone, register_phone, agent):
    await register_phone(agent, phone.token, client=phone.client)

    await whatsapp.post_text("Hello")

    assert phone.bodies == ["Hello"]


async def test_each_phone_of_a_user_gets_the_push(whatsapp, phone, register_phone, agent):
    second_phone = await register_phone(agent)

    await whatsapp.post_text("Hello")

    assert phone.bodies == second_phone.bodies == ["Hello"]


async def test_new_token_replaces_the_token_of_its_session(whatsapp, phone, register_phone, agent):
    renewed_phone = await register_phone(agent, client=phone.client)

    await whatsapp.post_text("Hello")

    assert (phone.bodies, renewed_phone.bodies) == ([], ["Hello"])


async def test_shared_phone_gets_only_the_latest_users_pushes(
    whatsapp, conversation, phone, register_phone, colleague
):
    await register_phone(colleague, phone.token)

    await whatsapp.post_text("For Bea", phone=conversation.contact.phone)
    await phone.client.post("/auth/logout")
    await whatsapp.post_text("For the queue")

    assert phone.bodies == ["For the queue"]


@pytest.mark.parametrize("route", ["POST /auth/logout", "DELETE /me/device-token"])
async def test_route_stops_pushes(whatsapp, conversation, phone, route):
    await phone.client.request(*route.split())

    await whatsapp.post_text("Hello", phone=conversation.contact.phone)

    assert phone.pushes == []


async def test_expired_session_gets_no_push(whatsapp, phone, clock):
    clock.advance_time(days=30, seconds=1)

    await whatsapp.post_text("Hello")

    assert phone.pushes == []


async def test_disabling_a_user_deletes_their_tokens(
    admin_client, agent, phone, waiting_conversation
):
    for active in (False, True):
        await admin_client.patch(f"/users/{agent.id}", json={"active": active})

    path = f"/conversations/{waiting_conversation.id}/assign"
    (await admin_client.post(path, json={"assignee_id": str(agent.id)})).raise_for_status()

    assert phone.pushes == []


async def test_token_that_the_platform_refuses_is_dropped(
    whatsapp, phone, register_phone, agent, network
):
    await register_phone(agent, f"unregistered-{uuid4()}")
    await whatsapp.post_text("First")

    await whatsapp.post_text("Second")

    entries = network.get_json_bodies("/api/push")[-1]["notifications"]
    assert [entry["tokens"] for entry in entries] == [[phone.token]]


@pytest.mark.parametrize("token", ["", "two words", "x" * 1025], ids=["empty", "space", "long"])
async def test_malformed_token_is_refused(agent_client, token):
    response = await agent_client.put("/me/device-token", json={"token": token, "platform": "ios"})

    assert (response.is_client_error, response.json()["field"]) == (True, "token")
