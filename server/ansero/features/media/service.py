"""Stores files as Media. Call these without an open transaction: decoding can take seconds."""

import asyncio
import unicodedata
from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import asdict
from pathlib import Path, PureWindowsPath
from typing import Any
from uuid import UUID, uuid4

from ansero.channels.capabilities import MEGABYTE
from ansero.core.context import AppContext
from ansero.core.enums import MediaStatus, MessageType
from ansero.core.transactions import open_transaction
from ansero.integrations.media import storage
from ansero.integrations.media.processing import detect_media_type, normalize_file
from ansero.models.media import Media

MAX_UPLOAD_SIZE_BYTES = 16 * MEGABYTE
MAX_FILE_STEM_LENGTH = 120
MAX_EXTENSION_LENGTH = 16


async def store_media(
    context: AppContext,
    company_id: UUID,
    content: bytes | AsyncIterable[bytes],
    *,
    media_type: MessageType | None = None,
    file_name: str | None = None,
    uploader_id: UUID | None = None,
) -> Media:
    """Validate and store content, and commit its row. Raises MediaError for a bad file."""
    media_id = uuid4()
    file_name = clean_file_name(file_name)
    destination = storage.get_media_path(context.settings, media_id)
    chunks = _yield_chunk(content) if isinstance(content, bytes) else content
    try:
        with storage.open_temporary_path(destination) as source:
            await storage.write_chunks(source, chunks, MAX_UPLOAD_SIZE_BYTES)
            media_type = media_type or await detect_media_type(source)
            columns = await import_file(source, destination, media_type, file_name)
        media = Media(
            id=media_id,
            company_id=company_id,
            uploader_id=uploader_id,
            file_name=file_name if media_type == MessageType.DOCUMENT else None,
            created_at=context.clock(),
            **columns,
        )
        async with open_transaction(context) as session:
            session.add(media)
    except BaseException:
        await asyncio.to_thread(storage.delete_media_files, context.settings, media_id)
        raise
    return media


async def import_file(
    source: Path, destination: Path, media_type: MessageType, file_name: str | None
) -> dict[str, Any]:
    """Write the stored form of source and return the Media columns that describe it."""
    metadata = await normalize_file(
        source, destination, media_type, file_name, MAX_UPLOAD_SIZE_BYTES
    )
    file_status = await asyncio.to_thread(destination.stat)
    return asdict(metadata) | {
        "type": media_type,
        "status": MediaStatus.READY,
        "size_bytes": file_status.st_size,
    }


def clean_file_name(file_name: str | None) -> str | None:
    """Drop directories and control characters: a direction override can disguise an extension."""
    characters = unicodedata.normalize("NFC", file_name or "")
    path = PureWindowsPath(
        "".join(item for item in characters if not unicodedata.category(item).startswith("C"))
    )
    name = path.stem[:MAX_FILE_STEM_LENGTH] + path.suffix[:MAX_EXTENSION_LENGTH]
    # The phone saves the file under this name, and ".." would name a directory there.
    return name.strip().rstrip(". ") or None


async def _yield_chunk(content: bytes) -> AsyncIterator[bytes]:
    yield content
