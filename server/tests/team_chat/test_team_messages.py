from uuid import UUID

import pytest

from dev.demo.team_chat import build_queue_key
from tests.support.api import get_json
from tests.support.media import upload_media
from tests.support.team_chat import list_team_messages, post_team_message, send_team_message


async def test_repeated_client_id_stores_one_message(agent_client):
    message = await send_team_message(agent_client)

    assert await send_team_message(agent_client, client_id=message["id"]) == message
    assert await list_team_messages(agent_client) == [message]


async def test_repeat_succeeds_after_leaving_the_queue(agent_client, admin_client, agent, queue):
    channel_key = build_queue_key(queue)
    message = await send_team_message(agent_client, channel_key)

    (await admin_client.patch(f"/users/{agent.id}", json={"queue_ids": []})).raise_for_status()

    assert await send_team_message(agent_client, channel_key, client_id=message["id"]) == message


async def test_client_id_of_another_user_is_a_conflict(agent_client, admin_client, direct_key):
    message = await send_team_message(agent_client, direct_key)

    response = await post_team_message(admin_client, client_id=message["id"])

    assert response.json()["code"] == "conflict"


@pytest.mark.parametrize("body", [None, " \n ", "x" * 10_001], ids=["null", "blank", "too long"])
async def test_invalid_body_is_refused(agent_client, body):
    response = await post_team_message(agent_client, body=body)

    assert response.json()["code"] == "validation_error"


@pytest.mark.parametrize(
    "channel_key",
    [
        "random",
        "queue:1",
        f"direct:{UUID(int=2)}:{UUID(int=1)}",
        f"direct:{UUID(int=1)}:{UUID(int=1)}",
    ],
)
async def test_malformed_channel_key_is_refused(agent_client, channel_key):
    response = await post_team_message(agent_client, channel_key)

    assert response.json()["code"] == "validation_error"


async def test_mention_of_non_member_is_left_out(agent_client, colleague, admin, direct_key):
    mention_ids = [str(colleague.id), str(admin.id)]

    message = await send_team_message(agent_client, direct_key, mention_ids=mention_ids)

    assert message["mention_ids"] == [str(colleague.id)]


async def test_upload_of_another_user_cannot_be_attached(agent_client, colleague_client):
    photo = await upload_media(colleague_client)

    response = await post_team_message(agent_client, media_id=photo["id"])

    assert response.status_code == 404


async def test_new_message_does_not_shift_the_next_page(agent_client):
    path = "/team-channels/general/messages"
    for body in ["One", "Two", "Three"]:
        await send_team_message(agent_client, body=body)
    first_page = await get_json(agent_client, path, limit=2)
    await send_team_message(agent_client, body="Four")

    second_page = await get_json(agent_client, path, limit=2, cursor=first_page["next_cursor"])

    messages = first_page["items"] + second_page["items"]
    assert [message["body"] for message in messages] == ["Three", "Two", "One"]
    assert second_page["next_cursor"] is None
