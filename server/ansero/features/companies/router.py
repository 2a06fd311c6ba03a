from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, NowDep, SessionDep, UserDep
from ansero.features.companies import regions, service
from ansero.features.companies.schemas import CompanyRead, CompanyUpdate, RegionOptionsRead
from ansero.models.companies import Company

router = APIRouter(prefix="/company", tags=["company"])


@router.get("", response_model=CompanyRead)
async def get_company(session: SessionDep, user: UserDep) -> Company:
    return await session.get_one(Company, user.company_id)


@router.patch("", response_model=CompanyRead)
async def update_company(body: CompanyUpdate, session: SessionDep, admin: AdminDep) -> Company:
    return await service.update_company(session, admin.company_id, body)


@router.get("/region-options")
async def list_region_options(admin: AdminDep, now: NowDep) -> RegionOptionsRead:
    return RegionOptionsRead(
        timezones=regions.list_timezones(now),
        currencies=regions.list_currencies(),
        countries=regions.list_countries(),
    )
