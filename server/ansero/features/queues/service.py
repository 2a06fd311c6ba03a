from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import DuplicateNameError
from ansero.core.queries import lock_record, select_records
from ansero.core.transactions import flush_unique
from ansero.features.companies.queries import lock_company
from ansero.features.queues.members import set_members
from ansero.features.queues.schemas import QueueWrite
from ansero.models.companies import Queue
from ansero.realtime.change_log import record_change


async def list_queues(session: AsyncSession, company_id: UUID) -> Sequence[Queue]:
    return (await session.scalars(select_records(Queue, company_id).order_by(Queue.name))).all()


async def create_queue(
    session: AsyncSession, company_id: UUID, *, name: str, member_ids: set[UUID] | None = None
) -> Queue:
    await lock_company(session, company_id)
    return await _save_queue(session, Queue(company_id=company_id), name, member_ids)


async def update_queue(
    session: AsyncSession, company_id: UUID, queue_id: UUID, request: QueueWrite
) -> Queue:
    await lock_company(session, company_id)
    queue = await lock_record(session, Queue, company_id, queue_id)
    return await _save_queue(session, queue, request.name, request.member_ids)


async def _save_queue(
    session: AsyncSession, queue: Queue, name: str, member_ids: set[UUID] | None
) -> Queue:
    queue.name = name
    session.add(queue)
    await flush_unique(session, DuplicateNameError(f"queue name {name!r} is already in use"))
    record_change(session, EventType.QUEUE_UPDATED, queue)
    if member_ids is not None:
        await set_members(session, queue, member_ids)
    return queue
