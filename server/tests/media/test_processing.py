from io import BytesIO

import av
import pytest
from PIL import ExifTags, Image

from dev.samples.recordings import build_audio, build_video
from tests.support.media import (
    build_image,
    decode_image,
    download_file,
    encode_image,
    post_media,
    upload_media,
)

ROTATE_90_CLOCKWISE = 6


def build_portrait_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (19.0, 55.0, 12.0)}
    return exif.tobytes()


@pytest.mark.parametrize("image_format", ["HEIF", "JPEG"])
async def test_portrait_photo_becomes_upright_jpeg_without_location(agent_client, image_format):
    content = build_image((400, 300), image_format, exif=build_portrait_exif())

    media = await upload_media(agent_client, content)

    image = decode_image(await download_file(agent_client, media["url"]))
    assert (image.format, image.size) == ("JPEG", (300, 400))
    assert (media["width"], media["height"]) == (300, 400)
    assert dict(image.getexif()) == {}


async def test_large_photo_is_scaled_down_and_has_thumbnail(agent_client):
    media = await upload_media(agent_client, build_image((3200, 1600)))

    thumbnail = decode_image(await download_file(agent_client, media["thumbnail_url"]))
    assert (media["width"], media["height"]) == (2560, 1280)
    assert thumbnail.size == (640, 320)


async def test_16_bit_grayscale_keeps_its_midtones(agent_client):
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    media = await upload_media(agent_client, content)

    image = decode_image(await download_file(agent_client, media["url"]))
    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(("image_format", "size"), [("PNG", (5001, 5000)), ("JPEG", (8000, 6501))])
async def test_image_over_pixel_limit_is_refused(agent_client, image_format, size):
    response = await post_media(agent_client, build_image(size, image_format, mode="L"))

    assert response.json()["code"] == "media_too_large"


async def test_50_megapixel_jpeg_is_accepted(agent_client):
    response = await post_media(agent_client, build_image((8160, 6120), mode="L"))

    assert response.status_code == 201


async def test_sticker_is_padded_to_transparent_square(agent_client):
    media = await upload_media(agent_client, build_image((300, 100), "PNG"), type="sticker")

    image = decode_image(await download_file(agent_client, media["url"]))
    assert (image.format, image.size) == ("WEBP", (512, 512))
    assert image.getpixel((0, 0))[3] == 0


async def test_animated_gif_keeps_its_frames(agent_client):
    second_frame = Image.new("RGB", (64, 48), "red")
    content = build_image(image_format="GIF", save_all=True, append_images=[second_frame])

    media = await upload_media(agent_client, content)

    assert await download_file(agent_client, media["url"]) == content


async def test_waveform_follows_loudness(agent_client):
    content = build_audio(4, container_format="webm", leading_silence_seconds=2)

    waveform = (await upload_media(agent_client, content, type="audio"))["waveform"]

    assert max(waveform[:20]) == 0
    assert max(waveform[24:]) == 100


@pytest.mark.parametrize(
    ("container_format", "codec"), [("mov", "libx264"), ("mov", "mpeg4"), ("webm", "libvpx")]
)
async def test_video_is_stored_as_h264_and_aac(agent_client, container_format, codec):
    content = build_video(2, container_format=container_format, codec=codec)

    media = await upload_media(agent_client, content)

    with av.open(BytesIO(await download_file(agent_client, media["url"]))) as container:
        assert [stream.cctx.name for stream in container.streams] == ["h264", "aac"]
        assert container.duration / av.time_base == pytest.approx(2, abs=0.3)
    assert media["duration_ms"] == pytest.approx(2000, abs=300)


@pytest.mark.parametrize("codec", ["libx264", "mpeg4"])
async def test_portrait_video_keeps_rotation_and_loses_location(agent_client, codec):
    content = build_video(1, codec=codec, rotation=-90, metadata={"location": "-19.92-043.94/"})

    media = await upload_media(agent_client, content)

    with av.open(BytesIO(await download_file(agent_client, media["url"]))) as container:
        assert "location" not in container.metadata
        assert next(container.decode(video=0)).rotation == -90
    thumbnail = decode_image(await download_file(agent_client, media["thumbnail_url"]))
    assert (media["width"], media["height"]) == thumbnail.size == (270, 480)
