from dataclasses import asdict

import structlog
from pydantic import ValidationError

from ansero.channels.events import (
    ChannelEvent,
    ConnectionChanged,
    Customer,
    MessageDeleted,
    MessageEchoed,
    MessageEdited,
    MessageReceived,
    NewMessage,
    ReactionChanged,
    StatusChanged,
)
from ansero.channels.whatsapp_direct import payloads
from ansero.channels.whatsapp_direct.content import parse_content
from ansero.channels.whatsapp_direct.identifiers import parse_chat_phone, parse_opaque_chat_id
from ansero.channels.whatsapp_direct.statuses import get_session_state
from ansero.core.enums import MessageStatus
from ansero.core.sanitize import parse_json

logger = structlog.get_logger()

STATUSES = {
    -1: MessageStatus.FAILED,
    1: MessageStatus.SENT,
    2: MessageStatus.DELIVERED,
    3: MessageStatus.READ,
    4: MessageStatus.READ,
}


def parse_webhook(body: bytes) -> ChannelEvent | None:
    try:
        return _parse_event(payloads.Envelope.model_validate(parse_json(body)))
    except ValidationError as error:
        logger.warning("gateway_event_invalid", model=error.title)
        return None


def parse_message(message: payloads.Message) -> MessageReceived | MessageEchoed | None:
    """Return None for a group, channel or broadcast."""
    customer = _find_customer(message)
    if customer is None:
        return None
    new_message = NewMessage(
        external_id=message.id,
        customer=customer,
        content=parse_content(message),
        reply_to_external_id=message.quoted_id,
        timestamp=message.timestamp,
    )
    if message.is_from_me:
        return MessageEchoed(**dict(new_message), is_from_server=message.is_from_server)
    return MessageReceived(**dict(new_message))


def parse_receipt(receipt: payloads.Acknowledgement) -> StatusChanged | None:
    if not receipt.is_from_me or receipt.ack not in STATUSES:
        return None
    return StatusChanged(
        target_external_id=receipt.id, status=STATUSES[receipt.ack], timestamp=receipt.timestamp
    )


def _parse_event(envelope: payloads.Envelope) -> ChannelEvent | None:
    match envelope.event:
        case "session.status":
            session = payloads.SessionStatus.model_validate(envelope.payload)
            state = get_session_state(session.status, envelope.own_chat_id, session.failure_event)
            return ConnectionChanged(**asdict(state))
        case "message" | "message.any":
            return parse_message(payloads.Message.model_validate(envelope.payload))
        case "message.ack":
            return parse_receipt(payloads.Acknowledgement.model_validate(envelope.payload))
        case "message.reaction":
            return _parse_reaction(payloads.Reaction.model_validate(envelope.payload))
        case "message.edited":
            return _parse_edit(payloads.Edit.model_validate(envelope.payload))
        case "message.revoked":
            revocation = payloads.Revocation.model_validate(envelope.payload)
            return MessageDeleted(
                target_external_id=revocation.target_id, timestamp=revocation.timestamp
            )
        case _:
            return None


def _parse_edit(edit: payloads.Edit) -> MessageEdited | None:
    if edit.is_from_server:
        return None
    return MessageEdited(
        target_external_id=edit.target_id, body=edit.body, timestamp=edit.timestamp
    )


def _parse_reaction(reaction: payloads.Reaction) -> ReactionChanged | None:
    if reaction.is_from_me:
        return None
    return ReactionChanged(
        target_external_id=reaction.target_id,
        emoji=reaction.emoji or None,
        timestamp=reaction.timestamp,
    )


def _find_customer(message: payloads.Message) -> Customer | None:
    address = parse_opaque_chat_id(message.chat_id) or parse_chat_phone(message.chat_id)
    if address is None:
        return None
    alias = message.info.recipient_alias if message.is_from_me else message.info.sender_alias
    return Customer(
        external_id=parse_opaque_chat_id(alias) or address,
        phone=parse_chat_phone(message.chat_id) or parse_chat_phone(alias),
        name=None if message.is_from_me else message.info.sender_name,
    )
