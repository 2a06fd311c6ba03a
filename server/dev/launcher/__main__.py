"""`npm run dev`: the API, the worker, the fakes with the simulator, and Expo."""

import asyncio
import os
import shutil
import sys
from typing import Annotated

import typer

from ansero.core.context import open_context
from ansero.core.settings import Settings
from dev.databases import SetupError, drop_database, get_database_url
from dev.demo.seed import seed_empty_database
from dev.demo.team import LOGINS, PASSWORD
from dev.environment import REPOSITORY_DIRECTORY, build_environment
from dev.fakes.mail import serve_mail
from dev.fakes.state import FakeState
from dev.launcher.database import get_database_name, prepare_database
from dev.launcher.network import Ports, find_lan_host, require_free_ports
from dev.processes import (
    LOOPBACK_HOST,
    get_listener_url,
    open_listener,
    run_process,
    run_until_stopped,
    serve_app,
)
from dev.simulator.app import open_simulator_app

SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
LOG_PATH = DATA_DIRECTORY / "server.log"
EXPO_PATH = REPOSITORY_DIRECTORY / "node_modules/.bin/expo"


def main(
    reset: Annotated[
        bool, typer.Option("--reset", help="Drop the database and its media, then seed again.")
    ] = False,
) -> None:
    try:
        sys.exit(asyncio.run(run_development(reset)))
    except SetupError as error:
        sys.exit(str(error))


async def run_development(reset: bool) -> int:
    if not EXPO_PATH.exists():
        raise SetupError("node_modules is missing. Run: npm ci")
    ports = Ports()
    require_free_ports(ports)
    database_url = get_database_url()
    data_directory = DATA_DIRECTORY / get_database_name(database_url)
    if reset:
        await drop_database(get_database_name(database_url))
        shutil.rmtree(data_directory, ignore_errors=True)
    await prepare_database(database_url)
    data_directory.mkdir(parents=True, exist_ok=True)
    LOG_PATH.unlink(missing_ok=True)

    lan_host = os.environ.get("REACT_NATIVE_PACKAGER_HOSTNAME") or find_lan_host()
    simulator_listener = open_listener(ports.simulator_port)
    mail_listener = open_listener()
    state = FakeState(get_listener_url(simulator_listener))
    os.environ |= build_environment(
        database_url=database_url,
        data_directory=data_directory,
        public_url=f"http://{lan_host}:{ports.api_port}",
        fakes_url=state.base_url,
        smtp_url=get_listener_url(mail_listener, "smtp"),
    )
    os.environ["EXPO_PUBLIC_API_PORT"] = str(ports.api_port)
    os.environ["EXPO_PUBLIC_SIMULATOR_PORT"] = str(ports.simulator_port)
    os.environ.setdefault("EXPO_OFFLINE", "1")
    async with open_context(Settings()) as context:
        await seed_empty_database(context)

    print_addresses(ports, lan_host)
    api_url = f"http://{LOOPBACK_HOST}:{ports.api_port}"
    async with open_simulator_app(Settings(), state, api_url) as simulator_app:
        return await run_until_stopped(
            serve_app(simulator_app, simulator_listener),
            serve_mail(state, mail_listener),
            run_server_command("serve", "--host", "0.0.0.0", "--port", str(ports.api_port)),
            run_server_command("worker"),
            run_expo(ports.expo_port),
        )


async def run_server_command(*arguments: str) -> int:
    with LOG_PATH.open("ab") as log:
        command = [sys.executable, "-m", "ansero", *arguments]
        return await run_process(*command, cwd=SERVER_DIRECTORY, stdout=log)


async def run_expo(port: int) -> int:
    arguments = ["start", "dev", "--port", str(port)]
    return await run_process(EXPO_PATH, *arguments, cwd=REPOSITORY_DIRECTORY)


def print_addresses(ports: Ports, lan_host: str) -> None:
    addresses = {
        "Phone (Expo Go)": f"exp://{lan_host}:{ports.expo_port}",
        "Browser preview": f"http://localhost:{ports.expo_port}",
        "Customer simulator": f"http://localhost:{ports.simulator_port}",
        "Web chat website": f"http://localhost:{ports.simulator_port}/website",
        "API": f"http://{lan_host}:{ports.api_port}",
        "Server log": str(LOG_PATH.relative_to(REPOSITORY_DIRECTORY)),
    }
    for title, rows in [("Ansero", addresses), (f"Test logins, password {PASSWORD}", LOGINS)]:
        lines = [f"  {label:<20}{value}" for label, value in rows.items()]
        print("", title, *lines, sep="\n")
    print(flush=True)


if __name__ == "__main__":
    typer.run(main)
