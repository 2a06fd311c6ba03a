from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.quick_replies import service
from ansero.features.quick_replies.schemas import QuickReplyRead, QuickReplyWrite
from ansero.models.quick_replies import QuickReply

router = APIRouter(prefix="/quick-replies", tags=["quick_replies"])


@router.get("")
async def list_quick_replies(session: SessionDep, user: UserDep) -> Page[QuickReplyRead]:
    return Page[QuickReplyRead](items=await service.list_quick_replies(session, user.company_id))


@router.post("", response_model=QuickReplyRead, status_code=HTTPStatus.CREATED)
async def create_quick_reply(
    body: QuickReplyWrite, session: SessionDep, user: UserDep
) -> QuickReply:
    return await service.create_quick_reply(session, user.company_id, body)


@router.put("/{quick_reply_id}", response_model=QuickReplyRead)
async def update_quick_reply(
    quick_reply_id: UUID, body: QuickReplyWrite, session: SessionDep, user: UserDep
) -> QuickReply:
    return await service.update_quick_reply(session, user.company_id, quick_reply_id, body)


@router.delete("/{quick_reply_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_quick_reply(quick_reply_id: UUID, session: SessionDep, user: UserDep) -> None:
    await service.delete_quick_reply(session, user.company_id, quick_reply_id)
