from ansero.channels.events import ConnectionChanged
from ansero.channels.whatsapp_official.payloads import Change, Value
from ansero.core.enums import ConnectionStatus

RECOVERY_EVENTS = {"ACCOUNT_RECONNECTED", "REINSTATE"}

# PARTNER_APP_UNINSTALLED can be about any app. The health check detects the removal of this one.
FAILURE_REASONS = {
    "ACCOUNT_DELETED": "this WhatsApp Business account was deleted",
    "ACCOUNT_OFFBOARDED": "this number was disconnected from the WhatsApp Business Platform",
    "PARTNER_REMOVED": "this WhatsApp Business account is no longer shared with your Meta app",
    "DISABLE": "Meta has disabled this WhatsApp Business account",
    "REJECTED": "Meta has rejected this WhatsApp Business account",
}


def parse_account_event(change: Change) -> ConnectionChanged | None:
    if change.field not in ("account_update", "account_review_update"):
        return None
    event_name = change.value.ban_state or change.value.decision or change.value.event
    if event_name in RECOVERY_EVENTS:
        return ConnectionChanged(status=ConnectionStatus.CONNECTED)
    reason = FAILURE_REASONS.get(event_name) or _get_restriction_reason(change.value)
    return ConnectionChanged(status=ConnectionStatus.ERROR, error=reason) if reason else None


def _get_restriction_reason(value: Value) -> str | None:
    if any("MESSAGING" in item.restriction_type for item in value.restriction_info):
        return "Meta has restricted this account’s messages"
    return None
