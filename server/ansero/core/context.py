import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine

from ansero.core.background import BackgroundTasks
from ansero.core.clock import Clock, get_utc_now
from ansero.core.database import create_engine
from ansero.core.local_rate_limiter import LocalRateLimiter
from ansero.core.settings import Settings
from ansero.integrations.mail import MailSender, create_mail_sender
from ansero.integrations.push import PushSender, create_push_sender

HTTP_TIMEOUT = httpx.Timeout(20, connect=5)
MAX_CONCURRENT_SEARCH_COUNT = 4
MAX_USER_REQUESTS_PER_MINUTE = 30_000
MAX_AUTH_FAILURES_PER_MINUTE = 3_000


@dataclass(frozen=True)
class AppContext:
    """A process's resources. Tests build their own, with stand-ins."""

    settings: Settings
    engine: AsyncEngine
    clock: Clock
    http_client: httpx.AsyncClient
    # None when SMTP_URL is not set.
    mail_sender: MailSender | None = None
    # None when PUSH_GATEWAY_URL is not set.
    push_sender: PushSender | None = None
    background: BackgroundTasks = field(default_factory=BackgroundTasks)
    search_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_SEARCH_COUNT)
    )
    user_rate_limiter: LocalRateLimiter = field(
        default_factory=lambda: LocalRateLimiter(MAX_USER_REQUESTS_PER_MINUTE)
    )
    auth_failure_rate_limiter: LocalRateLimiter = field(
        default_factory=lambda: LocalRateLimiter(MAX_AUTH_FAILURES_PER_MINUTE)
    )


@asynccontextmanager
async def open_context(settings: Settings) -> AsyncIterator[AppContext]:
    async with httpx.AsyncClient(timeout=HTTP_TIMEOUT) as http_client:
        context = AppContext(
            settings=settings,
            engine=create_engine(settings.database_url),
            clock=get_utc_now,
            http_client=http_client,
            mail_sender=create_mail_sender(settings),
            push_sender=create_push_sender(settings, http_client),
        )
        try:
            yield context
        finally:
            await context.background.wait_until_idle()
            await context.engine.dispose()
