from ansero.channels.errors import WINDOW_CLOSED, ChannelFailure, FailureKind
from ansero.channels.meta.graph import GraphError

WINDOW_CLOSED_CODE = 131047
UNKNOWN_OBJECT_SUBCODE = 33

RETRYABLE_CODES = {2, 4, 80007, 130429, 131000, 131016, 131056, 131057}

CONNECTION_REASONS = {
    **dict.fromkeys([0, 190], "the access token is invalid or has expired"),
    **dict.fromkeys(
        [3, 10, 131005, *range(200, 300)], "the access token lacks a WhatsApp permission"
    ),
    **dict.fromkeys([33, 131045, 133010], "this number is not registered with WhatsApp"),
    **dict.fromkeys([368, 131031], "Meta has restricted this WhatsApp account"),
    131042: "the WhatsApp account’s payment method needs attention",
}

MESSAGE_REASONS = {
    131026: "this number cannot receive WhatsApp messages",
    131048: "WhatsApp is limiting this number after spam reports",
    131049: "the customer has had too many marketing messages lately",
    131050: "the customer has turned off marketing messages",
    131053: "WhatsApp could not use this file",
    **dict.fromkeys([132000, 132012], "the template has changed since it was filled in"),
    **dict.fromkeys([132001, 132015, 132016], "the template is no longer approved"),
}


def classify_error(error: GraphError) -> ChannelFailure:
    if error.code == WINDOW_CLOSED_CODE:
        return WINDOW_CLOSED
    if error.code in RETRYABLE_CODES:
        return ChannelFailure(kind=FailureKind.RETRYABLE, reason="WhatsApp is busy")
    if error.code in CONNECTION_REASONS:
        return ChannelFailure(kind=FailureKind.CONNECTION, reason=CONNECTION_REASONS[error.code])
    if error.error_subcode == UNKNOWN_OBJECT_SUBCODE:
        return ChannelFailure(
            kind=FailureKind.CONNECTION, reason="the ID is wrong, or the access token is not for it"
        )
    reason = MESSAGE_REASONS.get(error.code) or error.reason
    return ChannelFailure(kind=FailureKind.MESSAGE, reason=reason or "WhatsApp refused it")
