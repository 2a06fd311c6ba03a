import hmac
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.encryption import derive_key
from ansero.core.settings import Settings
from ansero.models.users import PasswordLink, User

RESET_LIFETIME = timedelta(hours=1)
INVITATION_LIFETIME = timedelta(days=7)


def create_link(session: AsyncSession, user: User, expires_at: datetime) -> PasswordLink:
    link = PasswordLink(id=uuid4(), user_id=user.id, expires_at=expires_at)
    session.add(link)
    return link


async def revoke_links(session: AsyncSession, user: User) -> None:
    await session.execute(delete(PasswordLink).where(PasswordLink.user_id == user.id))


def build_link_url(settings: Settings, link: PasswordLink) -> str:
    return f"{settings.public_url}/password/{_encode_token(settings, link.id)}"


async def find_link_user(
    session: AsyncSession, settings: Settings, token: str, now: datetime
) -> User | None:
    """Return None for a token that is malformed, forged, used or expired."""
    try:
        link_id = UUID(token.partition("-")[0])
    except ValueError:
        return None
    if not hmac.compare_digest(token.encode(), _encode_token(settings, link_id).encode()):
        return None
    users = await session.scalars(
        select(User)
        .join(PasswordLink)
        .where(PasswordLink.id == link_id, PasswordLink.expires_at > now)
    )
    return users.one_or_none()


def _encode_token(settings: Settings, link_id: UUID) -> str:
    key = derive_key(settings, "password-link").encode()
    return f"{link_id.hex}-{hmac.digest(key, link_id.bytes, 'sha256')[:16].hex()}"
