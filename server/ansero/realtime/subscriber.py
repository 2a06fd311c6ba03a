import asyncio
from abc import ABC, abstractmethod
from uuid import UUID

from ansero.realtime.events import Event
from ansero.realtime.frames import CloseCode

MAX_PENDING_FRAME_COUNT = 2000


class Subscriber(ABC):
    """One socket's outgoing frames. Queueing never waits, so a slow client delays nobody."""

    def __init__(self, company_id: UUID, owner_id: UUID | str) -> None:
        self.company_id = company_id
        # The user or the web chat visitor.
        self.owner_id = owner_id
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self._frames: asyncio.Queue[str] = asyncio.Queue(MAX_PENDING_FRAME_COUNT)

    @abstractmethod
    def handle_event(self, event: Event) -> None:
        """Called for every event of the company. Queue what this client may see."""

    @abstractmethod
    async def handle_frame(self, text: str) -> None:
        """Called for every frame from the client. Raises ValidationError for an invalid one."""

    async def verify_session(self) -> None:
        """Request a close if the client's token has been revoked. A visitor's cannot be."""
        return

    def queue_frame(self, frame: str) -> None:
        if self.close_code.done():
            return
        try:
            self._frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.RESYNC)

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)

    async def get_next_frame(self) -> str:
        return await self._frames.get()
