from collections.abc import AsyncIterator, Mapping
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.faults.server_process import API_ARGUMENTS, WORKER_ARGUMENTS, ServerProcess


@dataclass(frozen=True)
class Cluster:
    database_url: str
    apis: list[ServerProcess]
    workers: list[ServerProcess]

    @property
    def processes(self) -> list[ServerProcess]:
        return self.apis + self.workers

    def list_api_addresses(self) -> list[str]:
        return [address for api in self.apis if (address := api.find_address())]

    def read_log_lines(self) -> list[str]:
        return [line for process in self.processes for line in process.read_log_lines()]

    def require_no_crash(self) -> None:
        for process in self.processes:
            if process.has_crashed():
                last_lines = process.read_log_lines()[-3:]
                raise ChildProcessError("\n".join([f"{process.name} exited", *last_lines]))


@asynccontextmanager
async def open_cluster(
    environment: Mapping[str, str], log_directory: Path, *, api_count: int, worker_count: int
) -> AsyncIterator[Cluster]:
    async with AsyncExitStack() as stack:

        def start_process(arguments: list[str], name: str) -> ServerProcess:
            process = ServerProcess(name, arguments, environment, log_directory)
            stack.push_async_callback(process.kill_process)
            return process

        yield Cluster(
            environment["DATABASE_URL"],
            [start_process(API_ARGUMENTS, f"api-{index}") for index in range(api_count)],
            [start_process(WORKER_ARGUMENTS, f"worker-{index}") for index in range(worker_count)],
        )
