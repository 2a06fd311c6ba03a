"""A token names a session row, so deleting the row revokes the token."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

from jose import JWTError, jwt
from pydantic import BaseModel
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.context import AppContext
from ansero.core.encryption import derive_key
from ansero.core.enums import EventType
from ansero.core.settings import Settings
from ansero.core.transactions import open_transaction, run_after_commit
from ansero.features.auth.errors import UnauthenticatedError, UserDisabledError
from ansero.models.users import User, UserSession
from ansero.realtime.change_log import record_change

SESSION_LIFETIME = timedelta(days=30)
LAST_USED_RESOLUTION = timedelta(minutes=2)
ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 1024

SELECT_SESSION_USER = (
    select(User, UserSession.last_used_at)
    .outerjoin(UserSession, UserSession.id == bindparam("session_id"))
    .where(User.id == bindparam("user_id"))
)


class TokenClaims(BaseModel, frozen=True):
    user_id: UUID
    session_id: UUID


def create_session_token(
    session: AsyncSession, settings: Settings, user: User, now: datetime
) -> str:
    claims = TokenClaims(user_id=user.id, session_id=uuid4())
    session.add(UserSession(id=claims.session_id, user_id=user.id, last_used_at=now))
    user.last_seen_at = now
    return jwt.encode(claims.model_dump(mode="json"), derive_key(settings, "session"), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    return _verify_signature(token, derive_key(settings, "session"))


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def _verify_signature(token: str, key: str) -> TokenClaims:
    """The result cannot become stale: a token holds only ids, with no expiry or permissions."""
    try:
        claims = jwt.decode(token, key, algorithms=[ALGORITHM])
    except JWTError as error:
        raise UnauthenticatedError("bearer token is missing or invalid") from error
    return TokenClaims.model_validate(claims)


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str, now: datetime
) -> User:
    claims = decode_token(settings, token)
    row = (await session.execute(SELECT_SESSION_USER, claims.model_dump())).one_or_none()
    if row is None:
        raise UnauthenticatedError(f"User {claims.user_id} does not exist")
    user, last_used_at = row
    if not user.active:
        raise UserDisabledError("user disabled")
    if last_used_at is None or now - last_used_at > SESSION_LIFETIME:
        raise UnauthenticatedError("session has expired or was revoked")
    if now - last_used_at > LAST_USED_RESOLUTION:
        run_after_commit(session, _record_session_use, claims, now)
    return user


async def revoke_sessions(
    session: AsyncSession, user: User, *, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != kept_session_id)
    )
    # The user's sockets verify their session when this change reaches them.
    record_change(session, EventType.USER_UPDATED, user)


async def _record_session_use(context: AppContext, claims: TokenClaims, now: datetime) -> None:
    """Runs in its own transaction, so that no request starts by locking its user's row."""
    async with open_transaction(context) as session:
        await session.execute(
            update(User).where(User.id == claims.user_id).values(last_seen_at=now)
        )
        await session.execute(
            update(UserSession).where(UserSession.id == claims.session_id).values(last_used_at=now)
        )
