"""Builders for the webhook bodies that Meta sends."""

from datetime import datetime
from typing import Any

from ansero.core.schemas import JsonObject
from dev.fakes.whatsapp.delivery import create_message_id
from dev.fakes.whatsapp.graph import get_business_account_id


def build_webhook(phone_number_id: str, *, field: str = "messages", **value: Any) -> JsonObject:
    metadata = {"phone_number_id": phone_number_id}
    change = {
        "field": field,
        "value": {"messaging_product": "whatsapp", "metadata": metadata, **value},
    }
    entry = {"id": get_business_account_id(phone_number_id), "changes": [change]}
    return {"object": "whatsapp_business_account", "entry": [entry]}


def build_contact(phone: str, name: str) -> JsonObject:
    return {"wa_id": phone.removeprefix("+"), "profile": {"name": name}}


def build_message(phone: str, message_type: str, content: Any, sent_at: datetime) -> JsonObject:
    return {
        "id": create_message_id(),
        "from": phone.removeprefix("+"),
        "timestamp": str(int(sent_at.timestamp())),
        "type": message_type,
        message_type: content,
    }


def build_status(external_id: str, status: str, changed_at: datetime) -> JsonObject:
    return {"id": external_id, "status": status, "timestamp": str(int(changed_at.timestamp()))}
