from datetime import timedelta

MAX_RETRY_DELAY_SECONDS = 3600


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return 1 s after the first attempt and four times as long after each later one."""
    return timedelta(seconds=min(4 ** (attempt_count - 1), MAX_RETRY_DELAY_SECONDS))
