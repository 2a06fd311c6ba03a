from datetime import datetime
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType, MessageType
from ansero.core.pagination import CursorCodec
from ansero.core.phones import get_phone_variants, parse_phone
from ansero.core.queries import (
    find_record_by_client_id,
    lock_record,
    select_capped_count,
    select_records,
)
from ansero.core.schemas import Page
from ansero.core.transactions import flush_unique
from ansero.features.contacts.errors import DuplicatePhoneError
from ansero.features.contacts.fields import set_contact_name, set_contact_phone
from ansero.features.contacts.identities import find_contact_by_phone
from ansero.features.contacts.schemas import (
    MAX_TOTAL_COUNT,
    ContactCreate,
    ContactQuery,
    ContactRead,
    ContactUpdate,
)
from ansero.features.contacts.search import build_contact_search_condition
from ansero.features.media.access import get_attachable_media
from ansero.features.media.erasure import release_media
from ansero.models.companies import Company
from ansero.models.contacts import Contact
from ansero.models.users import User
from ansero.realtime.change_log import record_change

CURSOR_CODEC = CursorCodec(tuple[str, UUID])


async def list_contacts(
    session: AsyncSession, company_id: UUID, query: ContactQuery
) -> Page[ContactRead]:
    statement = select_records(Contact, company_id)
    if search_query := query.q.strip():
        statement = statement.where(build_contact_search_condition(search_query))
    if phone := await _parse_typed_phone(session, company_id, query.phone):
        statement = statement.where(Contact.phone.in_(get_phone_variants(phone)))
    if query.cursor:
        cursor_key = CURSOR_CODEC.decode_cursor(query.cursor)
        statement = statement.where(tuple_(Contact.sort_key, Contact.id) > cursor_key)
    # The expression keeps a search off the sort_key index, where its matches can all come last.
    sort_key = Contact.sort_key + "" if search_query else Contact.sort_key
    statement = statement.order_by(sort_key, Contact.id).limit(query.limit + 1)
    contacts, next_cursor = CURSOR_CODEC.split_page(
        (await session.scalars(statement)).all(),
        query.limit,
        lambda contact: (contact.sort_key, contact.id),
    )
    return Page[ContactRead](items=contacts, next_cursor=next_cursor)


async def count_contacts(session: AsyncSession, company_id: UUID) -> int:
    contacts = select_records(Contact, company_id).with_only_columns(Contact.company_id)
    return (await session.scalars(select_capped_count(contacts, MAX_TOTAL_COUNT))).one()


async def create_contact(
    session: AsyncSession, company_id: UUID, request: ContactCreate, now: datetime
) -> Contact:
    if stored_contact := await find_record_by_client_id(session, Contact, company_id, request.id):
        return stored_contact
    contact = Contact(
        id=request.id,
        company_id=company_id,
        name=request.name,
        is_name_edited=True,
        notes=request.notes,
        created_at=now,
    )
    await _set_typed_phone(session, contact, request.phone)
    session.add(contact)
    await _save_contact(session, contact)
    return contact


async def update_contact(
    session: AsyncSession, user: User, contact_id: UUID, request: ContactUpdate
) -> Contact:
    contact = await lock_record(session, Contact, user.company_id, contact_id)
    if "photo_media_id" in request.model_fields_set:
        await _set_photo(session, user, contact, request.photo_media_id)
    if "phone" in request.model_fields_set:
        await _set_typed_phone(session, contact, request.phone)
    if request.name is not None and request.name != contact.name:
        set_contact_name(contact, request.name)
        contact.is_name_edited = True
    if request.notes is not None:
        contact.notes = request.notes
    await _save_contact(session, contact)
    return contact


async def _parse_typed_phone(
    session: AsyncSession, company_id: UUID, text: str | None
) -> str | None:
    if not text:
        return None
    company = await session.get_one(Company, company_id)
    return parse_phone(text, company.country_code)


async def _set_typed_phone(session: AsyncSession, contact: Contact, text: str | None) -> None:
    phone = await _parse_typed_phone(session, contact.company_id, text)
    owner = await find_contact_by_phone(session, contact.company_id, phone) if phone else None
    if owner and owner.id != contact.id:
        raise DuplicatePhoneError(
            f"phone {phone} belongs to Contact {owner.id}",
            contact_id=str(owner.id),
            contact_name=owner.name,
        )
    set_contact_phone(contact, phone)


async def _set_photo(
    session: AsyncSession, user: User, contact: Contact, media_id: UUID | None
) -> None:
    if media_id:
        await get_attachable_media(session, user, media_id, MessageType.IMAGE)
    release_media(session, [contact.photo_media_id])
    contact.photo_media_id = media_id


async def _save_contact(session: AsyncSession, contact: Contact) -> None:
    record_change(session, EventType.CONTACT_UPDATED, contact)
    await flush_unique(session, DuplicatePhoneError(f"phone {contact.phone} is already in use"))
