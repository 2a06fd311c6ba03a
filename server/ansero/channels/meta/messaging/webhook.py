from hashlib import sha256
from typing import Any

from ansero.channels.events import (
    PART_SEPARATOR,
    AccountEvents,
    ChannelEvent,
    ConnectionChanged,
    Customer,
    InboundContent,
    MessageDeleted,
    MessageEchoed,
    MessageEdited,
    MessageReceived,
    ReactionChanged,
    StatusChanged,
    WatermarkReached,
)
from ansero.channels.meta.messaging.content import parse_parts
from ansero.channels.meta.messaging.payloads import (
    Entry,
    Message,
    MessagingEvent,
    Postback,
    Receipt,
)
from ansero.channels.parsing import parse_items
from ansero.core.enums import ConnectionStatus, MessageStatus, MessageType

# A double tap on Instagram can arrive without an emoji.
DEFAULT_EMOJI = "❤️"

POLICY_EVENTS = {
    "block": ConnectionChanged(
        status=ConnectionStatus.ERROR, error="Meta has blocked this account for a policy violation"
    ),
    "unblock": ConnectionChanged(status=ConnectionStatus.CONNECTED),
}


def parse_entries(entries: list[Any]) -> list[AccountEvents]:
    return [AccountEvents(entry.id, _parse_entry(entry)) for entry in parse_items(Entry, entries)]


def _parse_entry(entry: Entry) -> list[ChannelEvent]:
    events: list[ChannelEvent] = []
    for item in parse_items(MessagingEvent, entry.messaging + entry.standby):
        is_business_reaction = item.reaction and item.sender_id == entry.id
        if is_business_reaction:
            continue
        customer_id = item.recipient_id if item.message and item.message.is_echo else item.sender_id
        if update := _parse_update(item):
            events.append(update)
        elif customer_id and customer_id != entry.id:
            events += _parse_thread_events(item, Customer(external_id=customer_id))
    return events


def _parse_update(item: MessagingEvent) -> ChannelEvent | None:
    if item.message and item.message.is_deleted:
        return MessageDeleted(target_external_id=item.message.mid, timestamp=item.timestamp)
    if edit := item.message_edit:
        return MessageEdited(target_external_id=edit.mid, body=edit.text, timestamp=item.timestamp)
    if reaction := item.reaction:
        return ReactionChanged(
            target_external_id=reaction.mid,
            emoji=(reaction.emoji or DEFAULT_EMOJI) if reaction.action == "react" else None,
            timestamp=item.timestamp,
        )
    return POLICY_EVENTS.get(item.policy_enforcement.action) if item.policy_enforcement else None


def _parse_thread_events(item: MessagingEvent, customer: Customer) -> list[ChannelEvent]:
    if item.message:
        return _parse_message(item, item.message, customer)
    if item.postback:
        return [_parse_postback(item, item.postback, customer)]
    receipt = item.read or item.delivery
    return _parse_receipt(item, receipt, customer) if receipt else []


def _parse_message(
    item: MessagingEvent, message: Message, customer: Customer
) -> list[ChannelEvent]:
    event_type = MessageEchoed if message.is_echo else MessageReceived
    parts = parse_parts(message)
    part_ids = [f"{message.mid}{PART_SEPARATOR}{index}" for index in range(len(parts) - 1)]
    return [
        event_type(
            external_id=external_id,
            customer=customer,
            content=content,
            reply_to_external_id=message.quoted_id,
            timestamp=item.timestamp,
        )
        for external_id, content in zip([*part_ids, message.mid], parts, strict=True)
    ]


def _parse_postback(item: MessagingEvent, postback: Postback, customer: Customer) -> ChannelEvent:
    body = postback.title or postback.payload
    return MessageReceived(
        # The hash gives a postback without mid the same id on each redelivery.
        external_id=postback.mid or sha256(item.model_dump_json().encode()).hexdigest(),
        customer=customer,
        content=InboundContent(type=MessageType.TEXT, body=body, option_id=postback.payload),
        timestamp=item.timestamp,
    )


def _parse_receipt(
    item: MessagingEvent, receipt: Receipt, customer: Customer
) -> list[ChannelEvent]:
    """Instagram sends no watermark: it names only the latest message that was read."""
    status = MessageStatus.READ if item.read else MessageStatus.DELIVERED
    watermark = receipt.watermark or item.timestamp
    return [
        *(
            StatusChanged(target_external_id=mid, status=status, timestamp=item.timestamp)
            for mid in filter(None, [receipt.mid, *receipt.mids])
        ),
        WatermarkReached(customer=customer, status=status, watermark=watermark),
    ]
