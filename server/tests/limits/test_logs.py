"""Reads the output of a real API process."""

import json
from uuid import uuid4

import pytest

from ansero.core.clock import get_utc_now
from ansero.core.settings import Settings
from ansero.realtime.frames import CloseCode
from dev.fakes.whatsapp.webhooks import build_message, build_webhook
from dev.faults.company import PHONE_NUMBER_ID, seed_company
from dev.faults.database import run_query
from dev.faults.invariants import find_log_violations
from dev.faults.polling import wait_until
from tests.support.sockets import connect_socket
from tests.support.whatsapp import CUSTOMER_PHONE, post_meta_webhook

SECRET = "confidential-value"


@pytest.fixture
async def token(process_environment, process_client):
    settings = Settings(
        **{key.lower(): value or None for key, value in process_environment.items()}
    )
    token = (await seed_company(settings)).supervisor_token
    process_client.headers["Authorization"] = f"Bearer {token}"
    return token


@pytest.fixture
async def failed_response(cluster, process_client, token):
    """PostgreSQL quotes the refused row, and so the message text, in the error that it raises."""
    for table_name in ("messages", "team_messages"):
        await run_query(cluster.database_url, f"ALTER TABLE {table_name} ADD CHECK (false)")
    body = {"client_id": str(uuid4()), "body": SECRET}
    return await process_client.post("/team-channels/general/messages", json=body)


async def test_request_and_its_error_carry_the_request_id(cluster, failed_response):
    entries = [json.loads(line) for line in cluster.read_log_lines()]

    request_id = failed_response.headers["X-Request-Id"]
    error, request = [entry for entry in entries if entry.get("request_id") == request_id]
    assert error["exception"].endswith("CheckViolationError")
    assert (request["route"], request["status_code"]) == (
        "/team-channels/{channel_key}/messages",
        500,
    )


async def test_refused_socket_is_logged_with_its_close_code(cluster, process_client):
    url = str(process_client.base_url.copy_with(scheme="ws", path="/ws"))

    async with connect_socket(url) as socket:
        await socket.websocket.send("invalid frame")
        await socket.wait_for_close_code()

    entries = [json.loads(line) for line in cluster.read_log_lines()]
    close_codes = [entry["close_code"] for entry in entries if entry["event"] == "socket_closed"]
    assert close_codes == [CloseCode.UNAUTHENTICATED]


@pytest.mark.usefixtures("failed_response")
async def test_failed_webhook_event_is_logged_with_its_row_id(cluster, process_client):
    message = build_message(CUSTOMER_PHONE, "text", {"body": SECRET}, get_utc_now())

    await post_meta_webhook(process_client, build_webhook(PHONE_NUMBER_ID, messages=[message]))

    entries = [json.loads(line) for line in cluster.read_log_lines()]
    failure = [entry for entry in entries if entry["event"] == "inbound_event_failed"][-1]
    event_id = await run_query(cluster.database_url, "SELECT id FROM inbound_events")
    assert failure["event_id"] == event_id


@pytest.mark.usefixtures("failed_response")
async def test_logs_are_json_without_secrets(cluster, process_client, token):
    async def has_logged_failure():
        return "inbound_event_failed" in str(cluster.read_log_lines())

    message = build_message(CUSTOMER_PHONE, "text", {"body": SECRET}, get_utc_now())
    webhook = build_webhook(PHONE_NUMBER_ID, messages=[message, {"id": [SECRET]}])

    await post_meta_webhook(process_client, webhook)
    await process_client.post("/auth/login", json={"email": SECRET, "password": SECRET})
    await process_client.post("/auth/login", json={"password": [SECRET]})
    await process_client.post(f"/password/{SECRET}", data={"password": SECRET})
    await process_client.get("/conversations", params={"q": SECRET})
    await process_client.get(f"/{SECRET}")

    await wait_until(has_logged_failure, "the webhook's failure is logged")
    assert list(find_log_violations(cluster.read_log_lines(), [SECRET, token])) == []
