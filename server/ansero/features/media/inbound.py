"""The worker downloads a customer's file at once, because the channel's copy expires."""

import asyncio
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.capabilities import MEGABYTE
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.events import InboundMedia
from ansero.core.context import AppContext
from ansero.core.enums import MediaStatus, MessageType
from ansero.core.jobs import JobType, enqueue_job
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.media.service import clean_file_name, import_file
from ansero.features.messages.queries import lock_message_unscoped
from ansero.features.messages.quotes import record_quote_changes
from ansero.features.messages.store import record_message_change
from ansero.integrations.media import storage
from ansero.integrations.media.documents import BINARY_MIME_TYPE
from ansero.integrations.media.errors import MediaError
from ansero.models.connections import Connection
from ansero.models.media import Media
from ansero.models.messages import Message

# WhatsApp's limit for documents, the largest of any channel.
MAX_DOWNLOAD_SIZE_BYTES = 100 * MEGABYTE


def attach_inbound_media(
    session: AsyncSession, message: Message, source: InboundMedia, now: datetime
) -> None:
    message.media = Media(
        id=uuid4(),
        company_id=message.company_id,
        type=message.type,
        status=MediaStatus.PENDING,
        download_reference=source.reference,
        mime_type=source.mime_type or BINARY_MIME_TYPE,
        created_at=now,
    )
    if message.type == MessageType.DOCUMENT:
        message.media.file_name = clean_file_name(source.file_name)
    enqueue_job(session, DOWNLOAD_MEDIA, message.media.id, now)


async def retry_download(session: AsyncSession, media_id: UUID, now: datetime) -> None:
    if await _update_media(session, media_id, MediaStatus.FAILED, {"status": MediaStatus.PENDING}):
        enqueue_job(session, DOWNLOAD_MEDIA, media_id, now)


async def _download_media(context: AppContext, media_id: UUID) -> None:
    statement = (
        select(Media, Connection)
        .join(Message, Message.media_id == Media.id)
        .join(Connection, Connection.id == Message.connection_id)
        .where(Media.id == media_id, Media.status == MediaStatus.PENDING)
    )
    async with open_transaction(context) as session:
        row = (await session.execute(statement)).first()
    if row is None:
        return
    columns = await _fetch_file(context, *row) | {"download_reference": None}
    async with open_transaction(context) as session:
        await _update_media(session, media_id, MediaStatus.PENDING, columns)
        is_erased = await session.get(Media, media_id) is None
    if is_erased:
        await asyncio.to_thread(storage.delete_media_files, context.settings, media_id)


async def _fetch_file(context: AppContext, media: Media, connection: Connection) -> dict[str, Any]:
    chunks = create_adapter(context, connection).download_media(media.download_reference or "")
    destination = storage.get_media_path(context.settings, media.id)
    with storage.open_temporary_path(destination) as source:
        await storage.write_chunks(source, chunks, MAX_DOWNLOAD_SIZE_BYTES)
        try:
            return await import_file(source, destination, media.type, media.file_name)
        except MediaError:
            # Another app may open what this server cannot, so the bytes are kept unchecked.
            return await import_file(source, destination, MessageType.DOCUMENT, file_name=None)


async def _record_failure(context: AppContext, media_id: UUID) -> None:
    async with open_transaction(context) as session:
        await _update_media(session, media_id, MediaStatus.PENDING, {"status": MediaStatus.FAILED})


async def _update_media(
    session: AsyncSession, media_id: UUID, expected_status: MediaStatus, columns: dict[str, Any]
) -> bool:
    """Return whether the media had expected_status. If so, publish the message that embeds it."""
    message = await lock_message_unscoped(session, Message.media_id == media_id)
    if message is None or message.media is None or message.media.status != expected_status:
        return False
    for column_name, value in columns.items():
        setattr(message.media, column_name, value)
    message.type = message.media.type
    message.version += 1
    record_message_change(session, message)
    await record_quote_changes(session, message)
    return True


def _is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, ChannelError):
        return error.failure.kind == FailureKind.MESSAGE
    return isinstance(error, MediaError)


DOWNLOAD_MEDIA = JobType(
    "download_media",
    _download_media,
    is_permanent_failure=_is_permanent_failure,
    on_failure=_record_failure,
    lease_duration=timedelta(minutes=3),
    is_worker_only=True,
)
