from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import ConversationEventType, EventType
from ansero.models.conversations import Conversation, ConversationEvent
from ansero.models.users import User
from ansero.realtime.change_log import record_change


def allocate_sequence_number(session: AsyncSession, conversation: Conversation) -> int:
    conversation.last_sequence_number += 1
    record_change(session, EventType.CONVERSATION_UPDATED, conversation)
    return conversation.last_sequence_number


def add_event(
    session: AsyncSession,
    conversation: Conversation,
    event_type: ConversationEventType,
    actor: User | None,
    now: datetime,
    *,
    subject_name: str | None = None,
    rating: int | None = None,
) -> None:
    event = ConversationEvent(
        id=uuid4(),
        company_id=conversation.company_id,
        conversation_id=conversation.id,
        sequence_number=allocate_sequence_number(session, conversation),
        type=event_type,
        actor_id=actor.id if actor else None,
        subject_name=subject_name,
        rating=rating,
        created_at=now,
    )
    session.add(event)
    record_change(session, EventType.CONVERSATION_EVENT, event)
