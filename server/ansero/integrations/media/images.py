import shutil
import struct
from dataclasses import dataclass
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

# Admits the 48 and 50 megapixel sensors of phones.
MAX_JPEG_PIXEL_COUNT = 52_000_000
MAX_PHOTO_SIDE = 2560
THUMBNAIL_SIDE = 640
STICKER_SIZE = (512, 512)
STICKER_METADATA = MediaMetadata("image/webp", *STICKER_SIZE)
DEFAULT_QUALITY = 85
QUALITY_STEPS = (DEFAULT_QUALITY, 65, 45, 25, 5)


@dataclass(frozen=True)
class DecodedImage:
    # The first frame: upright, in RGB or RGBA, and within MAX_PHOTO_SIDE.
    image: Image.Image
    source_format: str | None
    # Describes the source file, if it is animated.
    animation: MediaMetadata | None


def normalize_photo(source: Path, destination: Path, thumbnail_path: Path) -> MediaMetadata:
    """Store an upright image without EXIF data, which can hold the phone's location."""
    decoded = _decode_image(source)
    save_thumbnail(decoded.image, thumbnail_path)
    if decoded.animation:
        shutil.copyfile(source, destination)
        return decoded.animation
    is_lossless = decoded.source_format == "PNG" or decoded.image.mode == "RGBA"
    return _save_image(decoded.image, destination, "image/png" if is_lossless else "image/jpeg")


def normalize_sticker(source: Path, destination: Path) -> MediaMetadata:
    decoded = _decode_image(source)
    if decoded.animation == STICKER_METADATA:
        shutil.copyfile(source, destination)
        return STICKER_METADATA
    image = ImageOps.pad(decoded.image.convert("RGBA"), STICKER_SIZE)
    return _save_image(image, destination, STICKER_METADATA.mime_type)


def convert_image(source: Path, destination: Path, mime_type: str, max_size_bytes: int) -> None:
    image = _decode_image(source).image
    for quality in QUALITY_STEPS:
        _save_image(image, destination, mime_type, quality)
        if destination.stat().st_size <= max_size_bytes:
            return
    raise MediaTooLargeError(f"image cannot be encoded as {mime_type} in {max_size_bytes} bytes")


def save_thumbnail(image: Image.Image, path: Path) -> None:
    side = min(THUMBNAIL_SIDE, max(image.size))
    _save_image(image.resize(_fit_size(image, side)), path, "image/jpeg")


def _decode_image(path: Path) -> DecodedImage:
    with path.open("rb") as file:
        try:
            original = Image.open(file, formats=INPUT_FORMATS)
            require_pixel_limit(*original.size, MAX_JPEG_PIXEL_COUNT)
            # Only a JPEG can decode directly to a smaller size.
            original.draft(None, _fit_size(original, MAX_PHOTO_SIDE * 3 // 4))
            require_pixel_limit(*original.size)
            animation = _describe_animation(original)
            return DecodedImage(_convert_pixels(original), original.format, animation)
        except Image.DecompressionBombError as error:
            raise MediaTooLargeError(str(error)) from error
        except DECODER_ERRORS as error:
            raise InvalidMediaError("file is not a complete image in a known format") from error


def _fit_size(image: Image.Image, side: int) -> tuple[int, int]:
    scale = side / max(image.size)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def _convert_pixels(image: Image.Image) -> Image.Image:
    """Every conversion and rotation copies the pixels, so as few as possible precede scaling."""
    image.load()
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.mode not in ("RGB", "RGBA"):
        image.info.pop("icc_profile", None)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    image.thumbnail((MAX_PHOTO_SIDE, MAX_PHOTO_SIDE))
    return ImageOps.exif_transpose(image)


def _describe_animation(image: Image.Image) -> MediaMetadata | None:
    mime_type = ANIMATED_MIME_TYPES.get(image.format or "")
    if mime_type is None or getattr(image, "n_frames", 1) == 1:
        return None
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
