from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.context import AppContext
from ansero.core.jobs import enqueue_job
from ansero.core.queries import add_row_lock, lock_record
from ansero.core.rate_limits import RateLimit, enforce_rate_limit
from ansero.core.settings import Settings
from ansero.features.auth.passwords import hash_password
from ansero.features.auth.sessions import revoke_sessions
from ansero.features.password_resets import links
from ansero.features.password_resets.errors import MailNotConfiguredError
from ansero.features.password_resets.mail import SEND_LINK_MAIL
from ansero.features.password_resets.schemas import PasswordLinkRead
from ansero.features.users.queries import get_active_user
from ansero.models.users import PasswordLink, User

RESET_REQUEST_LIMIT = RateLimit("password reset", 20, timedelta(minutes=15))
# At this count the mailbox already holds working links, so the limit locks nobody out.
MAX_VALID_RESET_LINK_COUNT = 3


async def request_reset(
    session: AsyncSession, context: AppContext, *, email: str, client_address: str
) -> None:
    await enforce_rate_limit(context, RESET_REQUEST_LIMIT, client_address)
    now = context.clock()
    statement = select(User).where(User.email == email, User.active)
    user = await session.scalar(add_row_lock(statement, User))
    if user and await _count_reset_links(session, user, now) < MAX_VALID_RESET_LINK_COUNT:
        link = links.create_link(session, user, now + links.RESET_LIFETIME)
        enqueue_job(session, SEND_LINK_MAIL, link.id, now)


async def issue_link(
    session: AsyncSession, context: AppContext, admin: User, user_id: UUID, *, is_mailed: bool
) -> PasswordLinkRead:
    user = await get_active_user(session, admin.company_id, user_id)
    is_mail_configured = context.mail_sender is not None
    if is_mailed and not is_mail_configured:
        raise MailNotConfiguredError("is_mailed needs SMTP_URL, which is not set")
    now = context.clock()
    link = links.create_link(session, user, now + links.INVITATION_LIFETIME)
    if is_mailed:
        enqueue_job(session, SEND_LINK_MAIL, link.id, now)
    url = links.build_link_url(context.settings, link)
    return PasswordLinkRead(
        url=url, expires_at=link.expires_at, is_mail_configured=is_mail_configured
    )


async def lock_link_user(
    session: AsyncSession, settings: Settings, token: str, now: datetime
) -> User | None:
    user = await links.find_link_user(session, settings, token, now)
    if user is None:
        return None
    await lock_record(session, User, user.company_id, user.id)
    # The transaction that held the lock may have used the link.
    return await links.find_link_user(session, settings, token, now)


async def reset_password(session: AsyncSession, user: User, password: str) -> None:
    user.password_hash = await hash_password(password)
    await links.revoke_links(session, user)
    await revoke_sessions(session, user)


async def _count_reset_links(session: AsyncSession, user: User, now: datetime) -> int:
    statement = select(func.count()).where(
        PasswordLink.user_id == user.id,
        PasswordLink.expires_at > now,
        PasswordLink.expires_at <= now + links.RESET_LIFETIME,
    )
    return (await session.execute(statement)).scalar_one()
