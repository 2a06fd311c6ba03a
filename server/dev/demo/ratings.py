from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import Customer, InboundContent, MessageReceived
from ansero.core.enums import MessageStatus, MessageType
from ansero.features.inbound.service import apply_event
from ansero.features.outbox.statuses import advance_status
from ansero.features.ratings.requests import RATING_OPTIONS, send_rating_request
from ansero.models.conversations import Conversation

ANSWER_DELAY = timedelta(minutes=2)


async def rate_conversation(
    session: AsyncSession,
    conversation: Conversation,
    customer: Customer,
    rating: int,
    resolved_at: datetime,
) -> None:
    request = await send_rating_request(session, conversation, resolved_at)
    if request is None:
        raise ValueError(f"no rating request is due for customer {customer.name}")
    request.external_id = uuid4().hex
    await advance_status(session, request, MessageStatus.READ, resolved_at)
    option_index = rating - 1
    content = InboundContent(
        type=MessageType.TEXT,
        body=RATING_OPTIONS[option_index].title,
        option_id=f"{request.id}:{option_index}",
    )
    answered_at = resolved_at + ANSWER_DELAY
    event = MessageReceived(
        external_id=uuid4().hex, customer=customer, content=content, timestamp=answered_at
    )
    await apply_event(session, conversation.connection_id, event, answered_at)
