from uuid import UUID

import pytest

from ansero.models.media import Media
from tests.support.factories import create_message
from tests.support.media import build_pdf, download_file, list_stored_files, upload_media


@pytest.fixture
async def photo(agent_client, contact_path):
    photo = await upload_media(agent_client)
    await agent_client.patch(contact_path, json={"photo_media_id": photo["id"]})
    return photo


async def test_colleague_can_download_photo(colleague_client, photo):
    assert await download_file(colleague_client, photo["url"])


async def test_document_is_refused_as_photo(agent_client, contact_path):
    document = await upload_media(agent_client, build_pdf())

    response = await agent_client.patch(contact_path, json={"photo_media_id": document["id"]})

    assert response.json()["code"] == "invalid_media"


@pytest.mark.usefixtures("photo")
async def test_removed_photo_is_erased(agent_client, contact_path, settings):
    response = await agent_client.patch(contact_path, json={"photo_media_id": None})

    assert response.json()["photo_url"] is None
    assert list_stored_files(settings) == []


@pytest.mark.usefixtures("photo")
async def test_deletion_erases_photo_and_attachments(
    agent_client, session, conversation, contact_path, settings
):
    upload = await upload_media(agent_client)
    media = await session.get_one(Media, UUID(upload["id"]))
    await create_message(session, conversation, media=media)

    await agent_client.delete(contact_path)

    assert list_stored_files(settings) == []
