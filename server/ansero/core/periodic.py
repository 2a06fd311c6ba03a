from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from ansero.core.context import AppContext


@dataclass(frozen=True)
class PeriodicTask:
    """A function that the worker calls on a schedule. Several workers can call it at once."""

    function: Callable[[AppContext], Coroutine[Any, Any, None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return f"{self.function.__module__}.{self.function.__name__}"
