from ansero.core.errors import ConflictError, DomainError, ErrorCode


class DuplicateConnectionError(ConflictError):
    code = ErrorCode.DUPLICATE_CONNECTION
    field = "external_id"


class ChannelRejectedError(DomainError):
    code = ErrorCode.CHANNEL_REJECTED


class ConnectionArchivedError(ConflictError):
    code = ErrorCode.CONNECTION_ARCHIVED
