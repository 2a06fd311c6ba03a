from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ansero.api.dependencies import ContextDep, NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.conversations import inbox, queries, read_marks, service
from ansero.features.conversations.schemas import (
    AssignRequest,
    ConversationRead,
    InboxCounts,
    InboxQuery,
    ReadRequest,
    ResolveRequest,
    TagsUpdate,
    TransferRequest,
)
from ansero.models.conversations import Conversation

router = APIRouter(prefix="/conversations", tags=["conversations"])


@router.get("")
async def list_conversations(
    query: Annotated[InboxQuery, Query()], session: SessionDep, user: UserDep, context: ContextDep
) -> Page[ConversationRead]:
    if not query.q:
        return await inbox.list_conversations(session, user, query)
    # Returns the connection to the pool while the search waits, so that searches never hold all.
    await session.commit()
    async with context.search_semaphore:
        return await inbox.list_conversations(session, user, query)


@router.get("/counts")
async def count_conversations(session: SessionDep, user: UserDep) -> InboxCounts:
    return await inbox.count_conversations(session, user)


@router.get("/{conversation_id}", response_model=ConversationRead)
async def get_conversation(
    conversation_id: UUID, session: SessionDep, user: UserDep
) -> Conversation:
    return await queries.get_conversation(session, user, conversation_id)


@router.post("/{conversation_id}/assign", response_model=ConversationRead)
async def assign_conversation(
    conversation_id: UUID, body: AssignRequest, session: SessionDep, user: UserDep, now: NowDep
) -> Conversation:
    return await service.assign_conversation(session, user, conversation_id, body, now)


@router.post("/{conversation_id}/transfer", response_model=ConversationRead)
async def transfer_conversation(
    conversation_id: UUID, body: TransferRequest, session: SessionDep, user: UserDep, now: NowDep
) -> Conversation:
    return await service.transfer_conversation(
        session, user, conversation_id, queue_id=body.queue_id, now=now
    )


@router.post("/{conversation_id}/resolve", response_model=ConversationRead)
async def resolve_conversation(
    conversation_id: UUID, body: ResolveRequest, session: SessionDep, user: UserDep, now: NowDep
) -> Conversation:
    return await service.resolve_conversation(session, user, conversation_id, body, now)


@router.patch("/{conversation_id}/tags", response_model=ConversationRead)
async def update_tags(
    conversation_id: UUID, body: TagsUpdate, session: SessionDep, user: UserDep, now: NowDep
) -> Conversation:
    return await service.update_tags(session, user, conversation_id, body, now)


@router.post("/{conversation_id}/read", response_model=ConversationRead)
async def mark_read(
    conversation_id: UUID, body: ReadRequest, session: SessionDep, user: UserDep, now: NowDep
) -> Conversation:
    return await read_marks.mark_read(
        session,
        user,
        conversation_id,
        last_seen_sequence_number=body.last_seen_sequence_number,
        now=now,
    )


@router.post("/{conversation_id}/unread", response_model=ConversationRead)
async def mark_unread(conversation_id: UUID, session: SessionDep, user: UserDep) -> Conversation:
    return await read_marks.mark_unread(session, user, conversation_id)
