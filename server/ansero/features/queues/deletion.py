from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import DestinationRequiredError
from ansero.core.queries import add_row_lock, get_record, lock_record, select_records
from ansero.features.companies.queries import lock_company
from ansero.features.conversations.state import move_queue_conversations
from ansero.features.queues.members import move_members
from ansero.features.users.access import publish_conversation_changes
from ansero.models.companies import Queue
from ansero.models.connections import Connection
from ansero.models.conversations import Conversation
from ansero.realtime.change_log import record_change, record_removal


async def delete_queue(
    session: AsyncSession,
    company_id: UUID,
    queue_id: UUID,
    destination_id: UUID | None,
    now: datetime,
) -> None:
    """Members move with the conversations, so nobody loses access to one."""
    await lock_company(session, company_id)
    queue = await lock_record(session, Queue, company_id, queue_id)
    if destination_id is None or destination_id == queue.id:
        await _require_unused(session, queue)
        await move_members(session, queue, destination_ids=set())
    else:
        destination = await get_record(session, Queue, company_id, destination_id)
        # Conversations are locked before users, as in an assignment.
        conversation_ids = await move_queue_conversations(session, queue, destination)
        await move_members(session, queue, destination_ids={destination.id})
        await publish_conversation_changes(session, company_id, conversation_ids)
        await _move_connections(session, queue, destination)
    queue.archived_at = now
    record_removal(session, EventType.QUEUE_UPDATED, queue)


def _select_connections(queue: Queue) -> Select[Connection]:
    return select_records(Connection, queue.company_id).where(
        Connection.default_queue_id == queue.id
    )


async def _require_unused(session: AsyncSession, queue: Queue) -> None:
    has_conversations = exists().where(Conversation.queue_id == queue.id)
    if await session.scalar(select(has_conversations | _select_connections(queue).exists())):
        raise DestinationRequiredError(
            "destination_id must be another queue: this one has conversations or connections"
        )


async def _move_connections(session: AsyncSession, queue: Queue, destination: Queue) -> None:
    for connection in await session.scalars(add_row_lock(_select_connections(queue), Connection)):
        connection.default_queue_id = destination.id
        record_change(session, EventType.CONNECTION_STATUS, connection)
