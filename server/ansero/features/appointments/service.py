from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import AppointmentStatus, EventType
from ansero.core.errors import ConflictError
from ansero.core.queries import find_record_by_client_id, get_record
from ansero.core.transactions import flush_unique
from ansero.features.appointments.confirmation import CLOSED_STATUSES, void_confirmation_requests
from ansero.features.appointments.queries import find_overlapping_appointments, lock_appointment
from ansero.features.appointments.schemas import (
    AppointmentCreate,
    AppointmentRead,
    AppointmentUpdate,
    SavedAppointment,
)
from ansero.models.appointments import Appointment, Professional
from ansero.models.contacts import Contact
from ansero.realtime.change_log import record_change, record_removal


async def create_appointment(
    session: AsyncSession, company_id: UUID, request: AppointmentCreate
) -> SavedAppointment:
    appointment_id = request.id or uuid4()
    duplicate = await find_record_by_client_id(session, Appointment, company_id, appointment_id)
    if duplicate:
        return await _attach_overlaps(session, duplicate)

    appointment = Appointment(
        id=appointment_id,
        company_id=company_id,
        contact=await get_record(session, Contact, company_id, request.contact_id),
        professional=await get_record(session, Professional, company_id, request.professional_id),
        start=request.start,
        duration_min=request.duration_min,
        status=request.status,
        notes=request.notes,
        confirmation_request=None,
    )
    session.add(appointment)
    await flush_unique(session, ConflictError(f"id {appointment_id} is already in use"))
    record_change(session, EventType.APPOINTMENT_UPDATED, appointment)
    return await _attach_overlaps(session, appointment)


async def update_appointment(
    session: AsyncSession, company_id: UUID, appointment_id: UUID, request: AppointmentUpdate
) -> SavedAppointment:
    appointment = await lock_appointment(session, company_id, appointment_id)
    changes = {
        field_name: value
        for field_name, value in request.model_dump(exclude_none=True).items()
        if value != getattr(appointment, field_name)
    }
    if "start" in changes:
        changes["status"] = request.status or AppointmentStatus.RESCHEDULED
    if contact_id := changes.get("contact_id"):
        changes["contact"] = await get_record(session, Contact, company_id, contact_id)
    if professional_id := changes.get("professional_id"):
        changes["professional"] = await get_record(
            session, Professional, company_id, professional_id
        )

    is_moved = not changes.keys().isdisjoint({"start", "contact", "professional"})
    if is_moved or request.status in CLOSED_STATUSES:
        await void_confirmation_requests(session, appointment)
    if request.status == AppointmentStatus.CONFIRMED:
        appointment.is_reschedule_requested = False
    for field_name, value in changes.items():
        setattr(appointment, field_name, value)
    await session.flush()
    record_change(session, EventType.APPOINTMENT_UPDATED, appointment)
    return await _attach_overlaps(session, appointment)


async def delete_appointment(session: AsyncSession, company_id: UUID, appointment_id: UUID) -> None:
    appointment = await lock_appointment(session, company_id, appointment_id)
    await void_confirmation_requests(session, appointment)
    record_removal(session, EventType.APPOINTMENT_UPDATED, appointment)
    await session.delete(appointment)


async def _attach_overlaps(session: AsyncSession, appointment: Appointment) -> SavedAppointment:
    overlaps = await find_overlapping_appointments(session, appointment)
    saved_appointment = SavedAppointment.model_validate(appointment)
    saved_appointment.overlaps = [AppointmentRead.model_validate(overlap) for overlap in overlaps]
    return saved_appointment
