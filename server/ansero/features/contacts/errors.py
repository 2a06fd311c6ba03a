from ansero.core.errors import ConflictError, DomainError, ErrorCode, ForbiddenError


class DuplicatePhoneError(ConflictError):
    code = ErrorCode.DUPLICATE_PHONE
    field = "phone"


class CannotStartConversationError(DomainError):
    code = ErrorCode.CANNOT_START_CONVERSATION


class SupervisorRequiredError(ForbiddenError):
    """The request touches a conversation that the user may not see. detail must not describe it."""

    code = ErrorCode.SUPERVISOR_REQUIRED
