"""State transitions. Callers hold the conversation's row lock and have checked permissions."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession
from uuid_utils.compat import uuid7

from ansero.core.enums import ConversationEventType, ConversationStatus, EventType
from ansero.core.queries import prevent_deletion
from ansero.features.conversations.timeline import add_event
from ansero.features.conversations.visibility import find_users_losing_access
from ansero.models.companies import Queue
from ansero.models.connections import Connection
from ansero.models.contacts import Contact, ContactIdentity
from ansero.models.conversations import Conversation, ConversationCycle
from ansero.models.users import User
from ansero.realtime.change_log import record_change, record_removal


async def create_conversation(
    session: AsyncSession,
    connection: Connection,
    contact: Contact,
    identity: ContactIdentity,
    now: datetime,
) -> Conversation:
    queue_id = await _lock_default_queue(session, connection)
    conversation = Conversation(
        # Channels report whole seconds. A time-ordered id keeps ties in their order of arrival.
        id=uuid7(),
        company_id=connection.company_id,
        contact=contact,
        contact_id=contact.id,
        identity=identity,
        identity_id=identity.id,
        connection=connection,
        connection_id=connection.id,
        channel=connection.channel,
        queue_id=queue_id,
        status=ConversationStatus.WAITING,
        waiting_since=now,
        last_message_at=now,
        created_at=now,
    )
    session.add(conversation)
    _start_cycle(session, conversation, now)
    record_change(session, EventType.CONVERSATION_UPDATED, conversation)
    await session.flush()
    return conversation


async def assign_to_user(
    session: AsyncSession, conversation: Conversation, assignee: User, actor: User, now: datetime
) -> None:
    if conversation.status == ConversationStatus.RESOLVED:
        _start_cycle(session, conversation, now)
        add_event(session, conversation, ConversationEventType.REOPENED, actor, now)
    await _set_owner(session, conversation, conversation.queue_id, assignee.id, now)
    add_event(
        session,
        conversation,
        ConversationEventType.ASSIGNED,
        actor,
        now,
        subject_name=assignee.name,
    )


async def return_to_queue(
    session: AsyncSession, conversation: Conversation, actor: User, now: datetime
) -> None:
    await _set_owner(session, conversation, conversation.queue_id, None, now)
    add_event(session, conversation, ConversationEventType.UNASSIGNED, actor, now)


async def transfer_to_queue(
    session: AsyncSession, conversation: Conversation, queue: Queue, actor: User, now: datetime
) -> None:
    if conversation.status == ConversationStatus.RESOLVED:
        _start_cycle(session, conversation, now)
    await _set_owner(session, conversation, queue.id, None, now)
    add_event(
        session,
        conversation,
        ConversationEventType.TRANSFERRED,
        actor,
        now,
        subject_name=queue.name,
    )


async def move_queue_conversations(
    session: AsyncSession, source: Queue, destination: Queue
) -> list[UUID]:
    """Return the moved ids. Nobody loses access if source's members are in destination too."""
    conversation_ids = await session.scalars(
        update(Conversation)
        .where(Conversation.queue_id == source.id)
        .values(queue_id=destination.id)
        .returning(Conversation.id)
    )
    await session.execute(
        update(ConversationCycle)
        .where(ConversationCycle.company_id == source.company_id)
        .where(ConversationCycle.queue_id == source.id, ConversationCycle.resolved_at.is_(None))
        .values(queue_id=destination.id)
    )
    return list(conversation_ids)


async def reopen_for_customer(
    session: AsyncSession, conversation: Conversation, now: datetime
) -> None:
    await _set_owner(session, conversation, conversation.queue_id, None, now)
    _start_cycle(session, conversation, now)
    add_event(session, conversation, ConversationEventType.REOPENED, None, now)


async def mark_resolved(
    session: AsyncSession, conversation: Conversation, actor: User, now: datetime
) -> None:
    conversation.status = ConversationStatus.RESOLVED
    conversation.resolved_at = now
    conversation.waiting_since = None
    conversation.unread = 0
    conversation.is_unanswered = False
    add_event(session, conversation, ConversationEventType.RESOLVED, actor, now)
    assignee_id = conversation.assignee_id or actor.id
    await update_cycle(session, conversation.cycle_id, resolved_at=now, assignee_id=assignee_id)


async def update_cycle(session: AsyncSession, cycle_id: UUID, **values: Any) -> None:
    statement = update(ConversationCycle).where(ConversationCycle.id == cycle_id)
    await session.execute(statement.values(values))


async def _lock_default_queue(session: AsyncSession, connection: Connection) -> UUID | None:
    queue_id = connection.default_queue_id
    if queue_id and not await prevent_deletion(session, Queue, connection.company_id, [queue_id]):
        # A concurrent deletion has given the connection another default queue.
        await session.refresh(connection, ["default_queue_id"])
    return connection.default_queue_id


def _start_cycle(session: AsyncSession, conversation: Conversation, now: datetime) -> None:
    conversation.cycle_id = uuid4()
    conversation.first_inbound_at = None
    conversation.first_response_at = None
    conversation.resolved_at = None
    conversation.rating = None
    cycle = ConversationCycle(
        id=conversation.cycle_id,
        company_id=conversation.company_id,
        conversation=conversation,
        channel=conversation.channel,
        queue_id=conversation.queue_id,
        opened_at=now,
    )
    session.add(cycle)


async def _set_owner(
    session: AsyncSession,
    conversation: Conversation,
    queue_id: UUID | None,
    assignee_id: UUID | None,
    now: datetime,
) -> None:
    """Change the two columns on which visibility depends, and tell those who lose access."""
    if user_ids := await find_users_losing_access(session, conversation.id, queue_id, assignee_id):
        record_removal(session, EventType.CONVERSATION_UPDATED, conversation, user_ids)
    conversation.queue_id = queue_id
    conversation.assignee_id = assignee_id
    conversation.status = ConversationStatus.OPEN if assignee_id else ConversationStatus.WAITING
    conversation.waiting_since = None if assignee_id else conversation.waiting_since or now
    if conversation.resolved_at is None:
        await update_cycle(
            session, conversation.cycle_id, queue_id=queue_id, assignee_id=assignee_id
        )
