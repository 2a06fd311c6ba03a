"""Copies of conversation messages in Team Chat."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import NotFoundError
from ansero.features.media.erasure import release_media
from ansero.features.messages.queries import lock_message
from ansero.models.messages import Message
from ansero.models.team_chat import ForwardSource, TeamMessage
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def lock_forward_source(session: AsyncSession, user: User, message_id: UUID) -> ForwardSource:
    """The lock makes a concurrent deletion wait, so that it finds and erases the new copy."""
    message = await lock_message(session, user, message_id)
    if message.deleted_at:
        raise NotFoundError(f"Message {message_id} not found")
    return ForwardSource(
        message_id=message.id,
        conversation_id=message.conversation_id,
        contact_name=message.conversation.contact.name,
        direction=message.direction,
    )


async def erase_forwarded_copies(session: AsyncSession, is_source: ColumnElement[bool]) -> None:
    """is_source is a condition on Message. The emptied rows keep their sequence numbers."""
    source_ids = select(Message.id).where(is_source)
    statement = select(TeamMessage).where(TeamMessage.forwarded_message_id.in_(source_ids))
    copies = (await session.scalars(statement)).all()
    release_media(session, [copy.media_id for copy in copies])
    for copy in copies:
        copy.body = None
        copy.media = None
        copy.source = None
        copy.forwarded_message_id = None
        copy.is_erased = True
        record_change(session, EventType.TEAM_MESSAGE, copy)
