"""The one rule for what a visitor may see: own conversation, and only what passed the channel."""

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Direction, MessageStatus
from ansero.core.errors import NotFoundError
from ansero.features.webchat.visitors import Visitor
from ansero.models.contacts import ContactIdentity
from ansero.models.conversations import Conversation
from ansero.models.messages import Message

PUBLIC_DIRECTIONS = (Direction.IN, Direction.OUT)
PUBLIC_STATUSES = (
    MessageStatus.RECEIVED,
    MessageStatus.SENT,
    MessageStatus.DELIVERED,
    MessageStatus.READ,
)


def is_public_message(direction: Direction, status: MessageStatus) -> bool:
    return direction in PUBLIC_DIRECTIONS and status in PUBLIC_STATUSES


def select_visitor_messages(visitor: Visitor) -> Select[Message]:
    """Newest first."""
    return (
        select(Message)
        .join(Message.conversation)
        .where(_build_conversation_condition(visitor))
        .where(Message.direction.in_(PUBLIC_DIRECTIONS), Message.status.in_(PUBLIC_STATUSES))
        .order_by(Message.sequence_number.desc())
    )


async def get_visitor_message(session: AsyncSession, visitor: Visitor, external_id: str) -> Message:
    statement = select_visitor_messages(visitor).where(Message.external_id == external_id)
    message = await session.scalar(statement)
    if message is None:
        raise NotFoundError(f"Message {external_id} not found")
    return message


async def find_visitor_conversation(session: AsyncSession, visitor: Visitor) -> Conversation | None:
    return await session.scalar(select(Conversation).where(_build_conversation_condition(visitor)))


def _build_conversation_condition(visitor: Visitor) -> ColumnElement[bool]:
    identity_id = select(ContactIdentity.id).where(
        ContactIdentity.connection_id == visitor.connection.id,
        ContactIdentity.external_id == visitor.id,
    )
    return Conversation.identity_id == identity_id.scalar_subquery()
