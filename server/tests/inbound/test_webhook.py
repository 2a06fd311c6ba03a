import pytest

from dev.fakes.whatsapp.webhooks import build_webhook
from tests.support.api import list_conversations, list_only_thread_messages
from tests.support.factories import create_company, create_connection
from tests.support.whatsapp import post_meta_webhook


@pytest.fixture
def webhook(whatsapp, connection):
    message = whatsapp.build_message("text", {"body": "Hello"})
    return build_webhook(connection.external_id, messages=[message])


async def test_verification_returns_challenge_as_text(client):
    params = {"hub.mode": "subscribe", "hub.verify_token": "verify-token", "hub.challenge": "42"}

    response = await client.get("/webhooks/meta", params=params)

    assert response.text == "42"


async def test_verification_refuses_wrong_token(client):
    params = {"hub.mode": "subscribe", "hub.verify_token": "wröng", "hub.challenge": "42"}

    response = await client.get("/webhooks/meta", params=params)

    assert response.status_code == 403


async def test_bad_signature_is_refused(client, agent_client, webhook):
    response = await post_meta_webhook(client, webhook, app_secret="wrong")

    assert response.status_code == 403
    assert await list_conversations(agent_client) == []


async def test_one_company_secret_cannot_deliver_to_another(
    client, agent_client, session, settings, webhook
):
    other_company = await create_company(session)
    other_connection = await create_connection(
        session, settings, other_company, credentials={"app_secret": "other-secret"}
    )
    webhook["entry"] += build_webhook(other_connection.external_id)["entry"]

    await post_meta_webhook(client, webhook, app_secret="other-secret")

    assert await list_conversations(agent_client) == []


async def test_unknown_account_is_acknowledged(client):
    response = await post_meta_webhook(client, build_webhook("999"))

    assert response.status_code == 200


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"\xff\xfe", b'{"entry": 1}'])
async def test_malformed_body_is_refused(client, body):
    response = await post_meta_webhook(client, body)

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


async def test_deeply_nested_body_is_refused(client):
    response = await post_meta_webhook(client, b"[" * 100_000)

    assert response.status_code == 400


async def test_oversized_body_is_refused(client):
    response = await post_meta_webhook(client, b" " * 5_000_000)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_body_of_three_megabytes_is_accepted(client, webhook):
    response = await post_meta_webhook(client, webhook | {"padding": " " * 3_000_000})

    assert response.status_code == 200


@pytest.mark.parametrize(("body", "expected"), [("a\0b", "ab"), ("a\ud83db", "a\ufffdb")], ids=repr)
async def test_unstorable_characters_do_not_lose_the_message(
    whatsapp, agent_client, body, expected
):
    await whatsapp.post_text(body)

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == expected


async def test_malformed_message_does_not_lose_the_rest_of_its_batch(whatsapp, agent_client):
    messages = [
        {"id": None},
        whatsapp.build_message("text", "not an object", timestamp="soon"),
        whatsapp.build_message("text", {"body": "Hello"}),
    ]

    await whatsapp.post_value(messages=messages)

    stored_messages = await list_only_thread_messages(agent_client)
    assert [message["type"] for message in stored_messages] == ["unsupported", "text"]
