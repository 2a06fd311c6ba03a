from ansero.core.errors import ConflictError, ErrorCode


class TeamChannelClosedError(ConflictError):
    code = ErrorCode.TEAM_CHANNEL_CLOSED
