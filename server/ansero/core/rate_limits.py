"""Fixed-window rate limits that hold across processes."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert

from ansero.core.context import AppContext
from ansero.core.errors import RateLimitedError
from ansero.core.transactions import open_transaction
from ansero.models.requests import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_rate_limit(context: AppContext, rate_limit: RateLimit, subject: str) -> None:
    """Count one request by subject.

    The count commits on its own connection, so that a refused request counts too. Call this before
    the request's first query: holding two pool connections at once can exhaust the pool.
    """
    now = context.clock()
    key = _build_key(rate_limit, subject)
    expires_at = now + rate_limit.window
    is_current = RateLimitCounter.expires_at > now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_current, RateLimitCounter.request_count + 1), else_=1),
                "expires_at": case((is_current, RateLimitCounter.expires_at), else_=expires_at),
            },
        )
        .returning(RateLimitCounter.request_count)
    )
    async with open_transaction(context) as session:
        request_count = (await session.execute(statement)).scalar_one()
    if request_count > rate_limit.max_request_count:
        raise _build_error(rate_limit)


async def require_remaining_quota(context: AppContext, rate_limit: RateLimit, subject: str) -> None:
    """Refuse a subject that has reached the limit, without counting this request."""
    statement = select(RateLimitCounter.request_count).where(
        RateLimitCounter.key == _build_key(rate_limit, subject),
        RateLimitCounter.expires_at > context.clock(),
    )
    async with open_transaction(context) as session:
        request_count = await session.scalar(statement) or 0
    if request_count >= rate_limit.max_request_count:
        raise _build_error(rate_limit)


def _build_key(rate_limit: RateLimit, subject: str) -> str:
    return sha256(f"{rate_limit.name}:{subject}".encode()).hexdigest()


def _build_error(rate_limit: RateLimit) -> RateLimitedError:
    return RateLimitedError(
        f"{rate_limit.name} allows {rate_limit.max_request_count} requests per {rate_limit.window}"
    )
