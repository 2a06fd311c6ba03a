"""Decoding and encoding, on bounded thread pools that keep the event loop free."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import TypeVar

import filetype

from ansero.core.enums import MessageType
from ansero.integrations.media import audio, documents, images, video
from ansero.integrations.media.containers import find_video_stream, open_input
from ansero.integrations.media.errors import MediaTooLargeError
from ansero.integrations.media.metadata import MediaMetadata
from ansero.integrations.media.storage import THUMBNAIL, replace_atomically

ResultT = TypeVar("ResultT")

PHOTO_EXTENSIONS = {"jpg", "png", "apng", "webp", "gif", "heic", "avif", "bmp"}
EXTENSIONS_BY_MIME_TYPE = {
    "image/jpeg": ".jpg",
    "image/png": ".png",
    "image/webp": ".webp",
    "image/gif": ".gif",
    "audio/mp4": ".m4a",
    "audio/ogg": ".ogg",
    "video/mp4": ".mp4",
}

# Video has its own pool, so that a long transcode delays no photo or voice note.
VIDEO_EXECUTOR = ThreadPoolExecutor(1, thread_name_prefix="video")
DEFAULT_EXECUTOR = ThreadPoolExecutor(2, thread_name_prefix="media")


async def detect_media_type(path: Path) -> MessageType:
    def detect_type() -> MessageType:
        if documents.is_text_file(path):
            return MessageType.DOCUMENT
        if filetype.guess_extension(path) in PHOTO_EXTENSIONS:
            return MessageType.IMAGE
        if not (filetype.is_video(path) or filetype.is_audio(path)):
            return MessageType.DOCUMENT
        with open_input(path) as container:
            return MessageType.VIDEO if find_video_stream(container) else MessageType.AUDIO

    return await asyncio.wrap_future(DEFAULT_EXECUTOR.submit(detect_type))


async def normalize_file(
    source: Path,
    destination: Path,
    media_type: MessageType,
    file_name: str | None,
    max_size_bytes: int,
) -> MediaMetadata:
    """Write the form that phones display, and its thumbnail in the same directory."""
    thumbnail_path = destination.with_name(THUMBNAIL)

    def write_file() -> MediaMetadata:
        with replace_atomically(destination) as output:
            match media_type:
                case MessageType.IMAGE:
                    return images.normalize_photo(source, output, thumbnail_path)
                case MessageType.STICKER:
                    return images.normalize_sticker(source, output)
                case MessageType.AUDIO:
                    return audio.normalize_audio(source, output)
                case MessageType.VIDEO:
                    return video.normalize_video(source, output, thumbnail_path, max_size_bytes)
                case _:
                    return documents.store_document(source, output, file_name)

    return await _run_in_pool(media_type, write_file)


async def convert_file(
    source: Path, destination: Path, media_type: MessageType, mime_type: str, max_size_bytes: int
) -> None:
    """A started conversion finishes even if the caller is cancelled, and the next call uses it."""

    def write_file() -> None:
        if destination.exists():
            return
        with replace_atomically(destination) as output:
            match media_type:
                case MessageType.AUDIO:
                    audio.convert_audio(source, output, mime_type)
                case MessageType.VIDEO:
                    video.transcode_video(source, output, max_size_bytes)
                case _:
                    images.convert_image(source, output, mime_type, max_size_bytes)
            if output.stat().st_size > max_size_bytes:
                raise MediaTooLargeError(f"converted size must be <= {max_size_bytes} bytes")

    await _run_in_pool(media_type, write_file)


async def _run_in_pool(media_type: MessageType, function: Callable[[], ResultT]) -> ResultT:
    executor = VIDEO_EXECUTOR if media_type == MessageType.VIDEO else DEFAULT_EXECUTOR
    return await asyncio.wrap_future(executor.submit(function))
