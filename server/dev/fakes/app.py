"""Stand-ins for the outside services. The real adapters call them over HTTP."""

from fastapi import FastAPI

from dev.fakes.whatsapp.graph import create_whatsapp_router


def create_fakes_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.include_router(create_whatsapp_router(), prefix="/meta")
    return app
