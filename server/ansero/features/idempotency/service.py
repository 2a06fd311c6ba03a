from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.errors import InvalidRequestError
from ansero.models.requests import IdempotencyKey
from ansero.models.users import User

MAX_KEY_LENGTH = 200


class ReplayedRequestError(Exception):
    """A request with the same Idempotency-Key has already committed."""


async def record_idempotency_key(
    session: AsyncSession, user: User, key: str, now: datetime
) -> None:
    """The key commits or rolls back with the request, so a refused request can be repeated."""
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidRequestError(
            f"Idempotency-Key length must be <= {MAX_KEY_LENGTH}, got {len(key)}"
        )
    inserted_key = await session.scalar(
        insert(IdempotencyKey)
        .values(user_id=user.id, key=key, created_at=now)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.key)
    )
    if inserted_key is None:
        raise ReplayedRequestError
