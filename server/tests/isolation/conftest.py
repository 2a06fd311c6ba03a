import pytest

from tests.support.factories import create_company


@pytest.fixture
async def own_factory(create_record_factory, company):
    return await create_record_factory(company)


@pytest.fixture
async def other_factory(create_record_factory, session):
    return await create_record_factory(await create_company(session, name="Harbor Bikes"))
