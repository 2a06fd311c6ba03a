from dataclasses import dataclass
from typing import Protocol, runtime_checkable

from ansero.channels.outbound import Recipient


@dataclass(frozen=True)
class Profile:
    name: str | None = None
    username: str | None = None
    # A reference for the adapter's download_media.
    photo_url: str | None = None


@runtime_checkable
class ProfileProvider(Protocol):
    """An adapter whose channel knows more about a customer than its webhooks contain."""

    async def fetch_profile(self, recipient: Recipient) -> Profile: ...
