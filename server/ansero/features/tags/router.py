from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.tags import service
from ansero.features.tags.schemas import TagRead, TagUpdate, TagWrite
from ansero.models.companies import Tag

router = APIRouter(prefix="/tags", tags=["tags"])


@router.get("")
async def list_tags(session: SessionDep, user: UserDep) -> Page[TagRead]:
    return Page[TagRead](items=await service.list_tags(session, user.company_id))


@router.post("", response_model=TagRead, status_code=HTTPStatus.CREATED)
async def create_tag(body: TagWrite, session: SessionDep, admin: AdminDep) -> Tag:
    return await service.create_tag(session, admin.company_id, body)


@router.patch("/{tag_id}", response_model=TagRead)
async def update_tag(tag_id: UUID, body: TagUpdate, session: SessionDep, admin: AdminDep) -> Tag:
    return await service.update_tag(session, admin.company_id, tag_id, body)


@router.delete("/{tag_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_tag(tag_id: UUID, session: SessionDep, admin: AdminDep) -> None:
    await service.delete_tag(session, admin.company_id, tag_id)
