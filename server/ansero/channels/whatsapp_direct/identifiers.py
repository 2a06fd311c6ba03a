"""A chat id is {phone}@c.us or {opaque id}@lid. A message id is {from me}_{chat id}_{raw id}."""

import re

from ansero.channels.outbound import MessageReference, Recipient

OPAQUE_ID_SUFFIX = "@lid"

PHONE_CHAT_ID = re.compile(r"([0-9]{5,20})(?::[0-9]+)?@(?:c\.us|s\.whatsapp\.net)")
OPAQUE_CHAT_ID = re.compile(r"(\w{1,64})(?::[0-9]+)?@lid")
MESSAGE_ID_PREFIX = re.compile(r"^(?:true|false)_[^_]+_")


def get_chat_id(recipient: Recipient) -> str:
    if recipient.phone is None or recipient.external_id.endswith(OPAQUE_ID_SUFFIX):
        return recipient.external_id
    return f"{recipient.phone.removeprefix('+')}@c.us"


def parse_chat_phone(chat_id: str | None) -> str | None:
    match = PHONE_CHAT_ID.fullmatch(chat_id or "")
    return f"+{match[1]}" if match else None


def parse_opaque_chat_id(chat_id: str) -> str | None:
    """Return the id without the device number that it can contain."""
    match = OPAQUE_CHAT_ID.fullmatch(chat_id)
    return match[1] + OPAQUE_ID_SUFFIX if match else None


def build_message_id(recipient: Recipient, target: MessageReference) -> str:
    return f"{str(target.is_outbound).lower()}_{get_chat_id(recipient)}_{target.external_id}"


def get_raw_message_id(message_id: str) -> str:
    """Only the raw id is stable: the chat id in it differs between events."""
    return MESSAGE_ID_PREFIX.sub("", message_id)
