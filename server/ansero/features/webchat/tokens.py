"""A visitor token is a signed random id. Nothing is stored until the visitor's first message."""

import hmac
from uuid import UUID

from ansero.core.encryption import derive_key
from ansero.core.settings import Settings
from ansero.features.auth.errors import UnauthenticatedError


def build_visitor_token(settings: Settings, connection_id: UUID, visitor_id: str) -> str:
    key = derive_key(settings, "webchat_visitors").encode()
    signature = hmac.digest(key, f"{connection_id}:{visitor_id}".encode(), "sha256").hex()
    return f"{visitor_id}.{signature}"


def parse_visitor_token(settings: Settings, connection_id: UUID, token: str) -> str:
    """Return the visitor's id."""
    visitor_id = token.rpartition(".")[0]
    expected_token = build_visitor_token(settings, connection_id, visitor_id)
    if not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise UnauthenticatedError(f"token is not a visitor token of Connection {connection_id}")
    return visitor_id
