"""Runs servers and child processes as one group: when one ends, all do."""

import asyncio
import signal
import socket
from collections.abc import Coroutine, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO, Any

import uvicorn
from fastapi import FastAPI

LOOPBACK_HOST = "127.0.0.1"
STOP_TIMEOUT_SECONDS = 5
# Longer than any client keeps an idle connection, so none is closed as a request is sent on it.
KEEP_ALIVE_TIMEOUT_SECONDS = 600


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """run_until_stopped handles the signals for every server in the process."""
        yield


def open_listener(port: int = 0) -> socket.socket:
    """Listen on the loopback interface. Port 0 picks a free port."""
    return socket.create_server((LOOPBACK_HOST, port))


def get_listener_url(listener: socket.socket, scheme: str = "http") -> str:
    return f"{scheme}://{LOOPBACK_HOST}:{listener.getsockname()[1]}"


async def serve_app(app: FastAPI, listener: socket.socket) -> None:
    config = uvicorn.Config(
        app,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=STOP_TIMEOUT_SECONDS,
    )
    server = EmbeddedServer(config)
    task = asyncio.create_task(server.serve([listener]))
    try:
        await asyncio.shield(task)
    finally:
        server.should_exit = True
        await task


async def run_process(*command: str | Path, cwd: Path, stdout: IO[bytes] | None = None) -> int:
    process = await asyncio.create_subprocess_exec(*command, cwd=cwd, stdout=stdout)
    try:
        return await process.wait()
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        try:
            await asyncio.wait_for(process.wait(), STOP_TIMEOUT_SECONDS)
        except TimeoutError:
            process.kill()
            await process.wait()


async def run_until_stopped(*services: Coroutine[Any, Any, int | None]) -> int:
    """Return the exit status of the first service to end, or 0 after a stop signal."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    tasks = [asyncio.create_task(coroutine) for coroutine in (stop_event.wait(), *services)]
    finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    return 0 if stop_event.is_set() else finished_tasks.pop().result() or 0
