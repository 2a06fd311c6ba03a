from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.team_chat.membership import select_member_ids
from ansero.features.team_chat.schemas import TeamMessageRead, TeamReadMarkRead
from ansero.models.team_chat import TeamMessage, TeamReadMark
from ansero.realtime.event_source import Entity, EventSource


async def load_messages(session: AsyncSession, message_ids: Collection[UUID]) -> list[Entity]:
    members = select_member_ids(TeamMessage.company_id, TeamMessage.channel_key)
    member_ids = func.array(members.correlate(TeamMessage).scalar_subquery(), type_=ARRAY(Uuid))
    rows = await session.execute(
        select(TeamMessage, member_ids).where(TeamMessage.id.in_(message_ids))
    )
    return [Entity(message.id, message, viewer_ids) for message, viewer_ids in rows]


async def load_read_marks(session: AsyncSession, mark_ids: Collection[UUID]) -> list[Entity]:
    marks = await session.scalars(select(TeamReadMark).where(TeamReadMark.id.in_(mark_ids)))
    return [Entity(mark.id, mark, [mark.user_id]) for mark in marks]


EVENT_SOURCES = [
    EventSource([EventType.TEAM_MESSAGE], TeamMessageRead, load_messages),
    EventSource([EventType.TEAM_READ], TeamReadMarkRead, load_read_marks),
]
