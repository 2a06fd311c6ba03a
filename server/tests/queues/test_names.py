from tests.support.api import get_json


async def test_created_queue_is_listed_for_agents(admin_client, agent_client):
    await admin_client.post("/queues", json={"name": " After  sales "})

    queues = (await get_json(agent_client, "/queues"))["items"]

    assert [queue["name"] for queue in queues] == ["After sales", "Reception"]


async def test_duplicate_name_is_field_error(admin_client, queue):
    response = await admin_client.post("/queues", json={"name": queue.name.upper()})

    assert (response.status_code, response.json()["field"]) == (409, "name")


async def test_blank_name_is_field_error(admin_client):
    response = await admin_client.post("/queues", json={"name": "  "})

    assert (response.status_code, response.json()["field"]) == (422, "name")


async def test_queue_can_be_renamed(admin_client, queue):
    response = await admin_client.patch(f"/queues/{queue.id}", json={"name": "Front desk"})

    assert response.json()["name"] == "Front desk"


async def test_rename_to_existing_name_is_refused(admin_client, queue, other_queue):
    response = await admin_client.patch(f"/queues/{queue.id}", json={"name": other_queue.name})

    assert response.json()["code"] == "duplicate_name"


async def test_name_of_deleted_queue_can_be_reused(admin_client, queue):
    await admin_client.delete(f"/queues/{queue.id}")

    assert (await admin_client.post("/queues", json={"name": queue.name})).status_code == 201
