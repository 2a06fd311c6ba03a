from dataclasses import dataclass

from ansero.integrations.media.errors import MediaTooLargeError

# Admits the 48 and 50 megapixel sensors of phones.
MAX_PIXEL_COUNT = 52_000_000


@dataclass(frozen=True)
class MediaMetadata:
    mime_type: str
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    waveform: list[int] | None = None


def require_pixel_limit(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise MediaTooLargeError(f"pixel count must be <= {MAX_PIXEL_COUNT}, got {width}x{height}")
