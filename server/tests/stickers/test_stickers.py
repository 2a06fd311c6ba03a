import pytest

from tests.support.api import get_json, get_sync_cursor, list_changes, send_message
from tests.support.media import list_stored_files, upload_media


async def post_sticker(client, media_type="sticker"):
    media = await upload_media(client, type=media_type)
    return await client.post("/stickers", json={"media_id": media["id"]})


@pytest.fixture
async def sticker(agent_client):
    return (await post_sticker(agent_client)).raise_for_status().json()


async def test_colleague_can_list_and_download_sticker(colleague_client, sticker):
    assert (await get_json(colleague_client, "/stickers"))["items"] == [sticker]
    assert (await colleague_client.get(sticker["media"]["url"])).status_code == 200


async def test_new_sticker_is_synced(agent_client, colleague_client):
    cursor = await get_sync_cursor(colleague_client)

    await post_sticker(agent_client)

    changes = await list_changes(colleague_client, cursor)
    assert "sticker.updated" in [change["type"] for change in changes]


async def test_photo_upload_cannot_become_sticker(agent_client):
    assert (await post_sticker(agent_client, "image")).json()["code"] == "invalid_media"


async def test_agent_cannot_delete_colleague_sticker(colleague_client, sticker):
    assert (await colleague_client.delete(f"/stickers/{sticker['id']}")).status_code == 403


async def test_deleting_unused_sticker_erases_its_file(supervisor_client, settings, sticker):
    await supervisor_client.delete(f"/stickers/{sticker['id']}")

    assert list_stored_files(settings) == []


async def test_deleted_sticker_stays_in_messages(agent_client, conversation, sticker):
    fields = {"type": "sticker", "media_id": sticker["media"]["id"], "direction": "note"}
    await send_message(agent_client, conversation, None, **fields)

    await agent_client.delete(f"/stickers/{sticker['id']}")

    assert (await get_json(agent_client, "/stickers"))["items"] == []
    assert (await agent_client.get(sticker["media"]["url"])).status_code == 200
