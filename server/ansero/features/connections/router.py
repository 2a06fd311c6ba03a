from http import HTTPStatus

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, ContextDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.connections import service
from ansero.features.connections.schemas import ConnectionCreate, ConnectionRead
from ansero.models.connections import Connection

router = APIRouter(prefix="/connections", tags=["connections"])


@router.get("")
async def list_connections(session: SessionDep, user: UserDep) -> Page[ConnectionRead]:
    """Agents read connections too: the composer depends on their capabilities and status."""
    return Page[ConnectionRead](items=await service.list_connections(session, user.company_id))


@router.post("", response_model=ConnectionRead, status_code=HTTPStatus.CREATED)
async def create_connection(
    body: ConnectionCreate, session: SessionDep, context: ContextDep, admin: AdminDep
) -> Connection:
    # Release the authentication's transaction before the network call.
    await session.close()
    return await service.create_connection(context, admin.company_id, body)
