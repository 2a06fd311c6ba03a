import pytest

from tests.support.api import get_json, get_sync_cursor, list_changes


async def post_quick_reply(client, shortcut="hours", body="We open at 8."):
    return await client.post("/quick-replies", json={"shortcut": shortcut, "body": body})


@pytest.fixture
async def quick_reply_path(agent_client):
    return f"/quick-replies/{(await post_quick_reply(agent_client)).json()['id']}"


async def test_shortcut_is_normalized(agent_client):
    response = await post_quick_reply(agent_client, " /Opening  Hours ")

    assert response.json()["shortcut"] == "opening-hours"


@pytest.mark.usefixtures("quick_reply_path")
async def test_duplicate_shortcut_is_refused(colleague_client):
    error = (await post_quick_reply(colleague_client, "/HOURS")).json()

    assert (error["code"], error["field"]) == ("duplicate_shortcut", "shortcut")


@pytest.mark.parametrize("fields", [{"shortcut": "/"}, {"shortcut": "a" * 33}, {"body": " "}])
async def test_invalid_field_is_refused(agent_client, fields):
    assert (await post_quick_reply(agent_client, **fields)).json()["code"] == "validation_error"


async def test_update_reaches_colleagues(agent_client, colleague_client, quick_reply_path):
    cursor = await get_sync_cursor(colleague_client)

    await agent_client.put(quick_reply_path, json={"shortcut": "hours", "body": "We open at 9."})

    [change] = await list_changes(colleague_client, cursor)
    assert change["data"]["body"] == "We open at 9."


async def test_deleted_quick_reply_is_not_listed(agent_client, quick_reply_path):
    await agent_client.delete(quick_reply_path)

    assert (await get_json(agent_client, "/quick-replies"))["items"] == []


@pytest.mark.usefixtures("quick_reply_path")
async def test_another_company_lists_no_quick_reply(other_company_client):
    assert (await get_json(other_company_client, "/quick-replies"))["items"] == []


async def test_another_company_cannot_delete(other_company_client, quick_reply_path):
    assert (await other_company_client.delete(quick_reply_path)).status_code == 404
