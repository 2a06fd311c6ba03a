import pytest

from tests.support.api import get_json
from tests.support.contacts import create_contact
from tests.support.deals import create_deal
from tests.support.statements import record_statements


async def test_column_pages_return_each_deal_once(agent_client, contact, stage_ids):
    deals = [await create_deal(agent_client, contact) for _ in range(3)]
    await create_deal(agent_client, contact, stage_id=stage_ids["Won"])
    query = {"stage_id": stage_ids["New"], "limit": 2}

    first_page = await get_json(agent_client, "/deals", **query)
    last_page = await get_json(agent_client, "/deals", **query, cursor=first_page["next_cursor"])

    listed_ids = [deal["id"] for deal in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted((deal["id"] for deal in deals), reverse=True)
    assert last_page["next_cursor"] is None


async def test_totals_are_exact_decimals(agent_client, contact, stage_ids):
    await create_deal(agent_client, contact, value="0.10")
    await create_deal(agent_client, contact, value="0.20")

    totals = (await get_json(agent_client, "/deals/totals"))["items"]

    assert totals == [{"stage_id": stage_ids["New"], "deal_count": 2, "total_value": "0.30"}]


@pytest.mark.parametrize(("path", "field"), [("/deals", "value"), ("/deals/totals", "total_value")])
async def test_owner_filter_excludes_other_deals(agent_client, contact, colleague, path, field):
    await create_deal(agent_client, contact)
    await create_deal(agent_client, contact, value="550", owner_id=str(colleague.id))

    page = await get_json(agent_client, path, owner_id=colleague.id)

    assert [item[field] for item in page["items"]] == ["550.00"]


async def test_statement_count_is_independent_of_page_size(agent_client, session, company, engine):
    for _ in range(3):
        await create_deal(agent_client, await create_contact(session, company))

    with record_statements(engine) as short_page_statements:
        await get_json(agent_client, "/deals", limit=1)
    with record_statements(engine) as long_page_statements:
        await get_json(agent_client, "/deals")

    assert len(long_page_statements) == len(short_page_statements)
