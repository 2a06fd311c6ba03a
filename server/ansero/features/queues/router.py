from http import HTTPStatus

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.queues import service
from ansero.features.queues.schemas import QueueRead, QueueWrite
from ansero.models.companies import Queue

router = APIRouter(prefix="/queues", tags=["queues"])


@router.get("")
async def list_queues(session: SessionDep, user: UserDep) -> Page[QueueRead]:
    return Page[QueueRead](items=await service.list_queues(session, user.company_id))


@router.post("", response_model=QueueRead, status_code=HTTPStatus.CREATED)
async def create_queue(body: QueueWrite, session: SessionDep, admin: AdminDep) -> Queue:
    return await service.create_queue(session, admin.company_id, name=body.name)
