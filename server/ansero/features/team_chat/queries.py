from sqlalchemy import func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from ansero.core.pagination import CursorCodec
from ansero.core.queries import select_records
from ansero.core.schemas import Page, PageQuery, SequenceNumber
from ansero.features.team_chat.membership import build_membership_condition, require_member
from ansero.features.team_chat.schemas import MAX_UNREAD_COUNT, TeamChannelRead, TeamMessageRead
from ansero.models.companies import Queue
from ansero.models.team_chat import TeamChannel, TeamMessage, TeamReadMark
from ansero.models.users import User

CURSOR_CODEC = CursorCodec(tuple[SequenceNumber])

# A literal, because PostgreSQL cannot match a bound parameter to the partial index.
HAS_MENTIONS = TeamMessage.mention_ids != literal_column("'{}'")


async def list_channels(session: AsyncSession, user: User) -> list[TeamChannelRead]:
    last_message = aliased(TeamMessage, name="last_message")
    read_sequence_number = func.coalesce(TeamReadMark.sequence_number, 0)
    unread = (
        select(TeamMessage.sequence_number)
        .where(TeamMessage.company_id == user.company_id)
        .where(TeamMessage.channel_key == TeamChannel.key)
        .where(TeamMessage.sequence_number > read_sequence_number, TeamMessage.author_id != user.id)
        .order_by(TeamMessage.sequence_number.desc())
        .correlate(TeamChannel, TeamReadMark)
    )
    unread_numbers = unread.limit(MAX_UNREAD_COUNT).scalar_subquery()
    mentions = unread.where(HAS_MENTIONS, TeamMessage.mention_ids.contains([user.id]))
    rows = await session.execute(
        select(
            TeamChannel.key,
            Queue.name.label("queue_name"),
            last_message,
            read_sequence_number.label("read_sequence_number"),
            func.array(unread_numbers).label("unread_sequence_numbers"),
            func.coalesce(mentions.limit(1).scalar_subquery(), 0).label("mention_sequence_number"),
        )
        .select_from(TeamChannel)
        .join(
            last_message,
            (last_message.company_id == TeamChannel.company_id)
            & (last_message.channel_key == TeamChannel.key)
            & (last_message.sequence_number == TeamChannel.last_sequence_number),
        )
        .outerjoin(Queue, Queue.id == TeamChannel.queue_id)
        .outerjoin(
            TeamReadMark,
            (TeamReadMark.user_id == user.id) & (TeamReadMark.channel_key == TeamChannel.key),
        )
        .where(TeamChannel.company_id == user.company_id)
        .where(build_membership_condition(user, TeamChannel.key))
        .order_by(TeamChannel.key)
    )
    return [TeamChannelRead.model_validate(row) for row in rows]


async def list_messages(
    session: AsyncSession, user: User, channel_key: str, query: PageQuery
) -> Page[TeamMessageRead]:
    await require_member(session, user, channel_key)
    statement = (
        select_records(TeamMessage, user.company_id)
        .where(TeamMessage.channel_key == channel_key)
        .order_by(TeamMessage.sequence_number.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        [sequence_number] = CURSOR_CODEC.decode_cursor(query.cursor)
        statement = statement.where(TeamMessage.sequence_number < sequence_number)
    messages, next_cursor = CURSOR_CODEC.split_page(
        (await session.scalars(statement)).all(),
        query.limit,
        lambda message: (message.sequence_number,),
    )
    return Page[TeamMessageRead](items=messages, next_cursor=next_cursor)
