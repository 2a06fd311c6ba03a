"""Applies a customer's answer to a rating request."""

from datetime import datetime, timedelta

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import ConversationEventType, MessageStatus
from ansero.features.conversations.timeline import add_event
from ansero.features.inbound.choices import Choice
from ansero.features.ratings.schemas import RATINGS
from ansero.models.conversations import Conversation, ConversationCycle
from ansero.models.messages import Message

TYPED_ANSWER_TIMEOUT = timedelta(hours=24)


async def handle_rating_choice(
    session: AsyncSession, conversation: Conversation, choice: Choice, answered_at: datetime
) -> bool:
    """Rate the cycle that the request was sent for. A second answer corrects the first."""
    rating = choice.option_index + 1
    if rating not in RATINGS:
        return False
    if choice.is_typed and not _accepts_typed_answer(choice.prompt, answered_at):
        return False
    cycle_id = await session.scalar(
        update(ConversationCycle)
        .where(ConversationCycle.conversation_id == conversation.id)
        .where(ConversationCycle.rating_request_id == choice.prompt.id)
        .values(rating=rating, rated_at=func.coalesce(ConversationCycle.rated_at, answered_at))
        .returning(ConversationCycle.id)
    )
    if cycle_id is None:
        return False
    if cycle_id == conversation.cycle_id:
        conversation.rating = rating
    add_event(session, conversation, ConversationEventType.RATED, None, answered_at, rating=rating)
    return True


def _accepts_typed_answer(request: Message, answered_at: datetime) -> bool:
    """A digit written before the customer could see the request answers something else."""
    # WhatsApp's timestamps are in whole seconds.
    delay = answered_at - request.created_at.replace(microsecond=0)
    return request.status != MessageStatus.QUEUED and timedelta() <= delay <= TYPED_ANSWER_TIMEOUT
