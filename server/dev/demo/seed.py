"""The demo companies: an invented dental clinic, and a company with nothing in it."""

from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from tzlocal import get_localzone_name

from ansero.core.context import AppContext
from ansero.core.enums import Role
from ansero.features.companies.schemas import CompanyCreate
from ansero.features.companies.service import create_company
from ansero.models.companies import Company
from ansero.models.notifications import Notification
from ansero.realtime.change_log import write_changes
from dev.demo.appointments import seed_appointments
from dev.demo.connections import seed_connections
from dev.demo.contacts import seed_contacts
from dev.demo.conversations import seed_conversations
from dev.demo.deals import seed_deals
from dev.demo.history import seed_history
from dev.demo.photos import seed_photos
from dev.demo.quick_replies import seed_quick_replies
from dev.demo.records import Demo
from dev.demo.scheduled_messages import seed_scheduled_messages
from dev.demo.team import EMPTY_COMPANY_EMAIL, create_test_user, seed_team
from dev.demo.team_chat import seed_team_chat
from dev.demo.templates import seed_templates

COMPANY_NAME = "Lumen Dental"
COMPANY_AGE = timedelta(days=400)

# In order: each function can use the records of those before it.
SEED_FUNCTIONS: list[Callable[[AsyncSession, Demo], Awaitable[None]]] = [
    seed_team,
    seed_connections,
    seed_conversations,
    seed_history,
    seed_templates,
    seed_scheduled_messages,
    seed_quick_replies,
    seed_contacts,
    seed_deals,
    seed_photos,
    seed_appointments,
    seed_team_chat,
]


async def seed_empty_database(context: AppContext) -> None:
    async with AsyncSession(context.engine) as session:
        has_company = await session.scalar(select(exists(Company)))
    if not has_company:
        await seed_demo(context)


async def seed_demo(context: AppContext) -> Demo:
    """Unlike open_transaction, this starts no after-commit work, so nothing reaches a channel."""
    now = context.clock()
    async with AsyncSession(context.engine, expire_on_commit=False) as session, session.begin():
        company = await create_test_company(session, COMPANY_NAME, now - COMPANY_AGE)
        demo = Demo(context, now, company)
        for seed_feature in SEED_FUNCTIONS:
            await seed_feature(session, demo)
        empty_company = await create_test_company(session, "Harbor Bikes", now)
        await create_test_user(
            session, empty_company, "Olivia Hart", EMPTY_COMPANY_EMAIL, Role.ADMIN
        )
        await session.execute(delete(Notification).where(Notification.company_id == company.id))
        await write_changes(session)
    return demo


async def create_test_company(session: AsyncSession, name: str, created_at: datetime) -> Company:
    """The company is in this machine's time zone."""
    timezone = get_localzone_name() or "UTC"
    request = CompanyCreate(name=name, timezone=timezone, currency="USD", country_code="US")
    return await create_company(session, request, created_at)
