from fastapi import APIRouter

from ansero.api.dependencies import SessionDep, UserDep
from ansero.features.companies.schemas import CompanyRead
from ansero.models.companies import Company

router = APIRouter(prefix="/company", tags=["company"])


@router.get("", response_model=CompanyRead)
async def get_company(session: SessionDep, user: UserDep) -> Company:
    return await session.get_one(Company, user.company_id)
