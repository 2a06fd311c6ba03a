"""Fetches a customer's name and photo after their message is stored, so it never delays that."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import Customer
from ansero.channels.profiles import Profile, ProfileProvider
from ansero.channels.registry import ADAPTERS
from ansero.core.context import AppContext
from ansero.core.enums import EventType, MessageType
from ansero.core.jobs import JobType, enqueue_job
from ansero.core.queries import lock_record
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.contacts.identities import apply_profile
from ansero.features.media.service import store_media
from ansero.features.notifications.triggers import release_deferred_notifications
from ansero.features.outbox.actions import is_permanent_failure
from ansero.features.outbox.conversion import build_recipient
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.realtime.change_log import record_change

MIN_IDLE_TIME = timedelta(hours=24)
MAX_NOTIFICATION_DELAY = timedelta(seconds=3)


def enqueue_profile_fetch(
    session: AsyncSession, message: Message, previous_message_at: datetime | None, now: datetime
) -> None:
    is_due = previous_message_at is None or message.created_at - previous_message_at > MIN_IDLE_TIME
    if is_due and issubclass(ADAPTERS[message.conversation.channel], ProfileProvider):
        enqueue_job(session, FETCH_PROFILE, message.id, now)


def get_profile_deadline(
    conversation: Conversation, previous_message_at: datetime | None, now: datetime
) -> datetime | None:
    """Return until when a first message's notification waits for the sender's name and photo."""
    has_profile = issubclass(ADAPTERS[conversation.channel], ProfileProvider)
    return now + MAX_NOTIFICATION_DELAY if has_profile and previous_message_at is None else None


async def _fetch_sender_profile(context: AppContext, message_id: UUID) -> None:
    statement = select(Conversation).join(Message).where(Message.id == message_id)
    async with open_transaction(context) as session:
        conversation = await session.scalar(statement)
    if conversation is None:
        return
    adapter = create_adapter(context, conversation.connection)
    if not isinstance(adapter, ProfileProvider):
        return
    profile = await adapter.fetch_profile(build_recipient(conversation))
    await _store_name(context, conversation, profile)
    if profile.photo_url and conversation.contact.photo_media_id is None:
        chunks = adapter.download_media(profile.photo_url)
        photo = await store_media(
            context, conversation.company_id, chunks, media_type=MessageType.IMAGE
        )
        await _store_photo(context, conversation, photo.id)
    async with open_transaction(context) as session:
        await release_deferred_notifications(session, conversation.id)


async def _store_name(context: AppContext, conversation: Conversation, profile: Profile) -> None:
    customer = Customer(
        external_id=conversation.identity.external_id, name=profile.name, username=profile.username
    )
    if profile.username and not profile.name:
        customer.name = f"@{profile.username}"
    async with open_transaction(context) as session:
        contact = await _lock_contact(session, conversation)
        await apply_profile(session, contact, conversation.channel, customer)


async def _store_photo(context: AppContext, conversation: Conversation, media_id: UUID) -> None:
    async with open_transaction(context) as session:
        contact = await _lock_contact(session, conversation)
        contact.photo_media_id = contact.photo_media_id or media_id
        record_change(session, EventType.CONTACT_UPDATED, contact)


async def _lock_contact(session: AsyncSession, conversation: Conversation) -> Contact:
    return await lock_record(session, Contact, conversation.company_id, conversation.contact_id)


FETCH_PROFILE = JobType(
    "fetch_sender_profile", _fetch_sender_profile, is_permanent_failure=is_permanent_failure
)
