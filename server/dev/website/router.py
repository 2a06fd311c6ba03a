"""The demo clinic's website, which embeds the web chat widget."""

from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.templating import Jinja2Templates

from ansero.api.dependencies import ContextDep, SessionDep
from dev.demo.connections import WEBCHAT_EXTERNAL_ID
from dev.simulator.queries import find_connection_id

STATIC_DIRECTORY = Path(__file__).with_name("static")

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent)


@router.get("/website")
async def get_website(
    request: Request, context: ContextDep, session: SessionDep, connection_id: UUID | None = None
) -> Response:
    connection_id = connection_id or await find_connection_id(session, WEBCHAT_EXTERNAL_ID)
    if connection_id is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, "no demo web chat exists: set connection_id")
    values = {"public_url": context.settings.public_url, "connection_id": connection_id}
    return templates.TemplateResponse(request, "index.html", values)
