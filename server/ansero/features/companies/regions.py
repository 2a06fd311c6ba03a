"""The choices for a company's regional settings. The phone's Intl cannot list or name them.

The names in data/ are the English ones of the Unicode CLDR.
"""

import json
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from phonenumbers import country_code_for_region

from ansero.core.search_text import normalize_text

DATA_DIRECTORY = files("ansero.features.companies") / "data"
COUNTRY_NAMES: dict[str, str] = json.loads((DATA_DIRECTORY / "countries.json").read_bytes())
CURRENCY_NAMES: dict[str, str] = json.loads((DATA_DIRECTORY / "currencies.json").read_bytes())
ZONE_TABLE = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8")

# ZoneInfo itself keeps only the last few zones, and would read every zone's file for each list.
load_zone = cache(ZoneInfo)


@dataclass(frozen=True)
class RegionOption:
    value: str
    label: str
    detail: str


def list_countries() -> list[RegionOption]:
    return _sort_options(
        [
            RegionOption(code, name, f"{code} · +{country_code_for_region(code)}")
            for code, name in COUNTRY_NAMES.items()
        ]
    )


def list_currencies() -> list[RegionOption]:
    return _sort_options([RegionOption(code, name, code) for code, name in CURRENCY_NAMES.items()])


def list_timezones(now: datetime) -> list[RegionOption]:
    rows = [line.split("\t") for line in ZONE_TABLE.splitlines() if not line.startswith("#")]
    options = [
        _build_timezone_option(timezone, COUNTRY_NAMES[country_code], now)
        for country_code, _, timezone, *_ in rows
        if country_code in COUNTRY_NAMES
    ]
    return _sort_options([*options, RegionOption("UTC", "UTC", "Coordinated Universal Time")])


def _build_timezone_option(timezone: str, country_name: str, now: datetime) -> RegionOption:
    city = timezone.rpartition("/")[2].replace("_", " ")
    offset = now.astimezone(load_zone(timezone)).strftime("%z")
    return RegionOption(timezone, city, f"{country_name} · GMT{offset[:3]}:{offset[3:]}")


def _sort_options(options: list[RegionOption]) -> list[RegionOption]:
    return sorted(options, key=lambda option: normalize_text(option.label))
