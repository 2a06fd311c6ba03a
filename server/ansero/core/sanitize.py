"""PostgreSQL stores neither NUL characters nor lone surrogates, and JSON can encode both."""

import json
import re
from typing import Any

from ansero.core.errors import InvalidRequestError

MAX_JSON_DEPTH = 32

LONE_SURROGATE = re.compile("[\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    return LONE_SURROGATE.sub("\N{REPLACEMENT CHARACTER}", text.replace("\0", ""))


def sanitize_json(value: Any) -> Any:
    return _sanitize_value(value, depth=0)


def parse_json(body: bytes) -> Any:
    try:
        return sanitize_json(json.loads(body.decode(errors="replace"), strict=False))
    except (ValueError, RecursionError) as error:
        raise InvalidRequestError(f"body is not valid JSON: {error}") from error


def _sanitize_value(value: Any, depth: int) -> Any:
    if depth > MAX_JSON_DEPTH:
        raise ValueError(f"nesting depth must be <= {MAX_JSON_DEPTH}")
    if isinstance(value, str):
        return sanitize_text(value)
    if isinstance(value, list):
        return [_sanitize_value(item, depth + 1) for item in value]
    if isinstance(value, dict):
        return {sanitize_text(key): _sanitize_value(item, depth + 1) for key, item in value.items()}
    return value
