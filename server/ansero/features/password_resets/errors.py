from ansero.core.errors import ConflictError, ErrorCode


class MailNotConfiguredError(ConflictError):
    code = ErrorCode.MAIL_NOT_CONFIGURED
