from typing import Protocol, runtime_checkable

from ansero.channels.adapter import AccountState


@runtime_checkable
class HealthCheckable(Protocol):
    """An adapter whose account can fail without an event."""

    async def check_account(self) -> AccountState: ...
