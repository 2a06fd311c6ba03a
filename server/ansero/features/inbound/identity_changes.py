from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import Customer, IdentityChanged
from ansero.core.enums import Direction, MessageStatus
from ansero.features.contacts.fields import set_contact_phone
from ansero.features.contacts.identities import apply_profile, find_contact_by_phone
from ansero.features.inbound.conversations import (
    lock_customer_conversation,
    lock_or_create_conversation,
)
from ansero.features.inbound.queries import is_message_stored
from ansero.features.messages import store
from ansero.models.conversations import Conversation


async def apply_identity_change(
    session: AsyncSession, connection_id: UUID, event: IdentityChanged, now: datetime
) -> None:
    """The notice needs no answer: it adds no unread count and opens no reply window."""
    if await is_message_stored(session, connection_id, event.external_id):
        return
    changed_at = min(event.timestamp, now)
    conversation = await lock_customer_conversation(session, connection_id, event.customer)
    if conversation is None:
        conversation = await lock_or_create_conversation(
            session, connection_id, event.new_customer, changed_at
        )
    elif event.new_customer != event.customer:
        await _replace_identity(session, conversation, event.new_customer)
    notice = store.build_message(
        conversation,
        direction=Direction.IN,
        status=MessageStatus.RECEIVED,
        is_automatic=True,
        external_id=event.external_id,
        type=event.content.type,
        body=event.content.body,
    )
    store.append_to_thread(session, notice, changed_at)


async def _replace_identity(
    session: AsyncSession, conversation: Conversation, customer: Customer
) -> None:
    """A new number that already has its own conversation or contact keeps it."""
    owner = await lock_customer_conversation(session, conversation.connection_id, customer)
    if owner not in (None, conversation):
        return
    conversation.identity.external_id = customer.external_id
    conversation.identity.phone = customer.phone
    contact = conversation.contact
    if customer.phone and not await find_contact_by_phone(
        session, contact.company_id, customer.phone
    ):
        set_contact_phone(contact, customer.phone)
    await apply_profile(session, contact, conversation.channel, customer)
