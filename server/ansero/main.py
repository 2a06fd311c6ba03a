import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from ansero.api.error_handlers import REPLAY_HEADER, add_error_handlers
from ansero.api.middleware import JsonErrorMiddleware, NoStoreMiddleware, RequestLogMiddleware
from ansero.api.routers import ROUTERS
from ansero.core.context import AppContext, open_context
from ansero.core.logs import configure_logging
from ansero.core.schemas import ErrorRead
from ansero.core.settings import Settings
from ansero.realtime.hub import open_hub

# Webhook and upload routes set their own limits.
MAX_BODY_SIZE_BYTES = 256 * 1024


@asynccontextmanager
async def attach_context(app: FastAPI, context: AppContext) -> AsyncIterator[None]:
    async with open_hub(context) as hub:
        app.state.context = context
        app.state.hub = hub
        yield


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    async with open_context(Settings()) as context, attach_context(app, context):
        # A full collection would otherwise traverse every imported module and stall all requests.
        gc.freeze()
        yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Ansero",
        version="1.0.0",
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorRead}},
        generate_unique_id_function=lambda route: f"{route.tags[0]}.{route.name}",
        # The interactive documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_BODY_SIZE_BYTES)
    add_error_handlers(app)
    app.add_middleware(JsonErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    # Requests carry bearer tokens and no cookies, so another origin gains nothing by calling.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[REPLAY_HEADER],
    )
    app.add_middleware(RequestLogMiddleware)
    return app
