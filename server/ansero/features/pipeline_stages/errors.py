from ansero.core.errors import ConflictError, ErrorCode


class LastStageError(ConflictError):
    code = ErrorCode.LAST_STAGE
