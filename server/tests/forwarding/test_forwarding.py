import pytest

from tests.support import factories
from tests.support.api import send_message
from tests.support.media import build_image, upload_media


@pytest.fixture
def forward_message(agent_client, waiting_conversation):
    async def forward_message(source_id, **fields):
        response = await send_message(
            agent_client, waiting_conversation, forwarded_message_id=str(source_id), **fields
        )
        return response.json()

    return forward_message


async def test_photo_is_sent_as_a_forwarded_copy(
    agent_client, conversation, forward_message, network
):
    media = await upload_media(agent_client, build_image())
    content = {"type": "image", "media_id": media["id"]}
    source = (await send_message(agent_client, conversation, **content)).json()

    copy = await forward_message(source["id"], **content)

    assert copy["is_forwarded"] is True
    assert [body["type"] for body in network.get_json_bodies("/messages")] == ["image", "image"]


async def test_closed_window_refuses_the_copy(session, conversation, forward_message, clock):
    source = await factories.create_message(session, conversation)
    clock.advance_time(hours=25)

    assert (await forward_message(source.id))["code"] == "window_closed"


async def test_note_cannot_go_to_a_customer(session, conversation, agent, forward_message):
    note = await factories.create_note(session, conversation, agent)

    assert (await forward_message(note.id))["code"] == "note_is_internal"


async def test_note_is_forwarded_as_a_note(session, conversation, agent, forward_message, network):
    note = await factories.create_note(session, conversation, agent)

    copy = await forward_message(note.id, direction="note")

    assert (copy["direction"], copy["is_forwarded"]) == ("note", True)
    assert network.requests == []


async def test_hidden_message_cannot_be_forwarded(session, hidden_conversation, forward_message):
    source = await factories.create_message(session, hidden_conversation)

    assert (await forward_message(source.id))["code"] == "not_found"


async def test_deleted_message_cannot_be_forwarded(session, conversation, forward_message, now):
    source = await factories.create_message(session, conversation, deleted_at=now)

    assert (await forward_message(source.id))["code"] == "not_found"
