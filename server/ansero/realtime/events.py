"""Builds events from change log entries. /sync and the sockets both read through here."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.models.changes import ChangeLogEntry
from ansero.realtime.frames import REMOVAL_EVENT_TYPE, Removal
from ansero.realtime.sources import EVENT_SOURCES


@dataclass(frozen=True)
class Event:
    type: str
    data: BaseModel
    # None means every user of the company.
    recipient_ids: Collection[UUID] | None
    position: str | None = None

    def is_visible_to(self, user_id: UUID) -> bool:
        return self.recipient_ids is None or user_id in self.recipient_ids

    @cached_property
    def frame(self) -> str:
        fields = {"type": self.type, "data": self.data}
        if self.position:
            fields["position"] = self.position
        return to_json(fields).decode()


async def list_entries(
    session: AsyncSession, company_id: UUID, first_sequence_number: int, limit: int
) -> Sequence[ChangeLogEntry]:
    entries = await session.scalars(
        select(ChangeLogEntry)
        .where(ChangeLogEntry.company_id == company_id)
        .where(ChangeLogEntry.sequence_number >= first_sequence_number)
        .order_by(ChangeLogEntry.sequence_number)
        .limit(limit)
    )
    return entries.all()


async def get_latest_entry(session: AsyncSession, company_id: UUID) -> ChangeLogEntry:
    """Creating a company logs a change, and pruning keeps the latest, so one always exists."""
    entries = await session.scalars(
        select(ChangeLogEntry)
        .where(ChangeLogEntry.company_id == company_id)
        .order_by(ChangeLogEntry.sequence_number.desc())
        .limit(1)
    )
    return entries.one()


async def build_events(session: AsyncSession, entries: Sequence[ChangeLogEntry]) -> list[Event]:
    """State and visibility are read now, not as of the change.

    A removal is sent even if access has returned since. Events built in between left the user out,
    so the client must discard what it has cached.
    """
    updates = await _load_updates(session, entries)
    events = []
    emitted_keys: set[tuple[EventType, UUID]] = set()
    for entry in entries:
        key = (entry.event_type, entry.entity_id)
        if entry.is_removal:
            removal = Removal(entity_type=entry.event_type, id=entry.entity_id)
            events.append(Event(REMOVAL_EVENT_TYPE, removal, entry.former_viewer_ids))
            emitted_keys.discard(key)
        if key in updates and key not in emitted_keys:
            emitted_keys.add(key)
            events.append(updates[key])
    return events


async def _load_updates(
    session: AsyncSession, entries: Sequence[ChangeLogEntry]
) -> dict[tuple[EventType, UUID], Event]:
    updates = {}
    for source in EVENT_SOURCES:
        entity_ids = {
            entry.entity_id for entry in entries if entry.event_type in source.event_types
        }
        if not entity_ids:
            continue
        for entity in await source.load_entities(session, entity_ids):
            data = source.schema.model_validate(entity.record)
            viewer_ids = None if entity.viewer_ids is None else frozenset(entity.viewer_ids)
            for event_type in source.event_types:
                updates[event_type, entity.id] = Event(event_type, data, viewer_ids)
    return updates
