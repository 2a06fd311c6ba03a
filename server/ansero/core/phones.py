import re
from functools import lru_cache

import phonenumbers

from ansero.core.errors import DomainError, ErrorCode

BRAZIL_MOBILE = re.compile(r"(\+55\d\d)9?([6-9]\d{7})")
MEXICO_MOBILE = re.compile(r"(\+52)1?(\d{10})")


class InvalidPhoneError(DomainError):
    code = ErrorCode.INVALID_PHONE
    field = "phone"


def parse_phone(text: str, country_code: str) -> str:
    """Return the E.164 form of a number typed in international or national format."""
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(f"phone is not a phone number: {text!r}") from error
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidPhoneError(f"phone has the wrong length for its country: {text!r}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def get_phone_variants(phone: str) -> list[str]:
    """Return every E.164 form under which WhatsApp can report the same mobile number."""
    for pattern, optional_digit in ((BRAZIL_MOBILE, "9"), (MEXICO_MOBILE, "1")):
        if match := pattern.fullmatch(phone):
            prefix, subscriber_number = match.groups()
            return [prefix + optional_digit + subscriber_number, prefix + subscriber_number]
    return [phone]


@lru_cache
def format_phone(phone: str) -> str:
    """Group the digits of an E.164 number for display."""
    try:
        number = phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        return phone
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
