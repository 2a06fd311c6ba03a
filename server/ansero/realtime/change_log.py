"""A per-company log of changes, numbered in commit order."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.models.base import CompanyRecord

CHANGES_CHANNEL = "changes"

# The counter row stays locked until commit, so sequence numbers become visible in order.
APPEND_CHANGES = text(
    f"""
    WITH counter AS (
        INSERT INTO company_counters (company_id, last_sequence_number)
        VALUES (:company_id, :change_count)
        ON CONFLICT (company_id) DO UPDATE
        SET last_sequence_number = company_counters.last_sequence_number + :change_count
        RETURNING company_id, last_sequence_number - :change_count AS previous_sequence_number
    )
    INSERT INTO change_log
        (company_id, sequence_number, event_type, entity_id, is_removal, former_viewer_ids)
    SELECT company_id, previous_sequence_number + ordinality,
        event_type, entity_id, is_removal, former_viewer_ids
    FROM counter, ROWS FROM (
        json_to_recordset(CAST(CAST(:changes AS text) AS json))
        AS (event_type text, entity_id uuid, is_removal boolean, former_viewer_ids uuid[])
    ) WITH ORDINALITY
    RETURNING pg_notify('{CHANGES_CHANNEL}', CAST(company_id AS text))
    """
)


@dataclass(frozen=True)
class Change:
    event_type: EventType
    entity_id: UUID
    is_removal: bool = False
    former_viewer_ids: frozenset[UUID] | None = None


def record_change(session: AsyncSession, event_type: EventType, record: CompanyRecord) -> None:
    """Publish the record's state after commit. A new record needs an id: set one or flush."""
    if record.id is None:
        raise ValueError(f"{type(record).__name__} has no id before it is flushed")
    add_change(session, record.company_id, Change(event_type, record.id))


def record_removal(
    session: AsyncSession,
    event_type: EventType,
    record: CompanyRecord,
    former_viewer_ids: Collection[UUID] | None = None,
) -> None:
    """Tell former_viewer_ids (by default everyone) that they no longer see the record."""
    viewer_ids = None if former_viewer_ids is None else frozenset(former_viewer_ids)
    change = Change(event_type, record.id, is_removal=True, former_viewer_ids=viewer_ids)
    add_change(session, record.company_id, change)


def add_change(session: AsyncSession, company_id: UUID, change: Change) -> None:
    session.info.setdefault("changes", {}).setdefault(company_id, []).append(change)


async def write_changes(session: AsyncSession) -> None:
    """Run as the transaction's last statement: it serializes the company's commits."""
    await session.flush()
    for company_id, changes in session.info.pop("changes", {}).items():
        unique_changes = list(dict.fromkeys(changes))
        parameters = {
            "company_id": company_id,
            "change_count": len(unique_changes),
            "changes": to_json(unique_changes).decode(),
        }
        await session.execute(APPEND_CHANGES, parameters)
