"""Resolved cycles without conversations, which give the reports a past."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from random import Random
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.reports.periods import get_current_range
from ansero.features.reports.schemas import ReportPeriod
from ansero.models.conversations import ConversationCycle
from dev.demo.records import Demo

KeyT = TypeVar("KeyT")

DAY_COUNT = 60
# From Monday to Sunday.
WEEKDAY_VOLUMES = [44, 37, 33, 35, 29, 15, 7]
HOUR_WEIGHTS = dict(enumerate([2, 7, 12, 13, 10, 6, 5, 8, 10, 9, 6, 3, 1], start=7))
CONNECTION_WEIGHTS = {
    "Main line": 48,
    "@lumendental": 21,
    "Website chat": 14,
    "Facebook page": 10,
    "Billing phone": 7,
}
AGENT_WEIGHTS = {
    "Bea Novak": 9,
    "Cleo Diaz": 8,
    "Dev Patel": 9,
    "Grace Lim": 4,
    "Ana Reis": 3,
    "Ben Cole": 2,
}
RATED_FRACTION = 0.45
SLOW_RESPONSE_TIME = timedelta(minutes=7)
FAST_RESPONSE_RATING_WEIGHTS = {5: 78, 4: 17, 3: 3, 2: 1, 1: 1}
SLOW_RESPONSE_RATING_WEIGHTS = {5: 35, 4: 30, 3: 19, 2: 10, 1: 6}


async def seed_history(session: AsyncSession, demo: Demo) -> None:
    random = Random(1)
    cycles = [_build_cycle(demo, random, time) for time in _generate_open_times(demo, random)]
    # Today's figures come from the demo's conversations alone, so that the Inbox can list them.
    today = get_current_range(ReportPeriod.TODAY, ZoneInfo(demo.company.timezone), demo.now)
    past_cycles = [
        cycle for cycle in cycles if (cycle["rated_at"] or cycle["resolved_at"]) < today.start
    ]
    # render_nulls keeps rated and unrated rows in one batch.
    statement = insert(ConversationCycle).execution_options(render_nulls=True)
    await session.execute(statement, past_cycles)


def _generate_open_times(demo: Demo, random: Random) -> Iterator[datetime]:
    local_now = demo.now.astimezone(ZoneInfo(demo.company.timezone))
    for age_days in range(1, DAY_COUNT):
        day = local_now - timedelta(days=age_days)
        growth_factor = 1 - 0.25 * age_days / DAY_COUNT
        volume = WEEKDAY_VOLUMES[day.weekday()] * growth_factor * random.uniform(0.85, 1.15)
        for _ in range(round(volume)):
            hour = _choose_weighted(random, HOUR_WEIGHTS)
            yield day.replace(hour=hour, minute=random.randrange(60)).astimezone(UTC)


def _build_cycle(demo: Demo, random: Random, opened_at: datetime) -> dict[str, Any]:
    connection = demo.connections[_choose_weighted(random, CONNECTION_WEIGHTS)]
    member_weights = {
        demo.users[name].id: weight
        for name, weight in AGENT_WEIGHTS.items()
        if connection.default_queue_id in demo.users[name].queue_ids
    }
    # Older cycles are slower, so the comparisons show a team that improves.
    delay_factor = 1 + 0.7 * (demo.now - opened_at).days / DAY_COUNT
    response_time = timedelta(minutes=random.lognormvariate(1.15, 0.7) * delay_factor)
    resolved_at = opened_at + response_time + timedelta(minutes=random.lognormvariate(3.9, 1.1))
    is_slow = response_time > SLOW_RESPONSE_TIME
    rating_weights = SLOW_RESPONSE_RATING_WEIGHTS if is_slow else FAST_RESPONSE_RATING_WEIGHTS
    is_rated = random.random() < RATED_FRACTION
    return {
        "company_id": demo.company.id,
        "channel": connection.channel,
        "queue_id": connection.default_queue_id,
        "assignee_id": _choose_weighted(random, member_weights),
        "opened_at": opened_at,
        "first_inbound_at": opened_at,
        "first_response_at": opened_at + response_time,
        "resolved_at": resolved_at,
        "rating": _choose_weighted(random, rating_weights) if is_rated else None,
        "rated_at": resolved_at + timedelta(minutes=random.uniform(1, 20)) if is_rated else None,
    }


def _choose_weighted(random: Random, weights: dict[KeyT, int]) -> KeyT:
    return random.choices(list(weights), list(weights.values()))[0]
