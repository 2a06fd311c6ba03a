"""One application for the fakes, the simulator's routes and its page."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from pathlib import Path

import httpx
from fastapi import FastAPI, Request
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from fastapi.responses import FileResponse, JSONResponse
from fastapi.staticfiles import StaticFiles

from ansero.core.context import open_context
from ansero.core.settings import Settings
from dev.environment import REPOSITORY_DIRECTORY
from dev.fakes.app import create_fakes_app
from dev.fakes.state import FakeState
from dev.simulator.channel import UnsupportedActionError
from dev.simulator.router import router
from dev.simulator.service import Simulator
from dev.website import router as website

STATIC_DIRECTORY = Path(__file__).with_name("static")
FONT_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules/@expo-google-fonts/inter"


@asynccontextmanager
async def open_simulator_app(
    settings: Settings, state: FakeState, api_url: str
) -> AsyncIterator[FastAPI]:
    async with (
        httpx.AsyncClient(base_url=api_url, timeout=30, trust_env=False) as api_client,
        open_context(settings) as context,
    ):
        yield create_simulator_app(Simulator(context, state, api_client, context.clock()))


def create_simulator_app(simulator: Simulator) -> FastAPI:
    simulator.state.delivery_listeners.append(simulator.start_receipts)
    app = create_fakes_app(simulator.state)
    app.state.context = simulator.context
    app.state.simulator = simulator
    app.include_router(router)
    app.add_api_route("/", _get_page)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.mount("/assets", StaticFiles(directory=REPOSITORY_DIRECTORY / "assets"))
    app.mount("/fonts", StaticFiles(directory=FONT_DIRECTORY, check_dir=False))
    app.include_router(website.router)
    app.mount("/website/static", StaticFiles(directory=website.STATIC_DIRECTORY))
    app.add_exception_handler(UnsupportedActionError, _handle_unsupported_action)
    # No route needs a login, so a website must not reach them through its own DNS name.
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=["127.0.0.1", "localhost"])
    return app


async def _get_page() -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / "index.html")


async def _handle_unsupported_action(request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"detail": str(error)}, HTTPStatus.BAD_REQUEST)
