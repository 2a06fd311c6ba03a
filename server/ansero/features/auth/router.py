from http import HTTPStatus

from fastapi import APIRouter

from ansero.api.dependencies import ContextDep, NowDep, SessionDep, TokenDep, UserDep
from ansero.features.auth import service
from ansero.features.auth.schemas import LoginRequest, LoginResponse

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: LoginRequest, session: SessionDep, context: ContextDep, now: NowDep
) -> LoginResponse:
    return await service.sign_in(session, context.settings, body, now)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(
    session: SessionDep, context: ContextDep, user: UserDep, token: TokenDep
) -> None:
    await service.sign_out(session, context.settings, user, token)
