from sqlalchemy import func, select, text, update

from ansero.models.deals import Deal, DealSubtotal
from tests.support.api import get_json
from tests.support.deals import create_deal


async def get_totals(client, **params):
    """The deal count and total value, by stage id."""
    totals = (await get_json(client, "/deals/totals", **params))["items"]
    return {total["stage_id"]: (total["deal_count"], total["total_value"]) for total in totals}


def build_value_update(deal, value):
    return update(Deal).where(Deal.id == deal["id"]).values(value=value)


async def test_changed_value_replaces_previous_value(agent_client, contact, stage_ids):
    deal = await create_deal(agent_client, contact, value="100")

    await agent_client.patch(f"/deals/{deal['id']}", json={"value": "0.05"})

    assert await get_totals(agent_client) == {stage_ids["New"]: (1, "0.05")}


async def test_moved_deal_counts_in_its_new_stage_only(agent_client, contact, stage_ids):
    deal = await create_deal(agent_client, contact, value="100")

    await agent_client.patch(f"/deals/{deal['id']}", json={"stage_id": stage_ids["Won"]})

    assert await get_totals(agent_client) == {stage_ids["Won"]: (1, "100.00")}


async def test_reassigned_deal_counts_for_its_new_owner_only(
    agent_client, contact, stage_ids, agent, colleague
):
    deal = await create_deal(agent_client, contact, value="100")

    await agent_client.patch(f"/deals/{deal['id']}", json={"owner_id": str(colleague.id)})

    assert await get_totals(agent_client, owner_id=agent.id) == {}
    totals = await get_totals(agent_client, owner_id=colleague.id)
    assert totals == {stage_ids["New"]: (1, "100.00")}


async def test_deals_of_deleted_contact_are_subtracted(agent_client, admin_client, contact):
    await create_deal(agent_client, contact)
    await create_deal(agent_client, contact)

    await admin_client.delete(f"/contacts/{contact.id}")

    assert await get_totals(agent_client) == {}


async def test_total_can_exceed_maximum_deal_value(agent_client, contact, stage_ids):
    for _ in range(2):
        await create_deal(agent_client, contact, value="999999999999.99")

    assert await get_totals(agent_client) == {stage_ids["New"]: (2, "1999999999999.98")}


async def test_concurrent_changes_add_up_without_waiting(agent_client, contact, stage_ids, engine):
    first_deal, second_deal = [await create_deal(agent_client, contact) for _ in range(2)]

    async with engine.begin() as first_connection, engine.begin() as second_connection:
        await first_connection.execute(build_value_update(first_deal, 1))
        await second_connection.execute(text("SET LOCAL lock_timeout = '10s'"))
        await second_connection.execute(build_value_update(second_deal, 2))

    assert await get_totals(agent_client) == {stage_ids["New"]: (2, "3.00")}


async def test_subtotals_of_one_stage_and_owner_are_merged(agent_client, contact, session, company):
    for _ in range(3):
        await create_deal(agent_client, contact)

    statement = select(func.count()).where(DealSubtotal.company_id == company.id)
    assert await session.scalar(statement) == 1
