"""Erases the rows and files of media that nothing references."""

import asyncio
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction, run_after_commit
from ansero.features.media.references import build_is_referenced_condition
from ansero.integrations.media.storage import delete_media_files
from ansero.models.media import Media

# A phone can go offline between an upload and the message that attaches it.
UNATTACHED_RETENTION = timedelta(days=7)
BATCH_SIZE = 200


def release_media(session: AsyncSession, media_ids: Iterable[UUID | None]) -> None:
    """After commit, erase those of media_ids that nothing references any more."""
    if ids := [media_id for media_id in media_ids if media_id]:
        run_after_commit(session, _erase_unreferenced, Media.id == any_(literal(ids, ARRAY(Uuid))))


async def erase_abandoned_media(context: AppContext) -> None:
    await _erase_unreferenced(context, Media.created_at < context.clock() - UNATTACHED_RETENTION)


async def _erase_unreferenced(context: AppContext, condition: ColumnElement[bool]) -> None:
    is_unreferenced = ~build_is_referenced_condition()
    candidates = select(Media.id).where(condition, is_unreferenced).limit(BATCH_SIZE)
    while True:
        async with open_transaction(context) as session:
            locked_ids = (await session.scalars(candidates.with_for_update(skip_locked=True))).all()
            # The second statement sees references that committed before the rows were locked.
            erased_ids = await session.scalars(
                delete(Media).where(Media.id.in_(locked_ids), is_unreferenced).returning(Media.id)
            )
            # Files go before the commit, so that a crash leaves rows for the next sweep to find.
            for media_id in erased_ids:
                await asyncio.to_thread(delete_media_files, context.settings, media_id)
        if len(locked_ids) < BATCH_SIZE:
            return
