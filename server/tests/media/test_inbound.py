from io import BytesIO

import av
import httpx
import pytest

from ansero.features.media.tasks import download_pending_media
from dev.samples.recordings import build_audio
from tests.support.api import (
    get_json,
    list_conversations,
    list_only_thread_messages,
)
from tests.support.media import build_image, build_pdf, download_file, list_stored_files

FILE_URL = "https://fakes.test/files/1"
UNKNOWN_MEDIA_ERROR = {"error": {"code": 100}}


def answer_download(network, response):
    async def return_response(request):
        return response

    network.answer_next_request(200, {"url": FILE_URL})
    network.intercept_next_request(return_response)


@pytest.fixture
def receive_file(whatsapp, network, context):
    async def receive_file(message_type, content, file_name=None, **fields):
        answer_download(network, httpx.Response(200, content=content))
        media = {"id": "1", "filename": file_name}
        external_id = await whatsapp.post_message(message_type, media, **fields)
        await download_pending_media(context)
        return external_id

    return receive_file


async def get_only_media(client):
    [message] = await list_only_thread_messages(client)
    return message["media"]


async def test_ogg_voice_note_is_stored_as_aac_with_duration(agent_client, receive_file):
    await receive_file("audio", build_audio(40))

    media = await get_only_media(agent_client)
    with av.open(BytesIO(await download_file(agent_client, media["url"]))) as container:
        assert container.streams.audio[0].cctx.name == "aac"
        assert container.duration / av.time_base == pytest.approx(40, abs=0.2)
    [conversation] = await list_conversations(agent_client)
    assert conversation["last_message"]["duration_ms"] == pytest.approx(40_000, abs=200)


async def test_documents_with_same_name_keep_their_own_bytes(agent_client, receive_file):
    contents = {"+14155550101": build_pdf("First"), "+14155550102": build_pdf("Second")}
    for phone, content in contents.items():
        await receive_file("document", content, "results.pdf", phone=phone)

    downloads = {}
    for conversation in await list_conversations(agent_client):
        page = await get_json(agent_client, f"/conversations/{conversation['id']}/messages")
        response = await agent_client.get(page["items"][0]["media_url"])
        assert response.headers["Content-Disposition"] == 'attachment; filename="results.pdf"'
        downloads[conversation["contact"]["phone"]] = response.content
    assert downloads == contents


async def test_undecodable_photo_is_kept_as_document(agent_client, receive_file):
    content = build_image()[:300]

    await receive_file("image", content)

    [message] = await list_only_thread_messages(agent_client)
    assert message["type"] == "document"
    assert await download_file(agent_client, message["media_url"]) == content


async def test_failed_download_is_retried(agent_client, whatsapp, network, context, clock):
    answer_download(network, httpx.Response(503))
    await whatsapp.post_message("image", {"id": "1"})
    await download_pending_media(context)
    [pending_message] = await list_only_thread_messages(agent_client)

    answer_download(network, httpx.Response(200, content=build_image()))
    clock.advance_time(seconds=2)
    await download_pending_media(context)

    [message] = await list_only_thread_messages(agent_client)
    assert (pending_message["media"]["status"], message["media"]["status"]) == ("pending", "ready")
    assert message["version"] > pending_message["version"]


async def test_user_can_retry_abandoned_download(agent_client, whatsapp, network, context):
    network.answer_next_request(400, UNKNOWN_MEDIA_ERROR)
    await whatsapp.post_message("image", {"id": "1"})
    await download_pending_media(context)
    media = await get_only_media(agent_client)

    answer_download(network, httpx.Response(200, content=build_image()))
    await agent_client.post(f"{media['url']}/retry")
    await download_pending_media(context)

    assert media["status"] == "failed"
    assert (await get_only_media(agent_client))["status"] == "ready"


async def test_redirect_to_foreign_host_is_not_followed(agent_client, whatsapp, network, context):
    answer_download(network, httpx.Response(302, headers={"Location": "https://other.test/1"}))

    await whatsapp.post_message("image", {"id": "1"})
    await download_pending_media(context)

    assert {request.url.host for request in network.requests} == {"fakes.test"}
    assert (await get_only_media(agent_client))["status"] == "failed"


async def test_customer_deletion_erases_file(agent_client, whatsapp, receive_file, settings):
    external_id = await receive_file("image", build_image())
    media = await get_only_media(agent_client)

    await whatsapp.post_message("revoke", {"original_message_id": external_id})

    assert (await agent_client.get(media["url"])).status_code == 404
    assert list_stored_files(settings) == []
