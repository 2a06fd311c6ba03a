"""The simulator reads accounts, customers and earlier messages from the server's database."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Channel, Direction, MessageStatus
from ansero.models.companies import Company
from ansero.models.connections import Connection
from ansero.models.contacts import Contact, ContactIdentity
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from dev.fakes.state import ChatMessage, ChatOption

MAX_CUSTOMER_COUNT = 200
MAX_HISTORY_LENGTH = 50

customer_id_column = func.coalesce(ContactIdentity.phone, ContactIdentity.external_id)


class ConnectionSummary(BaseModel):
    id: UUID
    channel: Channel
    label: str
    company_name: str


class CustomerSummary(BaseModel):
    id: str
    name: str


async def list_connections(session: AsyncSession) -> list[ConnectionSummary]:
    company_name = Company.name.label("company_name")
    rows = await session.execute(
        select(Connection.id, Connection.channel, Connection.label, company_name)
        .join(Company)
        .where(Connection.archived_at.is_(None))
        .order_by(Connection.created_at)
    )
    return [ConnectionSummary.model_validate(row) for row in rows.mappings()]


async def find_connection_id(session: AsyncSession, external_id: str) -> UUID | None:
    is_active = Connection.archived_at.is_(None)
    statement = select(Connection.id).where(Connection.external_id == external_id, is_active)
    return (await session.scalars(statement)).first()


async def list_customers(session: AsyncSession, connection_id: UUID) -> list[CustomerSummary]:
    rows = await session.execute(
        select(customer_id_column.label("id"), Contact.name)
        .select_from(Conversation)
        .join(Conversation.identity)
        .join(Conversation.contact)
        .where(Conversation.connection_id == connection_id)
        .order_by(Conversation.last_message_at.desc())
        .limit(MAX_CUSTOMER_COUNT)
    )
    return [CustomerSummary.model_validate(row) for row in rows.mappings()]


async def list_history(
    session: AsyncSession, connection_id: UUID, customer_id: str
) -> list[ChatMessage]:
    """Return the latest messages that passed through the channel, oldest first."""
    messages = await session.scalars(
        select(Message)
        .join(Message.conversation)
        .join(Conversation.identity)
        .where(Message.connection_id == connection_id, customer_id_column == customer_id)
        .where(Message.external_id.is_not(None), Message.status != MessageStatus.FAILED)
        .order_by(Message.sequence_number.desc())
        .limit(MAX_HISTORY_LENGTH)
    )
    return [_build_chat_message(message) for message in reversed(messages.all())]


def _build_chat_message(message: Message) -> ChatMessage:
    options = message.interactive.options if message.interactive else []
    return ChatMessage(
        id=message.external_id,
        sender="customer" if message.direction == Direction.IN else "company",
        type="deleted" if message.deleted_at else message.type,
        body=message.delivered_body or message.body,
        reply_to_id=message.quoted_message.external_id if message.quoted_message else None,
        options=[
            ChatOption(id=f"{message.id}:{index}", title=option.title)
            for index, option in enumerate(options)
        ],
        reactions={
            "company" if reaction.user_id else "customer": reaction.emoji
            for reaction in message.reactions
        },
        is_edited=message.edited_at is not None and not message.is_edit_local,
        sent_at=message.created_at,
    )
