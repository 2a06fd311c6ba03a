"""Walks every route of the OpenAPI document. A route's security scope is its least role."""

import re
from uuid import uuid4

import pytest

from ansero.core.enums import Role
from ansero.features.auth.roles import ROLE_RANKS
from tests.support.factories import create_user

# Routes that need no session. Each checks a credential of its own or returns nothing private.
PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/reset",
    "GET /password/{token}",
    "POST /password/{token}",
    "GET /media/{media_id}/signed",
    "GET /notifications/initials.png",
    "GET /webchat/connections/{connection_id}",
    "POST /webchat/connections/{connection_id}/visitors",
    "GET /webchat/connections/{connection_id}/messages",
    "POST /webchat/connections/{connection_id}/messages",
    "POST /webchat/connections/{connection_id}/files",
    "PATCH /webchat/connections/{connection_id}/messages/{message_id}",
    "PUT /webchat/connections/{connection_id}/messages/{message_id}/reaction",
    "POST /webchat/connections/{connection_id}/receipts",
    "GET /webhooks/meta",
    "POST /webhooks/meta",
    "POST /webhooks/whatsapp-direct/{connection_id}",
}


@pytest.fixture(scope="module")
def min_roles(shared_app):
    return {
        f"{method.upper()} {path}": get_min_role(operation)
        for path, operations in shared_app.openapi()["paths"].items()
        for method, operation in operations.items()
    }


def get_min_role(operation):
    requirements = operation.get("security", [])
    scopes = [scope for requirement in requirements for scope in requirement.get("HTTPBearer", [])]
    return max(map(Role, scopes), key=ROLE_RANKS.get, default=None)


async def get_status_codes(client, routes):
    status_codes = {}
    for route in routes:
        method, path = re.sub(r"\{\w+\}", str(uuid4()), route).split()
        status_codes[route] = (await client.request(method, path)).status_code
    return status_codes


def test_every_route_declares_role_or_is_listed_as_public(min_roles):
    assert {route for route, role in min_roles.items() if role is None} == PUBLIC_ROUTES


async def test_private_routes_refuse_request_without_token(client, min_roles):
    routes = min_roles.keys() - PUBLIC_ROUTES

    assert await get_status_codes(client, routes) == dict.fromkeys(routes, 401)


async def test_private_routes_refuse_disabled_user(create_client, session, company, min_roles):
    client = await create_client(await create_user(session, company, role=Role.ADMIN, active=False))
    routes = min_roles.keys() - PUBLIC_ROUTES

    assert await get_status_codes(client, routes) == dict.fromkeys(routes, 403)


@pytest.mark.parametrize("role", [Role.AGENT, Role.SUPERVISOR])
async def test_routes_refuse_lower_role(create_client, session, company, min_roles, role):
    client = await create_client(await create_user(session, company, role=role))
    routes = [
        route
        for route, min_role in min_roles.items()
        if min_role and ROLE_RANKS[min_role] > ROLE_RANKS[role]
    ]

    assert await get_status_codes(client, routes) == dict.fromkeys(routes, 403)


def test_administration_needs_administrator(min_roles):
    pattern = r"(?!GET)\w+ /(company|pipeline-stages|professionals|queues|tags|users)\b"

    roles = {role for route, role in min_roles.items() if re.match(pattern, route)}

    assert roles == {Role.ADMIN}
