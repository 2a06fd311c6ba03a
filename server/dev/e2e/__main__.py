"""Serves the API, the worker and the fakes on free ports and a scratch database, until stopped."""

import asyncio
import logging
import os
import sys
from contextlib import redirect_stdout
from multiprocessing import Process
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from ansero.core.settings import Settings
from ansero.main import create_app
from ansero.worker import run_worker
from dev.databases import SetupError, open_scratch_database
from dev.e2e.router import router
from dev.environment import REPOSITORY_DIRECTORY, build_environment
from dev.fakes.mail import serve_mail
from dev.fakes.state import FakeState
from dev.processes import get_listener_url, open_listener, run_until_stopped, serve_app
from dev.simulator.app import open_simulator_app

WEB_BUILD_DIRECTORY = REPOSITORY_DIRECTORY / "dev/dist"


async def main() -> int:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    # Playwright shows this process's standard error.
    with redirect_stdout(sys.stderr), TemporaryDirectory() as data_directory:
        async with open_scratch_database("ansero_e2e") as database_url:
            return await run_servers(database_url, Path(data_directory))


async def run_servers(database_url: str, data_directory: Path) -> int:
    api_listener, simulator_listener = open_listener(), open_listener()
    web_listener, mail_listener = open_listener(), open_listener()
    api_url = get_listener_url(api_listener)
    state = FakeState(get_listener_url(simulator_listener))
    os.environ |= build_environment(
        database_url=database_url,
        data_directory=data_directory,
        public_url=api_url,
        fakes_url=state.base_url,
        smtp_url=get_listener_url(mail_listener, "smtp"),
    )
    web_app = FastAPI(openapi_url=None)
    web_app.mount("/", StaticFiles(directory=WEB_BUILD_DIRECTORY, html=True, check_dir=False))
    worker = Process(target=run_worker, args=[Settings()])
    worker.start()
    try:
        async with open_simulator_app(Settings(), state, api_url) as simulator_app:
            simulator_app.include_router(router)
            web_url = get_listener_url(web_listener)
            addresses = f"app={web_url} api={api_url} simulator={state.base_url}"
            print(addresses, file=sys.__stdout__, flush=True)
            return await run_until_stopped(
                serve_app(create_app(), api_listener),
                serve_app(simulator_app, simulator_listener),
                serve_app(web_app, web_listener),
                serve_mail(state, mail_listener),
            )
    finally:
        worker.kill()


if __name__ == "__main__":
    try:
        sys.exit(asyncio.run(main()))
    except SetupError as error:
        sys.exit(str(error))
