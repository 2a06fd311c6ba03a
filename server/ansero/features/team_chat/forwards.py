"""Copies of conversation messages in team chat."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.content import MessageDetails
from ansero.core.enums import EventType
from ansero.core.errors import NotFoundError
from ansero.features.media.access import get_attachable_media
from ansero.features.media.erasure import release_media
from ansero.features.messages.queries import lock_message
from ansero.models.messages import Message
from ansero.models.team_chat import ForwardSource, TeamMessage
from ansero.models.users import User
from ansero.realtime.change_log import record_change

MAP_URL = "https://www.google.com/maps/search/?api=1&query="


async def copy_forwarded_message(
    session: AsyncSession, user: User, message_id: UUID, copy: TeamMessage
) -> None:
    """The lock makes a concurrent deletion wait, so that it finds and erases the new copy."""
    message = await lock_message(session, user, message_id)
    text = _format_text(message)
    if message.deleted_at or not (text or message.media_id):
        raise NotFoundError(f"Message {message_id} has no content")
    copy.body = text or None
    if message.media_id:
        copy.media = await get_attachable_media(session, user, message.media_id)
    copy.forwarded_message_id = message.id
    copy.source = ForwardSource(
        message_id=message.id,
        conversation_id=message.conversation_id,
        contact_name=message.conversation.contact.name,
        direction=message.direction,
    )


def _format_text(message: Message) -> str:
    """A template, a location and a contact card become text."""
    lines = [message.body]
    if template := message.template:
        header, footer = template.header_text, template.footer
        lines = [header and f"*{header}*", message.body, footer and f"_{footer}_"]
    details = message.details or MessageDetails()
    if location := details.location:
        map_url = f"{MAP_URL}{location.latitude},{location.longitude}"
        lines += [location.name, location.address, map_url]
    for card in details.contact_cards:
        lines += [card.name, *card.phones]
    return "\n".join(line for line in dict.fromkeys(lines) if line)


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
