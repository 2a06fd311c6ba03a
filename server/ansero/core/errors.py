from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    ALREADY_CLAIMED = auto()
    APPOINTMENT_NOT_UPCOMING = auto()
    BODY_TOO_LARGE = auto()
    CANNOT_START_CONVERSATION = auto()
    CHANNEL_REJECTED = auto()
    CONFIRMATION_WINDOW_CLOSED = auto()
    CONFLICT = auto()
    CONNECTION_ARCHIVED = auto()
    CURSOR_EXPIRED = auto()
    CUSTOMER_REPLIED = auto()
    DESTINATION_REQUIRED = auto()
    DUPLICATE_CONNECTION = auto()
    DUPLICATE_EMAIL = auto()
    DUPLICATE_NAME = auto()
    DUPLICATE_PHONE = auto()
    DUPLICATE_SHORTCUT = auto()
    FORBIDDEN = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_MEDIA = auto()
    INVALID_MENTION = auto()
    INVALID_PHONE = auto()
    INVALID_SCHEDULE = auto()
    INVALID_TEMPLATE_VALUES = auto()
    LAST_ADMIN = auto()
    LAST_STAGE = auto()
    MAIL_NOT_CONFIGURED = auto()
    MEDIA_TOO_LARGE = auto()
    MESSAGE_NOT_EDITABLE = auto()
    MESSAGE_NOT_SCHEDULED = auto()
    NO_CONVERSATION = auto()
    NOT_FOUND = auto()
    NOTE_IS_INTERNAL = auto()
    RATE_LIMITED = auto()
    REASSIGN_FORBIDDEN = auto()
    SUPERVISOR_REQUIRED = auto()
    TEAM_CHANNEL_CLOSED = auto()
    TEMPLATE_UNAVAILABLE = auto()
    TEXT_TOO_LONG = auto()
    UNAUTHENTICATED = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    UNSUPPORTED_MESSAGE_TYPE = auto()
    USER_DISABLED = auto()
    VALIDATION_ERROR = auto()
    WEAK_PASSWORD = auto()
    WINDOW_CLOSED = auto()
    WRONG_PASSWORD = auto()


class DomainError(Exception):
    """A refused request. The app builds the user's message from code and parameters."""

    code: ErrorCode
    status_code = HTTPStatus.BAD_REQUEST
    field: str | None = None

    def __init__(self, detail: str, **parameters: str) -> None:
        super().__init__(detail)
        self.detail = detail
        self.parameters = parameters


class InvalidRequestError(DomainError):
    code = ErrorCode.VALIDATION_ERROR


class ForbiddenError(DomainError):
    code = ErrorCode.FORBIDDEN
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    code = ErrorCode.NOT_FOUND
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(DomainError):
    code = ErrorCode.CONFLICT
    status_code = HTTPStatus.CONFLICT


class DuplicateNameError(ConflictError):
    code = ErrorCode.DUPLICATE_NAME
    field = "name"


class DestinationRequiredError(ConflictError):
    code = ErrorCode.DESTINATION_REQUIRED
    field = "destination_id"


class RateLimitedError(DomainError):
    code = ErrorCode.RATE_LIMITED
    status_code = HTTPStatus.TOO_MANY_REQUESTS
