import asyncio
from collections.abc import Awaitable, Callable

POLL_INTERVAL_SECONDS = 0.2
# Only a stalled server reaches this, even on a busy machine.
TIMEOUT_SECONDS = 240


async def wait_until(is_satisfied: Callable[[], Awaitable[object]], description: str) -> None:
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                if await is_satisfied():
                    return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    except TimeoutError:
        raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s until {description}") from None
