import httpx
import pytest

from ansero.core.enums import Channel, ConnectionStatus
from tests.support import factories
from tests.support.api import get_json, list_conversations, list_only_thread_messages, send_message
from tests.support.channels import get_connection
from tests.support.whatsapp import post_meta_webhook

ROUTES = [
    ("PATCH", ""),
    ("DELETE", ""),
    ("POST", "/reconnect"),
    ("GET", "/qr-code"),
    ("POST", "/pairing-code"),
]


async def reconnect_account(client, connection, **credentials):
    path = f"/connections/{connection.id}/reconnect"
    return await client.post(path, json={"credentials": credentials})


async def test_update_changes_only_the_given_fields(admin_client, connection):
    body = {"default_queue_id": None, "is_rating_enabled": False}

    response = await admin_client.patch(f"/connections/{connection.id}", json=body)

    assert response.json().items() >= (body | {"label": connection.label}).items()


async def test_site_addresses_are_stored_as_origins(admin_client, connection):
    addresses = [" Lumen.example/contact ", "https://lumen.example:443", "http://localhost:3000/"]

    response = await admin_client.patch(
        f"/connections/{connection.id}", json={"allowed_origins": addresses}
    )

    assert response.json()["allowed_origins"] == ["https://lumen.example", "http://localhost:3000"]


@pytest.mark.parametrize(
    "address", ["", "*.lumen.example", "ftp://lumen.example", "a@lumen.example"]
)
async def test_invalid_site_address_is_refused(admin_client, connection, address):
    response = await admin_client.patch(
        f"/connections/{connection.id}", json={"allowed_origins": [address]}
    )

    assert response.json()["field"] == "allowed_origins.0"


async def test_reconnect_clears_the_error(admin_client, messenger):
    await messenger.simulator.send_connection_error()

    result = (await reconnect_account(admin_client, messenger.connection)).json()

    assert (result["status"], result["error"]) == ("connected", None)


async def test_reconnect_replaces_the_given_credential(admin_client, instagram):
    await reconnect_account(admin_client, instagram.connection, app_secret="new-secret")

    with pytest.raises(httpx.HTTPStatusError, match="403"):
        await instagram.send_as_customer()


async def test_refused_reconnect_keeps_the_stored_credentials(admin_client, messenger):
    refusal = await reconnect_account(admin_client, messenger.connection, access_token="expired")

    response = await reconnect_account(admin_client, messenger.connection)

    assert (refusal.status_code, response.status_code) == (400, 200)


async def test_archived_connection_keeps_only_earlier_messages(
    admin_client, messenger, open_conversation
):
    await open_conversation(messenger)

    await admin_client.delete(f"/connections/{messenger.connection.id}")
    await messenger.send_as_customer()

    assert len(await list_only_thread_messages(admin_client)) == 1


async def test_archived_connection_refuses_replies(admin_client, conversation):
    await admin_client.delete(f"/connections/{conversation.connection_id}")

    assert (await send_message(admin_client, conversation)).json()["code"] == "connection_archived"


async def test_archiving_a_direct_connection_unlinks_the_phone(admin_client, gateway, fake_state):
    await admin_client.delete(f"/connections/{gateway.connection.id}")

    assert fake_state.gateway_sessions == {}


async def test_unlinked_phone_gets_a_qr_code_after_reconnect(admin_client, gateway):
    await gateway.simulator.send_connection_error()
    await reconnect_account(admin_client, gateway.connection)

    code = await get_json(admin_client, f"/connections/{gateway.connection.id}/qr-code")

    assert code["image_url"].startswith("data:image/png;base64,")


async def test_scanned_code_connects_without_an_event(admin_client, create_account):
    connection = (
        await create_account(Channel.WHATSAPP_DIRECT, status=ConnectionStatus.PENDING)
    ).connection

    await get_json(admin_client, f"/connections/{connection.id}/qr-code")

    result = await get_connection(admin_client, connection)
    assert (result["status"], result["handle"]) == ("connected", "+1 415-555-0101")


async def test_pairing_code_accepts_a_national_number(admin_client, gateway, network):
    path = f"/connections/{gateway.connection.id}/pairing-code"

    response = await admin_client.post(path, json={"phone": "(415) 555-0101"})

    assert response.json() == {"code": "K7QM-2XPD"}
    assert network.get_json_bodies("/request-code") == [{"phoneNumber": "14155550101"}]


@pytest.mark.parametrize(("method", "path"), ROUTES)
async def test_supervisor_cannot_manage_a_connection(supervisor_client, gateway, method, path):
    response = await supervisor_client.request(
        method, f"/connections/{gateway.connection.id}{path}"
    )

    assert response.status_code == 403


async def test_one_companys_secret_delivers_nothing_to_another(
    session, settings, client, admin_client, messenger
):
    other_company = await factories.create_company(session)
    credentials = {"access_token": "access-token", "app_secret": "other-secret"}
    other_connection = await factories.create_connection(
        session, settings, other_company, credentials, channel=Channel.MESSENGER
    )
    event = {"sender": {"id": "7"}, "message": {"mid": "m_1", "text": "Hello"}}
    entries = [
        {"id": connection.external_id, "messaging": [event]}
        for connection in (other_connection, messenger.connection)
    ]

    await post_meta_webhook(client, {"object": "page", "entry": entries}, "other-secret")

    assert await list_conversations(admin_client) == []
