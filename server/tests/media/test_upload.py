import random

import pytest

from ansero.features.media.service import MAX_UPLOAD_SIZE_BYTES
from dev.samples.recordings import build_audio, build_video
from tests.support.media import (
    build_image,
    build_noise_image,
    build_pdf,
    download_file,
    encode_image,
    list_stored_files,
    post_media,
    upload_media,
)

HTML = b"<html><body><h1>Invoice</h1></body></html>"
SVG = b'<svg xmlns="http://www.w3.org/2000/svg"><circle r="4"/></svg>'


@pytest.mark.parametrize(
    ("build_content", "expected_type", "expected_mime_type"),
    [
        (build_image, "image", "image/jpeg"),
        (lambda: build_video(1), "video", "video/mp4"),
        (lambda: build_audio(1, container_format="mp4", codec="aac"), "audio", "audio/mp4"),
        (build_pdf, "document", "application/pdf"),
    ],
)
async def test_content_decides_type(agent_client, build_content, expected_type, expected_mime_type):
    media = await upload_media(agent_client, build_content(), "notes.txt")

    assert (media["type"], media["mime_type"]) == (expected_type, expected_mime_type)
    assert media["media_url"] == f"/media/{media['id']}"


async def test_upload_requires_session(client):
    assert (await post_media(client, build_image())).status_code == 401


async def test_file_at_size_limit_is_accepted(agent_client):
    media = await upload_media(agent_client, b"a" * MAX_UPLOAD_SIZE_BYTES)

    assert media["size_bytes"] == MAX_UPLOAD_SIZE_BYTES


@pytest.mark.parametrize(
    ("excess_bytes", "expected_code"), [(1, "media_too_large"), (100_000, "body_too_large")]
)
async def test_file_over_size_limit_is_refused(agent_client, settings, excess_bytes, expected_code):
    response = await post_media(agent_client, b"a" * (MAX_UPLOAD_SIZE_BYTES + excess_bytes))

    assert response.json()["code"] == expected_code
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    ("build_content", "file_name", "media_type"),
    [
        (lambda: encode_image(build_noise_image((200, 200)), "JPEG"), "photo.jpg", "image"),
        (lambda: encode_image(build_noise_image((200, 200)), "PNG"), "photo.png", "image"),
        (lambda: encode_image(build_noise_image((200, 200)), "HEIF"), "photo.heic", "image"),
        (lambda: build_video(1), "clip.mp4", "video"),
        (build_pdf, "results.pdf", "document"),
    ],
)
async def test_truncated_file_is_refused(
    agent_client, settings, build_content, file_name, media_type
):
    content = build_content()

    response = await post_media(
        agent_client, content[: len(content) // 2], file_name, type=media_type
    )

    assert (response.status_code, response.json()["code"]) == (400, "invalid_media")
    assert list_stored_files(settings) == []


async def test_truncated_video_with_leading_index_is_refused(agent_client):
    media = await upload_media(agent_client, build_video(3))
    content = await download_file(agent_client, media["url"])

    response = await post_media(agent_client, content[: len(content) * 3 // 4])

    assert response.json()["code"] == "invalid_media"


@pytest.mark.parametrize("media_type", ["image", "video", "audio", "sticker", "document"])
@pytest.mark.parametrize("content", [HTML, b""])
async def test_mislabelled_or_empty_file_is_refused(agent_client, content, media_type):
    response = await post_media(agent_client, content, "results.pdf", type=media_type)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_media")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
async def test_damaged_image_causes_no_server_error(agent_client, image_format):
    generator = random.Random(1)
    for _ in range(15):
        content = bytearray(build_image(image_format=image_format, exif=b"Exif\0\0damaged"))
        content[generator.randrange(len(content))] = generator.randrange(256)

        response = await post_media(agent_client, bytes(content), type="image")

        assert response.status_code in (201, 400)


async def test_form_without_file_is_refused(agent_client):
    response = await agent_client.post("/media", data={"file": "text"})

    assert response.json()["code"] == "validation_error"


@pytest.mark.parametrize(("content", "file_name"), [(HTML, "page.html"), (SVG, "logo.svg")])
async def test_markup_is_served_as_text_attachment(agent_client, content, file_name):
    media = await upload_media(agent_client, content, file_name)

    headers = (await agent_client.get(media["url"])).headers

    assert headers["Content-Type"].startswith("text/plain")
    assert headers["Content-Disposition"] == f'attachment; filename="{file_name}"'
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Orçamento final.txt", "Orçamento final.txt"),
        ("../reports/june.txt", "june.txt"),
        ("C:\\Users\\Ana\\june.txt", "june.txt"),
        ("june\u202e\r\n.txt", "june.txt"),
        ("..", None),
        ("a" * 300 + ".txt", "a" * 120 + ".txt"),
    ],
)
async def test_file_name_is_cleaned(agent_client, file_name, expected_name):
    response = await agent_client.post(
        "/media", params={"file_name": file_name}, files={"file": b"text"}
    )

    assert response.json()["file_name"] == expected_name


async def test_upload_holds_no_connection_while_streaming(agent_client, engine):
    request = agent_client.build_request("POST", "/media", files={"file": build_image()})
    body = request.read()
    connection_counts = []

    async def stream_body():
        yield body[:200]
        connection_counts.append(engine.pool.checkedout())
        yield body[200:]

    idle_connection_count = engine.pool.checkedout()
    response = await agent_client.post("/media", content=stream_body(), headers=request.headers)

    assert response.status_code == 201
    assert connection_counts == [idle_connection_count]
