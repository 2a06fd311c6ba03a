from tests.support.api import get_conversation

HEADERS = {"Idempotency-Key": "operation-1"}


async def test_replay_does_not_undo_colleagues_later_change(
    agent_client, supervisor_client, conversation, colleague
):
    path = f"/conversations/{conversation.id}"
    await agent_client.post(f"{path}/resolve", json={}, headers=HEADERS)
    await supervisor_client.post(f"{path}/assign", json={"assignee_id": str(colleague.id)})

    response = await agent_client.post(f"{path}/resolve", json={}, headers=HEADERS)

    assert response.status_code == 204
    assert (await get_conversation(agent_client, conversation))["status"] == "open"


async def test_refused_request_does_not_consume_its_key(agent_client, conversation, whatsapp):
    path = f"/conversations/{conversation.id}/resolve"
    await whatsapp.post_text("Wait", phone=conversation.contact.phone)
    await agent_client.post(path, json={"last_seen_sequence_number": 0}, headers=HEADERS)

    response = await agent_client.post(path, json={}, headers=HEADERS)

    assert response.json()["status"] == "resolved"


async def test_refused_upload_does_not_consume_its_key(agent_client):
    await agent_client.post("/media", files={"file": b""}, headers=HEADERS)

    response = await agent_client.post("/media", files={"file": b"text"}, headers=HEADERS)

    assert response.status_code == 201
