from ansero.core.errors import ConflictError, ErrorCode


class DuplicateShortcutError(ConflictError):
    code = ErrorCode.DUPLICATE_SHORTCUT
    field = "shortcut"
