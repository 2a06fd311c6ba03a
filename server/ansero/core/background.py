import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from typing import Any

import structlog

logger = structlog.get_logger()


class BackgroundTasks:
    """Tracks coroutines that outlive the request that started them."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()
        self._is_rerun_requested: dict[str, bool] = {}

    def start_task(self, coroutine: Coroutine[Any, Any, None]) -> asyncio.Task[None]:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._finish_task)
        return task

    async def run_coalesced(
        self, key: str, function: Callable[[], Awaitable[None]], rerun_delay_seconds: float
    ) -> None:
        """Run function. All calls with key that arrive during the run share one later run."""
        is_running = key in self._is_rerun_requested
        self._is_rerun_requested[key] = is_running
        if is_running:
            return
        try:
            await function()
            while self._is_rerun_requested[key]:
                await asyncio.sleep(rerun_delay_seconds)
                self._is_rerun_requested[key] = False
                await function()
        finally:
            del self._is_rerun_requested[key]

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    def _finish_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and task.exception():
            logger.error("background_task_failed", exc_info=task.exception())
