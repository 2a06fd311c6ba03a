from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import Customer
from ansero.channels.registry import get_capabilities
from ansero.core.queries import get_record, lock_record
from ansero.features.contacts.errors import CannotStartConversationError, SupervisorRequiredError
from ansero.features.contacts.identities import (
    IS_CUSTOMER_IDENTITY,
    build_identity_parameters,
    create_identity,
)
from ansero.features.conversations.state import assign_to_user, create_conversation
from ansero.features.conversations.visibility import get_viewer_ids
from ansero.models.connections import Connection
from ansero.models.contacts import Contact, ContactIdentity
from ansero.models.conversations import Conversation
from ansero.models.users import User


async def start_conversation(
    session: AsyncSession, user: User, contact_id: UUID, *, connection_id: UUID, now: datetime
) -> Conversation:
    """Return the existing conversation unchanged, or a new one that is assigned to user."""
    contact = await lock_record(session, Contact, user.company_id, contact_id)
    connection = await get_record(session, Connection, user.company_id, connection_id)
    customer = _build_addressable_customer(contact, connection)

    if conversation := await _find_conversation(session, contact, connection, customer):
        if user.id not in await get_viewer_ids(session, conversation.id):
            raise SupervisorRequiredError(f"role {user.role} cannot write to Contact {contact.id}")
        return conversation
    if customer is None:
        raise CannotStartConversationError(
            f"Contact {contact.id} has no address on channel {connection.channel}"
        )
    identity = await create_identity(session, connection, contact, customer)
    conversation = await create_conversation(session, connection, contact, identity, now)
    await assign_to_user(session, conversation, user, user, now)
    await session.flush()
    return conversation


def _build_addressable_customer(contact: Contact, connection: Connection) -> Customer | None:
    if contact.phone and get_capabilities(connection.channel).can_start_conversation:
        return Customer(external_id=contact.phone, phone=contact.phone)
    return None


async def _find_conversation(
    session: AsyncSession, contact: Contact, connection: Connection, customer: Customer | None
) -> Conversation | None:
    """With a customer, a conversation under the contact's former phone does not match."""
    condition = ContactIdentity.contact_id == contact.id
    parameters = None
    if customer:
        condition = IS_CUSTOMER_IDENTITY | (condition & ContactIdentity.phone.is_(None))
        parameters = build_identity_parameters(connection.id, customer)
    statement = (
        select(Conversation)
        .join(ContactIdentity)
        .where(ContactIdentity.connection_id == connection.id, condition)
        .order_by(Conversation.last_message_at.desc())
        .limit(1)
    )
    return await session.scalar(statement, parameters)
