from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import RowMapping
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.ratings.schemas import RATINGS
from ansero.features.reports.live import count_statuses
from ansero.features.reports.metrics import (
    SELECT_GROUPED_METRICS,
    SELECT_TOTAL_METRICS,
    build_parameters,
)
from ansero.features.reports.periods import TimeRange, get_current_range, get_previous_range
from ansero.features.reports.schemas import PeriodMetrics, RatingCount, ReportPeriod, ReportRead
from ansero.features.reports.volume import list_volume_buckets
from ansero.models.companies import Company


async def build_report(
    session: AsyncSession, company_id: UUID, period: ReportPeriod, now: datetime
) -> ReportRead:
    company = await session.get_one(Company, company_id)
    time_range = get_current_range(period, ZoneInfo(company.timezone), now)
    result = await session.execute(SELECT_GROUPED_METRICS, build_parameters(company_id, time_range))
    rows = result.mappings().all()
    [total] = _filter_rows(rows, "total")
    previous_range = get_previous_range(time_range, now)
    previous_rows = await session.execute(
        SELECT_TOTAL_METRICS, build_parameters(company_id, previous_range)
    )
    return ReportRead(
        **dict(await count_statuses(session, company, now)),
        **dict(_build_period_metrics(total, time_range)),
        previous=_build_period_metrics(previous_rows.mappings().one(), previous_range),
        rating_distribution=_build_distribution(_filter_rows(rows, "rating")),
        volume=await list_volume_buckets(session, company_id, time_range),
        agents=_filter_rows(rows, "agent"),
        queues=_filter_rows(rows, "queue"),
        channels=_filter_rows(rows, "channel"),
    )


def _build_period_metrics(total: RowMapping, time_range: TimeRange) -> PeriodMetrics:
    return PeriodMetrics(first_date=time_range.first_date, last_date=time_range.last_date, **total)


def _filter_rows(rows: Sequence[RowMapping], dimension: str) -> list[RowMapping]:
    return [row for row in rows if row["dimension"] == dimension]


def _build_distribution(rows: Sequence[RowMapping]) -> list[RatingCount]:
    counts = {row["rating"]: row["rating_count"] for row in rows}
    return [RatingCount(rating=rating, count=counts.get(rating, 0)) for rating in RATINGS]
