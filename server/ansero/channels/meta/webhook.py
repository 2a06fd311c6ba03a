from collections.abc import Callable
from typing import Any

from pydantic import BaseModel, ValidationError

from ansero.channels.events import AccountEvents
from ansero.channels.meta.messaging import webhook as messaging_webhook
from ansero.channels.whatsapp_official import webhook as whatsapp_webhook
from ansero.core.enums import Channel
from ansero.core.errors import InvalidRequestError
from ansero.core.sanitize import parse_json

EntryParser = Callable[[list[Any]], list[AccountEvents]]

PARSERS: dict[str, tuple[Channel, EntryParser]] = {
    "whatsapp_business_account": (Channel.WHATSAPP_OFFICIAL, whatsapp_webhook.parse_entries),
    "page": (Channel.MESSENGER, messaging_webhook.parse_entries),
    "instagram": (Channel.INSTAGRAM, messaging_webhook.parse_entries),
}


class Envelope(BaseModel):
    object: str
    entry: list[Any]


def parse_webhook(body: bytes) -> tuple[Channel, list[AccountEvents]] | None:
    """Return None for an object type that no channel handles."""
    try:
        envelope = Envelope.model_validate(parse_json(body))
    except ValidationError as error:
        raise InvalidRequestError("body must have a string object and an array entry") from error
    if envelope.object not in PARSERS:
        return None
    channel, parse_entries = PARSERS[envelope.object]
    return channel, parse_entries(envelope.entry)
