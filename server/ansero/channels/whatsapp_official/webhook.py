from typing import Any

from ansero.channels.events import (
    AccountEvents,
    ChannelEvent,
    Customer,
    MessageDeleted,
    MessageEchoed,
    MessageEdited,
    MessageReceived,
    ReactionChanged,
    StatusChanged,
    TemplatesChanged,
)
from ansero.channels.parsing import parse_items
from ansero.channels.whatsapp_official.account_events import parse_account_event
from ansero.channels.whatsapp_official.content import parse_content
from ansero.channels.whatsapp_official.errors import classify_error
from ansero.channels.whatsapp_official.identity_changes import parse_identity_change
from ansero.channels.whatsapp_official.payloads import (
    Change,
    Contact,
    Echo,
    Entry,
    Message,
    Status,
)
from ansero.core.content import MessageDetails, Referral
from ansero.core.enums import MessageStatus

TEMPLATE_FIELDS = {"message_template_status_update", "message_template_components_update"}

STATUSES = {
    "sent": MessageStatus.SENT,
    "delivered": MessageStatus.DELIVERED,
    "read": MessageStatus.READ,
    "played": MessageStatus.READ,
    "failed": MessageStatus.FAILED,
}


def parse_entries(entries: list[Any]) -> list[AccountEvents]:
    return [
        AccountEvents(
            change.value.phone_number_id or change.value.business_account_id or entry.id,
            _parse_change(change),
        )
        for entry in parse_items(Entry, entries)
        for change in parse_items(Change, entry.changes)
    ]


def _parse_change(change: Change) -> list[ChannelEvent]:
    value, standby = change.value, change.value.standby
    contacts = parse_items(Contact, value.contacts + standby.contacts)
    messages = [
        *parse_items(Message, value.messages + standby.messages),
        *parse_items(Echo, value.message_echoes + standby.message_echoes),
    ]
    events = [
        *(_parse_message(message, contacts) for message in messages),
        *map(_parse_status, parse_items(Status, value.statuses + standby.statuses)),
        parse_account_event(change),
        TemplatesChanged() if change.field in TEMPLATE_FIELDS else None,
    ]
    return [event for event in events if event]


def _parse_message(message: Message, contacts: list[Contact]) -> ChannelEvent | None:
    is_business_reaction = isinstance(message, Echo) and message.reaction
    if message.group_id or is_business_reaction:
        return None
    if message.reaction:
        return ReactionChanged(
            target_external_id=message.reaction.message_id,
            emoji=message.reaction.emoji or None,
            timestamp=message.timestamp,
        )
    if message.edit:
        return MessageEdited(
            target_external_id=message.edit.original_message_id,
            body=parse_content(message.edit.message.type, message.edit.message.payload).body,
            timestamp=message.timestamp,
        )
    if message.revoke:
        return MessageDeleted(
            target_external_id=message.revoke.original_message_id, timestamp=message.timestamp
        )
    if message.system:
        return parse_identity_change(message, message.system)
    customer = _find_customer(message, contacts)
    return _build_message_event(message, customer) if customer else None


def _build_message_event(message: Message, customer: Customer) -> MessageReceived | MessageEchoed:
    content = parse_content(message.type, message.payload)
    if ad := message.referral:
        content.details = content.details or MessageDetails()
        content.details.referral = Referral(
            kind="ad", url=ad.source_url, headline=ad.headline, body=ad.body
        )
    event_type = MessageEchoed if isinstance(message, Echo) else MessageReceived
    return event_type(
        external_id=message.id,
        customer=customer,
        content=content,
        reply_to_external_id=message.quoted_id,
        timestamp=message.timestamp,
    )


def _find_customer(message: Message, contacts: list[Contact]) -> Customer | None:
    contact = next((contact for contact in contacts if _is_customer(contact, message)), Contact())
    phone = message.phone or contact.phone
    external_id = message.user_id or contact.user_id or phone
    if external_id is None:
        return None
    return Customer(
        external_id=external_id, phone=phone, name=contact.name, username=contact.username
    )


def _is_customer(contact: Contact, message: Message) -> bool:
    if message.user_id and contact.user_id:
        return contact.user_id == message.user_id
    return contact.phone == message.phone


def _parse_status(status: Status) -> StatusChanged | None:
    if status.status not in STATUSES:
        return None
    message_id, sequence_number = status.biz_opaque_callback_data or (None, None)
    return StatusChanged(
        target_external_id=status.id,
        message_id=message_id,
        sequence_number=sequence_number,
        status=STATUSES[status.status],
        failure=classify_error(status.errors[0]) if status.errors else None,
        timestamp=status.timestamp,
    )
