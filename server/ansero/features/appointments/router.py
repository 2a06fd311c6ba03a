from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ansero.api.dependencies import NowDep, SessionDep, UserDep
from ansero.core.queries import get_record
from ansero.core.schemas import Page
from ansero.features.appointments import confirmation, queries, service
from ansero.features.appointments.schemas import (
    AppointmentCreate,
    AppointmentQuery,
    AppointmentRead,
    AppointmentUpdate,
    ConfirmationRequestCreate,
    SavedAppointment,
)
from ansero.models.appointments import Appointment

router = APIRouter(prefix="/appointments", tags=["appointments"])


@router.get("")
async def list_appointments(
    query: Annotated[AppointmentQuery, Query()], session: SessionDep, user: UserDep
) -> Page[AppointmentRead]:
    return await queries.list_appointments(session, user.company_id, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_appointment(
    body: AppointmentCreate, session: SessionDep, user: UserDep
) -> SavedAppointment:
    return await service.create_appointment(session, user.company_id, body)


@router.get("/{appointment_id}", response_model=AppointmentRead)
async def get_appointment(appointment_id: UUID, session: SessionDep, user: UserDep) -> Appointment:
    return await get_record(session, Appointment, user.company_id, appointment_id)


@router.patch("/{appointment_id}")
async def update_appointment(
    appointment_id: UUID, body: AppointmentUpdate, session: SessionDep, user: UserDep
) -> SavedAppointment:
    return await service.update_appointment(session, user.company_id, appointment_id, body)


@router.delete("/{appointment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_appointment(appointment_id: UUID, session: SessionDep, user: UserDep) -> None:
    await service.delete_appointment(session, user.company_id, appointment_id)


@router.post("/{appointment_id}/request-confirmation", response_model=AppointmentRead)
async def request_confirmation(
    appointment_id: UUID,
    body: ConfirmationRequestCreate,
    session: SessionDep,
    user: UserDep,
    now: NowDep,
) -> Appointment:
    return await confirmation.request_confirmation(session, user, appointment_id, body.timing, now)
