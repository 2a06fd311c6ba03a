from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import ConversationEventType, ConversationStatus, Role
from ansero.core.queries import get_record, get_records, prevent_deletion
from ansero.features.auth.roles import has_role
from ansero.features.conversations import state
from ansero.features.conversations.errors import CustomerRepliedError
from ansero.features.conversations.ownership import require_reassign_permission, require_unclaimed
from ansero.features.conversations.queries import lock_conversation
from ansero.features.conversations.read_marks import clear_unread
from ansero.features.conversations.schemas import AssignRequest, ResolveRequest, TagsUpdate
from ansero.features.conversations.timeline import add_event
from ansero.features.notifications.triggers import notify_owner_change
from ansero.features.ratings.requests import send_rating_request
from ansero.features.users.queries import get_active_user
from ansero.models.companies import Queue, Tag
from ansero.models.conversations import Conversation
from ansero.models.users import User


async def assign_conversation(
    session: AsyncSession, user: User, conversation_id: UUID, request: AssignRequest, now: datetime
) -> Conversation:
    conversation = await lock_conversation(session, user, conversation_id)
    is_agent_claim = request.assignee_id == user.id and not has_role(user, Role.SUPERVISOR)
    if request.is_claim or is_agent_claim:
        await require_unclaimed(session, conversation, user)
    require_reassign_permission(conversation, user)

    is_open = conversation.status == ConversationStatus.OPEN
    current_assignee_id = conversation.assignee_id if is_open else None
    if request.assignee_id == current_assignee_id:
        return conversation
    if request.assignee_id is None:
        await state.return_to_queue(session, conversation, user, now)
    else:
        assignee = await get_active_user(session, user.company_id, request.assignee_id)
        await state.assign_to_user(session, conversation, assignee, user, now)
        if assignee.id == user.id:
            await clear_unread(session, conversation, conversation.last_sequence_number, now)
    notify_owner_change(session, conversation, user)
    await session.flush()
    return conversation


async def transfer_conversation(
    session: AsyncSession, user: User, conversation_id: UUID, *, queue_id: UUID, now: datetime
) -> Conversation:
    await prevent_deletion(session, Queue, user.company_id, [queue_id])
    conversation = await lock_conversation(session, user, conversation_id)
    require_reassign_permission(conversation, user)
    queue = await get_record(session, Queue, user.company_id, queue_id)
    if (conversation.queue_id, conversation.status) != (queue.id, ConversationStatus.WAITING):
        await state.transfer_to_queue(session, conversation, queue, user, now)
        notify_owner_change(session, conversation, user, queue.name)
    await session.flush()
    return conversation


async def resolve_conversation(
    session: AsyncSession, user: User, conversation_id: UUID, request: ResolveRequest, now: datetime
) -> Conversation:
    conversation = await lock_conversation(session, user, conversation_id)
    if conversation.status == ConversationStatus.RESOLVED:
        return conversation
    if request.require_unclaimed:
        await require_unclaimed(session, conversation, user)
    last_seen = request.last_seen_sequence_number
    if last_seen is not None and last_seen < conversation.last_inbound_sequence_number:
        raise CustomerRepliedError(
            f"last_seen_sequence_number must be >= {conversation.last_inbound_sequence_number}, "
            f"got {last_seen}"
        )
    await state.mark_resolved(session, conversation, user, now)
    if request.request_rating:
        await send_rating_request(session, conversation, now)
    await session.flush()
    return conversation


async def update_tags(
    session: AsyncSession, user: User, conversation_id: UUID, request: TagsUpdate, now: datetime
) -> Conversation:
    tag_ids = request.added_ids | request.removed_ids
    await prevent_deletion(session, Tag, user.company_id, tag_ids)
    conversation = await lock_conversation(session, user, conversation_id)
    for tag in await get_records(session, Tag, user.company_id, tag_ids):
        is_applied = tag.id in conversation.tag_ids
        if is_applied and tag.id in request.removed_ids:
            conversation.tag_ids = [tag_id for tag_id in conversation.tag_ids if tag_id != tag.id]
            event_type = ConversationEventType.UNTAGGED
        elif not is_applied and tag.id in request.added_ids:
            conversation.tag_ids = [*conversation.tag_ids, tag.id]
            event_type = ConversationEventType.TAGGED
        else:
            continue
        add_event(session, conversation, event_type, user, now, subject_name=tag.name)
    await session.flush()
    return conversation
