from dataclasses import dataclass

from ansero.integrations.media.errors import MediaTooLargeError

# Admits the 24 megapixel HEIC photos of iPhones. A decoded pixel takes 4 bytes.
MAX_PIXEL_COUNT = 25_000_000


@dataclass(frozen=True)
class MediaMetadata:
    mime_type: str
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    waveform: list[int] | None = None


def require_pixel_limit(width: int, height: int, max_pixel_count: int = MAX_PIXEL_COUNT) -> None:
    if width * height > max_pixel_count:
        raise MediaTooLargeError(f"pixel count must be <= {max_pixel_count}, got {width}x{height}")
