from ansero.channels.errors import WINDOW_CLOSED, ChannelFailure, FailureKind
from ansero.channels.meta.graph import GraphError

RATE_LIMITED = ChannelFailure(kind=FailureKind.RETRYABLE, reason="Meta is busy")
INVALID_TOKEN = ChannelFailure(
    kind=FailureKind.CONNECTION, reason="the access token is invalid or has expired"
)
RESTRICTED = ChannelFailure(
    kind=FailureKind.CONNECTION, reason="Meta has restricted this account’s messages"
)
ACCESS_DISABLED = ChannelFailure(
    kind=FailureKind.CONNECTION, reason="access to messages is turned off in the Instagram app"
)
CUSTOMER_UNAVAILABLE = ChannelFailure(
    kind=FailureKind.MESSAGE, reason="this person is not receiving your messages"
)
THREAD_NOT_OWNED = ChannelFailure(
    kind=FailureKind.MESSAGE, reason="another app is handling this conversation"
)

# The subcode takes precedence: codes 10, 100 and 200 each cover several kinds of failure.
FAILURES_BY_SUBCODE: dict[int | None, ChannelFailure] = {
    **dict.fromkeys([2018278, 2534022, 2018065], WINDOW_CLOSED),
    **dict.fromkeys([1893063, 2534029], RESTRICTED),
    **dict.fromkeys([1545041, 2018108], CUSTOMER_UNAVAILABLE),
    **dict.fromkeys([2018300, 2534037], THREAD_NOT_OWNED),
    2534041: ACCESS_DISABLED,
}
FAILURES_BY_CODE = {
    **dict.fromkeys([2, 4, 17, 32, 613, 80002, 80006], RATE_LIMITED),
    190: INVALID_TOKEN,
    551: CUSTOMER_UNAVAILABLE,
    2018300: THREAD_NOT_OWNED,
}


def classify_error(error: GraphError) -> ChannelFailure:
    return (
        FAILURES_BY_SUBCODE.get(error.error_subcode)
        or FAILURES_BY_CODE.get(error.code)
        or ChannelFailure(kind=FailureKind.MESSAGE, reason=error.reason or "Meta refused it")
    )
