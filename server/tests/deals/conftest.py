import pytest

from tests.support.contacts import create_contact
from tests.support.deals import create_deal, get_stage_ids


@pytest.fixture
async def contact(session, company):
    return await create_contact(session, company)


@pytest.fixture
async def stage_ids(agent_client):
    return await get_stage_ids(agent_client)


@pytest.fixture
async def deal(agent_client, contact):
    return await create_deal(agent_client, contact)


@pytest.fixture
def deal_path(deal):
    return f"/deals/{deal['id']}"
