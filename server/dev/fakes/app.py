"""Stand-ins for the outside services. The real adapters call them over HTTP."""

from fastapi import FastAPI

from dev.fakes.files import create_files_router
from dev.fakes.gateway.api import create_gateway_router
from dev.fakes.messaging.graph import create_instagram_router, create_messaging_router
from dev.fakes.meta import InvalidTokenError, handle_invalid_token
from dev.fakes.push import create_push_router
from dev.fakes.state import FakeState
from dev.fakes.whatsapp.graph import create_whatsapp_router
from dev.fakes.whatsapp.media import create_whatsapp_media_router
from dev.fakes.whatsapp.templates import create_whatsapp_template_router


def create_fakes_app(state: FakeState | None = None) -> FastAPI:
    state = state or FakeState()
    app = FastAPI(openapi_url=None)
    app.exception_handler(InvalidTokenError)(handle_invalid_token)
    app.include_router(create_files_router(state))
    app.include_router(create_gateway_router(state), prefix="/gateway")
    app.include_router(create_instagram_router(state), prefix="/instagram")
    app.include_router(create_push_router(state), prefix="/push")
    # The /me routes precede WhatsApp's, whose path parameters match them too.
    app.include_router(create_messaging_router(state), prefix="/meta")
    app.include_router(create_whatsapp_media_router(state), prefix="/meta")
    app.include_router(create_whatsapp_template_router(state), prefix="/meta")
    app.include_router(create_whatsapp_router(state), prefix="/meta")
    return app
