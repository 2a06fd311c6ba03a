from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from ansero.api.dependencies import AdminDep, ClientAddressDep, ContextDep, NowDep, SessionDep
from ansero.features.password_resets import service
from ansero.features.password_resets.form import get_form_errors
from ansero.features.password_resets.links import find_link_user
from ansero.features.password_resets.rendering import render_template
from ansero.features.password_resets.schemas import (
    PasswordForm,
    PasswordLinkCreate,
    PasswordLinkRead,
    ResetRequest,
    ResetResponse,
)

# The page's URL is a credential: it must reach no cache, referrer or frame.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

router = APIRouter(tags=["password_resets"])


@router.post("/auth/reset", status_code=HTTPStatus.ACCEPTED)
async def request_reset(
    body: ResetRequest, session: SessionDep, context: ContextDep, client_address: ClientAddressDep
) -> ResetResponse:
    await service.request_reset(session, context, email=body.email, client_address=client_address)
    return ResetResponse(is_mail_configured=context.mail_sender is not None)


@router.post("/users/{user_id}/password-links", status_code=HTTPStatus.CREATED)
async def issue_link(
    user_id: UUID,
    body: PasswordLinkCreate,
    session: SessionDep,
    context: ContextDep,
    admin: AdminDep,
) -> PasswordLinkRead:
    return await service.issue_link(session, context, admin, user_id, is_mailed=body.is_mailed)


@router.get("/password/{token}", response_class=HTMLResponse)
async def show_password_form(
    token: str, session: SessionDep, context: ContextDep, now: NowDep
) -> HTMLResponse:
    """Opening the link does not use it up: mail scanners and link previews open it too."""
    user = await find_link_user(session, context.settings, token, now)
    if user is None:
        return render_page("expired", HTTPStatus.GONE)
    return render_page("form", HTTPStatus.OK, user=user, errors={})


@router.post("/password/{token}", response_class=HTMLResponse)
async def submit_password_form(
    token: str,
    form: Annotated[PasswordForm, Form()],
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> HTMLResponse:
    user = await service.lock_link_user(session, context.settings, token, now)
    if user is None:
        return render_page("expired", HTTPStatus.GONE)
    if errors := get_form_errors(form):
        return render_page("form", HTTPStatus.UNPROCESSABLE_ENTITY, user=user, errors=errors)
    await service.reset_password(session, user, form.password)
    return render_page("saved", HTTPStatus.OK, user=user, server_url=context.settings.public_url)


def render_page(name: str, status_code: HTTPStatus, **variables: object) -> HTMLResponse:
    return HTMLResponse(render_template(f"{name}.html", **variables), status_code, PAGE_HEADERS)
