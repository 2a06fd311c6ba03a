"""Keyset pagination. A cursor encodes the sort key of the last row of the previous page."""

import base64
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from pydantic import TypeAdapter

from ansero.core.errors import InvalidRequestError
from ansero.core.sanitize import parse_json

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


class CursorCodec(Generic[KeyT]):
    def __init__(self, key_type: type[KeyT]) -> None:
        self._adapter = TypeAdapter(key_type)

    def encode_key(self, key: KeyT) -> str:
        return base64.urlsafe_b64encode(self._adapter.dump_json(key)).decode()

    def decode_cursor(self, cursor: str) -> KeyT:
        try:
            return self._adapter.validate_python(parse_json(base64.urlsafe_b64decode(cursor)))
        except (ValueError, InvalidRequestError) as error:
            raise InvalidRequestError(f"cursor is malformed: {cursor!r}") from error

    def split_page(
        self, rows: Sequence[RowT], limit: int, get_key: Callable[[RowT], KeyT]
    ) -> tuple[list[RowT], str | None]:
        """Split the result of a query with LIMIT limit + 1 into the page and its next cursor."""
        next_cursor = self.encode_key(get_key(rows[limit - 1])) if len(rows) > limit else None
        return list(rows[:limit]), next_cursor
