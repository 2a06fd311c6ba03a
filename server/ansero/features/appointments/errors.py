from ansero.core.errors import ConflictError, ErrorCode


class AppointmentNotUpcomingError(ConflictError):
    code = ErrorCode.APPOINTMENT_NOT_UPCOMING


class NoConversationError(ConflictError):
    code = ErrorCode.NO_CONVERSATION
