"""Builds a valid request for any operation.

A table's key is a field name, or "METHOD /path field" where one route differs from the others.
"""

from uuid import uuid4

from tests.support.appointments import FRIDAY_START
from tests.support.media import build_image
from tests.support.record_factory import RecordFactory

SEND_MESSAGE = "POST /conversations/{conversation_id}/messages"

# The record that each id field refers to.
RECORD_SOURCES = {
    "added_ids": RecordFactory.create_tag,
    "appointment_id": RecordFactory.create_appointment,
    "around": RecordFactory.create_reply,
    "assignee_id": RecordFactory.create_user,
    "channel_key": RecordFactory.get_queue_channel,
    "connection_id": RecordFactory.get_connection,
    "contact_id": RecordFactory.get_contact,
    "conversation_id": RecordFactory.get_conversation,
    "deal_id": RecordFactory.create_deal,
    "default_queue_id": RecordFactory.get_queue,
    "forwarded_message_id": RecordFactory.create_reply,
    "media_id": RecordFactory.create_media,
    "member_ids": RecordFactory.create_user,
    "mention_ids": RecordFactory.create_user,
    "message_id": RecordFactory.create_failed_reply,
    "owner_id": RecordFactory.create_user,
    "photo_media_id": RecordFactory.create_media,
    "professional_id": RecordFactory.create_professional,
    "queue_id": RecordFactory.get_queue,
    "queue_ids": RecordFactory.get_queue,
    "quick_reply_id": RecordFactory.create_quick_reply,
    "removed_ids": RecordFactory.create_tag,
    "reply_to_id": RecordFactory.create_reply,
    "stage_id": RecordFactory.create_stage,
    "sticker_id": RecordFactory.create_sticker,
    "tag_id": RecordFactory.create_tag,
    "template.id": RecordFactory.create_template,
    "user_id": RecordFactory.create_user,
    "DELETE /pipeline-stages/{stage_id} destination_id": RecordFactory.create_stage,
    "DELETE /queues/{queue_id} destination_id": RecordFactory.get_queue,
    "DELETE /queues/{queue_id} queue_id": RecordFactory.create_queue,
    "DELETE /scheduled-messages/{message_id} message_id": RecordFactory.create_scheduled_message,
    "GET /connections/{connection_id}/qr-code connection_id": (
        RecordFactory.create_gateway_connection
    ),
    "PATCH /messages/{message_id} message_id": RecordFactory.create_note,
    "PATCH /scheduled-messages/{message_id} message_id": RecordFactory.create_scheduled_message,
    "POST /connections/{connection_id}/pairing-code connection_id": (
        RecordFactory.create_gateway_connection
    ),
    "POST /stickers media_id": RecordFactory.create_sticker_media,
}

# Required fields for which a random word is not valid. A callable is called for each request.
FIELD_VALUES = {
    "availability": "online",
    "body": "Hello again",
    "channel": "whatsapp_direct",
    "client_id": lambda: str(uuid4()),
    "color": "#2563eb",
    "color_index": 0,
    "duration_min": 30,
    "email": lambda: f"{uuid4().hex}@example.com",
    "emoji": "👍",
    "expires": 2_000_000_000,
    "file": build_image,
    "initials": "MC",
    "last_seen_sequence_number": 0,
    "phone": "+14155550142",
    "platform": "ios",
    "role": "agent",
    "scheduled_for": FRIDAY_START,
    "sequence_number": 0,
    "start": FRIDAY_START,
    "status": "read",
    "variant": "original",
}

# Values without which the server would refuse or ignore the field.
COMPANION_VALUES = {
    f"{SEND_MESSAGE} media_id": {"type": "image"},
    f"{SEND_MESSAGE} mention_ids": {"direction": "note"},
    f"{SEND_MESSAGE} template.id": {"type": "template", "template.values": {"body_1": "Marina"}},
}


def get_record_source(operation, field):
    if operation.min_role is None:
        return None
    return RECORD_SOURCES.get(f"{operation} {field.name}") or RECORD_SOURCES.get(field.name)


def format_id(field, record_id):
    return [str(record_id)] if "'array'" in str(field.schema) else str(record_id)


async def build_valid_values(operation, factory, optional_names=()):
    """Return values for the required fields and for the id fields among optional_names."""
    values = {}
    for name, field in operation.fields.items():
        record_source = get_record_source(operation, field)
        if record_source and (field.is_required or name in optional_names):
            values[name] = format_id(field, await record_source(factory))
            values |= COMPANION_VALUES.get(f"{operation} {name}", {})
        elif field.is_required or name == "body":
            value = FIELD_VALUES.get(name, uuid4().hex)
            values[name] = value() if callable(value) else value
    return values
