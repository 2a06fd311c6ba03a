"""A device token belongs to one session, and is deleted with it."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.auth.errors import UnauthenticatedError
from ansero.features.auth.sessions import TokenClaims
from ansero.features.notifications.schemas import DeviceTokenUpdate
from ansero.models.notifications import DeviceToken
from ansero.models.users import UserSession


async def register_device(
    session: AsyncSession, claims: TokenClaims, request: DeviceTokenUpdate, now: datetime
) -> None:
    """Replace the session's token, and take it over from any earlier session on the phone."""
    # The lock serializes this with the session's other registrations and with its revocation.
    if not await session.get(UserSession, claims.session_id, with_for_update={"key_share": True}):
        raise UnauthenticatedError("session was revoked")
    await unregister_device(session, claims)
    values = {**claims.model_dump(), **request.model_dump(), "updated_at": now}
    await session.execute(
        insert(DeviceToken)
        .values(values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )


async def unregister_device(session: AsyncSession, claims: TokenClaims) -> None:
    await session.execute(delete(DeviceToken).where(DeviceToken.session_id == claims.session_id))
