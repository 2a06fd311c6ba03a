from datetime import datetime
from http import HTTPStatus

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import DomainError, ErrorCode
from ansero.core.pagination import CursorCodec
from ansero.models.changes import ChangeLogEntry
from ansero.models.users import User
from ansero.realtime.events import build_events, get_latest_entry, list_entries
from ansero.realtime.positions import POSITION_CODEC, EntryNumber, encode_position
from ansero.realtime.schemas import SyncPage

SYNC_PAGE_SIZE = 500
# Beyond this, reloading the phone's cache is quicker than replaying the log.
MAX_BACKLOG = 50_000

# A position's two values, then the user's access_version.
CURSOR_CODEC = CursorCodec(tuple[EntryNumber, datetime, int])


class CursorExpiredError(DomainError):
    code = ErrorCode.CURSOR_EXPIRED
    status_code = HTTPStatus.GONE


async def get_changes(
    session: AsyncSession, user: User, cursor: str | None, position: str | None
) -> SyncPage:
    """Without a cursor, return no changes and the cursor for the present."""
    latest_entry = await get_latest_entry(session, user.company_id)
    if not cursor:
        return SyncPage(items=[], next_cursor=_encode_cursor(latest_entry, user), has_more=False)

    sequence_number, _, _ = CURSOR_CODEC.decode_cursor(cursor)
    if latest_entry.sequence_number - sequence_number > MAX_BACKLOG:
        raise CursorExpiredError(f"cursor is more than {MAX_BACKLOG} changes behind")
    entries = await list_entries(session, user.company_id, sequence_number, SYNC_PAGE_SIZE + 1)
    if not entries or _encode_cursor(entries[0], user) != cursor:
        raise CursorExpiredError("cursor is not in the change log, or the user's access changed")
    if position:
        await _require_logged_position(session, entries[0], position)

    # A notification is only delivered live: a catch-up must not replay it.
    changes = [entry for entry in entries[1:] if entry.event_type != EventType.NOTIFICATION_NEW]
    events = await build_events(session, changes)
    return SyncPage(
        items=[
            {"type": event.type, "data": event.data}
            for event in events
            if event.is_visible_to(user.id)
        ],
        next_cursor=_encode_cursor(entries[-1], user),
        has_more=entries[-1].sequence_number < latest_entry.sequence_number,
    )


async def _require_logged_position(
    session: AsyncSession, cursor_entry: ChangeLogEntry, position: str
) -> None:
    """Socket events take a cache beyond its cursor, and possibly beyond a restored database."""
    sequence_number, _ = POSITION_CODEC.decode_cursor(position)
    if sequence_number <= cursor_entry.sequence_number:
        return
    entry = await session.get(ChangeLogEntry, (cursor_entry.company_id, sequence_number))
    if entry is None or encode_position(entry) != position:
        raise CursorExpiredError("position is not in the change log")


def _encode_cursor(entry: ChangeLogEntry, user: User) -> str:
    return CURSOR_CODEC.encode_key((entry.sequence_number, entry.created_at, user.access_version))
