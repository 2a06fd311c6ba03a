from ansero.channels.adapter import AccountState
from ansero.channels.whatsapp_direct.identifiers import parse_chat_phone
from ansero.core.enums import ConnectionStatus
from ansero.core.phones import format_phone

DEFAULT_FAILURE_REASON = "the phone is not linked"

FAILURE_REASONS: dict[str | None, str] = {
    "LoggedOut": "the phone was unlinked from Ansero",
    "TemporaryBan": "WhatsApp has temporarily banned this number",
    "ClientOutdated": "the WhatsApp gateway needs an update",
}


def get_session_state(
    session_status: str, own_chat_id: str | None, failure_event: str | None = None
) -> AccountState:
    match session_status:
        case "WORKING":
            phone = parse_chat_phone(own_chat_id)
            return AccountState(ConnectionStatus.CONNECTED, format_phone(phone) if phone else None)
        case "STOPPED":
            return AccountState(ConnectionStatus.DISCONNECTED)
        case "FAILED":
            reason = FAILURE_REASONS.get(failure_event, DEFAULT_FAILURE_REASON)
            return AccountState(ConnectionStatus.ERROR, error=reason)
        case "PASSKEY_REQUIRED" | "PASSKEY_CONFIRMATION_REQUIRED":
            reason = "WhatsApp asks for a passkey, which you confirm in the gateway’s dashboard"
            return AccountState(ConnectionStatus.PENDING, error=reason)
        case _:
            return AccountState(ConnectionStatus.PENDING)
