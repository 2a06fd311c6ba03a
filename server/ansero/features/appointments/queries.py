from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import AppointmentStatus
from ansero.core.pagination import CursorCodec
from ansero.core.queries import lock_record, select_records
from ansero.core.schemas import Page, Timestamp
from ansero.features.appointments.schemas import MAX_DURATION_MIN, AppointmentQuery, AppointmentRead
from ansero.models.appointments import Appointment
from ansero.models.conversations import Conversation

MAX_OVERLAP_COUNT = 10

CURSOR_CODEC = CursorCodec(tuple[Timestamp, UUID])


async def list_appointments(
    session: AsyncSession, company_id: UUID, query: AppointmentQuery
) -> Page[AppointmentRead]:
    statement = select_records(Appointment, company_id)
    if query.ends_after:
        statement = statement.where(_build_ends_after_condition(query.ends_after))
    if query.starts_before:
        statement = statement.where(Appointment.start < query.starts_before)
    if query.professional_id:
        statement = statement.where(Appointment.professional_id == query.professional_id)
    if query.contact_id:
        statement = statement.where(Appointment.contact_id == query.contact_id)
    if query.cursor:
        last_key = CURSOR_CODEC.decode_cursor(query.cursor)
        statement = statement.where(tuple_(Appointment.start, Appointment.id) > last_key)
    rows = await session.scalars(
        statement.order_by(Appointment.start, Appointment.id).limit(query.limit + 1)
    )
    items, next_cursor = CURSOR_CODEC.split_page(
        rows.all(), query.limit, lambda appointment: (appointment.start, appointment.id)
    )
    return Page[AppointmentRead](items=items, next_cursor=next_cursor)


async def find_overlapping_appointments(
    session: AsyncSession, appointment: Appointment
) -> Sequence[Appointment]:
    if appointment.status == AppointmentStatus.CANCELLED:
        return []
    overlaps = await session.scalars(
        select_records(Appointment, appointment.company_id)
        .where(Appointment.professional_id == appointment.professional_id)
        .where(Appointment.id != appointment.id, Appointment.status != AppointmentStatus.CANCELLED)
        .where(Appointment.start < appointment.end, _build_ends_after_condition(appointment.start))
        .order_by(Appointment.start, Appointment.id)
        .limit(MAX_OVERLAP_COUNT)
    )
    return overlaps.all()


async def lock_appointment(
    session: AsyncSession, company_id: UUID, appointment_id: UUID
) -> Appointment:
    """Lock the contact's conversations first: a customer's answer takes its locks in that order."""
    await session.execute(
        select(Conversation.id)
        .join(Appointment, Appointment.contact_id == Conversation.contact_id)
        .where(Appointment.id == appointment_id, Appointment.company_id == company_id)
        .order_by(Conversation.id)
        .with_for_update(of=Conversation, key_share=True)
    )
    return await lock_record(session, Appointment, company_id, appointment_id)


def _build_ends_after_condition(timestamp: datetime) -> ColumnElement[bool]:
    """The bound on start is implied by the one on end, but only it can use the index."""
    end = Appointment.start + Appointment.duration_min * literal(timedelta(minutes=1))
    return and_(
        Appointment.start > timestamp - timedelta(minutes=MAX_DURATION_MIN), end > timestamp
    )
