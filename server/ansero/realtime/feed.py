import asyncio
from dataclasses import replace
from uuid import UUID

import structlog

from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction
from ansero.realtime.events import Event, build_events, list_entries
from ansero.realtime.frames import CloseCode
from ansero.realtime.positions import encode_position
from ansero.realtime.subscriber import Subscriber

logger = structlog.get_logger()

BATCH_SIZE = 500


class CompanyFeed:
    """Follows one company's change log and builds each event once for all its sockets."""

    def __init__(self, context: AppContext, company_id: UUID, last_sequence_number: int) -> None:
        self.subscribers: set[Subscriber] = set()
        self._context = context
        self._company_id = company_id
        self._last_sequence_number = last_sequence_number
        self._has_changes = True
        self._task: asyncio.Task[None] | None = None

    def notify_changes(self) -> None:
        self._has_changes = True
        if self._task is None or self._task.done():
            self._task = self._context.background.start_task(self._publish_changes())

    def publish_event(self, event: Event) -> None:
        for subscriber in self.subscribers:
            subscriber.handle_event(event)

    def close_subscribers(self) -> None:
        for subscriber in self.subscribers:
            subscriber.request_close(CloseCode.RESYNC)

    async def _publish_changes(self) -> None:
        try:
            while self._has_changes:
                self._has_changes = False
                await self._publish_batch()
        except Exception:
            logger.exception("feed_failed", company_id=str(self._company_id))
            self.close_subscribers()

    async def _publish_batch(self) -> None:
        async with open_transaction(self._context) as session:
            entries = await list_entries(
                session, self._company_id, self._last_sequence_number + 1, BATCH_SIZE
            )
            events = await build_events(session, entries)
        for event in events:
            self.publish_event(replace(event, position=encode_position(entries[-1])))
        if entries:
            self._last_sequence_number = entries[-1].sequence_number
        if len(entries) == BATCH_SIZE:
            self._has_changes = True
