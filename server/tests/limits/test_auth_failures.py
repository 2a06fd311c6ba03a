import pytest

from ansero.api import sockets
from ansero.core.context import MAX_AUTH_FAILURES_PER_MINUTE
from ansero.realtime.frames import CloseCode
from dev.fakes.whatsapp.webhooks import build_webhook
from dev.processes import LOOPBACK_HOST
from tests.support.accounts import sign_in
from tests.support.api import list_only_thread_messages
from tests.support.sockets import connect_socket
from tests.support.whatsapp import post_meta_webhook


@pytest.fixture(autouse=True)
async def last_allowed_response(context, client, now):
    """Every client of these tests has the loopback address, whose quota is then exhausted."""
    for _ in range(MAX_AUTH_FAILURES_PER_MINUTE - 1):
        context.auth_failure_rate_limiter.count_request(LOOPBACK_HOST, now)
    return await client.get("/tags")


def test_request_at_limit_is_unauthenticated(last_allowed_response):
    assert last_allowed_response.status_code == 401


async def test_request_without_token_is_rate_limited(client):
    response = await client.get("/tags")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_meta_webhook_with_bad_signature_is_rate_limited(client, connection):
    response = await post_meta_webhook(client, build_webhook(connection.external_id), "wrong")

    assert response.status_code == 429


async def test_gateway_webhook_with_bad_signature_is_rate_limited(client, gateway):
    response = await client.post(f"/webhooks/whatsapp-direct/{gateway.connection.id}", json={})

    assert response.status_code == 429


async def test_subscription_with_wrong_verify_token_is_rate_limited(client):
    assert (await client.get("/webhooks/meta")).status_code == 429


async def test_socket_with_invalid_token_is_rate_limited(open_socket):
    socket = await open_socket("invalid")

    assert await socket.wait_for_close_code() == CloseCode.RATE_LIMITED


async def test_socket_without_auth_frame_is_rate_limited(socket_base_url, monkeypatch):
    monkeypatch.setattr(sockets, "AUTH_TIMEOUT_SECONDS", 0)

    async with connect_socket(f"{socket_base_url}/ws") as socket:
        assert await socket.wait_for_close_code() == CloseCode.RATE_LIMITED


async def test_user_at_same_address_is_served(agent_client):
    assert (await agent_client.get("/tags")).is_success


async def test_user_socket_at_same_address_is_served(open_socket, create_token, agent):
    socket = await open_socket(await create_token(agent))

    assert await socket.receive_frame("ready") == {"type": "ready"}


async def test_sign_in_at_same_address_is_served(client, user):
    assert (await sign_in(client, user.email)).is_success


async def test_signed_webhook_from_same_address_is_stored(whatsapp, agent_client):
    await whatsapp.post_text("Hello")

    assert len(await list_only_thread_messages(agent_client)) == 1


async def test_other_address_has_its_own_quota(create_client_at):
    assert (await create_client_at("203.0.113.7").get("/tags")).status_code == 401


async def test_quota_resets_after_a_minute(client, clock):
    clock.advance_time(minutes=1)

    assert (await client.get("/tags")).status_code == 401
