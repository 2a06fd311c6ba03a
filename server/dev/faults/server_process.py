import asyncio
import multiprocessing
import os
import sys
from collections.abc import Mapping, Sequence
from pathlib import Path

import psutil

from ansero.cli import cli
from dev.processes import LOOPBACK_HOST

# Forking from a process that has imported the server saves seconds on every restart.
FORK_SERVER = multiprocessing.get_context("forkserver")
FORK_SERVER.set_forkserver_preload(["ansero.main", __name__])

API_ARGUMENTS = ["serve", "--host", LOOPBACK_HOST, "--port", "0"]
WORKER_ARGUMENTS = ["worker"]


class ServerProcess:
    """Runs an `ansero` command. Its standard output and error are appended to log_path."""

    def __init__(
        self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.log_path = log_path
        self._arguments = arguments
        self._environment = environment
        self.start_process()

    def start_process(self) -> None:
        self._port: int | None = None
        self._is_killed = False
        self._process = FORK_SERVER.Process(
            target=_run_command, args=(self._arguments, self._environment, self.log_path)
        )
        self._process.start()

    async def kill_process(self) -> None:
        self._is_killed = True
        self._process.kill()
        await asyncio.to_thread(self._process.join)

    def has_crashed(self) -> bool:
        return not self._is_killed and not self._process.is_alive()

    def find_address(self) -> str | None:
        """Return host:port, or None while the process is not listening."""
        if self._is_killed or self.has_crashed():
            return None
        if self._port is None:
            sockets = psutil.Process(self._process.pid).net_connections("tcp4")
            ports = (item.laddr.port for item in sockets if item.status == psutil.CONN_LISTEN)
            self._port = next(ports, None)
        return f"{LOOPBACK_HOST}:{self._port}" if self._port else None


def _run_command(arguments: Sequence[str], environment: Mapping[str, str], log_path: Path) -> None:
    os.environ.update(environment)
    with log_path.open("ab") as log_file:
        for stream in (sys.stdout, sys.stderr):
            os.dup2(log_file.fileno(), stream.fileno())
    cli(arguments)
