import pytest
from sqlalchemy import select

from ansero.features.pipeline_stages.queries import list_stages
from ansero.models.deals import Deal, DealEvent
from tests.support.api import get_json
from tests.support.factories import save_record


@pytest.fixture
async def stage_ids(session, company):
    return {stage.name: stage.id for stage in await list_stages(session, company.id)}


@pytest.fixture
async def deal(session, stage_ids, conversation, agent, now):
    """A deal in the stage New."""
    deal = Deal(
        company_id=agent.company_id,
        contact_id=conversation.contact_id,
        stage_id=stage_ids["New"],
        title="Whitening",
        value=300,
        owner_id=agent.id,
        created_at=now,
        stage_entered_at=now,
    )
    return await save_record(session, deal)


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


async def test_marking_stage_won_closes_its_deals(admin_client, session, deal, now):
    await admin_client.patch(f"/pipeline-stages/{deal.stage_id}", json={"is_won": True})

    await session.refresh(deal)
    assert deal.closed_at == now


async def test_stage_with_deals_needs_destination(admin_client, deal):
    response = await admin_client.delete(f"/pipeline-stages/{deal.stage_id}")

    assert response.json()["code"] == "destination_required"


async def test_deletion_moves_deals_with_history(admin_client, session, stage_ids, deal, now):
    params = {"destination_id": str(stage_ids["Lost"])}

    await admin_client.delete(f"/pipeline-stages/{deal.stage_id}", params=params)

    await session.refresh(deal)
    event = await session.scalar(select(DealEvent).where(DealEvent.deal_id == deal.id))
    assert (deal.stage_id, deal.closed_at) == (stage_ids["Lost"], now)
    assert (event.from_stage_id, event.to_stage_id) == (stage_ids["New"], stage_ids["Lost"])


async def test_last_stage_cannot_be_deleted(admin_client, stage_ids):
    for stage_id in stage_ids.values():
        response = await admin_client.delete(f"/pipeline-stages/{stage_id}")

    assert response.json()["code"] == "last_stage"
    assert await list_positions(admin_client) == [(0, "Lost")]
