from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator, StringConstraints

from ansero.core.schemas import Name, RequestModel, ResponseModel


def normalize_timezone(name: str) -> str:
    timezones = {timezone.lower(): timezone for timezone in available_timezones()}
    timezone = timezones.get(name.strip().lower().replace(" ", "_"))
    if timezone is None:
        raise ValueError(f"timezone must be an IANA name such as Europe/Lisbon, got {name!r}")
    return timezone


def normalize_country_code(text: str) -> str:
    country_code = text.strip().upper()
    if country_code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"country_code must be an ISO 3166 code such as BR, got {text!r}")
    return country_code


Timezone = Annotated[str, AfterValidator(normalize_timezone)]
CountryCode = Annotated[str, AfterValidator(normalize_country_code)]
Currency = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]


class CompanyCreate(RequestModel):
    name: Name
    timezone: Timezone
    currency: Currency
    country_code: CountryCode


class CompanyRead(ResponseModel):
    id: UUID
    name: str
    timezone: str
    currency: str
    country_code: str
    created_at: datetime
