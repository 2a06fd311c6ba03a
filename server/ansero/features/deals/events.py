from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from ansero.core.enums import EventType
from ansero.features.deals.schemas import DealDetail
from ansero.models.deals import Deal
from ansero.realtime.event_source import Entity, EventSource


async def load_deals(session: AsyncSession, deal_ids: Collection[UUID]) -> list[Entity]:
    statement = select(Deal).where(Deal.id.in_(deal_ids)).options(selectinload(Deal.history))
    return [Entity(deal.id, deal) for deal in await session.scalars(statement)]


EVENT_SOURCES = [EventSource([EventType.DEAL_UPDATED], DealDetail, load_deals)]
