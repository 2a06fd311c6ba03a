from uuid import UUID

from sqlalchemy import func, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from ansero.core.enums import MessageStatus
from ansero.core.pagination import CursorCodec
from ansero.core.schemas import PageQuery, Timestamp
from ansero.features.messages.queries import select_visible_messages
from ansero.features.scheduled_messages.schemas import ScheduledMessagePage
from ansero.models.messages import Message
from ansero.models.users import User

IS_SCHEDULED = Message.status == MessageStatus.SCHEDULED
SEND_ORDER = (Message.scheduled_for, Message.created_at, Message.id)

CURSOR_CODEC = CursorCodec(tuple[Timestamp | None, Timestamp, UUID])


async def get_scheduled_page(
    session: AsyncSession, user: User, query: PageQuery
) -> ScheduledMessagePage:
    statement = select_visible_messages(user).where(IS_SCHEDULED)
    total_count = await session.scalar(statement.with_only_columns(func.count(Message.id)))
    if query.cursor:
        statement = statement.where(tuple_(*SEND_ORDER) > CURSOR_CODEC.decode_cursor(query.cursor))
    rows = await session.scalars(
        statement.options(contains_eager(Message.conversation))
        .order_by(*SEND_ORDER)
        .limit(query.limit + 1)
    )
    messages, next_cursor = CURSOR_CODEC.split_page(
        rows.all(), query.limit, lambda row: (row.scheduled_for, row.created_at, row.id)
    )
    return ScheduledMessagePage(items=messages, next_cursor=next_cursor, total_count=total_count)
