import asyncio

import pytest

from ansero.core.enums import Role
from ansero.realtime.frames import CloseCode
from tests.support.api import get_sync_cursor
from tests.support.factories import create_company, create_user


async def test_role_change_applies_to_existing_session(admin_client, agent_client, agent):
    await admin_client.patch(f"/users/{agent.id}", json={"role": "admin"})

    assert (await agent_client.post("/queues", json={"name": "Sales"})).status_code == 201


async def test_queue_change_applies_to_existing_session(
    admin_client, agent_client, agent, waiting_conversation
):
    await admin_client.patch(f"/users/{agent.id}", json={"queue_ids": []})

    response = await agent_client.get(f"/conversations/{waiting_conversation.id}")
    assert response.status_code == 404


@pytest.mark.parametrize("change", [{"role": "supervisor"}, {"queue_ids": []}])
async def test_access_change_expires_sync_cursor(admin_client, agent_client, agent, change):
    cursor = await get_sync_cursor(agent_client)

    await admin_client.patch(f"/users/{agent.id}", json=change)

    response = await agent_client.get("/sync", params={"cursor": cursor})
    assert response.json()["code"] == "cursor_expired"


async def test_unchanged_access_keeps_sync_cursor(admin_client, agent_client, agent, queue):
    cursor = await get_sync_cursor(agent_client)
    change = {"name": "Bea Silva", "role": "agent", "queue_ids": [str(queue.id)]}

    await admin_client.patch(f"/users/{agent.id}", json=change)

    response = await agent_client.get("/sync", params={"cursor": cursor})
    assert [item["data"]["name"] for item in response.json()["items"]] == ["Bea Silva"]


async def test_role_change_makes_socket_resync(admin_client, connect_user, agent):
    socket = await connect_user(agent)

    await admin_client.patch(f"/users/{agent.id}", json={"role": "supervisor"})

    assert await socket.wait_for_close_code() == CloseCode.RESYNC


async def test_duplicate_email_is_field_error(admin_client, agent, colleague):
    response = await admin_client.patch(f"/users/{agent.id}", json={"email": colleague.email})

    assert (response.status_code, response.json()["field"]) == (409, "email")


async def test_user_of_another_company_is_not_found(admin_client, session):
    user = await create_user(session, await create_company(session))

    assert (await admin_client.patch(f"/users/{user.id}", json={"name": "X"})).status_code == 404


@pytest.mark.parametrize("change", [{"role": "supervisor"}, {"active": False}])
async def test_last_active_admin_is_kept(admin_client, session, company, admin, change):
    await create_user(session, company, role=Role.ADMIN, active=False)

    response = await admin_client.patch(f"/users/{admin.id}", json=change)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_concurrent_demotions_keep_one_admin(create_client, session, company):
    admins = [await create_user(session, company, role=Role.ADMIN) for _ in range(4)]
    requests = [
        (await create_client(admin)).patch(f"/users/{admin.id}", json={"role": "agent"})
        for admin in admins
    ]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


async def test_profile_update_changes_only_name(agent_client):
    response = await agent_client.patch("/me", json={"name": " Bea  Silva ", "role": "admin"})

    assert (response.json()["name"], response.json()["role"]) == ("Bea Silva", "agent")
