"""A channel's key follows from its members, so a phone can address a new channel offline."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

GENERAL_KEY = "general"
QUEUE_PREFIX = "queue:"
DIRECT_PREFIX = "direct:"

UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
KEY_PATTERN = (
    f"^({GENERAL_KEY}|{QUEUE_PREFIX}{UUID_PATTERN}|{DIRECT_PREFIX}{UUID_PATTERN}:{UUID_PATTERN})$"
)


def parse_queue_id(channel_key: str) -> UUID | None:
    is_queue = channel_key.startswith(QUEUE_PREFIX)
    return UUID(channel_key.removeprefix(QUEUE_PREFIX)) if is_queue else None


def parse_user_ids(channel_key: str) -> list[UUID]:
    is_direct = channel_key.startswith(DIRECT_PREFIX)
    return [UUID(part) for part in channel_key.split(":")[1:]] if is_direct else []


def _validate_user_order(channel_key: str) -> str:
    user_ids = parse_user_ids(channel_key)
    if user_ids != sorted(set(user_ids)):
        raise ValueError("a direct channel_key must have two distinct user ids in ascending order")
    return channel_key


ChannelKey = Annotated[
    str, StringConstraints(pattern=KEY_PATTERN), AfterValidator(_validate_user_order)
]
