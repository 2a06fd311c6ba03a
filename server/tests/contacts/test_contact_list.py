import pytest

from tests.support.api import get_json
from tests.support.contacts import create_contact
from tests.support.factories import create_company


def list_names(page):
    return [contact["name"] for contact in page["items"]]


async def test_pages_are_sorted_ignoring_case_and_accents(agent_client, session, company):
    for name in ["Zoe", "bruno", "Ágata"]:
        await create_contact(session, company, name)

    first_page = await get_json(agent_client, "/contacts", limit=2)
    last_page = await get_json(agent_client, "/contacts", cursor=first_page["next_cursor"])

    assert list_names(first_page) + list_names(last_page) == ["Ágata", "bruno", "Zoe"]


@pytest.mark.parametrize(
    "query", [{"q": " JOAO "}, {"q": "(415) 555-01"}, {"phone": "(415) 555-0142"}]
)
async def test_search_matches_typed_input(agent_client, session, company, query):
    await create_contact(session, company, "João", phone="+14155550142")
    await create_contact(session, company, "Tom", phone="+16285550100")

    page = await get_json(agent_client, "/contacts", **query)

    assert list_names(page) == ["João"]


async def test_list_excludes_other_companies(agent_client, session):
    await create_contact(session, await create_company(session))

    page = await get_json(agent_client, "/contacts")

    assert page["items"] == []


async def test_count_includes_only_own_company(agent_client, session, company):
    await create_contact(session, company, "Zoe")
    await create_contact(session, company, "Tom")
    await create_contact(session, await create_company(session))

    assert await get_json(agent_client, "/contacts/count") == {"total_count": 2}
