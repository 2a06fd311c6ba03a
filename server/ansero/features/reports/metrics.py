"""Aggregates over cycles. Each metric belongs to the time range that contains its own event.

The statements are built once, and executed with the result of build_parameters.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    Subquery,
    bindparam,
    case,
    extract,
    func,
    select,
    tuple_,
)
from sqlalchemy.orm import InstrumentedAttribute

from ansero.features.reports.periods import TimeRange
from ansero.models.companies import Queue
from ansero.models.conversations import ConversationCycle as Cycle
from ansero.models.users import User


def build_parameters(company_id: UUID, time_range: TimeRange) -> dict[str, Any]:
    return {"company_id": company_id, "start": time_range.start, "end": time_range.end}


def _build_range_condition(column: InstrumentedAttribute[datetime | None]) -> ColumnElement[bool]:
    return (column >= bindparam("start")) & (column < bindparam("end"))


IS_ANSWERED_IN_RANGE = _build_range_condition(Cycle.first_response_at)
IS_RESOLVED_IN_RANGE = _build_range_condition(Cycle.resolved_at)
IS_RATED_IN_RANGE = _build_range_condition(Cycle.rated_at)
OVERLAPS_RANGE = (
    (Cycle.company_id == bindparam("company_id"))
    & (Cycle.last_event_at >= bindparam("start"))
    & (Cycle.opened_at < bindparam("end"))
)


def _select_subtotals(*keys: InstrumentedAttribute[Any]) -> Subquery:
    """One pass over the cycles, which yields counts and sums for each combination of keys."""
    first_response_time = Cycle.first_response_at - Cycle.first_inbound_at
    resolution_time = Cycle.resolved_at - Cycle.first_inbound_at
    aggregates: dict[str, ColumnElement[Any]] = {
        "opened_count": func.count().filter(Cycle.opened_at >= bindparam("start")),
        "resolved_count": func.count().filter(IS_RESOLVED_IN_RANGE),
        "first_response_count": func.count().filter(IS_ANSWERED_IN_RANGE),
        "first_response_sum": func.sum(first_response_time).filter(IS_ANSWERED_IN_RANGE),
        "resolution_count": func.count(Cycle.first_inbound_at).filter(IS_RESOLVED_IN_RANGE),
        "resolution_sum": func.sum(resolution_time).filter(IS_RESOLVED_IN_RANGE),
        "rating_count": func.count().filter(IS_RATED_IN_RANGE),
        "rating_sum": func.sum(Cycle.rating).filter(IS_RATED_IN_RANGE),
    }
    columns = [aggregate.label(name) for name, aggregate in aggregates.items()]
    return select(*keys, *columns).where(OVERLAPS_RANGE).group_by(*keys).subquery()


def _build_metric_columns(subtotals: Subquery) -> list[Label[Any]]:
    """The fields of Metrics."""
    sums = {
        column.name: func.sum(column)
        for column in subtotals.c
        if column.name.endswith(("_count", "_sum"))
    }
    counts = {name: func.coalesce(sums[name], 0) for name in sums if name.endswith("_count")}
    first_response_seconds = extract("epoch", sums["first_response_sum"])
    resolution_seconds = extract("epoch", sums["resolution_sum"])
    # Without samples the dividend is NULL, so a divisor of 0 yields NULL instead of an error.
    averages = {
        "average_first_response_seconds": first_response_seconds / sums["first_response_count"],
        "average_resolution_seconds": resolution_seconds / sums["resolution_count"],
        "average_rating": sums["rating_sum"] / sums["rating_count"],
    }
    return [column.label(name) for name, column in (counts | averages).items()]


def _select_grouped_metrics() -> Select[*tuple[Any, ...]]:
    subtotals = _select_subtotals(Cycle.assignee_id, Cycle.queue_id, Cycle.channel, Cycle.rating)
    columns = subtotals.c
    keys = {
        "agent": columns.assignee_id,
        "queue": columns.queue_id,
        "channel": columns.channel,
        "rating": columns.rating,
    }
    dimensions = [(func.grouping(key) == 0, name) for name, key in keys.items()]
    agent_name = select(User.name).where(User.id == columns.assignee_id).scalar_subquery()
    queue_name = select(Queue.name).where(Queue.id == columns.queue_id).scalar_subquery()
    return (
        select(
            case(*dimensions, else_="total").label("dimension"),
            func.coalesce(columns.assignee_id, columns.queue_id).label("id"),
            func.coalesce(agent_name, queue_name).label("name"),
            columns.channel,
            columns.rating,
            *_build_metric_columns(subtotals),
        )
        .group_by(func.grouping_sets(tuple_(), *keys.values()))
        .order_by(func.sum(columns.resolved_count).desc(), "name", columns.channel)
    )


SELECT_TOTAL_METRICS = select(*_build_metric_columns(_select_subtotals()))
# One row for the total and one for each agent, queue, channel and rating, named by dimension.
SELECT_GROUPED_METRICS = _select_grouped_metrics()
