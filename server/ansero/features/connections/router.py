"""A route that calls a channel first closes the session, so that no transaction is open."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, ContextDep, NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.connections import accounts, pairing, service
from ansero.features.connections.schemas import (
    ConnectionCreate,
    ConnectionRead,
    ConnectionSetupRead,
    ConnectionUpdate,
    PairingCodeRead,
    PairingCodeRequest,
    QrCodeRead,
    ReconnectRequest,
)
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
    await session.close()
    return await accounts.create_connection(context, admin.company_id, body)


@router.get("/setup")
async def get_connection_setup(context: ContextDep, admin: AdminDep) -> ConnectionSetupRead:
    return service.get_setup(context.settings)


@router.patch("/{connection_id}", response_model=ConnectionRead)
async def update_connection(
    connection_id: UUID, body: ConnectionUpdate, session: SessionDep, admin: AdminDep
) -> Connection:
    return await service.update_connection(session, admin.company_id, connection_id, body)


@router.delete("/{connection_id}", status_code=HTTPStatus.NO_CONTENT)
async def archive_connection(
    connection_id: UUID, session: SessionDep, admin: AdminDep, now: NowDep
) -> None:
    await service.archive_connection(session, admin.company_id, connection_id, now)


@router.post("/{connection_id}/reconnect", response_model=ConnectionRead)
async def reconnect_account(
    connection_id: UUID,
    body: ReconnectRequest,
    session: SessionDep,
    context: ContextDep,
    admin: AdminDep,
) -> Connection:
    await session.close()
    return await accounts.reconnect_account(
        context, admin.company_id, connection_id, body.credentials
    )


@router.get("/{connection_id}/qr-code")
async def get_qr_code(
    connection_id: UUID, session: SessionDep, context: ContextDep, admin: AdminDep
) -> QrCodeRead:
    await session.close()
    image_url = await pairing.fetch_qr_code_url(context, admin.company_id, connection_id)
    return QrCodeRead(image_url=image_url)


@router.post("/{connection_id}/pairing-code")
async def request_pairing_code(
    connection_id: UUID,
    body: PairingCodeRequest,
    session: SessionDep,
    context: ContextDep,
    admin: AdminDep,
) -> PairingCodeRead:
    await session.close()
    code = await pairing.request_pairing_code(context, admin.company_id, connection_id, body.phone)
    return PairingCodeRead(code=code)
