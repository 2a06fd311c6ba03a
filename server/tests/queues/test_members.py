from tests.support.api import get_json, get_sync_cursor
from tests.support.factories import create_company, create_user


async def list_member_names(client, queue_id):
    users = (await get_json(client, "/users"))["items"]
    return [user["name"] for user in users if str(queue_id) in user["queue_ids"]]


async def set_members(client, queue, *members):
    body = {"name": queue.name, "member_ids": [str(member.id) for member in members]}
    return await client.patch(f"/queues/{queue.id}", json=body)


async def test_queue_is_created_with_members(admin_client, agent):
    body = {"name": "Sales", "member_ids": [str(agent.id)]}

    response = await admin_client.post("/queues", json=body)

    assert await list_member_names(admin_client, response.json()["id"]) == [agent.name]


async def test_members_are_replaced(admin_client, queue, agent, colleague, supervisor):
    await set_members(admin_client, queue, agent, supervisor)

    assert await list_member_names(admin_client, queue.id) == [agent.name, supervisor.name]


async def test_rename_keeps_members(admin_client, queue, agent):
    await admin_client.patch(f"/queues/{queue.id}", json={"name": "Front desk"})

    assert await list_member_names(admin_client, queue.id) == [agent.name]


async def test_removal_expires_sync_cursor(admin_client, agent_client, queue):
    cursor = await get_sync_cursor(agent_client)

    await set_members(admin_client, queue)

    assert (await agent_client.get("/sync", params={"cursor": cursor})).status_code == 410


async def test_user_of_another_company_is_not_found(admin_client, session, queue):
    user = await create_user(session, await create_company(session))

    assert (await set_members(admin_client, queue, user)).status_code == 404
