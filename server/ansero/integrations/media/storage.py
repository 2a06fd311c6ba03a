"""One directory per media id, with one file per variant. No path contains a user's input."""

import shutil
from collections.abc import AsyncIterable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles

from ansero.core.settings import Settings
from ansero.integrations.media.errors import InvalidMediaError, MediaTooLargeError

ORIGINAL = "original"
THUMBNAIL = "thumbnail.jpg"


def get_media_path(settings: Settings, media_id: UUID, variant: str = ORIGINAL) -> Path:
    return settings.media_directory / media_id.hex[:2] / media_id.hex / variant


def delete_media_files(settings: Settings, media_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_media_path(settings, media_id).parent)


@contextmanager
def open_temporary_path(sibling: Path) -> Iterator[Path]:
    sibling.parent.mkdir(parents=True, exist_ok=True)
    path = sibling.with_name(f"{uuid4().hex}.tmp")
    try:
        yield path
    finally:
        path.unlink(missing_ok=True)


@contextmanager
def replace_atomically(destination: Path) -> Iterator[Path]:
    """Yield a path to write to. Readers of destination never see a partial file."""
    with open_temporary_path(destination) as path:
        yield path
        path.replace(destination)


async def write_chunks(path: Path, chunks: AsyncIterable[bytes], max_size_bytes: int) -> None:
    size_bytes = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            size_bytes += len(chunk)
            if size_bytes > max_size_bytes:
                raise MediaTooLargeError(f"file size must be <= {max_size_bytes} bytes")
            await file.write(chunk)
    if size_bytes == 0:
        raise InvalidMediaError("file is empty")
