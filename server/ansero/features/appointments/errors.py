from ansero.core.errors import ConflictError, ErrorCode


class AppointmentNotUpcomingError(ConflictError):
    code = ErrorCode.APPOINTMENT_NOT_UPCOMING


class ConfirmationWindowClosedError(ConflictError):
    code = ErrorCode.CONFIRMATION_WINDOW_CLOSED


class NoConversationError(ConflictError):
    code = ErrorCode.NO_CONVERSATION
