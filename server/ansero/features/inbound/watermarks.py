from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import WatermarkReached
from ansero.core.enums import Direction, MessageStatus
from ansero.features.inbound.conversations import lock_customer_conversation
from ansero.features.inbound.updates import TargetNotStoredError
from ansero.features.outbox.statuses import advance_status
from ansero.models.messages import Message

# sent_at is the time of the send response, which follows the channel's own timestamp.
MAX_RESPONSE_LATENCY = timedelta(seconds=5)

UNREAD_STATUSES = [MessageStatus.SENDING, MessageStatus.SENT, MessageStatus.DELIVERED]


async def apply_watermark(
    session: AsyncSession, connection_id: UUID, event: WatermarkReached, now: datetime
) -> None:
    conversation = await lock_customer_conversation(session, connection_id, event.customer)
    if conversation is None:
        return
    statement = select(Message).where(
        Message.conversation_id == conversation.id,
        Message.direction == Direction.OUT,
        Message.status.in_(UNREAD_STATUSES),
        Message.created_at <= event.watermark,
    )
    for message in await session.scalars(statement):
        if message.sent_at is None:
            raise TargetNotStoredError
        if message.sent_at - MAX_RESPONSE_LATENCY <= event.watermark:
            await advance_status(session, message, event.status, now)
