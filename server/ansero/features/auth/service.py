from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Availability
from ansero.core.settings import Settings
from ansero.features.auth.errors import InvalidCredentialsError, UserDisabledError
from ansero.features.auth.passwords import verify_password
from ansero.features.auth.schemas import LoginRequest, LoginResponse
from ansero.features.auth.sessions import create_session_token, decode_token
from ansero.features.users.service import set_availability
from ansero.models.companies import Company
from ansero.models.users import User, UserSession


async def sign_in(
    session: AsyncSession, settings: Settings, request: LoginRequest, now: datetime
) -> LoginResponse:
    user = await session.scalar(select(User).where(User.email == request.email))
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("invalid credentials")
    if not user.active:
        raise UserDisabledError("user disabled")
    token = create_session_token(session, settings, user, now)
    await set_availability(session, user, Availability.ONLINE)
    company = await session.get_one(Company, user.company_id)
    return LoginResponse(token=token, user=user, company=company)


async def sign_out(session: AsyncSession, settings: Settings, user: User, token: str) -> None:
    await set_availability(session, user, Availability.AWAY)
    session_id = decode_token(settings, token).session_id
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
