from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from ansero.core.schemas import Name, RequestModel, ResponseModel
from ansero.features.companies.regions import COUNTRY_NAMES, CURRENCY_NAMES


@cache
def _load_timezones_by_lowercase_name() -> dict[str, str]:
    """available_timezones opens every zone file on each call."""
    return {timezone.lower(): timezone for timezone in available_timezones()}


def _normalize_timezone(name: str) -> str:
    timezone = _load_timezones_by_lowercase_name().get(name.strip().lower().replace(" ", "_"))
    if timezone is None:
        raise ValueError(f"timezone must be an IANA name such as Europe/Lisbon, got {name!r}")
    return "UTC" if timezone == "Etc/UTC" else timezone


def _normalize_country_code(text: str) -> str:
    country_code = text.strip().upper()
    if country_code not in COUNTRY_NAMES:
        raise ValueError(f"country_code must be an ISO 3166 code such as BR, got {text!r}")
    return country_code


def _normalize_currency(text: str) -> str:
    currency = text.strip().upper()
    if currency not in CURRENCY_NAMES:
        raise ValueError(f"currency must be an ISO 4217 code such as BRL, got {text!r}")
    return currency


Timezone = Annotated[str, AfterValidator(_normalize_timezone)]
CountryCode = Annotated[str, AfterValidator(_normalize_country_code)]
Currency = Annotated[str, AfterValidator(_normalize_currency)]


class CompanyCreate(RequestModel):
    name: Name
    timezone: Timezone
    currency: Currency
    country_code: CountryCode


class CompanyUpdate(RequestModel):
    name: Name | None = None
    timezone: Timezone | None = None
    currency: Currency | None = None
    country_code: CountryCode | None = None


class CompanyRead(ResponseModel):
    id: UUID
    name: str
    timezone: str
    currency: str
    country_code: str
    created_at: datetime


class RegionOptionRead(ResponseModel):
    value: str
    label: str
    detail: str


class RegionOptionsRead(ResponseModel):
    timezones: list[RegionOptionRead]
    currencies: list[RegionOptionRead]
    countries: list[RegionOptionRead]
