from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.companies.queries import lock_company
from ansero.features.companies.schemas import CompanyCreate, CompanyUpdate
from ansero.features.pipeline_stages.defaults import build_default_stages
from ansero.models.companies import Company
from ansero.realtime.change_log import Change, add_change


async def create_company(session: AsyncSession, request: CompanyCreate, now: datetime) -> Company:
    company = Company(**request.model_dump(), created_at=now)
    session.add(company)
    await session.flush()
    session.add_all(build_default_stages(company.id))
    _record_company_change(session, company)
    return company


async def update_company(
    session: AsyncSession, company_id: UUID, request: CompanyUpdate
) -> Company:
    company = await lock_company(session, company_id)
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(company, field_name, value)
    _record_company_change(session, company)
    return company


def _record_company_change(session: AsyncSession, company: Company) -> None:
    add_change(session, company.id, Change(EventType.COMPANY_UPDATED, company.id))
