from uuid import uuid4

from tests.support.api import get_json


async def post_team_message(client, channel_key="general", body="Hello", **fields):
    request = {"client_id": str(uuid4()), "body": body, **fields}
    return await client.post(f"/team-channels/{channel_key}/messages", json=request)


async def send_team_message(client, channel_key="general", body="Hello", **fields):
    response = await post_team_message(client, channel_key, body, **fields)
    return response.raise_for_status().json()


async def list_team_messages(client, channel_key="general"):
    return (await get_json(client, f"/team-channels/{channel_key}/messages"))["items"]


async def list_team_channels(client):
    return (await get_json(client, "/team-channels"))["items"]


async def mark_team_channel_read(client, sequence_number, channel_key="general"):
    path = f"/team-channels/{channel_key}/read-mark"
    return await client.put(path, json={"sequence_number": sequence_number})
