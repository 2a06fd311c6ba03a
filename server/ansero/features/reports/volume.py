from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.reports.metrics import OVERLAPS_RANGE, build_parameters
from ansero.features.reports.periods import TimeRange, list_day_starts, list_hour_starts
from ansero.features.reports.schemas import VolumeBucket
from ansero.models.conversations import ConversationCycle


async def list_volume_buckets(
    session: AsyncSession, company_id: UUID, time_range: TimeRange
) -> list[VolumeBucket]:
    """Count opened cycles for each hour of a single day, or else for each day."""
    is_hourly = time_range.day_count == 1
    starts = list_hour_starts(time_range) if is_hourly else list_day_starts(time_range)
    # width_bucket numbers the buckets from 1, and returns 0 for an earlier time.
    bucket_number = func.width_bucket(
        ConversationCycle.opened_at, literal(starts, ARRAY(DateTime(timezone=True)))
    )
    rows = await session.execute(
        select(bucket_number.label("bucket_number"), func.count().label("opened_count"))
        .where(OVERLAPS_RANGE)
        .group_by("bucket_number"),
        build_parameters(company_id, time_range),
    )
    opened_counts = {row.bucket_number: row.opened_count for row in rows}
    local_starts = [start.astimezone(time_range.zone) for start in starts]
    return [
        VolumeBucket(
            local_date=start.date(),
            local_hour=start.hour if is_hourly else None,
            opened_count=opened_counts.get(number, 0),
        )
        for number, start in enumerate(local_starts, start=1)
    ]
