from ansero.core.errors import DomainError, ErrorCode, NotFoundError


class TemplateUnavailableError(NotFoundError):
    code = ErrorCode.TEMPLATE_UNAVAILABLE


class InvalidTemplateValuesError(DomainError):
    code = ErrorCode.INVALID_TEMPLATE_VALUES
