"""Sorts the id fields of openapi.json by what the server does with an id that is not the user's."""

import re

import pytest

from tests.support.operations import OPERATIONS
from tests.support.record_factory import RecordFactory
from tests.support.valid_requests import SEND_MESSAGE, get_record_source

# What an agent outside the conversation's queue cannot reach.
QUEUE_SCOPED_SOURCES = {
    RecordFactory.get_conversation,
    RecordFactory.get_queue_channel,
    RecordFactory.create_reply,
    RecordFactory.create_failed_reply,
    RecordFactory.create_note,
    RecordFactory.create_scheduled_message,
    RecordFactory.create_media,
    RecordFactory.create_sticker_media,
}

# Fields that select among the user's records. An unknown id matches none and is no error.
FILTERS = {
    "GET /appointments contact_id",
    "GET /appointments professional_id",
    "GET /conversations assignee_id",
    "GET /conversations contact_id",
    "GET /conversations queue_id",
    "GET /conversations tag_id",
    "GET /deals contact_id",
    "GET /deals owner_id",
    "GET /deals stage_id",
    "GET /deals/totals owner_id",
    "GET /ratings contact_id",
}

# Fields in which the client chooses a new record's id.
NEW_ID_SOURCES = {
    "POST /appointments id": RecordFactory.create_appointment,
    "POST /contacts id": RecordFactory.get_contact,
    "POST /deals id": RecordFactory.create_deal,
    "POST /team-channels/{channel_key}/messages client_id": RecordFactory.create_team_message,
    f"{SEND_MESSAGE} client_id": RecordFactory.create_reply,
}

# Routes without a user. A signature or a visitor token limits them, which their features test.
SESSIONLESS_ROUTES = {
    "GET /media/{media_id}/signed",
    "GET /webchat/connections/{connection_id}",
    "GET /webchat/connections/{connection_id}/messages",
    "PATCH /webchat/connections/{connection_id}/messages/{message_id}",
    "POST /webchat/connections/{connection_id}/files",
    "POST /webchat/connections/{connection_id}/messages",
    "POST /webchat/connections/{connection_id}/receipts",
    "POST /webchat/connections/{connection_id}/visitors",
    "POST /webhooks/whatsapp-direct/{connection_id}",
    "PUT /webchat/connections/{connection_id}/messages/{message_id}/reaction",
}

# A channel's own identifiers, which refer to no record.
CHANNEL_FIELD_NAMES = {"external_id", "credentials.business_account_id", "credentials.webhook_key"}

ID_FIELDS = {
    f"{operation} {field.name}": (operation, field)
    for operation in OPERATIONS
    for field in operation.fields.values()
    if "'uuid'" in str(field.schema) or re.search(r"(^|[._])(id|ids|key)$", field.name)
    if field.name not in CHANNEL_FIELD_NAMES
}
SOURCES = {key: get_record_source(*id_field) for key, id_field in ID_FIELDS.items()}
REFERENCES = {key for key, source in SOURCES.items() if source} - FILTERS
QUEUE_SCOPED_REFERENCES = {key for key in REFERENCES if SOURCES[key] in QUEUE_SCOPED_SOURCES}


def parametrize_fields(keys):
    cases = [pytest.param(*ID_FIELDS[key], id=key) for key in sorted(keys)]
    return pytest.mark.parametrize(("operation", "field"), cases)
