from collections.abc import Iterator
from contextlib import contextmanager

from ansero.channels.errors import ChannelError
from ansero.core.errors import ConflictError, DomainError, ErrorCode


class DuplicateConnectionError(ConflictError):
    code = ErrorCode.DUPLICATE_CONNECTION
    field = "external_id"


class ChannelRejectedError(DomainError):
    code = ErrorCode.CHANNEL_REJECTED


class ConnectionArchivedError(ConflictError):
    code = ErrorCode.CONNECTION_ARCHIVED


@contextmanager
def translate_channel_errors() -> Iterator[None]:
    try:
        yield
    except ChannelError as error:
        reason = error.failure.reason
        raise ChannelRejectedError(
            f"channel refused the request: {reason}", reason=reason
        ) from error
