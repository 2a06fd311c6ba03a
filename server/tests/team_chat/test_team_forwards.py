from uuid import UUID

import pytest

from ansero.core.content import MessageDetails
from ansero.features.team_chat.forwards import MAP_URL
from ansero.models.media import Media
from tests.support.api import get_sync_cursor, list_changes, list_only_thread_messages
from tests.support.factories import create_message, create_note
from tests.support.media import download_file, list_stored_files, upload_media
from tests.support.team_chat import list_team_messages, post_team_message


async def forward_message(client, message, body=None, **fields):
    return await post_team_message(
        client, body=body, forwarded_message_id=str(message.id), **fields
    )


@pytest.fixture
async def photo_message(supervisor_client, session, hidden_conversation):
    upload = await upload_media(supervisor_client)
    media = await session.get_one(Media, UUID(upload["id"]))
    return await create_message(session, hidden_conversation, "My X-ray", media=media)


async def test_copy_names_its_source(agent_client, session, conversation, agent):
    note = await create_note(session, conversation, agent)

    response = await forward_message(agent_client, note)

    assert response.json()["source"] == {
        "message_id": str(note.id),
        "conversation_id": str(conversation.id),
        "contact_name": "Marina Costa",
        "direction": "note",
    }


async def test_copy_ignores_the_content_of_the_request(agent_client, session, conversation):
    message = await create_message(session, conversation, "I will pay on Friday")
    upload = await upload_media(agent_client)

    response = await forward_message(agent_client, message, "I won't pay", media_id=upload["id"])

    assert (response.json()["body"], response.json()["media"]) == ("I will pay on Friday", None)


@pytest.mark.parametrize(
    ("details", "expected"),
    [
        (
            {"location": {"latitude": 38.7, "longitude": -9.1, "name": "Home"}},
            f"Home\n{MAP_URL}38.7,-9.1",
        ),
        ({"contact_cards": [{"name": "Rui", "phones": ["+351 912"]}]}, "Rui\n+351 912"),
    ],
)
async def test_details_become_text(agent_client, session, conversation, details, expected):
    message = await create_message(session, conversation, None, details=MessageDetails(**details))

    assert (await forward_message(agent_client, message)).json()["body"] == expected


async def test_members_can_download_forwarded_media(supervisor_client, agent_client, photo_message):
    response = await forward_message(supervisor_client, photo_message)

    assert await download_file(agent_client, response.json()["media_url"])


async def test_hidden_message_cannot_be_forwarded(agent_client, session, hidden_conversation):
    message = await create_message(session, hidden_conversation)

    assert (await forward_message(agent_client, message)).status_code == 404


async def test_contact_deletion_erases_copy(supervisor_client, photo_message, hidden_conversation):
    await forward_message(supervisor_client, photo_message)

    await supervisor_client.delete(f"/contacts/{hidden_conversation.contact_id}")

    [copy] = await list_team_messages(supervisor_client)
    assert copy["is_erased"]
    assert (copy["body"], copy["media"], copy["source"]) == (None, None, None)


async def test_contact_deletion_erases_forwarded_file(
    supervisor_client, photo_message, hidden_conversation, settings
):
    await forward_message(supervisor_client, photo_message)

    await supervisor_client.delete(f"/contacts/{hidden_conversation.contact_id}")

    assert list_stored_files(settings) == []


async def test_erasure_reaches_members(
    supervisor_client, agent_client, photo_message, hidden_conversation
):
    await forward_message(supervisor_client, photo_message)
    cursor = await get_sync_cursor(agent_client)

    await supervisor_client.delete(f"/contacts/{hidden_conversation.contact_id}")

    [copy] = await list_team_messages(agent_client)
    assert {"type": "team.message", "data": copy} in await list_changes(agent_client, cursor)


async def test_customer_deletion_erases_copy(whatsapp, agent_client):
    external_id = await whatsapp.post_text("My card number")
    [source] = await list_only_thread_messages(agent_client)
    await post_team_message(agent_client, forwarded_message_id=source["id"])

    await whatsapp.post_message("revoke", {"original_message_id": external_id})

    [copy] = await list_team_messages(agent_client)
    assert copy["body"] is None
