from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from ansero.api.dependencies import ContextDep, SessionDep, UserDep
from ansero.api.sockets import serve_socket
from ansero.realtime import sync
from ansero.realtime.frames import CloseCode
from ansero.realtime.schemas import SyncPage
from ansero.realtime.user_subscriber import UserSubscriber, authenticate_socket

router = APIRouter(tags=["realtime"])


@router.get("/sync")
async def get_changes(
    session: SessionDep,
    user: UserDep,
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    position: Annotated[
        str | None, Query(max_length=200, description="That of the latest socket event applied.")
    ] = None,
) -> SyncPage:
    return await sync.get_changes(session, user, cursor, position)


@router.websocket("/ws")
async def serve_user_socket(websocket: WebSocket, context: ContextDep) -> None:
    async def create_subscriber(token: str) -> UserSubscriber | CloseCode:
        user = await authenticate_socket(context, token)
        return user if isinstance(user, CloseCode) else UserSubscriber(context, user, token)

    await serve_socket(websocket, create_subscriber)
