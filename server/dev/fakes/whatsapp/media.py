"""The WhatsApp Cloud API's media calls. A media id is the id of a FakeFile."""

from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from dev.fakes.files import DEFAULT_MIME_TYPE
from dev.fakes.meta import require_access_token
from dev.fakes.state import FakeFile, FakeState


def create_whatsapp_media_router(state: FakeState) -> APIRouter:
    router = APIRouter(dependencies=[Depends(require_access_token)])

    @router.post("/{phone_number_id}/media")
    async def upload_media(file: UploadFile) -> dict[str, str]:
        upload = FakeFile(await file.read(), file.content_type or DEFAULT_MIME_TYPE, file.filename)
        return {"id": state.add_file(upload).id}

    @router.get("/{media_id:uuid}")
    async def get_media_location(media_id: UUID) -> dict[str, str]:
        return {"url": f"{state.base_url}/files/{media_id.hex}"}

    return router
