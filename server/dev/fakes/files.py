"""The channels' file hosts."""

from http import HTTPStatus

from fastapi import APIRouter, HTTPException, Response, UploadFile

from dev.fakes.state import FakeFile, FakeState

DEFAULT_MIME_TYPE = "application/octet-stream"


def create_files_router(state: FakeState) -> APIRouter:
    router = APIRouter(prefix="/files")

    @router.post("")
    async def upload_file(file: UploadFile) -> dict[str, str]:
        mime_type = file.content_type or DEFAULT_MIME_TYPE
        return {"id": state.add_file(FakeFile(await file.read(), mime_type, file.filename)).id}

    @router.get("/{file_id}")
    @router.get("/{file_id}/{file_name}")
    async def download_file(file_id: str) -> Response:
        file = state.files.get(file_id)
        if file is None:
            raise HTTPException(HTTPStatus.NOT_FOUND, f"file {file_id} does not exist")
        headers = {"Content-Security-Policy": "sandbox"}
        return Response(file.content, media_type=file.mime_type, headers=headers)

    return router
