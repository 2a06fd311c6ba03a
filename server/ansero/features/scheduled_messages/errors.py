from ansero.core.errors import ConflictError, ErrorCode


class MessageNotScheduledError(ConflictError):
    code = ErrorCode.MESSAGE_NOT_SCHEDULED
