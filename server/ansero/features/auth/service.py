from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.context import AppContext
from ansero.core.enums import Availability
from ansero.core.queries import lock_record
from ansero.core.rate_limits import RateLimit, enforce_rate_limit
from ansero.core.settings import Settings
from ansero.features.auth.credentials import verify_credentials
from ansero.features.auth.errors import (
    InvalidCredentialsError,
    UserDisabledError,
    WrongPasswordError,
)
from ansero.features.auth.passwords import hash_password, verify_password
from ansero.features.auth.schemas import LoginRequest, LoginResponse, PasswordChange
from ansero.features.auth.sessions import create_session_token, decode_token, revoke_sessions
from ansero.features.password_resets.links import revoke_links
from ansero.features.users.service import set_availability
from ansero.models.companies import Company
from ansero.models.users import User, UserSession

PASSWORD_CHANGE_LIMIT = RateLimit("password change", 10, timedelta(minutes=15))


async def sign_in(
    session: AsyncSession, context: AppContext, request: LoginRequest, client_address: str
) -> LoginResponse:
    verified_user = await verify_credentials(context, request, client_address)
    user = await lock_record(session, User, verified_user.company_id, verified_user.id)
    # A reset that committed during the hash must not be followed by a session for the old password.
    if user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError("invalid credentials")
    if not user.active:
        raise UserDisabledError("user disabled")
    token = create_session_token(session, context.settings, user, context.clock())
    await set_availability(session, user, Availability.ONLINE)
    company = await session.get_one(Company, user.company_id)
    return LoginResponse(token=token, user=user, company=company)


async def sign_out(session: AsyncSession, settings: Settings, user: User, token: str) -> None:
    await set_availability(session, user, Availability.AWAY)
    session_id = decode_token(settings, token).session_id
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def limit_password_changes(context: AppContext, token: str) -> None:
    session_id = decode_token(context.settings, token).session_id
    await enforce_rate_limit(context, PASSWORD_CHANGE_LIMIT, str(session_id))


async def change_password(
    session: AsyncSession, settings: Settings, user: User, token: str, request: PasswordChange
) -> None:
    await lock_record(session, User, user.company_id, user.id)
    if not await verify_password(request.current_password, user.password_hash):
        raise WrongPasswordError("current_password does not match")
    user.password_hash = await hash_password(request.new_password)
    await revoke_links(session, user)
    await revoke_sessions(session, user, kept_session_id=decode_token(settings, token).session_id)
