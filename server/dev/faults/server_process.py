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
    """Runs an `ansero` command. Each run writes its output to a new file in log_directory."""

    def __init__(
        self,
        name: str,
        arguments: Sequence[str],
        environment: Mapping[str, str],
        log_directory: Path,
    ) -> None:
        self.name = name
        self._log_directory = log_directory
        self._log_paths: list[Path] = []
        self._arguments = arguments
        self._environment = environment
        self.start_process()

    def start_process(self) -> None:
        log_path = self._log_directory / f"{self.name}.{len(self._log_paths)}.log"
        log_path.touch()
        self._log_paths.append(log_path)
        self._port: int | None = None
        self._is_killed = False
        self._process = FORK_SERVER.Process(
            target=_run_command, args=(self._arguments, self._environment, log_path)
        )
        self._process.start()

    async def kill_process(self) -> None:
        self._is_killed = True
        self._process.kill()
        await asyncio.to_thread(self._process.join)

    def has_crashed(self) -> bool:
        return not self._is_killed and not self._process.is_alive()

    def has_started(self) -> bool:
        """Until then it checks the schema, and exits if it loses its database connection."""
        return bool(self.find_address()) or b"worker_started" in self._log_paths[-1].read_bytes()

    def read_log_lines(self) -> list[str]:
        """Leaves out a last line that is still being written, or that SIGKILL has truncated."""
        logs = [path.read_text(encoding="utf-8") for path in self._log_paths]
        return [line for log in logs for line in log.split("\n")[:-1]]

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
