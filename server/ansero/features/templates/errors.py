from ansero.core.errors import ConflictError, DomainError, ErrorCode


class TemplateUnavailableError(ConflictError):
    code = ErrorCode.TEMPLATE_UNAVAILABLE


class InvalidTemplateValuesError(DomainError):
    code = ErrorCode.INVALID_TEMPLATE_VALUES
