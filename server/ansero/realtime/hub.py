import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import structlog

from ansero.core.context import AppContext
from ansero.core.database import connect_database
from ansero.core.transactions import open_transaction
from ansero.realtime.activity import ACTIVITY_CHANNEL, build_activity_event
from ansero.realtime.change_log import CHANGES_CHANNEL
from ansero.realtime.events import get_latest_entry
from ansero.realtime.feed import CompanyFeed
from ansero.realtime.frames import CloseCode
from ansero.realtime.subscriber import Subscriber

logger = structlog.get_logger()

LISTENER_CHECK_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
MAX_SOCKETS_PER_OWNER = 50


class Hub:
    """Connects this process's sockets to PostgreSQL's notifications."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._feeds: dict[UUID, CompanyFeed] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def add_subscriber(self, subscriber: Subscriber) -> AsyncIterator[None]:
        """Every change that commits after this is entered reaches the subscriber."""
        company_id = subscriber.company_id
        await self._is_listening.wait()
        async with open_transaction(self._context) as session:
            latest_entry = await get_latest_entry(session, company_id)
        feed = self._feeds.setdefault(
            company_id, CompanyFeed(self._context, company_id, latest_entry.sequence_number)
        )
        feed.subscribers.add(subscriber)
        socket_count = sum(other.owner_id == subscriber.owner_id for other in feed.subscribers)
        if socket_count > MAX_SOCKETS_PER_OWNER:
            subscriber.request_close(CloseCode.RATE_LIMITED)
        try:
            yield
        finally:
            feed.subscribers.remove(subscriber)
            if not feed.subscribers:
                del self._feeds[company_id]

    async def run_listener(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception:
                logger.exception("listener_failed")
            # Notifications are lost while no connection listens, so clients must catch up.
            self._is_listening.clear()
            for feed in self._feeds.values():
                feed.close_subscribers()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await connect_database(self._context.settings.database_url, "ansero-listener")
        is_disconnected = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _: is_disconnected.set())
            await connection.add_listener(CHANGES_CHANNEL, self._handle_notification)
            await connection.add_listener(ACTIVITY_CHANNEL, self._handle_notification)
            self._is_listening.set()
            for feed in self._feeds.values():
                feed.notify_changes()
            while not is_disconnected.is_set():
                await connection.execute("SELECT 1", timeout=LISTENER_CHECK_INTERVAL_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_disconnected.wait(), LISTENER_CHECK_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, connection: object, process_id: int, channel: str, payload: object
    ) -> None:
        if channel == ACTIVITY_CHANNEL:
            self._context.background.start_task(self._relay_activity(str(payload)))
        elif feed := self._feeds.get(UUID(str(payload))):
            feed.notify_changes()

    async def _relay_activity(self, payload: str) -> None:
        if self._feeds and (result := await build_activity_event(self._context, payload)):
            company_id, event = result
            if feed := self._feeds.get(company_id):
                feed.publish_event(event)


@asynccontextmanager
async def open_hub(context: AppContext) -> AsyncIterator[Hub]:
    hub = Hub(context)
    listener = asyncio.create_task(hub.run_listener())
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])
