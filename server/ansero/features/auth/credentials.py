"""Password checks under rate limits.

Only failures count, and only against the address they came from. So a stranger cannot lock a user
out, and an office behind one address can sign in as often as it likes.
"""

from datetime import timedelta

from sqlalchemy import select

from ansero.core.context import AppContext
from ansero.core.rate_limits import RateLimit, enforce_rate_limit, require_remaining_quota
from ansero.core.transactions import open_transaction
from ansero.features.auth.errors import InvalidCredentialsError
from ansero.features.auth.passwords import verify_password
from ansero.features.auth.schemas import LoginRequest
from ansero.models.users import User

ACCOUNT_FAILURE_LIMIT = RateLimit("failed sign-in to one account", 10, timedelta(minutes=15))
ADDRESS_FAILURE_LIMIT = RateLimit("failed sign-in", 100, timedelta(minutes=15))


async def verify_credentials(
    context: AppContext, request: LoginRequest, client_address: str
) -> User:
    subjects_by_limit = {
        ACCOUNT_FAILURE_LIMIT: f"{client_address} {request.email}",
        ADDRESS_FAILURE_LIMIT: client_address,
    }
    await _require_quotas(context, subjects_by_limit)
    # A transaction of its own returns the connection to the pool before the slow hash.
    async with open_transaction(context) as session:
        user = await session.scalar(select(User).where(User.email == request.email))
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        for rate_limit, subject in subjects_by_limit.items():
            await enforce_rate_limit(context, rate_limit, subject)
        raise InvalidCredentialsError("invalid credentials")
    # Concurrent guesses all pass the first check, before any of them has been counted.
    await _require_quotas(context, subjects_by_limit)
    return user


async def _require_quotas(context: AppContext, subjects_by_limit: dict[RateLimit, str]) -> None:
    for rate_limit, subject in subjects_by_limit.items():
        await require_remaining_quota(context, rate_limit, subject)
