from ansero.core.errors import ConflictError, ErrorCode


class DuplicateEmailError(ConflictError):
    code = ErrorCode.DUPLICATE_EMAIL
    field = "email"


class LastAdminError(ConflictError):
    code = ErrorCode.LAST_ADMIN
    field = "role"
