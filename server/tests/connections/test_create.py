import pytest

from ansero.channels.meta.subscriptions import META_CHANNELS
from ansero.core.enums import Channel
from dev.simulator.registry import SIMULATORS
from tests.support.api import get_json


def build_request(channel=Channel.MESSENGER, external_id="3000000001", **credentials):
    credentials = SIMULATORS[channel].build_credentials(external_id) | credentials
    return {
        "channel": channel,
        "label": "Front desk",
        "external_id": external_id,
        "credentials": credentials,
    }


@pytest.mark.parametrize("channel", META_CHANNELS)
async def test_meta_account_is_checked_and_subscribed(admin_client, network, channel):
    response = await admin_client.post("/connections", json=build_request(channel))

    assert (response.status_code, response.json()["status"]) == (201, "connected")
    assert any(request.url.path.endswith("/subscribed_apps") for request in network.requests)
    assert "access-token" not in response.text


@pytest.mark.parametrize("channel", META_CHANNELS)
async def test_wrong_token_gives_the_reason_and_stores_nothing(admin_client, channel):
    request = build_request(channel, access_token="expired")

    response = await admin_client.post("/connections", json=request)

    assert response.json()["parameters"] == {"reason": "the access token is invalid or has expired"}
    assert (await get_json(admin_client, "/connections"))["items"] == []


@pytest.mark.parametrize("channel", META_CHANNELS)
async def test_credentials_of_another_account_are_refused(admin_client, channel):
    request = build_request(channel) | {"external_id": "3000000002"}

    response = await admin_client.post("/connections", json=request)

    assert response.json()["code"] == "channel_rejected"


@pytest.mark.parametrize("channel", [Channel.WHATSAPP_OFFICIAL, Channel.MESSENGER])
async def test_wrong_app_secret_gives_the_reason(admin_client, channel):
    request = build_request(channel, app_secret="mistyped")

    response = await admin_client.post("/connections", json=request)

    assert response.json()["parameters"]["reason"].startswith("the app secret is wrong")


async def test_unknown_phone_number_id_is_explained(admin_client, network):
    error = {"code": 100, "error_subcode": 33, "message": "Unsupported get request."}
    network.answer_next_request(400, {"error": error})

    response = await admin_client.post(
        "/connections", json=build_request(Channel.WHATSAPP_OFFICIAL)
    )

    assert response.json()["parameters"]["reason"].startswith("the ID is wrong")


async def test_pasted_values_are_trimmed(admin_client):
    request = build_request(access_token=" access-token-3000000001\n") | {
        "external_id": " 3000000001 "
    }

    response = await admin_client.post("/connections", json=request)

    assert response.json()["external_id"] == "3000000001"


@pytest.mark.parametrize(
    "fields", [{"external_id": "1/messages"}, {"external_id": None}, {"credentials": {}}]
)
async def test_invalid_account_is_refused_without_a_call(admin_client, network, fields):
    response = await admin_client.post("/connections", json=build_request() | fields)

    assert (response.status_code, network.requests) == (422, [])


async def test_duplicate_is_refused_without_a_call(admin_client, gateway, network):
    request = build_request(Channel.WHATSAPP_DIRECT, gateway.connection.external_id)

    response = await admin_client.post("/connections", json=request)

    assert (response.json()["code"], network.requests) == ("duplicate_connection", [])


async def test_direct_connection_starts_a_session_of_its_own(admin_client, network):
    request = {"channel": "whatsapp_direct", "label": "Billing phone"}

    connection = (await admin_client.post("/connections", json=request)).json()

    [body] = network.get_json_bodies("/api/sessions")
    assert (connection["status"], connection["external_id"]) == ("pending", body["name"])
    assert body["config"]["webhooks"][0]["url"].endswith(connection["id"])


async def test_gateway_session_in_other_use_is_not_taken_over(admin_client, fake_state):
    config = {"webhooks": [{"url": "https://other.test/events"}]}
    fake_state.gateway_sessions["default"] = {"status": "WORKING", "config": config}

    response = await admin_client.post(
        "/connections", json=build_request(Channel.WHATSAPP_DIRECT, "default")
    )

    assert response.json()["code"] == "channel_rejected"
    assert fake_state.gateway_sessions["default"]["config"] == config


async def test_setup_values_pass_metas_verification(admin_client, client):
    setup = await get_json(admin_client, "/connections/setup")
    params = {"hub.mode": "subscribe", "hub.verify_token": setup["meta_verify_token"]}

    response = await client.get(setup["meta_callback_url"], params=params | {"hub.challenge": "7"})

    assert response.text == "7"
