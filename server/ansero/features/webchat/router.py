from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request, Response, WebSocket

from ansero.api.dependencies import ClientAddressDep, ContextDep, TokenDep
from ansero.api.sockets import serve_socket
from ansero.channels.webchat.assets import LOADER_PATH, load_widget_files
from ansero.channels.webchat.capabilities import MAX_FILE_SIZE_BYTES
from ansero.core.errors import DomainError, NotFoundError, RateLimitedError
from ansero.core.schemas import Page, PageQuery
from ansero.features.messages.schemas import ReactionUpdate
from ansero.features.webchat import history, schemas, service, visitors
from ansero.features.webchat.schemas import MessageId, VisitorMessage
from ansero.features.webchat.subscriber import VisitorSubscriber, create_visitor_subscriber
from ansero.models.connections import Connection
from ansero.realtime.frames import CloseCode

CHAT_PATH = "/connections/{connection_id}"
ASSET_HEADERS = {
    # Modules need it, and a shared cache can store the response to a request without an Origin.
    "Access-Control-Allow-Origin": "*",
    "Vary": "Accept-Encoding",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/webchat", tags=["webchat"])

OriginHeader = Annotated[str | None, Header()]


async def get_connection(
    connection_id: UUID, context: ContextDep, origin: OriginHeader = None
) -> Connection:
    return await visitors.get_allowed_connection(context, connection_id, origin)


ConnectionDep = Annotated[Connection, Depends(get_connection)]


async def get_visitor(
    context: ContextDep, connection: ConnectionDep, token: TokenDep, address: ClientAddressDep
) -> visitors.Visitor:
    return await visitors.authenticate_visitor(context, connection, token, address)


VisitorDep = Annotated[visitors.Visitor, Depends(get_visitor)]


@router.get(CHAT_PATH)
async def get_widget_config(context: ContextDep, connection: ConnectionDep) -> schemas.WidgetConfig:
    return await visitors.get_widget_config(context, connection)


@router.post(CHAT_PATH + "/visitors", status_code=HTTPStatus.CREATED)
async def create_visitor_token(
    context: ContextDep, connection: ConnectionDep, address: ClientAddressDep
) -> schemas.VisitorToken:
    return await visitors.create_visitor_token(context, connection, address)


@router.get(CHAT_PATH + "/messages")
async def list_messages(
    query: Annotated[PageQuery, Query()], context: ContextDep, visitor: VisitorDep
) -> Page[VisitorMessage]:
    return await history.get_history_page(context, visitor, query)


@router.post(CHAT_PATH + "/messages", status_code=HTTPStatus.CREATED)
async def send_text(
    body: schemas.VisitorTextCreate, context: ContextDep, visitor: VisitorDep
) -> VisitorMessage:
    return await service.send_text(context, visitor, body)


@router.post(
    CHAT_PATH + "/files", status_code=HTTPStatus.CREATED, max_body_size=MAX_FILE_SIZE_BYTES
)
async def send_file(
    request: Request,
    query: Annotated[schemas.VisitorFileQuery, Query()],
    context: ContextDep,
    visitor: VisitorDep,
) -> VisitorMessage:
    """The request body is the file's content."""
    return await service.send_file(context, visitor, query, request.stream())


@router.patch(CHAT_PATH + "/messages/{message_id}")
async def edit_message(
    message_id: MessageId,
    body: schemas.VisitorMessageEdit,
    context: ContextDep,
    visitor: VisitorDep,
) -> VisitorMessage:
    return await service.edit_message(context, visitor, message_id, body.body)


@router.put(CHAT_PATH + "/messages/{message_id}/reaction")
async def react_to_message(
    message_id: MessageId, body: ReactionUpdate, context: ContextDep, visitor: VisitorDep
) -> VisitorMessage:
    return await service.react_to_message(context, visitor, message_id, body.emoji)


@router.post(CHAT_PATH + "/receipts", status_code=HTTPStatus.NO_CONTENT)
async def record_receipt(
    body: schemas.VisitorReceipt, context: ContextDep, visitor: VisitorDep
) -> None:
    await service.record_receipt(context, visitor, body)


@router.websocket(CHAT_PATH + "/ws")
async def serve_visitor_socket(
    websocket: WebSocket,
    connection_id: UUID,
    context: ContextDep,
    address: ClientAddressDep,
    origin: OriginHeader = None,
) -> None:
    async def create_subscriber(token: str) -> VisitorSubscriber | CloseCode:
        try:
            connection = await get_connection(connection_id, context, origin)
            visitor = await get_visitor(context, connection, token, address)
        except RateLimitedError:
            return CloseCode.RATE_LIMITED
        except DomainError:
            return CloseCode.UNAUTHENTICATED
        return await create_visitor_subscriber(context, visitor)

    await serve_socket(websocket, create_subscriber)


@router.get("/widget.js", include_in_schema=False)
async def get_widget_loader(accept_encoding: Annotated[str, Header()] = "") -> Response:
    return _build_asset_response(LOADER_PATH, accept_encoding, "public, max-age=300")


@router.get("/assets/{version}/{path:path}", include_in_schema=False)
async def get_widget_asset(
    version: str, path: str, accept_encoding: Annotated[str, Header()] = ""
) -> Response:
    # A loader that was cached before an upgrade requests the previous version.
    is_current = version == load_widget_files().version
    cache_control = "public, max-age=31536000, immutable" if is_current else "no-store"
    return _build_asset_response(path, accept_encoding, cache_control)


def _build_asset_response(path: str, accept_encoding: str, cache_control: str) -> Response:
    asset = load_widget_files().assets_by_path.get(path)
    if asset is None:
        raise NotFoundError(f"widget file {path} not found")
    headers = ASSET_HEADERS | {"Cache-Control": cache_control}
    if "gzip" not in accept_encoding:
        return Response(asset.content, headers=headers, media_type=asset.mime_type)
    headers["Content-Encoding"] = "gzip"
    return Response(asset.gzip_content, headers=headers, media_type=asset.mime_type)
