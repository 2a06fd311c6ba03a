from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from ansero.api.dependencies import ContextDep, SessionDep, TokenDep, UserDep
from ansero.features.auth.sessions import decode_token
from ansero.features.notifications import devices
from ansero.features.notifications.initials import IMAGE_PATH, render_initials
from ansero.features.notifications.schemas import (
    DeviceRegistration,
    DeviceTokenUpdate,
    InitialsQuery,
)

router = APIRouter(tags=["notifications"])


@router.put("/me/device-token")
async def register_device(
    body: DeviceTokenUpdate, session: SessionDep, context: ContextDep, _: UserDep, token: TokenDep
) -> DeviceRegistration:
    claims = decode_token(context.settings, token)
    await devices.register_device(session, claims, body, context.clock())
    return DeviceRegistration(has_push_gateway=context.push_sender is not None)


@router.delete("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
async def unregister_device(
    session: SessionDep, context: ContextDep, _: UserDep, token: TokenDep
) -> None:
    await devices.unregister_device(session, decode_token(context.settings, token))


@router.get(IMAGE_PATH, response_class=Response)
def get_initials_image(query: Annotated[InitialsQuery, Query()]) -> Response:
    """Phones fetch a push's image without credentials. It shows only what the query holds."""
    return Response(
        render_initials(query.initials, query.color_index),
        media_type="image/png",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
