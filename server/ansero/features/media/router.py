import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse

from ansero.api.dependencies import ContextDep, NowDep, SessionDep, UserDep
from ansero.core.errors import InvalidRequestError, NotFoundError
from ansero.features.media import service
from ansero.features.media.access import get_visible_media
from ansero.features.media.files import MediaFile, get_media_file
from ansero.features.media.inbound import retry_download
from ansero.features.media.schemas import SignedUrlQuery, UploadQuery, UploadRead
from ansero.features.media.signed_urls import get_signed_media
from ansero.integrations.media.storage import THUMBNAIL
from ansero.models.media import Media

CHUNK_SIZE_BYTES = 256 * 1024
FORM_OVERHEAD_BYTES = 16 * 1024

FILE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}
FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}

router = APIRouter(prefix="/media", tags=["media"])


# The route parses the form itself: FastAPI would read a declared one before authenticating.
@router.post(
    "",
    response_model=UploadRead,
    status_code=HTTPStatus.CREATED,
    max_body_size=service.MAX_UPLOAD_SIZE_BYTES + FORM_OVERHEAD_BYTES,
    openapi_extra={"requestBody": {"content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}},
)
async def upload_media(
    request: Request,
    query: Annotated[UploadQuery, Query()],
    session: SessionDep,
    user: UserDep,
    context: ContextDep,
) -> Media:
    # Returns the authentication query's connection to the pool for the length of the upload.
    await session.close()
    async with request.form(max_files=1, max_fields=10) as form:
        file = form.get("file")
        if file is None or isinstance(file, str):
            raise InvalidRequestError("body must be a multipart form with a file named file")
        return await service.store_media(
            context,
            user.company_id,
            _read_chunks(file.read),
            media_type=query.type,
            file_name=query.file_name or file.filename,
            uploader_id=user.id,
        )


@router.get("/{media_id}", response_class=FileResponse)
async def download_media(
    media_id: UUID, session: SessionDep, user: UserDep, context: ContextDep
) -> FileResponse:
    media = await get_visible_media(session, user, media_id)
    return await _build_file_response(get_media_file(context.settings, media))


@router.get("/{media_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    media_id: UUID, session: SessionDep, user: UserDep, context: ContextDep
) -> FileResponse:
    media = await get_visible_media(session, user, media_id)
    return await _build_file_response(get_media_file(context.settings, media, THUMBNAIL))


@router.get("/{media_id}/signed", response_class=FileResponse)
async def download_signed_media(
    media_id: UUID,
    query: Annotated[SignedUrlQuery, Query()],
    session: SessionDep,
    context: ContextDep,
) -> FileResponse:
    media = await get_signed_media(session, context.settings, media_id, query, context.clock())
    return await _build_file_response(get_media_file(context.settings, media, query.variant))


@router.post("/{media_id}/retry", status_code=HTTPStatus.NO_CONTENT)
async def retry_media_download(
    media_id: UUID, session: SessionDep, user: UserDep, now: NowDep
) -> None:
    media = await get_visible_media(session, user, media_id)
    await retry_download(session, media.id, now)


async def _read_chunks(read: Callable[[int], Awaitable[bytes]]) -> AsyncIterator[bytes]:
    while chunk := await read(CHUNK_SIZE_BYTES):
        yield chunk


async def _build_file_response(file: MediaFile) -> FileResponse:
    try:
        file_status = await asyncio.to_thread(file.path.stat)
    except FileNotFoundError as error:
        raise NotFoundError(f"media has no file for variant {file.path.name}") from error
    return FileResponse(
        file.path,
        headers=FILE_HEADERS,
        media_type=file.mime_type,
        filename=file.file_name,
        stat_result=file_status,
        content_disposition_type="attachment" if file.is_attachment else "inline",
    )
