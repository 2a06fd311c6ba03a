from datetime import timedelta

import pytest

from ansero.features.templates.sync import store_templates
from ansero.features.templates.tasks import retry_template_syncs, sync_all_templates
from dev.fakes.whatsapp.simulator import WhatsAppSimulator
from tests.support.api import get_sync_cursor, list_changes
from tests.support.templates import build_listed_template, list_templates, sync_templates
from tests.support.whatsapp import post_meta_webhook


async def post_status_webhook(client, connection):
    value = {"event": "PAUSED", "message_template_id": 7, "message_template_language": "en-US"}
    change = {"field": "message_template_status_update", "value": value}
    entry = {"id": connection.business_account_id, "changes": [change]}
    await post_meta_webhook(client, {"object": "whatsapp_business_account", "entry": [entry]})


async def test_connecting_an_account_fetches_its_templates(admin_client):
    body = {
        "channel": "whatsapp_official",
        "label": "Main line",
        "external_id": "1055",
        "credentials": WhatsAppSimulator.build_credentials("1055"),
    }

    await admin_client.post("/connections", json=body)

    assert (await list_templates(admin_client))["follow_up_visit"]["variable_count"] == 3


async def test_sync_reads_every_page(agent_client, connection, fake_state):
    fake_state.templates = [build_listed_template(f"offer_{index}") for index in range(205)]

    assert len(await sync_templates(agent_client, connection)) == 205


async def test_status_webhook_updates_the_approval(agent_client, client, connection, fake_state):
    await sync_templates(agent_client, connection)
    fake_state.templates = [build_listed_template("check_up_due", status="PAUSED")]

    await post_status_webhook(client, connection)

    assert (await list_templates(agent_client))["check_up_due"]["approval"] == "rejected"


async def test_failed_sync_is_retried(agent_client, client, connection, network, context, clock):
    network.answer_next_request(503, {})
    await post_status_webhook(client, connection)
    assert await list_templates(agent_client) == {}
    clock.advance_time(minutes=1)

    await retry_template_syncs(context)

    assert "check_up_due" in await list_templates(agent_client)


@pytest.mark.usefixtures("connection")
async def test_periodic_sync_fetches_templates(agent_client, context):
    await sync_all_templates(context)

    assert "check_up_due" in await list_templates(agent_client)


async def test_sync_removes_deleted_templates(agent_client, connection, fake_state):
    await sync_templates(agent_client, connection)
    fake_state.templates = [build_listed_template("check_up_due", status="PENDING_DELETION")]

    assert await sync_templates(agent_client, connection) == {}


async def test_sync_publishes_only_changed_templates(agent_client, connection, fake_state):
    await sync_templates(agent_client, connection)
    cursor = await get_sync_cursor(agent_client)
    fake_state.templates.append(build_listed_template("welcome"))

    await sync_templates(agent_client, connection)

    changes = await list_changes(agent_client, cursor)
    assert [change["data"]["name"] for change in changes] == ["welcome"]


async def test_older_result_does_not_replace_a_newer_one(agent_client, connection, session, now):
    templates = await sync_templates(agent_client, connection)

    await store_templates(session, connection.id, [], now - timedelta(seconds=1))
    await session.flush()

    assert await list_templates(agent_client) == templates


async def test_failed_refresh_keeps_the_templates(agent_client, connection, network):
    templates = await sync_templates(agent_client, connection)
    network.answer_next_request(401, {"error": {"code": 190}})

    response = await agent_client.post(f"/connections/{connection.id}/templates/sync")

    assert response.json()["code"] == "channel_rejected"
    assert await list_templates(agent_client) == templates


async def test_another_company_cannot_refresh(other_company_client, connection):
    response = await other_company_client.post(f"/connections/{connection.id}/templates/sync")

    assert response.status_code == 404


@pytest.mark.parametrize(
    "component",
    [
        {"type": "CAROUSEL", "cards": []},
        {"type": "HEADER", "format": "LOCATION"},
        {"type": "BUTTONS", "buttons": [{"type": "COPY_CODE", "example": "SMILE"}]},
    ],
)
async def test_unfillable_template_is_unsupported(agent_client, connection, fake_state, component):
    fake_state.templates = [build_listed_template("offer", component)]

    assert (await sync_templates(agent_client, connection))["offer"]["is_supported"] is False
