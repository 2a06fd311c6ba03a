import shutil
import struct
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from ansero.integrations.media.errors import InvalidMediaError, MediaTooLargeError
from ansero.integrations.media.metadata import MediaMetadata, require_pixel_limit

register_heif_opener()

INPUT_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF", "BMP"]
OUTPUT_FORMATS = {"image/jpeg": "JPEG", "image/png": "PNG", "image/webp": "WEBP"}
ANIMATED_MIME_TYPES = {"GIF": "image/gif", "WEBP": "image/webp"}
DECODER_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    TypeError,
    struct.error,
)

MAX_PHOTO_SIDE = 2560
THUMBNAIL_SIDE = 640
STICKER_SIZE = (512, 512)
DEFAULT_QUALITY = 85
QUALITY_STEPS = (DEFAULT_QUALITY, 65, 45, 25, 5)


def normalize_photo(source: Path, destination: Path, thumbnail_path: Path) -> MediaMetadata:
    """Store an upright image without EXIF data, which can hold the phone's location."""
    with _open_image(source) as original:
        metadata = _copy_animation(original, source, destination)
        image = _convert_pixels(original)
        is_lossless = original.format == "PNG" or image.mode == "RGBA"
    save_thumbnail(image, thumbnail_path)
    return metadata or _save_image(image, destination, "image/png" if is_lossless else "image/jpeg")


def normalize_sticker(source: Path, destination: Path) -> MediaMetadata:
    with _open_image(source) as original:
        is_sticker = original.format == "WEBP" and original.size == STICKER_SIZE
        if is_sticker and (metadata := _copy_animation(original, source, destination)):
            return metadata
        image = _convert_pixels(original).convert("RGBA")
    return _save_image(ImageOps.pad(image, STICKER_SIZE), destination, "image/webp")


def convert_image(source: Path, destination: Path, mime_type: str, max_size_bytes: int) -> None:
    with _open_image(source) as original:
        image = _convert_pixels(original)
    for quality in QUALITY_STEPS:
        _save_image(image, destination, mime_type, quality)
        if destination.stat().st_size <= max_size_bytes:
            return
    raise MediaTooLargeError(f"image cannot be encoded as {mime_type} in {max_size_bytes} bytes")


def save_thumbnail(image: Image.Image, path: Path) -> None:
    side = min(THUMBNAIL_SIDE, max(image.size))
    _save_image(image.resize(_fit_size(image, side)), path, "image/jpeg")


@contextmanager
def _open_image(path: Path) -> Iterator[Image.Image]:
    with path.open("rb") as file:
        try:
            image = Image.open(file, formats=INPUT_FORMATS)
            require_pixel_limit(*image.size)
            # A JPEG decodes directly to a smaller size, which bounds memory use.
            image.draft(None, _fit_size(image, MAX_PHOTO_SIDE * 3 // 4))
            # Counting frames parses the whole file, so damage surfaces inside this block.
            image.info["frame_count"] = getattr(image, "n_frames", 1)
            image.load()
            ImageOps.exif_transpose(image, in_place=True)
        except Image.DecompressionBombError as error:
            raise MediaTooLargeError(str(error)) from error
        except DECODER_ERRORS as error:
            raise InvalidMediaError("file is not a complete image in a known format") from error
        yield image


def _fit_size(image: Image.Image, side: int) -> tuple[int, int]:
    scale = side / max(image.size)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def _convert_pixels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.mode not in ("RGB", "RGBA"):
        image.info.pop("icc_profile", None)
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.thumbnail((MAX_PHOTO_SIDE, MAX_PHOTO_SIDE))
    return image


def _copy_animation(image: Image.Image, source: Path, destination: Path) -> MediaMetadata | None:
    mime_type = ANIMATED_MIME_TYPES.get(image.format or "")
    if mime_type is None or image.info["frame_count"] == 1:
        return None
    shutil.copyfile(source, destination)
    return MediaMetadata(mime_type, *image.size)


def _save_image(
    image: Image.Image, path: Path, mime_type: str, quality: int = DEFAULT_QUALITY
) -> MediaMetadata:
    icc_profile = image.info.get("icc_profile")
    image.info = {"icc_profile": icc_profile}
    if mime_type == "image/jpeg" and image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    image.save(path, OUTPUT_FORMATS[mime_type], quality=quality, icc_profile=icc_profile)
    return MediaMetadata(mime_type, *image.size)
