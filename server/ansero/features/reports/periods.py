"""Report periods in the company's time zone. A local day has 23 to 25 hours."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from math import ceil
from zoneinfo import ZoneInfo

from ansero.features.reports.schemas import ReportPeriod

DAY = timedelta(days=1)
HOUR = timedelta(hours=1)
DAY_COUNTS = {ReportPeriod.TODAY: 1, ReportPeriod.SEVEN_DAYS: 7, ReportPeriod.THIRTY_DAYS: 30}


@dataclass(frozen=True)
class TimeRange:
    """From the start of first_date up to, but excluding, end."""

    zone: ZoneInfo
    first_date: date
    last_date: date
    end: datetime

    @property
    def start(self) -> datetime:
        return _get_day_start(self.first_date, self.zone)

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1


def get_current_range(period: ReportPeriod, zone: ZoneInfo, now: datetime) -> TimeRange:
    today = now.astimezone(zone).date()
    first_date = today - (DAY_COUNTS[period] - 1) * DAY
    return TimeRange(zone, first_date, today, end=_get_day_start(today + DAY, zone))


def get_previous_range(current: TimeRange, now: datetime) -> TimeRange:
    """It ends at the current time of day, so that a partial day is not compared with a full one."""
    offset = current.day_count * DAY
    end = (now.astimezone(current.zone) - offset).astimezone(UTC)
    return TimeRange(current.zone, current.first_date - offset, current.last_date - offset, end)


def list_day_starts(time_range: TimeRange) -> list[datetime]:
    return [
        _get_day_start(time_range.first_date + index * DAY, time_range.zone)
        for index in range(time_range.day_count)
    ]


def list_hour_starts(time_range: TimeRange) -> list[datetime]:
    hour_count = ceil((time_range.end - time_range.start) / HOUR)
    return [time_range.start + index * HOUR for index in range(hour_count)]


def _get_day_start(local_date: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(local_date, time(), zone).astimezone(UTC)
