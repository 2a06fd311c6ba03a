from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.stickers import service
from ansero.features.stickers.schemas import StickerCreate, StickerRead
from ansero.models.media import Sticker

router = APIRouter(prefix="/stickers", tags=["stickers"])


@router.get("")
async def list_stickers(session: SessionDep, user: UserDep) -> Page[StickerRead]:
    return Page[StickerRead](items=await service.list_stickers(session, user.company_id))


@router.post("", response_model=StickerRead, status_code=HTTPStatus.CREATED)
async def create_sticker(
    body: StickerCreate, session: SessionDep, user: UserDep, now: NowDep
) -> Sticker:
    return await service.create_sticker(session, user, body.media_id, now)


@router.delete("/{sticker_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_sticker(sticker_id: UUID, session: SessionDep, user: UserDep) -> None:
    await service.delete_sticker(session, user, sticker_id)
