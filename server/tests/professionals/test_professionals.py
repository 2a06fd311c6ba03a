import pytest

from tests.support.api import get_json


@pytest.fixture
async def professional_path(admin_client):
    response = await admin_client.post("/professionals", json={"name": "Dr. Okafor"})
    return f"/professionals/{response.json()['id']}"


async def list_names(client):
    return [item["name"] for item in (await get_json(client, "/professionals"))["items"]]


@pytest.mark.usefixtures("professional_path")
async def test_professionals_are_listed_by_name(admin_client, agent_client):
    await admin_client.post("/professionals", json={"name": "Dr. Alves"})

    assert await list_names(agent_client) == ["Dr. Alves", "Dr. Okafor"]


async def test_professional_can_be_renamed(admin_client, professional_path):
    await admin_client.patch(professional_path, json={"name": "Dr. Nia Okafor"})

    assert await list_names(admin_client) == ["Dr. Nia Okafor"]


async def test_archived_professional_is_not_listed(admin_client, professional_path):
    await admin_client.delete(professional_path)

    assert await list_names(admin_client) == []
