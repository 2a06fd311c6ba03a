"""Requests that many tests make on the way to what they check."""

from uuid import UUID, uuid4


async def send_message(client, conversation, body="Hello", **fields):
    request = {"client_id": str(uuid4()), "body": body, **fields}
    return await client.post(f"/conversations/{conversation.id}/messages", json=request)


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def get_conversation(client, conversation):
    return await get_json(client, f"/conversations/{conversation.id}")


async def list_conversations(client, **params):
    return (await get_json(client, "/conversations", **params))["items"]


async def list_conversation_ids(client, **params):
    return [UUID(item["id"]) for item in await list_conversations(client, **params)]


async def get_thread(client, conversation, **params):
    return await get_json(client, f"/conversations/{conversation.id}/messages", **params)


async def list_messages(client, conversation):
    """Oldest first."""
    return (await get_thread(client, conversation, limit=100))["items"][::-1]


async def list_only_thread_messages(client):
    """The messages of the one conversation that the client can see, oldest first."""
    [conversation] = await list_conversations(client)
    page = await get_json(client, f"/conversations/{conversation['id']}/messages", limit=100)
    return page["items"][::-1]


async def get_sync_cursor(client):
    return (await get_json(client, "/sync"))["next_cursor"]


async def list_changes(client, cursor):
    return (await get_json(client, "/sync", cursor=cursor))["items"]
