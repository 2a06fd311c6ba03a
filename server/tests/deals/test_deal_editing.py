import pytest

from tests.support.api import get_json
from tests.support.contacts import create_contact
from tests.support.deals import create_deal, get_stage_ids, post_deal
from tests.support.factories import create_company, create_user


async def test_creator_is_default_owner(deal, agent):
    assert deal["owner_id"] == str(agent.id)


async def test_repeated_id_returns_stored_deal(agent_client, contact, deal):
    assert await create_deal(agent_client, contact, id=deal["id"], title="Other") == deal


@pytest.mark.parametrize("value", ["1,234.50", "1.234,50", "1.234", "-1", "NaN", "1e12", ""])
async def test_invalid_value_is_refused(agent_client, contact, value):
    response = await post_deal(agent_client, contact, value=value)

    assert (response.status_code, response.json()["field"]) == (422, "value")


async def test_update_changes_only_given_fields(agent_client, deal, deal_path):
    response = await agent_client.patch(deal_path, json={"value": "1234.5"})

    assert response.json() == deal | {"value": "1234.50", "version": deal["version"] + 1}


async def test_disabled_user_cannot_become_owner(agent_client, session, company, deal_path):
    user = await create_user(session, company, active=False)

    response = await agent_client.patch(deal_path, json={"owner_id": str(user.id)})

    assert response.status_code == 404


async def test_deleted_deal_leaves_list(agent_client, deal_path):
    await agent_client.delete(deal_path)

    assert (await get_json(agent_client, "/deals"))["items"] == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_other_company_cannot_reach_deal(other_company_client, deal_path, method):
    response = await other_company_client.request(method, deal_path, json={})

    assert response.status_code == 404


async def test_other_companys_contact_is_refused(agent_client, session):
    contact = await create_contact(session, await create_company(session))

    assert (await post_deal(agent_client, contact)).status_code == 404


async def test_other_companys_stage_is_refused(agent_client, other_company_client, deal_path):
    stage_id = (await get_stage_ids(other_company_client))["Won"]

    response = await agent_client.patch(deal_path, json={"stage_id": stage_id})

    assert response.status_code == 404
