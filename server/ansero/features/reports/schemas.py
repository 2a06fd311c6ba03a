from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from ansero.core.enums import Channel
from ansero.core.schemas import ResponseModel


class ReportPeriod(StrEnum):
    TODAY = "today"
    SEVEN_DAYS = "7d"
    THIRTY_DAYS = "30d"


class Metrics(ResponseModel):
    """Each average is null without samples. The count before it is its sample size."""

    opened_count: int
    resolved_count: int
    first_response_count: int
    average_first_response_seconds: float | None
    resolution_count: int = Field(description="Resolved cycles in which the customer wrote.")
    average_resolution_seconds: float | None
    rating_count: int
    average_rating: float | None


class PeriodMetrics(Metrics):
    first_date: date
    last_date: date


class NamedMetrics(Metrics):
    id: UUID | None = Field(description="Null for cycles without an assignee or a queue.")
    name: str | None


class ChannelMetrics(Metrics):
    channel: Channel


class RatingCount(ResponseModel):
    rating: int
    count: int


class VolumeBucket(ResponseModel):
    local_date: date
    local_hour: int | None = Field(description="Null when the bucket is a whole day.")
    opened_count: int


class StatusCounts(ResponseModel):
    generated_at: datetime
    open_count: int
    waiting_count: int
    resolved_today_count: int


class ReportRead(StatusCounts, PeriodMetrics):
    previous: PeriodMetrics = Field(description="The period before, up to the same time of day.")
    rating_distribution: list[RatingCount]
    volume: list[VolumeBucket]
    agents: list[NamedMetrics]
    queues: list[NamedMetrics]
    channels: list[ChannelMetrics]


class OnlineAgent(ResponseModel):
    id: UUID
    name: str
    photo_url: str | None
    last_seen_at: datetime


class QueueBacklog(ResponseModel):
    queue_id: UUID | None
    name: str | None
    waiting_count: int
    longest_waiting_since: datetime


class LivePanelRead(StatusCounts):
    online_agents: list[OnlineAgent]
    away_count: int
    queues: list[QueueBacklog] = Field(description="Only those in which a conversation waits.")
