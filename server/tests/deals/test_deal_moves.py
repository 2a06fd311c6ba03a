import asyncio
from datetime import datetime

import pytest

from tests.support.api import get_json, get_sync_cursor, list_changes


def list_moves(deal):
    return [
        (event["from_stage"] and event["from_stage"]["name"], event["to_stage"]["name"])
        for event in deal["history"]
    ]


async def test_creating_deal_logs_event(deal, agent):
    assert list_moves(deal) == [(None, "New")]
    assert deal["history"][0]["user_id"] == str(agent.id)


@pytest.mark.parametrize("stage_name", ["Won", "Lost"])
async def test_move_to_closing_stage_sets_closed_at(
    agent_client, deal_path, stage_ids, now, stage_name
):
    response = await agent_client.patch(deal_path, json={"stage_id": stage_ids[stage_name]})

    assert datetime.fromisoformat(response.json()["closed_at"]) == now


async def test_move_is_first_in_history(agent_client, deal_path, stage_ids):
    response = await agent_client.patch(deal_path, json={"stage_id": stage_ids["Won"]})

    assert list_moves(response.json()) == [("New", "Won"), (None, "New")]


async def test_leaving_won_stage_clears_closed_at(agent_client, deal_path, stage_ids):
    await agent_client.patch(deal_path, json={"stage_id": stage_ids["Won"]})

    response = await agent_client.patch(deal_path, json={"stage_id": stage_ids["New"]})

    assert response.json()["closed_at"] is None


async def test_same_move_sent_concurrently_logs_one_event(agent_client, deal_path, stage_ids):
    body = {"stage_id": stage_ids["Won"]}

    await asyncio.gather(*(agent_client.patch(deal_path, json=body) for _ in range(2)))

    assert list_moves(await get_json(agent_client, deal_path)) == [("New", "Won"), (None, "New")]


async def test_replayed_move_does_not_undo_colleagues_move(
    agent_client, colleague_client, deal_path, stage_ids
):
    request = {"json": {"stage_id": stage_ids["Won"]}, "headers": {"Idempotency-Key": "move-1"}}
    await agent_client.patch(deal_path, **request)
    await colleague_client.patch(deal_path, json={"stage_id": stage_ids["Lost"]})

    await agent_client.patch(deal_path, **request)

    deal = await get_json(agent_client, deal_path)
    assert list_moves(deal) == [("Won", "Lost"), ("New", "Won"), (None, "New")]


async def test_move_is_published_to_colleagues(
    agent_client, colleague_client, deal_path, stage_ids
):
    cursor = await get_sync_cursor(colleague_client)

    response = await agent_client.patch(deal_path, json={"stage_id": stage_ids["Won"]})

    changes = await list_changes(colleague_client, cursor)
    assert {"type": "deal.updated", "data": response.json()} in changes
