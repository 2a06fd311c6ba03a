from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import ConflictError
from ansero.core.queries import find_record_by_client_id, get_records
from ansero.core.transactions import flush_unique
from ansero.features.media.access import get_attachable_media
from ansero.features.team_chat.errors import TeamChannelClosedError
from ansero.features.team_chat.forwards import copy_forwarded_message
from ansero.features.team_chat.keys import parse_queue_id, parse_user_ids
from ansero.features.team_chat.membership import require_member
from ansero.features.team_chat.notifications import notify_members
from ansero.features.team_chat.schemas import TeamMessageCreate
from ansero.models.companies import Queue
from ansero.models.team_chat import TeamChannel, TeamMessage
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def create_message(
    session: AsyncSession, user: User, channel_key: str, request: TeamMessageCreate, now: datetime
) -> TeamMessage:
    """Repeating a client_id returns the stored message, even after the user has lost access."""
    channel = await _lock_or_create_channel(session, user.company_id, channel_key)
    conflict = ConflictError(f"client_id {request.client_id} belongs to another message")
    duplicate = await find_record_by_client_id(
        session, TeamMessage, user.company_id, request.client_id
    )
    if duplicate:
        if (duplicate.author_id, duplicate.channel_key) != (user.id, channel_key):
            raise conflict
        return duplicate

    member_ids = await require_member(session, user, channel_key)
    await _require_open_channel(session, channel)
    # A mention of a non-member is dropped, but an id outside the company is an error.
    await get_records(session, User, user.company_id, request.mention_ids - member_ids)
    channel.queue_id = parse_queue_id(channel_key)
    channel.last_sequence_number += 1
    message = TeamMessage(
        id=request.client_id,
        company_id=user.company_id,
        channel_key=channel_key,
        sequence_number=channel.last_sequence_number,
        author_id=user.id,
        created_at=now,
        body=request.body or None,
        media=None,
        mention_ids=list(request.mention_ids & member_ids),
        source=None,
    )
    if request.forwarded_message_id:
        await copy_forwarded_message(session, user, request.forwarded_message_id, message)
    elif request.media_id:
        message.media = await get_attachable_media(session, user, request.media_id)
    session.add(message)
    await flush_unique(session, conflict)
    record_change(session, EventType.TEAM_MESSAGE, message)
    await notify_members(session, message, user, member_ids)
    return message


async def _lock_or_create_channel(
    session: AsyncSession, company_id: UUID, channel_key: str
) -> TeamChannel:
    """DO UPDATE locks and returns an existing row, which DO NOTHING would not."""
    channels = await session.scalars(
        insert(TeamChannel)
        .values(company_id=company_id, key=channel_key)
        .on_conflict_do_update(
            index_elements=[TeamChannel.company_id, TeamChannel.key], set_={"key": channel_key}
        )
        .returning(TeamChannel)
    )
    return channels.one()


async def _require_open_channel(session: AsyncSession, channel: TeamChannel) -> None:
    if queue_id := parse_queue_id(channel.key):
        queue = await session.get_one(Queue, queue_id)
        if queue.archived_at:
            raise TeamChannelClosedError(f"Queue {queue_id} is archived")
    for user in await get_records(session, User, channel.company_id, parse_user_ids(channel.key)):
        if not user.active:
            raise TeamChannelClosedError(f"User {user.id} is disabled")
