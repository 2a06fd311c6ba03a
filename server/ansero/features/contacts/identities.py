"""Matches a channel's customer to a contact."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, and_, any_, bindparam, or_
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import Customer
from ansero.core.enums import Channel, EventType
from ansero.core.phones import format_phone, get_phone_variants
from ansero.core.queries import select_records
from ansero.features.contacts.fields import set_contact_name, set_contact_phone
from ansero.models.connections import Connection
from ansero.models.contacts import Contact, ContactIdentity
from ansero.realtime.change_log import record_change

MAX_NAME_LENGTH = 120

PLACEHOLDER_NAMES = {
    Channel.WHATSAPP_OFFICIAL: "WhatsApp user",
    Channel.WHATSAPP_DIRECT: "WhatsApp user",
    Channel.INSTAGRAM: "Instagram user",
    Channel.MESSENGER: "Messenger user",
    Channel.WEBCHAT: "Website visitor",
}

# Its parameters come from build_identity_parameters.
IS_CUSTOMER_IDENTITY = and_(
    ContactIdentity.connection_id == bindparam("connection_id"),
    or_(
        ContactIdentity.external_id == bindparam("external_id"),
        ContactIdentity.phone == any_(bindparam("phones", type_=ARRAY(Text))),
    ),
)


def build_identity_parameters(connection_id: UUID, customer: Customer) -> dict[str, object]:
    phones = get_phone_variants(customer.phone) if customer.phone else []
    return {"connection_id": connection_id, "external_id": customer.external_id, "phones": phones}


async def find_contact_by_phone(
    session: AsyncSession, company_id: UUID, phone: str
) -> Contact | None:
    statement = select_records(Contact, company_id)
    return await session.scalar(statement.where(Contact.phone.in_(get_phone_variants(phone))))


async def find_or_create_contact(
    session: AsyncSession, connection: Connection, customer: Customer, now: datetime
) -> Contact:
    company_id = connection.company_id
    if customer.phone and (
        contact := await find_contact_by_phone(session, company_id, customer.phone)
    ):
        return contact
    name = _get_handle(customer) or PLACEHOLDER_NAMES[connection.channel]
    contact = Contact(id=uuid4(), company_id=company_id, name=name, created_at=now)
    set_contact_phone(contact, customer.phone)
    session.add(contact)
    record_change(session, EventType.CONTACT_UPDATED, contact)
    await session.flush()
    return contact


async def create_identity(
    session: AsyncSession, connection: Connection, contact: Contact, customer: Customer
) -> ContactIdentity:
    identity = ContactIdentity(
        contact_id=contact.id,
        connection_id=connection.id,
        external_id=customer.external_id,
        phone=customer.phone,
    )
    session.add(identity)
    await session.flush()
    return identity


def update_identity(identity: ContactIdentity, customer: Customer) -> None:
    identity.phone = customer.phone or identity.phone
    if customer.external_id != customer.phone:
        identity.external_id = customer.external_id


async def apply_profile(
    session: AsyncSession, contact: Contact, channel: Channel, customer: Customer
) -> None:
    if customer.phone and contact.phone is None:
        phone_owner = await find_contact_by_phone(session, contact.company_id, customer.phone)
        if phone_owner is None:
            set_contact_phone(contact, customer.phone)
    name = " ".join((customer.name or "").split())[:MAX_NAME_LENGTH]
    if name and name != contact.name and not contact.is_name_edited:
        set_contact_name(contact, name)
    if handle := _get_handle(customer):
        contact.channel_handles = {**contact.channel_handles, channel: handle}
    if session.is_modified(contact):
        record_change(session, EventType.CONTACT_UPDATED, contact)


def _get_handle(customer: Customer) -> str | None:
    if customer.phone:
        return format_phone(customer.phone)
    return f"@{customer.username.removeprefix('@')}" if customer.username else None
