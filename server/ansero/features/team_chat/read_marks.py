from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.team_chat.membership import require_member
from ansero.models.team_chat import TeamChannel, TeamReadMark
from ansero.models.users import User
from ansero.realtime.change_log import record_change


async def mark_read(
    session: AsyncSession, user: User, channel_key: str, sequence_number: int
) -> TeamReadMark:
    """The mark never moves back, and never past the channel's last message."""
    await require_member(session, user, channel_key)
    last_sequence_number = await session.scalar(
        select(TeamChannel.last_sequence_number).where(
            TeamChannel.company_id == user.company_id, TeamChannel.key == channel_key
        )
    )
    sequence_number = min(sequence_number, last_sequence_number or 0)
    marks = await session.scalars(
        insert(TeamReadMark)
        .values(
            company_id=user.company_id,
            user_id=user.id,
            channel_key=channel_key,
            sequence_number=sequence_number,
        )
        .on_conflict_do_update(
            index_elements=[TeamReadMark.user_id, TeamReadMark.channel_key],
            set_={"sequence_number": func.greatest(TeamReadMark.sequence_number, sequence_number)},
        )
        .returning(TeamReadMark)
    )
    mark = marks.one()
    record_change(session, EventType.TEAM_READ, mark)
    return mark
