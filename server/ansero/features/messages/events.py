from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.conversations.visibility import VIEWER_IDS
from ansero.features.messages.schemas import MessageRead
from ansero.models.messages import Message
from ansero.realtime.event_source import Entity, EventSource


async def load_messages(session: AsyncSession, message_ids: Collection[UUID]) -> list[Entity]:
    rows = await session.execute(
        select(Message, VIEWER_IDS).join(Message.conversation).where(Message.id.in_(message_ids))
    )
    return [Entity(message.id, message, viewer_ids) for message, viewer_ids in rows]


EVENT_SOURCES = [
    EventSource(
        [EventType.MESSAGE_NEW, EventType.MESSAGE_STATUS, EventType.MESSAGE_UPDATED],
        MessageRead,
        load_messages,
    )
]
