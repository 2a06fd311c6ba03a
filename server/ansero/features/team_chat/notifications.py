from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MessageType
from ansero.features.notifications.previews import format_preview
from ansero.features.notifications.triggers import notify_team_message
from ansero.features.team_chat.keys import GENERAL_KEY, parse_queue_id
from ansero.models.companies import Queue
from ansero.models.team_chat import TeamMessage
from ansero.models.users import User


async def notify_members(
    session: AsyncSession, message: TeamMessage, author: User, member_ids: Collection[UUID]
) -> None:
    notify_team_message(
        session,
        author,
        await _list_recipient_ids(session, message, member_ids),
        channel_key=message.channel_key,
        channel_name=await _get_channel_name(session, message.channel_key),
        preview=_format_message(message),
    )


async def _list_recipient_ids(
    session: AsyncSession, message: TeamMessage, member_ids: Collection[UUID]
) -> Collection[UUID]:
    """A queue's channel notifies a supervisor outside the queue only of a mention."""
    queue_id = parse_queue_id(message.channel_key)
    if queue_id is None:
        return member_ids
    statement = select(User.id).where(User.id.in_(member_ids), User.queue_ids.contains([queue_id]))
    return {*await session.scalars(statement), *message.mention_ids}


async def _get_channel_name(session: AsyncSession, channel_key: str) -> str | None:
    if queue_id := parse_queue_id(channel_key):
        return (await session.get_one(Queue, queue_id)).name
    return "General" if channel_key == GENERAL_KEY else None


def _format_message(message: TeamMessage) -> str:
    # A notification outlives the erasure of a forward, so it holds none of the copied content.
    if message.source:
        return "Forwarded a message"
    message_type = message.media.type if message.media else MessageType.TEXT
    return format_preview(message_type, message.body, message.media)
