from ansero.channels.events import ConnectionChanged
from ansero.core.enums import ConnectionStatus

DEFAULT_FAILURE_REASON = "the phone is not linked"

FAILURE_REASONS: dict[str | None, str] = {
    "LoggedOut": "the phone was unlinked from Ansero",
    "TemporaryBan": "WhatsApp has temporarily banned this number",
    "ClientOutdated": "the WhatsApp gateway needs an update",
}


def get_session_state(session_status: str, failure_event: str | None = None) -> ConnectionChanged:
    match session_status:
        case "WORKING":
            return ConnectionChanged(status=ConnectionStatus.CONNECTED)
        case "STOPPED":
            return ConnectionChanged(status=ConnectionStatus.DISCONNECTED)
        case "FAILED":
            reason = FAILURE_REASONS.get(failure_event, DEFAULT_FAILURE_REASON)
            return ConnectionChanged(status=ConnectionStatus.ERROR, error=reason)
        case "PASSKEY_REQUIRED" | "PASSKEY_CONFIRMATION_REQUIRED":
            reason = "WhatsApp asks for a passkey, which you confirm in the gateway’s dashboard"
            return ConnectionChanged(status=ConnectionStatus.PENDING, error=reason)
        case _:
            return ConnectionChanged(status=ConnectionStatus.PENDING)
