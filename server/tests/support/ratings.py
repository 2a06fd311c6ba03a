from tests.support.api import list_messages, send_message


async def resolve_conversation(client, conversation, **fields):
    response = await client.post(f"/conversations/{conversation.id}/resolve", json=fields)
    response.raise_for_status()


async def list_rating_requests(client, conversation):
    messages = await list_messages(client, conversation)
    return [item for item in messages if item["interactive"] and item["interactive"]["is_rating"]]


async def reply_and_resolve(client, conversation, **fields):
    (await send_message(client, conversation)).raise_for_status()
    await resolve_conversation(client, conversation, **fields)


async def tap_rating(whatsapp, conversation, request, rating):
    list_reply = {"id": f"{request['id']}:{rating - 1}", "title": "⭐" * rating}
    content = {"type": "list_reply", "list_reply": list_reply}
    await whatsapp.post_message("interactive", content, phone=conversation.contact.phone)
