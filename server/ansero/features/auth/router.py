from http import HTTPStatus

from fastapi import APIRouter, Depends

from ansero.api.dependencies import ClientAddressDep, ContextDep, SessionDep, TokenDep, UserDep
from ansero.features.auth import service
from ansero.features.auth.schemas import LoginRequest, LoginResponse, PasswordChange

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: LoginRequest, session: SessionDep, context: ContextDep, client_address: ClientAddressDep
) -> LoginResponse:
    return await service.sign_in(session, context, body, client_address)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(
    session: SessionDep, context: ContextDep, user: UserDep, token: TokenDep
) -> None:
    await service.sign_out(session, context.settings, user, token)


async def limit_password_changes(context: ContextDep, token: TokenDep) -> None:
    await service.limit_password_changes(context, token)


# A route's own dependencies run first, before the request has taken a connection.
@router.put(
    "/password", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(limit_password_changes)]
)
async def change_password(
    body: PasswordChange, session: SessionDep, context: ContextDep, user: UserDep, token: TokenDep
) -> None:
    await service.change_password(session, context.settings, user, token, body)
