from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from ansero.core.content import TrimmedText
from ansero.core.schemas import RequestModel, ResponseModel

MAX_SHORTCUT_LENGTH = 32
MAX_BODY_LENGTH = 4096


def _normalize_shortcut(text: str) -> str:
    """Turn " /Opening Hours" into "opening-hours"."""
    shortcut = "-".join(text.replace("/", " ").lower().split())
    if not 1 <= len(shortcut) <= MAX_SHORTCUT_LENGTH:
        raise ValueError(f"shortcut length must be 1 to {MAX_SHORTCUT_LENGTH}, got {len(shortcut)}")
    return shortcut


class QuickReplyWrite(RequestModel):
    shortcut: Annotated[str, AfterValidator(_normalize_shortcut)]
    body: TrimmedText = Field(max_length=MAX_BODY_LENGTH)


class QuickReplyRead(ResponseModel):
    id: UUID
    version: int
    shortcut: str
    body: str = Field(description="The app replaces {{contact}} and {{agent}} with first names.")
