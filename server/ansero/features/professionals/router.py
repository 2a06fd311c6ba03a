from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.professionals import service
from ansero.features.professionals.schemas import ProfessionalRead, ProfessionalWrite
from ansero.models.appointments import Professional

router = APIRouter(prefix="/professionals", tags=["professionals"])


@router.get("")
async def list_professionals(session: SessionDep, user: UserDep) -> Page[ProfessionalRead]:
    return Page[ProfessionalRead](items=await service.list_professionals(session, user.company_id))


@router.post("", response_model=ProfessionalRead, status_code=HTTPStatus.CREATED)
async def create_professional(
    body: ProfessionalWrite, session: SessionDep, admin: AdminDep
) -> Professional:
    return service.create_professional(session, admin.company_id, name=body.name)


@router.patch("/{professional_id}", response_model=ProfessionalRead)
async def rename_professional(
    professional_id: UUID, body: ProfessionalWrite, session: SessionDep, admin: AdminDep
) -> Professional:
    return await service.rename_professional(
        session, admin.company_id, professional_id, name=body.name
    )


@router.delete("/{professional_id}", status_code=HTTPStatus.NO_CONTENT)
async def archive_professional(
    professional_id: UUID, session: SessionDep, admin: AdminDep, now: NowDep
) -> None:
    await service.archive_professional(session, admin.company_id, professional_id, now)
