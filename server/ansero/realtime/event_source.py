from collections.abc import Awaitable, Callable, Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.models.base import Archivable, CompanyRecord


@dataclass(frozen=True)
class Entity:
    id: UUID
    record: Any
    # None means every user of the company.
    viewer_ids: Collection[UUID] | None = None


EntityLoader = Callable[[AsyncSession, Collection[UUID]], Awaitable[list[Entity]]]


@dataclass(frozen=True)
class EventSource:
    """Turns logged ids into the entities' current state. A deleted entity is left out."""

    event_types: Sequence[EventType]
    schema: type[BaseModel]
    load_entities: EntityLoader


def create_company_wide_loader(model: type[CompanyRecord]) -> EntityLoader:
    async def load_entities(session: AsyncSession, entity_ids: Collection[UUID]) -> list[Entity]:
        statement = select(model).where(model.id.in_(entity_ids))
        if issubclass(model, Archivable):
            statement = statement.where(model.archived_at.is_(None))
        return [Entity(record.id, record) for record in await session.scalars(statement)]

    return load_entities
