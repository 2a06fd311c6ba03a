from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import ContextDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.templates import queries, sync
from ansero.features.templates.schemas import TemplateRead

router = APIRouter(tags=["templates"])


@router.get("/templates")
async def list_templates(session: SessionDep, user: UserDep) -> Page[TemplateRead]:
    return Page[TemplateRead](items=await queries.list_templates(session, user.company_id))


@router.post("/connections/{connection_id}/templates/sync", status_code=HTTPStatus.NO_CONTENT)
async def refresh_templates(
    connection_id: UUID, session: SessionDep, context: ContextDep, user: UserDep
) -> None:
    # Returns the authentication query's connection to the pool while Meta is called.
    await session.commit()
    await sync.refresh_templates(context, user.company_id, connection_id)
