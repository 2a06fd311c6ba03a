from uuid import UUID

import pytest

from ansero.features.media.signed_urls import build_signed_url
from ansero.integrations.media.storage import THUMBNAIL
from ansero.models.media import Media
from tests.support.factories import create_company, create_message, create_user, save_record
from tests.support.media import download_file, upload_media


@pytest.fixture
async def media(session, agent_client):
    return await session.get(Media, UUID((await upload_media(agent_client))["id"]))


async def test_unattached_upload_is_visible_to_uploader_only(agent_client, admin_client, media):
    assert (await agent_client.get(media.url)).status_code == 200
    assert (await admin_client.get(media.url)).status_code == 404


async def test_download_requires_session(client, media):
    assert (await client.get(media.url)).status_code == 401


async def test_message_media_is_visible_to_viewers(session, colleague_client, conversation, media):
    await create_message(session, conversation, media=media)

    assert (await colleague_client.get(media.url)).status_code == 200


async def test_uploader_loses_media_with_conversation(
    session, agent_client, hidden_conversation, media
):
    await create_message(session, hidden_conversation, media=media)

    assert (await agent_client.get(media.url)).status_code == 404
    assert (await agent_client.get(media.thumbnail_url)).status_code == 404


async def test_user_photo_is_visible_within_company_only(
    session, create_client, colleague_client, agent, media
):
    agent.photo_media_id = media.id
    await save_record(session, agent)
    foreign_client = await create_client(await create_user(session, await create_company(session)))

    assert (await colleague_client.get(media.url)).status_code == 200
    assert (await foreign_client.get(media.url)).status_code == 404


async def test_range_request_returns_partial_content(agent_client, media):
    content = await download_file(agent_client, media.url)

    response = await agent_client.get(media.url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, content[10:20])


async def test_signed_url_works_without_session(client, settings, now, media):
    url = build_signed_url(settings, media.id, now)

    assert (await client.get(url)).status_code == 200


async def test_signed_url_expires_after_a_day(client, settings, clock, media):
    url = build_signed_url(settings, media.id, clock())

    clock.advance_time(days=1, seconds=1)

    assert (await client.get(url)).status_code == 404


async def test_signed_url_is_valid_for_its_variant_only(client, settings, now, media):
    url = build_signed_url(settings, media.id, now, variant=THUMBNAIL)

    assert (await client.get(url)).status_code == 200
    assert (await client.get(url.replace(THUMBNAIL, "original"))).status_code == 404
