"""Look-ups scoped to a company. Another company's record and an archived one are not found."""

from collections.abc import Collection
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.errors import NotFoundError
from ansero.models.base import Archivable, CompanyRecord

RecordT = TypeVar("RecordT", bound=CompanyRecord)


def select_records(model: type[RecordT], company_id: UUID) -> Select[RecordT]:
    statement = select(model).where(model.company_id == company_id)
    if issubclass(model, Archivable):
        return statement.where(model.archived_at.is_(None))
    return statement


def select_capped_count(statement: Select[*tuple[Any, ...]], max_count: int) -> Select[int]:
    """Count the statement's rows, and stop reading at max_count."""
    return select(func.count()).select_from(statement.limit(max_count).subquery())


async def get_records(
    session: AsyncSession, model: type[RecordT], company_id: UUID, record_ids: Collection[UUID]
) -> list[RecordT]:
    if not record_ids:
        return []
    statement = select_records(model, company_id).where(model.id.in_(record_ids))
    records = list(await session.scalars(statement))
    if missing_ids := set(record_ids) - {record.id for record in records}:
        raise NotFoundError(f"{model.__name__} {missing_ids.pop()} not found")
    return records


async def get_record(
    session: AsyncSession, model: type[RecordT], company_id: UUID, record_id: UUID
) -> RecordT:
    [record] = await get_records(session, model, company_id, [record_id])
    return record


async def find_record_by_client_id(
    session: AsyncSession, model: type[RecordT], company_id: UUID, client_id: UUID
) -> RecordT | None:
    """Return the record that an earlier request created with this id, or None for an unused id."""
    record = await session.get(model, client_id)
    if record and record.company_id != company_id:
        raise NotFoundError(f"{model.__name__} {client_id} not found")
    return record


async def lock_record(
    session: AsyncSession, model: type[RecordT], company_id: UUID, record_id: UUID
) -> RecordT:
    statement = select_records(model, company_id).where(model.id == record_id)
    record = await session.scalar(add_row_lock(statement, model))
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} not found")
    return record


async def prevent_deletion(
    session: AsyncSession, model: type[RecordT], company_id: UUID, record_ids: Collection[UUID]
) -> list[RecordT]:
    """Wait for any deletion in progress, then hold the remaining records FOR SHARE until commit."""
    statement = select_records(model, company_id).where(model.id.in_(record_ids))
    return list(await session.scalars(statement.with_for_update(read=True)))


def add_row_lock(statement: Select[RecordT], model: type[RecordT]) -> Select[RecordT]:
    """FOR NO KEY UPDATE does not block inserts that reference the row."""
    return statement.with_for_update(of=model, key_share=True).execution_options(
        populate_existing=True
    )
