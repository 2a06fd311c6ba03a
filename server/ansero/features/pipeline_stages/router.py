from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, NowDep, SessionDep, UserDep
from ansero.core.queries import get_record
from ansero.core.schemas import Page
from ansero.features.pipeline_stages import queries, service
from ansero.features.pipeline_stages.schemas import StageCreate, StageRead, StageUpdate
from ansero.models.deals import PipelineStage

router = APIRouter(prefix="/pipeline-stages", tags=["pipeline_stages"])


@router.get("")
async def list_stages(session: SessionDep, user: UserDep) -> Page[StageRead]:
    return Page[StageRead](items=await queries.list_stages(session, user.company_id))


@router.post("", response_model=StageRead, status_code=HTTPStatus.CREATED)
async def create_stage(body: StageCreate, session: SessionDep, admin: AdminDep) -> PipelineStage:
    return await service.create_stage(session, admin.company_id, body)


@router.get("/{stage_id}", response_model=StageRead)
async def get_stage(stage_id: UUID, session: SessionDep, user: UserDep) -> PipelineStage:
    return await get_record(session, PipelineStage, user.company_id, stage_id)


@router.patch("/{stage_id}", response_model=StageRead)
async def update_stage(
    stage_id: UUID, body: StageUpdate, session: SessionDep, admin: AdminDep, now: NowDep
) -> PipelineStage:
    return await service.update_stage(session, admin.company_id, stage_id, body, now)


@router.delete("/{stage_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_stage(
    stage_id: UUID,
    session: SessionDep,
    admin: AdminDep,
    now: NowDep,
    destination_id: UUID | None = None,
) -> None:
    await service.delete_stage(session, admin, stage_id, destination_id, now)
