from datetime import datetime

import pytest

from tests.support.api import get_json
from tests.support.deals import create_deal, get_stage_ids


@pytest.fixture
async def stage_ids(admin_client):
    return await get_stage_ids(admin_client)


@pytest.fixture
async def deal_path(admin_client, conversation):
    """Of a deal in the stage New."""
    return f"/deals/{(await create_deal(admin_client, conversation.contact))['id']}"


async def list_positions(client):
    stages = (await get_json(client, "/pipeline-stages"))["items"]
    return [(stage["position"], stage["name"]) for stage in stages]


async def test_open_stage_is_added_before_won_and_lost(admin_client):
    await admin_client.post("/pipeline-stages", json={"name": "Quote"})

    assert await list_positions(admin_client) == [(0, "New"), (1, "Quote"), (2, "Won"), (3, "Lost")]


async def test_position_change_renumbers_other_stages(admin_client, stage_ids):
    await admin_client.patch(f"/pipeline-stages/{stage_ids['New']}", json={"position": 99})

    assert await list_positions(admin_client) == [(0, "Won"), (1, "Lost"), (2, "New")]


async def test_duplicate_name_is_field_error(admin_client):
    response = await admin_client.post("/pipeline-stages", json={"name": "won"})

    assert (response.status_code, response.json()["field"]) == (409, "name")


async def test_stage_cannot_be_won_and_lost(admin_client, stage_ids):
    path = f"/pipeline-stages/{stage_ids['Won']}"

    assert (await admin_client.patch(path, json={"is_lost": True})).status_code == 400


async def test_marking_stage_won_closes_its_deals(admin_client, stage_ids, deal_path, now):
    await admin_client.patch(f"/pipeline-stages/{stage_ids['New']}", json={"is_won": True})

    deal = await get_json(admin_client, deal_path)
    assert datetime.fromisoformat(deal["closed_at"]) == now


@pytest.mark.usefixtures("deal_path")
async def test_stage_with_deals_needs_destination(admin_client, stage_ids):
    response = await admin_client.delete(f"/pipeline-stages/{stage_ids['New']}")

    assert response.json()["code"] == "destination_required"


async def test_deletion_moves_deals_to_destination(admin_client, stage_ids, deal_path):
    params = {"destination_id": stage_ids["Lost"]}

    await admin_client.delete(f"/pipeline-stages/{stage_ids['New']}", params=params)

    assert (await get_json(admin_client, deal_path))["stage_id"] == stage_ids["Lost"]


async def test_history_keeps_name_of_deleted_stage(admin_client, stage_ids, deal_path):
    params = {"destination_id": stage_ids["Lost"]}

    await admin_client.delete(f"/pipeline-stages/{stage_ids['New']}", params=params)

    event = (await get_json(admin_client, deal_path))["history"][0]
    assert (event["from_stage"]["name"], event["to_stage"]["name"]) == ("New", "Lost")


async def test_last_stage_cannot_be_deleted(admin_client, stage_ids):
    for stage_id in stage_ids.values():
        response = await admin_client.delete(f"/pipeline-stages/{stage_id}")

    assert response.json()["code"] == "last_stage"
    assert await list_positions(admin_client) == [(0, "Lost")]
