import re

from sqlalchemy import ColumnElement

from ansero.core.search_text import build_search_term
from ansero.models.contacts import Contact

PHONE_QUERY = re.compile(r"[\d\s+().\-\u2010-\u2015\u202a-\u202e]+")
MIN_PHONE_DIGIT_COUNT = 4


def build_contact_search_condition(query: str) -> ColumnElement[bool]:
    """Match the name, or the phone however it is punctuated and with or without a trunk prefix."""
    condition = Contact.search_text.contains(build_search_term(query), autoescape=True)
    digits = re.sub(r"\D", "", query).lstrip("0")
    if PHONE_QUERY.fullmatch(query) and len(digits) >= MIN_PHONE_DIGIT_COUNT:
        return condition | Contact.search_text.contains(digits)
    return condition
