from http import HTTPStatus

from ansero.core.errors import DomainError, ErrorCode, ForbiddenError


class UnauthenticatedError(DomainError):
    code = ErrorCode.UNAUTHENTICATED
    status_code = HTTPStatus.UNAUTHORIZED


class InvalidCredentialsError(UnauthenticatedError):
    code = ErrorCode.INVALID_CREDENTIALS


class UserDisabledError(ForbiddenError):
    code = ErrorCode.USER_DISABLED


class WrongPasswordError(DomainError):
    """Not a 401, which would sign the app out."""

    code = ErrorCode.WRONG_PASSWORD
    field = "current_password"


class WeakPasswordError(DomainError):
    code = ErrorCode.WEAK_PASSWORD
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, field: str | None) -> None:
        super().__init__(f"{field} must not be one repeated character or a common sequence")
        self.field = field
