from uuid import uuid4

import anyio
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MessageType
from ansero.features.media.service import import_file
from ansero.integrations.media import storage
from ansero.models.media import Media
from dev.demo.records import Demo


async def create_demo_media(
    session: AsyncSession,
    demo: Demo,
    content: bytes,
    media_type: MessageType,
    file_name: str | None = None,
) -> Media:
    """Like store_media, but inside the seed's transaction, where the company exists."""
    media_id = uuid4()
    destination = storage.get_media_path(demo.context.settings, media_id)
    with storage.open_temporary_path(destination) as source:
        await anyio.Path(source).write_bytes(content)
        columns = await import_file(source, destination, media_type, file_name)
    media = Media(
        id=media_id, company_id=demo.company.id, file_name=file_name, created_at=demo.now, **columns
    )
    session.add(media)
    await session.flush()
    return media
