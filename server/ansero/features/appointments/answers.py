"""Applies a customer's answer to a confirmation request."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import AppointmentStatus, EventType
from ansero.core.queries import add_row_lock
from ansero.features.inbound.choices import Choice
from ansero.models.appointments import Appointment
from ansero.models.conversations import Conversation
from ansero.realtime.change_log import record_change

OPTION_TITLES = ["Confirm", "Reschedule"]
CONFIRM_OPTION_INDEX = OPTION_TITLES.index("Confirm")


async def handle_confirmation_choice(
    session: AsyncSession, conversation: Conversation, choice: Choice, answered_at: datetime
) -> bool:
    """Only a valid Confirm before the start is handled here. Other answers need an agent."""
    statement = select(Appointment).where(
        Appointment.contact_id == conversation.contact_id,
        Appointment.valid_request_ids.contains([choice.prompt.id]),
        Appointment.start > answered_at,
    )
    appointment = await session.scalar(add_row_lock(statement, Appointment))
    if appointment is None:
        return False
    is_confirmed = choice.option_index == CONFIRM_OPTION_INDEX
    appointment.is_reschedule_requested = not is_confirmed
    if is_confirmed:
        appointment.status = AppointmentStatus.CONFIRMED
    record_change(session, EventType.APPOINTMENT_UPDATED, appointment)
    return is_confirmed
