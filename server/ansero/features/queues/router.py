from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.queues import deletion, service
from ansero.features.queues.schemas import QueueRead, QueueWrite
from ansero.models.companies import Queue

router = APIRouter(prefix="/queues", tags=["queues"])


@router.get("")
async def list_queues(session: SessionDep, user: UserDep) -> Page[QueueRead]:
    return Page[QueueRead](items=await service.list_queues(session, user.company_id))


@router.post("", response_model=QueueRead, status_code=HTTPStatus.CREATED)
async def create_queue(body: QueueWrite, session: SessionDep, admin: AdminDep) -> Queue:
    return await service.create_queue(
        session, admin.company_id, name=body.name, member_ids=body.member_ids
    )


@router.patch("/{queue_id}", response_model=QueueRead)
async def update_queue(
    queue_id: UUID, body: QueueWrite, session: SessionDep, admin: AdminDep
) -> Queue:
    return await service.update_queue(session, admin.company_id, queue_id, body)


@router.delete("/{queue_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_queue(
    queue_id: UUID,
    session: SessionDep,
    admin: AdminDep,
    now: NowDep,
    destination_id: UUID | None = None,
) -> None:
    await deletion.delete_queue(session, admin.company_id, queue_id, destination_id, now)
