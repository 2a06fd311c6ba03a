"""Sends pushes through a relay with gorush's API, which holds the APNs and FCM credentials."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import httpx
import structlog
from pydantic import BaseModel

from ansero.core.enums import DevicePlatform
from ansero.core.settings import Settings

logger = structlog.get_logger()

# The default of the relay's core.max_notification.
MAX_PUSHES_PER_REQUEST = 100
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The app creates this channel.
ANDROID_CHANNEL_ID = "messages"
INVALID_TOKEN_ERROR = re.compile(
    "BadDeviceToken|ExpiredToken|Unregistered|NotRegistered"
    "|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)
QUEUE_FULL_ERROR = "max capacity reached"


@dataclass(frozen=True)
class Push:
    token: str
    platform: DevicePlatform
    notification_id: str
    kind: str
    thread_id: str
    title: str
    body: str
    image_url: str | None
    badge_count: int
    data: dict[str, str]


class PushError(Exception):
    """The relay did not accept the pushes. Sending them again is safe."""


class PushSender(Protocol):
    async def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        """Return the tokens that their platform no longer accepts. Raises PushError."""
        ...


class FailureLog(BaseModel):
    notif_id: int
    error: str


class GatewayResponse(BaseModel):
    logs: list[FailureLog] | None = None


@dataclass(frozen=True, repr=False)
class GatewayPushSender:
    http_client: httpx.AsyncClient
    gateway_url: str
    ios_bundle_id: str

    async def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        # The relay masks tokens in its logs, so notif_id carries the index into pushes.
        entries = [
            self._build_entry(push) | {"notif_id": str(index)} for index, push in enumerate(pushes)
        ]
        invalid_tokens = set()
        for start in range(0, len(entries), MAX_PUSHES_PER_REQUEST):
            for log in await self._post_entries(entries[start : start + MAX_PUSHES_PER_REQUEST]):
                if log.error == QUEUE_FULL_ERROR:
                    raise PushError("push gateway's queue is full")
                if INVALID_TOKEN_ERROR.search(log.error):
                    invalid_tokens.add(pushes[log.notif_id].token)
                else:
                    logger.warning("push_refused", error=log.error)
        return invalid_tokens

    async def _post_entries(self, entries: list[dict[str, Any]]) -> list[FailureLog]:
        url = f"{self.gateway_url}/api/push"
        try:
            response = await self.http_client.post(url, json={"notifications": entries})
        except httpx.HTTPError as error:
            raise PushError(f"push gateway request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise PushError(f"push gateway returned status {response.status_code}")
        try:
            return GatewayResponse.model_validate_json(response.content).logs or []
        except ValueError as error:
            raise PushError("push gateway's response is not in gorush's format") from error

    def _build_entry(self, push: Push) -> dict[str, Any]:
        """collapse_id and tag make a repeated push replace the first one on the phone."""
        entry: dict[str, Any] = {
            "tokens": [push.token],
            "platform": PLATFORM_CODES[push.platform],
            "title": push.title,
            "message": push.body,
            "image": push.image_url,
            "priority": "high",
            "sound": "default",
        }
        if push.platform == DevicePlatform.ANDROID:
            options = {"channel_id": ANDROID_CHANNEL_ID, "tag": f"{push.thread_id}/{push.kind}"}
            return entry | {"android": {"notification": options}, "data": push.data}
        return entry | {
            "topic": self.ios_bundle_id,
            "mutable_content": True,
            "thread-id": push.thread_id,
            "collapse_id": push.notification_id,
            "badge": push.badge_count,
            # On iOS, expo-notifications reads a remote notification's data from the key "body".
            "data": {"body": push.data},
        }


def create_push_sender(settings: Settings, http_client: httpx.AsyncClient) -> PushSender | None:
    if settings.push_gateway_url is None:
        return None
    return GatewayPushSender(http_client, settings.push_gateway_url, settings.ios_bundle_id)
