from ansero.core.errors import DomainError, ErrorCode


class MediaError(DomainError):
    field = "file"


class InvalidMediaError(MediaError):
    """The file is empty, damaged or not of the type that it claims to be."""

    code = ErrorCode.INVALID_MEDIA


class MediaTooLargeError(MediaError):
    """The file exceeds a limit on size, pixel count or duration."""

    code = ErrorCode.MEDIA_TOO_LARGE


class UnsupportedFileTypeError(MediaError):
    code = ErrorCode.UNSUPPORTED_FILE_TYPE
