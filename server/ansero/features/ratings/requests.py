from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.registry import get_capabilities
from ansero.core.content import Interactive, InteractiveOption
from ansero.core.enums import ConnectionStatus, MessageStatus, MessageType
from ansero.features.conversations.state import update_cycle
from ansero.features.inbound.choices import find_unanswered_prompt
from ansero.features.messages.rules import is_reply_window_open
from ansero.features.messages.schemas import MessageContent
from ansero.features.messages.sending import create_automatic_message
from ansero.features.outbox.responses import IS_HUMAN_REPLY
from ansero.models.conversations import Conversation
from ansero.models.messages import Message

RATING_LABELS = {1: "Very poor", 2: "Poor", 3: "Okay", 4: "Good", 5: "Excellent"}
RATING_OPTIONS = [
    InteractiveOption(title=f"{'⭐' * rating} {label}") for rating, label in RATING_LABELS.items()
]
REQUEST_CONTENT = MessageContent(
    type=MessageType.INTERACTIVE,
    body="How did we do? Please rate this conversation from 1 to 5.",
    interactive=Interactive(
        kind="list", options=RATING_OPTIONS, list_label="Choose a rating", is_rating=True
    ),
)


async def send_rating_request(
    session: AsyncSession, conversation: Conversation, now: datetime
) -> Message | None:
    """Ask about the cycle that has just been resolved. Return None if no request is due."""
    connection = conversation.connection
    is_due = (
        connection.is_rating_enabled
        and connection.status == ConnectionStatus.CONNECTED
        and connection.archived_at is None
        and is_reply_window_open(conversation, now)
        and await _has_human_reply(session, conversation)
        and not await _awaits_typed_answer(session, conversation)
    )
    if not is_due:
        return None
    request = await create_automatic_message(session, conversation, REQUEST_CONTENT, now)
    await update_cycle(session, conversation.cycle_id, rating_request_id=request.id)
    return request


async def _has_human_reply(session: AsyncSession, conversation: Conversation) -> bool:
    """A reply that is still in the outbox counts: it is dispatched before the request."""
    has_reply = exists().where(
        Message.conversation_id == conversation.id,
        Message.cycle_id == conversation.cycle_id,
        Message.status.not_in([MessageStatus.FAILED, MessageStatus.CANCELLED]),
        IS_HUMAN_REPLY,
    )
    return bool(await session.scalar(select(has_reply)))


async def _awaits_typed_answer(session: AsyncSession, conversation: Conversation) -> bool:
    """After a request, the "1" that confirms an appointment would count as a one-star rating."""
    if get_capabilities(conversation.channel).has_buttons:
        return False
    return await find_unanswered_prompt(session, conversation) is not None
