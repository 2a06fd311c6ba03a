import httpx

from ansero.features.connections.tasks import (
    check_gateway_connections,
    check_meta_connections,
    renew_instagram_tokens,
)
from tests.support.channels import get_connection

INVALID_TOKEN = {"error": {"code": 190}}


async def get_status(client, connection):
    return (await get_connection(client, connection))["status"]


async def test_silent_gateway_sets_error(context, supervisor_client, gateway, network):
    network.fail_next_request(httpx.ReadTimeout("timed out"))

    await check_gateway_connections(context)

    result = await get_connection(supervisor_client, gateway.connection)
    assert (result["status"], result["error"]) == ("error", "the WhatsApp gateway is not answering")


async def test_gateway_recovery_clears_the_error(context, supervisor_client, gateway, network):
    network.fail_next_request(httpx.ConnectError("refused"))
    await check_gateway_connections(context)

    await check_gateway_connections(context)

    assert await get_status(supervisor_client, gateway.connection) == "connected"


async def test_check_keeps_the_reason_that_an_event_gave(context, supervisor_client, gateway):
    await gateway.simulator.send_connection_error()

    await check_gateway_connections(context)

    result = await get_connection(supervisor_client, gateway.connection)
    assert result["error"] == "the phone was unlinked from Ansero"


async def test_expired_token_sets_error(context, supervisor_client, messenger, network):
    network.answer_next_request(401, INVALID_TOKEN)

    await check_meta_connections(context)

    assert await get_status(supervisor_client, messenger.connection) == "error"


async def test_check_clears_its_own_error(context, supervisor_client, messenger, network):
    network.answer_next_request(401, INVALID_TOKEN)
    await check_meta_connections(context)

    await check_meta_connections(context)

    assert await get_status(supervisor_client, messenger.connection) == "connected"


async def test_passing_check_keeps_a_policy_block(context, supervisor_client, messenger):
    await messenger.simulator.send_connection_error()

    await check_meta_connections(context)

    assert await get_status(supervisor_client, messenger.connection) == "error"


async def test_meta_outage_changes_no_status(context, supervisor_client, messenger, network):
    network.fail_next_request(httpx.ConnectError("refused"))

    await check_meta_connections(context)

    assert await get_status(supervisor_client, messenger.connection) == "connected"


async def test_blocked_whatsapp_number_sets_error(context, supervisor_client, connection, network):
    network.answer_next_request(200, {"health_status": {"can_send_message": "BLOCKED"}})

    await check_meta_connections(context)

    assert await get_status(supervisor_client, connection) == "error"


async def test_instagram_token_is_renewed_after_a_day(context, instagram, network, clock):
    clock.advance_time(hours=26)

    await renew_instagram_tokens(context)
    await check_meta_connections(context)

    renewal, check, *_ = network.requests
    assert renewal.url.path == "/instagram/refresh_access_token"
    assert check.headers["Authorization"] != renewal.headers["Authorization"]


async def test_recent_instagram_token_is_not_renewed(context, instagram, network, clock):
    clock.advance_time(hours=23)

    await renew_instagram_tokens(context)

    assert network.requests == []
