from collections import Counter
from collections.abc import Hashable
from datetime import datetime

from ansero.core.errors import RateLimitedError


class LocalRateLimiter:
    """A limit per clock minute, counted in this process's memory so that it costs no query."""

    def __init__(self, max_count_per_minute: int) -> None:
        self._max_count = max_count_per_minute
        self._minute: datetime | None = None
        self._counts: Counter[Hashable] = Counter()

    def count_request(self, subject: Hashable, now: datetime) -> None:
        minute = now.replace(second=0, microsecond=0)
        if minute != self._minute:
            self._minute = minute
            self._counts.clear()
        self._counts[subject] += 1
        if self._counts[subject] > self._max_count:
            raise RateLimitedError(f"request_count must be <= {self._max_count} per minute")
