import random
from io import BytesIO

from PIL import Image

from tests.support.api import send_message


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    return encode_image(Image.new(mode, size, "teal"), image_format, **options)


def build_noise_image(size):
    """Noise does not compress, so the encoded file is large."""
    return Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))


def build_pdf(title="Results"):
    return build_image(image_format="PDF", title=title)


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


async def post_media(client, content, file_name="upload", **params):
    return await client.post("/media", params=params, files={"file": (file_name, content)})


async def upload_media(client, content=None, file_name="upload", **params):
    """Upload a small photo, unless content is given."""
    response = await post_media(client, content or build_image(), file_name, **params)
    return response.raise_for_status().json()


async def send_media(client, conversation, media, caption=None, **fields):
    content = {"type": media["type"], "media_id": media["id"]}
    return await send_message(client, conversation, caption, **content, **fields)


async def download_file(client, url):
    return (await client.get(url)).raise_for_status().content


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
