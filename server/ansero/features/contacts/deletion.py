from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.queries import get_record
from ansero.features.companies.queries import lock_company
from ansero.features.contacts.errors import SupervisorRequiredError
from ansero.features.contacts.schemas import ContactDeletionPreview
from ansero.features.conversations.visibility import VIEWER_IDS, build_visibility_condition
from ansero.features.media.erasure import release_media
from ansero.features.scheduled_messages.queries import IS_SCHEDULED
from ansero.features.team_chat.forwards import erase_forwarded_copies
from ansero.models.appointments import Appointment
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.deals import Deal
from ansero.models.messages import Message
from ansero.models.users import User
from ansero.realtime.change_log import record_removal


async def preview_deletion(
    session: AsyncSession, user: User, contact_id: UUID
) -> ContactDeletionPreview:
    contact = await get_record(session, Contact, user.company_id, contact_id)
    await _require_visible_conversations(session, user, contact)
    is_contact_message = _build_message_condition(contact)
    is_in_thread = Message.sequence_number.is_not(None)
    statement = select(
        _count_rows(Conversation.contact_id == contact.id).label("conversation_count"),
        _count_rows(is_contact_message & is_in_thread).label("message_count"),
        _count_rows(is_contact_message & IS_SCHEDULED).label("scheduled_message_count"),
        _count_rows(Deal.contact_id == contact.id).label("deal_count"),
        _count_rows(Appointment.contact_id == contact.id).label("appointment_count"),
    )
    return ContactDeletionPreview.model_validate((await session.execute(statement)).one())


async def delete_contact(session: AsyncSession, user: User, contact_id: UUID) -> None:
    """Foreign keys cascade to everything but the conversation cycles, which reports read."""
    # Deleting a queue, tag or stage and disabling a user lock the same rows, in no fixed order.
    await lock_company(session, user.company_id)
    contact = await get_record(session, Contact, user.company_id, contact_id)
    await _lock_for_deletion(session, contact)
    await _require_visible_conversations(session, user, contact)
    await _record_removals(session, contact)
    await erase_forwarded_copies(session, _build_message_condition(contact))
    media_ids = await session.scalars(
        select(Message.media_id).distinct().where(_build_message_condition(contact))
    )
    release_media(session, [contact.photo_media_id, *media_ids])
    await session.execute(delete(Contact).where(Contact.id == contact.id))


def _count_rows(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


def _build_message_condition(contact: Contact) -> ColumnElement[bool]:
    conversation_ids = select(Conversation.id).where(Conversation.contact_id == contact.id)
    return Message.conversation_id.in_(conversation_ids)


async def _lock_for_deletion(session: AsyncSession, contact: Contact) -> None:
    """Inbound messages lock in the same order. FOR UPDATE also blocks new referencing rows."""
    await session.execute(
        select(Conversation.id)
        .where(Conversation.contact_id == contact.id)
        .order_by(Conversation.id)
        .with_for_update()
    )
    await session.execute(select(Contact.id).where(Contact.id == contact.id).with_for_update())


async def _require_visible_conversations(
    session: AsyncSession, user: User, contact: Contact
) -> None:
    # The condition is NULL, not false, for a conversation without an assignee or a queue.
    is_hidden = build_visibility_condition(user).is_not(True)
    statement = select(Conversation.id).where(Conversation.contact_id == contact.id, is_hidden)
    if await session.scalar(statement.limit(1)):
        raise SupervisorRequiredError(f"role {user.role} cannot delete Contact {contact.id}")


async def _record_removals(session: AsyncSession, contact: Contact) -> None:
    is_contact_conversation = Conversation.contact_id == contact.id
    scheduled_messages = await session.execute(
        select(Message, VIEWER_IDS)
        .join(Message.conversation)
        .where(is_contact_conversation, IS_SCHEDULED)
    )
    for message, viewer_ids in scheduled_messages:
        record_removal(session, EventType.MESSAGE_UPDATED, message, viewer_ids)
    conversations = select(Conversation, VIEWER_IDS).where(is_contact_conversation)
    for conversation, viewer_ids in await session.execute(conversations):
        record_removal(session, EventType.CONVERSATION_UPDATED, conversation, viewer_ids)
    for deal in await session.scalars(select(Deal).where(Deal.contact_id == contact.id)):
        record_removal(session, EventType.DEAL_UPDATED, deal)
    appointments = select(Appointment).where(Appointment.contact_id == contact.id)
    for appointment in await session.scalars(appointments):
        record_removal(session, EventType.APPOINTMENT_UPDATED, appointment)
    record_removal(session, EventType.CONTACT_UPDATED, contact)
