from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request, Security
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer, SecurityScopes
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.api.client_address import get_client_address
from ansero.core.context import AppContext
from ansero.core.enums import Role
from ansero.core.transactions import open_transaction
from ansero.features.auth.roles import require_role
from ansero.features.auth.sessions import authenticate_token
from ansero.features.idempotency.service import record_idempotency_key
from ansero.models.users import User

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


# The dependencies below call get_context themselves. FastAPI resolves a nested dependency again at
# each use, which would take as long as the authentication query.
async def _get_now(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).clock()


NowDep = Annotated[datetime, Depends(_get_now)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]


async def _open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with open_transaction(await get_context(connection)) as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit returns 500.
SessionDep = Annotated[AsyncSession, Depends(_open_session, scope="function")]


async def _get_token(credentials: BearerDep) -> str:
    return credentials.credentials if credentials else ""


TokenDep = Annotated[str, Depends(_get_token)]


async def _authorize_request(
    request: Request, security_scopes: SecurityScopes, credentials: BearerDep, session: SessionDep
) -> User:
    context = await get_context(request)
    now = context.clock()
    user = await authenticate_token(session, context.settings, await _get_token(credentials), now)
    context.user_rate_limiter.count_request(user.id, now)
    [min_role] = security_scopes.scopes
    require_role(user, Role(min_role))
    if request.method != "GET" and (key := request.headers.get("Idempotency-Key")):
        await record_idempotency_key(session, user, key, now)
    return user


# The scope is the least role that may call the route. It is published in openapi.json.
UserDep = Annotated[User, Security(_authorize_request, scopes=[Role.AGENT])]
SupervisorDep = Annotated[User, Security(_authorize_request, scopes=[Role.SUPERVISOR])]
AdminDep = Annotated[User, Security(_authorize_request, scopes=[Role.ADMIN])]
