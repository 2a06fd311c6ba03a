from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.models.messages import Message
from ansero.realtime.change_log import Change, add_change


async def record_quote_changes(session: AsyncSession, message: Message) -> None:
    """Publish the replies to message again: each embeds a preview of its text."""
    reply_ids = await session.scalars(
        update(Message)
        .where(Message.reply_to_id == message.id)
        .values(version=Message.version + 1)
        .returning(Message.id)
    )
    for reply_id in reply_ids:
        add_change(session, message.company_id, Change(EventType.MESSAGE_UPDATED, reply_id))
