from ansero.core.errors import ConflictError, ErrorCode, ForbiddenError


class AlreadyClaimedError(ConflictError):
    code = ErrorCode.ALREADY_CLAIMED


class CustomerRepliedError(ConflictError):
    code = ErrorCode.CUSTOMER_REPLIED


class ReassignForbiddenError(ForbiddenError):
    code = ErrorCode.REASSIGN_FORBIDDEN
