from enum import StrEnum, auto

from pydantic import BaseModel


class FailureKind(StrEnum):
    RETRYABLE = auto()
    MESSAGE = auto()
    WINDOW_CLOSED = auto()
    CONNECTION = auto()
    # The channel may have accepted the request, so repeating it could deliver a message twice.
    UNKNOWN_OUTCOME = auto()


class ChannelFailure(BaseModel):
    kind: FailureKind
    # Shown to users.
    reason: str


WINDOW_CLOSED = ChannelFailure(kind=FailureKind.WINDOW_CLOSED, reason="window closed")


class ChannelError(Exception):
    def __init__(self, kind: FailureKind, reason: str) -> None:
        super().__init__(f"{kind}: {reason}")
        self.failure = ChannelFailure(kind=kind, reason=reason)
