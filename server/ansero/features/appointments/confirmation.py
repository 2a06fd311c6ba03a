"""Asks a customer to confirm an appointment, and withdraws that request."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import AppointmentStatus, EventType, MessageStatus
from ansero.features.appointments.errors import AppointmentNotUpcomingError, NoConversationError
from ansero.features.appointments.prompts import build_prompt
from ansero.features.appointments.queries import lock_appointment
from ansero.features.appointments.schemas import ConfirmationTiming
from ansero.features.conversations.queries import lock_conversation, select_visible_conversations
from ansero.features.messages.queries import lock_message_unscoped
from ansero.features.messages.sending import create_automatic_message
from ansero.features.messages.store import record_message_change
from ansero.models.appointments import Appointment
from ansero.models.companies import Company
from ansero.models.connections import Connection
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.models.users import User
from ansero.realtime.change_log import record_change

CLOSED_STATUSES = {AppointmentStatus.CANCELLED, AppointmentStatus.DONE}


async def request_confirmation(
    session: AsyncSession,
    user: User,
    appointment_id: UUID,
    timing: ConfirmationTiming,
    now: datetime,
) -> Appointment:
    appointment = await lock_appointment(session, user.company_id, appointment_id)
    if appointment.status in CLOSED_STATUSES or appointment.start <= now:
        raise AppointmentNotUpcomingError(
            f"Appointment {appointment.id} has status {appointment.status}"
            f" and start {appointment.start}"
        )
    company = await session.get_one(Company, user.company_id)
    local_start = appointment.start.astimezone(ZoneInfo(company.timezone))
    # Arithmetic in a ZoneInfo zone keeps the wall-clock time across a daylight-saving change.
    day_before = (local_start - timedelta(days=1)).astimezone(UTC)
    scheduled_for = day_before if timing == "day_before" else None

    conversations = await _list_contact_conversations(session, user, appointment.contact_id)
    prompt = await build_prompt(
        session, conversations, appointment, local_start, send_at=scheduled_for or now
    )
    await _cancel_unsent_request(session, appointment)
    conversation = await lock_conversation(session, user, prompt.conversation_id)
    message = await create_automatic_message(
        session, conversation, prompt.content, now, scheduled_for=scheduled_for
    )
    appointment.confirmation_request = message
    appointment.valid_request_ids = [*appointment.valid_request_ids, message.id]
    appointment.is_reschedule_requested = False
    await session.flush()
    record_change(session, EventType.APPOINTMENT_UPDATED, appointment)
    return appointment


async def void_confirmation_requests(session: AsyncSession, appointment: Appointment) -> None:
    await _cancel_unsent_request(session, appointment)
    appointment.confirmation_request = None
    appointment.valid_request_ids = []
    appointment.is_reschedule_requested = False


async def _cancel_unsent_request(session: AsyncSession, appointment: Appointment) -> None:
    if appointment.confirmation_request_id is None:
        return
    message = await lock_message_unscoped(
        session, Message.id == appointment.confirmation_request_id
    )
    if message and message.status in (MessageStatus.SCHEDULED, MessageStatus.QUEUED):
        message.status = MessageStatus.CANCELLED
        record_message_change(session, message, EventType.MESSAGE_STATUS)


async def _list_contact_conversations(
    session: AsyncSession, user: User, contact_id: UUID
) -> list[Conversation]:
    """The one in which the customer wrote last comes first."""
    statement = (
        select_visible_conversations(user)
        .where(Conversation.contact_id == contact_id)
        .where(Conversation.connection.has(Connection.archived_at.is_(None)))
        .order_by(Conversation.last_customer_message_at.desc().nulls_last(), Conversation.id)
    )
    conversations = list(await session.scalars(statement))
    if not conversations:
        raise NoConversationError(
            f"Contact {contact_id} has no conversation that User {user.id} can see"
        )
    return conversations
