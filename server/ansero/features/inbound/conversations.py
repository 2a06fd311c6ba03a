from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from ansero.channels.events import Customer
from ansero.core.queries import add_row_lock
from ansero.features.contacts import identities
from ansero.features.conversations.state import create_conversation
from ansero.models.connections import Connection
from ansero.models.contacts import ContactIdentity
from ansero.models.conversations import Conversation

# A match on the channel's user id wins over a match on the phone.
CUSTOMER_IDENTITY_ID = (
    select(ContactIdentity.id)
    .where(identities.IS_CUSTOMER_IDENTITY)
    .order_by(ContactIdentity.external_id != bindparam("external_id"))
    .limit(1)
    .scalar_subquery()
)
LOCK_CUSTOMER_CONVERSATION = add_row_lock(
    select(Conversation)
    .where(Conversation.identity_id == CUSTOMER_IDENTITY_ID)
    .options(raiseload(Conversation.connection, sql_only=True)),
    Conversation,
)


async def lock_or_create_conversation(
    session: AsyncSession, connection_id: UUID, customer: Customer, now: datetime
) -> Conversation:
    """Concurrent creation raises IntegrityError in all but one transaction; retry those."""
    conversation = await lock_customer_conversation(session, connection_id, customer)
    if conversation is None:
        connection = await session.get_one(Connection, connection_id)
        contact = await identities.find_or_create_contact(session, connection, customer, now)
        identity = await identities.create_identity(session, connection, contact, customer)
        conversation = await create_conversation(session, connection, contact, identity, now)
    identities.update_identity(conversation.identity, customer)
    await identities.apply_profile(session, conversation.contact, conversation.channel, customer)
    return conversation


async def lock_customer_conversation(
    session: AsyncSession, connection_id: UUID, customer: Customer
) -> Conversation | None:
    parameters = identities.build_identity_parameters(connection_id, customer)
    return await session.scalar(LOCK_CUSTOMER_CONVERSATION, parameters)
