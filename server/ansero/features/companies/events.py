from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.companies.schemas import CompanyRead
from ansero.models.companies import Company
from ansero.realtime.event_source import Entity, EventSource


async def load_companies(session: AsyncSession, company_ids: Collection[UUID]) -> list[Entity]:
    companies = await session.scalars(select(Company).where(Company.id.in_(company_ids)))
    return [Entity(company.id, company) for company in companies]


EVENT_SOURCES = [EventSource([EventType.COMPANY_UPDATED], CompanyRead, load_companies)]
