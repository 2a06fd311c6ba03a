from dataclasses import replace

import pytest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.context import open_context
from ansero.core.settings import Settings
from ansero.features.outbox.dispatch import IS_IN_OUTBOX
from ansero.models.companies import Company
from ansero.models.messages import Message
from dev.databases import open_scratch_database
from dev.demo.seed import seed_empty_database
from tests.support.clock import FakeClock


@pytest.fixture(scope="module")
async def demo_context(tmp_path_factory):
    async with open_scratch_database("ansero_test") as database_url:
        settings = Settings(
            database_url=database_url,
            secret_key="x" * 32,
            public_url="https://ansero.test",
            media_directory=tmp_path_factory.mktemp("media"),
        )
        async with open_context(settings) as real_time_context:
            context = replace(real_time_context, clock=FakeClock())
            await seed_empty_database(context)
            yield context


@pytest.fixture
async def demo_session(demo_context):
    async with AsyncSession(demo_context.engine) as session:
        yield session


async def test_database_with_a_company_is_not_seeded_again(demo_context, demo_session):
    await seed_empty_database(demo_context)

    names = await demo_session.scalars(select(Company.name).order_by(Company.name))
    assert names.all() == ["Harbor Bikes", "Lumen Dental"]


async def test_demo_leaves_the_outbox_empty(demo_session):
    assert await demo_session.scalar(select(func.count()).where(IS_IN_OUTBOX)) == 0


async def test_demo_has_no_message_from_the_future(demo_context, demo_session):
    assert await demo_session.scalar(select(func.max(Message.created_at))) <= demo_context.clock()
