from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.queries import lock_record, select_records
from ansero.models.appointments import Professional
from ansero.realtime.change_log import record_change, record_removal


async def list_professionals(session: AsyncSession, company_id: UUID) -> Sequence[Professional]:
    statement = select_records(Professional, company_id)
    return (await session.scalars(statement.order_by(Professional.name, Professional.id))).all()


def create_professional(session: AsyncSession, company_id: UUID, *, name: str) -> Professional:
    professional = Professional(id=uuid4(), company_id=company_id, name=name)
    session.add(professional)
    record_change(session, EventType.PROFESSIONAL_UPDATED, professional)
    return professional


async def rename_professional(
    session: AsyncSession, company_id: UUID, professional_id: UUID, *, name: str
) -> Professional:
    professional = await lock_record(session, Professional, company_id, professional_id)
    professional.name = name
    record_change(session, EventType.PROFESSIONAL_UPDATED, professional)
    return professional


async def archive_professional(
    session: AsyncSession, company_id: UUID, professional_id: UUID, now: datetime
) -> None:
    professional = await lock_record(session, Professional, company_id, professional_id)
    professional.archived_at = now
    record_removal(session, EventType.PROFESSIONAL_UPDATED, professional)
