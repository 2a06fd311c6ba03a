"""A position names a change log entry.

Its timestamp tells the entry apart from one with the same number in a restored database.
"""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from ansero.core.pagination import CursorCodec
from ansero.models.changes import ChangeLogEntry

EntryNumber = Annotated[int, Field(ge=0, lt=2**63)]

POSITION_CODEC = CursorCodec(tuple[EntryNumber, datetime])


def encode_position(entry: ChangeLogEntry) -> str:
    return POSITION_CODEC.encode_key((entry.sequence_number, entry.created_at))
