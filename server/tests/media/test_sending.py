from email import policy
from email.parser import BytesParser
from io import BytesIO

import av
import httpx
import pytest

from ansero.channels.capabilities import KILOBYTE, MEGABYTE
from ansero.core.enums import Channel
from ansero.features.media import outbound
from ansero.features.outbox.tasks import sweep_outbox
from dev.samples.recordings import build_audio, build_video
from tests.support.api import list_messages, send_message
from tests.support.factories import create_connection, create_conversation
from tests.support.media import (
    build_noise_image,
    build_pdf,
    decode_image,
    encode_image,
    send_media,
    upload_media,
)


def get_uploaded_file(network):
    [request] = [request for request in network.requests if request.url.path.endswith("/media")]
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    form = BytesParser(policy=policy.HTTP).parsebytes(header + request.content)
    [file] = [part for part in form.iter_parts() if part.get_filename()]
    return file.get_content_type(), file.get_payload(decode=True)


async def test_photo_is_uploaded_and_sent_with_caption(agent_client, conversation, network):
    await send_media(agent_client, conversation, await upload_media(agent_client), "Your X-ray")

    [body] = network.get_json_bodies("/messages")
    [message] = await list_messages(agent_client, conversation)
    assert get_uploaded_file(network)[0] == "image/jpeg"
    assert body["image"]["caption"] == "Your X-ray"
    assert message["status"] == "sent"


async def test_m4a_voice_note_reaches_whatsapp_as_mono_ogg_opus(
    agent_client, conversation, network
):
    content = build_audio(2, container_format="mp4", codec="aac")

    await send_media(agent_client, conversation, await upload_media(agent_client, content))

    mime_type, uploaded_content = get_uploaded_file(network)
    with av.open(BytesIO(uploaded_content)) as container:
        codec = container.streams.audio[0].cctx
        assert (container.format.name, codec.name, codec.channels) == ("ogg", "opus", 1)
    assert mime_type == "audio/ogg"
    assert network.get_json_bodies("/messages")[0]["audio"]["voice"] is True


async def test_photo_over_channel_limit_is_compressed(agent_client, conversation, network):
    media = await upload_media(agent_client, encode_image(build_noise_image((1500, 2000)), "PNG"))

    await send_media(agent_client, conversation, media)

    mime_type, content = get_uploaded_file(network)
    assert mime_type == "image/jpeg"
    assert len(content) <= 5 * MEGABYTE < media["size_bytes"]


async def test_sticker_is_compressed_to_channel_limit(agent_client, conversation, network):
    content = encode_image(build_noise_image((512, 512)), "PNG")
    media = await upload_media(agent_client, content, type="sticker")

    await send_media(agent_client, conversation, media)

    assert len(get_uploaded_file(network)[1]) <= 100 * KILOBYTE < media["size_bytes"]


async def test_video_is_sent_without_b_frames(agent_client, conversation, network):
    await send_media(agent_client, conversation, await upload_media(agent_client, build_video(1)))

    with av.open(BytesIO(get_uploaded_file(network)[1])) as container:
        assert container.streams.video[0].cctx.profile == "Constrained Baseline"


async def test_document_keeps_its_name_and_bytes(agent_client, conversation, network):
    content = build_pdf()
    media = await upload_media(agent_client, content, "Orçamento.pdf")

    await send_media(agent_client, conversation, media)

    assert get_uploaded_file(network) == ("application/pdf", content)
    assert network.get_json_bodies("/messages")[0]["document"]["filename"] == "Orçamento.pdf"


async def test_messenger_fetches_sticker_as_png_from_signed_url(
    session, settings, company, agent, agent_client, client, network
):
    connection = await create_connection(session, settings, company, channel=Channel.MESSENGER)
    conversation = await create_conversation(session, connection, assignee=agent)

    await send_media(agent_client, conversation, await upload_media(agent_client, type="sticker"))

    [body] = network.get_json_bodies("/messages")
    response = await client.get(body["message"]["attachment"]["payload"]["url"])
    assert response.headers["Content-Type"] == "image/png"
    assert decode_image(response.content).format == "PNG"


@pytest.mark.parametrize(("direction", "expected_status_code"), [("out", 400), ("note", 201)])
async def test_document_type_that_channel_refuses_can_only_be_note(
    agent_client, conversation, network, direction, expected_status_code
):
    media = await upload_media(agent_client, b"\0binary", "scan.stl")

    response = await send_media(agent_client, conversation, media, direction=direction)

    assert response.status_code == expected_status_code
    assert network.requests == []


@pytest.mark.parametrize(("media_type", "caption"), [("image", "a" * 1025), ("sticker", "Hi")])
async def test_caption_over_limit_is_refused(agent_client, conversation, media_type, caption):
    media = await upload_media(agent_client, type=media_type)

    response = await send_media(agent_client, conversation, media, caption)

    assert response.json()["code"] == "text_too_long"


async def test_media_of_other_type_is_refused(agent_client, conversation):
    media = await upload_media(agent_client)

    response = await send_message(agent_client, conversation, type="video", media_id=media["id"])

    assert response.json()["code"] == "invalid_media"


async def test_colleague_upload_cannot_be_attached(agent_client, colleague_client, conversation):
    response = await send_media(agent_client, conversation, await upload_media(colleague_client))

    assert response.status_code == 404


async def test_unanswered_upload_is_retried(agent_client, conversation, network, context, clock):
    media = await upload_media(agent_client)
    network.fail_next_request(httpx.ReadTimeout("timeout"))
    await send_media(agent_client, conversation, media)

    clock.advance_time(seconds=2)
    await sweep_outbox(context)
    await context.background.wait_until_idle()

    [message] = await list_messages(agent_client, conversation)
    assert message["status"] == "sent"
    assert len(network.get_json_bodies("/messages")) == 1


async def test_message_is_retried_after_conversion_timeout(
    agent_client, conversation, context, clock, monkeypatch
):
    media = await upload_media(agent_client, build_video(1))
    with monkeypatch.context() as patch:
        patch.setattr(outbound, "CONVERSION_TIMEOUT_SECONDS", 0)
        await send_media(agent_client, conversation, media)
    [postponed_message] = await list_messages(agent_client, conversation)

    clock.advance_time(seconds=2)
    await sweep_outbox(context)
    await context.background.wait_until_idle()

    [message] = await list_messages(agent_client, conversation)
    assert (postponed_message["status"], message["status"]) == ("queued", "sent")
