"""The company's state at this moment."""

from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Availability, ConversationStatus
from ansero.features.conversations.inbox import IS_UNRESOLVED
from ansero.features.reports.metrics import IS_RESOLVED_IN_RANGE, OVERLAPS_RANGE, build_parameters
from ansero.features.reports.periods import get_current_range
from ansero.features.reports.schemas import LivePanelRead, QueueBacklog, ReportPeriod, StatusCounts
from ansero.models.companies import Company, Queue
from ansero.models.conversations import Conversation
from ansero.models.users import User

ONLINE_TIMEOUT = timedelta(hours=12)

IS_WAITING = Conversation.status == ConversationStatus.WAITING


async def build_live_panel(session: AsyncSession, company_id: UUID, now: datetime) -> LivePanelRead:
    company = await session.get_one(Company, company_id)
    statement = select(User).where(User.company_id == company_id, User.active).order_by(User.name)
    users = (await session.scalars(statement)).all()
    online_agents = [user for user in users if _is_online(user, now)]
    return LivePanelRead(
        **dict(await count_statuses(session, company, now)),
        online_agents=online_agents,
        away_count=len(users) - len(online_agents),
        queues=await _list_backlogs(session, company_id),
    )


async def count_statuses(session: AsyncSession, company: Company, now: datetime) -> StatusCounts:
    today = get_current_range(ReportPeriod.TODAY, ZoneInfo(company.timezone), now)
    resolved_today_count = select(func.count()).where(OVERLAPS_RANGE, IS_RESOLVED_IN_RANGE)
    statement = select(
        func.count().filter(~IS_WAITING).label("open_count"),
        func.count().filter(IS_WAITING).label("waiting_count"),
        resolved_today_count.label("resolved_today_count"),
    ).where(Conversation.company_id == company.id, IS_UNRESOLVED)
    result = await session.execute(statement, build_parameters(company.id, today))
    return StatusCounts(generated_at=now, **result.mappings().one())


def _is_online(user: User, now: datetime) -> bool:
    is_recently_seen = user.last_seen_at is not None and now - user.last_seen_at <= ONLINE_TIMEOUT
    return user.availability == Availability.ONLINE and is_recently_seen


async def _list_backlogs(session: AsyncSession, company_id: UUID) -> list[QueueBacklog]:
    rows = await session.execute(
        select(
            Conversation.queue_id,
            Queue.name,
            func.count().label("waiting_count"),
            func.min(Conversation.waiting_since).label("longest_waiting_since"),
        )
        .outerjoin_from(Conversation, Queue)
        .where(Conversation.company_id == company_id, IS_WAITING)
        .group_by(Conversation.queue_id, Queue.name)
        .order_by(func.count().desc(), Queue.name)
    )
    return [QueueBacklog.model_validate(row) for row in rows]
