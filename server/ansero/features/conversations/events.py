from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.conversations.inbox import SELECT_ROWS
from ansero.features.conversations.schemas import ConversationEventRead, ConversationRead
from ansero.features.conversations.visibility import VIEWER_IDS
from ansero.models.conversations import Conversation, ConversationEvent
from ansero.realtime.event_source import Entity, EventSource

SELECT_ROWS_WITH_VIEWERS = SELECT_ROWS.add_columns(VIEWER_IDS).where(
    Conversation.id.in_(bindparam("ids"))
)


async def load_conversations(
    session: AsyncSession, conversation_ids: Collection[UUID]
) -> list[Entity]:
    rows = await session.execute(SELECT_ROWS_WITH_VIEWERS, {"ids": list(conversation_ids)})
    return [Entity(row.id, row, row.viewer_ids) for row in rows]


async def load_conversation_events(
    session: AsyncSession, event_ids: Collection[UUID]
) -> list[Entity]:
    rows = await session.execute(
        select(ConversationEvent, VIEWER_IDS)
        .join(ConversationEvent.conversation)
        .where(ConversationEvent.id.in_(event_ids))
    )
    return [Entity(event.id, event, viewer_ids) for event, viewer_ids in rows]


EVENT_SOURCES = [
    EventSource([EventType.CONVERSATION_UPDATED], ConversationRead, load_conversations),
    EventSource([EventType.CONVERSATION_EVENT], ConversationEventRead, load_conversation_events),
]
