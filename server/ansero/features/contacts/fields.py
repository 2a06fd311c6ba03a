"""Setters for the contact fields from which other columns are derived."""

from ansero.core.phones import format_phone, get_phone_variants
from ansero.core.search_text import build_search_text
from ansero.models.contacts import Contact


def set_contact_name(contact: Contact, name: str) -> None:
    contact.name = name
    _update_search_text(contact)


def set_contact_phone(contact: Contact, phone: str | None) -> None:
    contact.phone = phone
    contact.formatted_phone = format_phone(phone) if phone else None
    _update_search_text(contact)


def _update_search_text(contact: Contact) -> None:
    phones = get_phone_variants(contact.phone) if contact.phone else []
    contact.search_text = build_search_text(contact.name, *phones)
