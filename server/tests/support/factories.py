"""Each factory inserts a valid row, so a test passes only the values that it depends on."""

from itertools import count
from uuid import uuid4

from ansero.channels.events import Customer
from ansero.core.encryption import encrypt_credentials
from ansero.core.enums import (
    Availability,
    Channel,
    ConnectionStatus,
    ConversationStatus,
    Direction,
    MessageStatus,
    MessageType,
    Role,
)
from ansero.features.companies import service as companies
from ansero.features.companies.schemas import CompanyCreate
from ansero.features.inbound.conversations import lock_or_create_conversation
from ansero.features.messages.store import append_to_thread, build_message
from ansero.models.companies import Queue, Tag
from ansero.models.connections import Connection
from ansero.models.users import User
from ansero.realtime.change_log import write_changes
from dev.fakes.meta import ACCESS_TOKEN, APP_SECRET
from dev.fakes.whatsapp.graph import get_business_account_id
from tests.support.clock import START_TIME

serial_numbers = count(1)


async def save_record(session, record):
    session.add(record)
    await write_changes(session)
    return record


async def create_company(session, **fields):
    defaults = {"name": "Lumen Dental", "timezone": "UTC", "currency": "USD", "country_code": "US"}
    request = CompanyCreate(**(defaults | fields))
    return await save_record(session, await companies.create_company(session, request, START_TIME))


async def create_user(session, company, **fields):
    defaults = {
        "name": "Dev Patel",
        "email": f"user{next(serial_numbers)}@example.com",
        "role": Role.AGENT,
        "availability": Availability.ONLINE,
    }
    return await save_record(session, User(company_id=company.id, **(defaults | fields)))


async def create_queue(session, company, name):
    return await save_record(session, Queue(company_id=company.id, name=name))


async def create_tag(session, company, name):
    return await save_record(session, Tag(company_id=company.id, name=name, color="#2563eb"))


async def create_connection(session, settings, company, credentials=None, **fields):
    external_id = fields.pop("external_id", f"10{next(serial_numbers):08}")
    business_account_id = get_business_account_id(external_id)
    credentials = credentials or {
        "access_token": ACCESS_TOKEN,
        "app_secret": APP_SECRET,
        "business_account_id": business_account_id,
    }
    defaults = {
        "channel": Channel.WHATSAPP_OFFICIAL,
        "label": "Main line",
        "external_id": external_id,
        "business_account_id": business_account_id,
        "status": ConnectionStatus.CONNECTED,
        "encrypted_credentials": encrypt_credentials(settings, credentials),
        "created_at": START_TIME,
    }
    return await save_record(session, Connection(company_id=company.id, **(defaults | fields)))


async def create_conversation(
    session, connection, name="Marina Costa", phone=None, assignee=None, **fields
):
    phone = phone or f"+1628{next(serial_numbers):07}"
    customer = Customer(external_id=phone, phone=phone, name=name)
    conversation = await lock_or_create_conversation(session, connection.id, customer, START_TIME)
    conversation.last_customer_message_at = START_TIME
    if assignee:
        conversation.assignee_id = assignee.id
        conversation.status = ConversationStatus.OPEN
        conversation.waiting_since = None
    for field_name, value in fields.items():
        setattr(conversation, field_name, value)
    return await save_record(session, conversation)


async def create_message(session, conversation, body="Hello", created_at=START_TIME, **fields):
    """An inbound text message, unless fields say otherwise."""
    await session.refresh(conversation)
    defaults = {
        "direction": Direction.IN,
        "type": MessageType.TEXT,
        "status": MessageStatus.RECEIVED,
        "external_id": f"wamid.{uuid4().hex}",
    }
    message = build_message(conversation, body=body, **(defaults | fields))
    append_to_thread(session, message, created_at)
    return await save_record(session, message)


async def create_reply(session, conversation, author, body="Hello", **fields):
    defaults = {"direction": Direction.OUT, "status": MessageStatus.SENT, "author_id": author.id}
    return await create_message(session, conversation, body, **(defaults | fields))


async def create_note(session, conversation, author, body="Hello"):
    return await create_reply(
        session, conversation, author, body, direction=Direction.NOTE, external_id=None
    )
