"""The client's address, as the subject of rate limits."""

from ipaddress import IPv6Address, IPv6Network

from fastapi.requests import HTTPConnection

from ansero.core.context import AppContext


async def get_client_address(connection: HTTPConnection) -> str:
    """Uvicorn takes it from X-Forwarded-For when the peer is listed in FORWARDED_ALLOW_IPS."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    # One IPv6 subscriber holds a whole /64.
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def count_auth_failure(connection: HTTPConnection) -> None:
    """Raises RateLimitedError above the limit.

    Call it only after a token or signature has been refused: valid clients can share the address.
    """
    context: AppContext = connection.app.state.context
    address = await get_client_address(connection)
    context.auth_failure_rate_limiter.count_request(address, context.clock())
