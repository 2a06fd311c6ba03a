from ansero.core.schemas import Page, RequestModel, Timestamp
from ansero.features.conversations.schemas import ConversationRead
from ansero.features.messages.schemas import MessageRead


class ScheduledMessageUpdate(RequestModel):
    scheduled_for: Timestamp


class ScheduledMessageRead(MessageRead):
    scheduled_for: Timestamp
    conversation: ConversationRead


class ScheduledMessagePage(Page[ScheduledMessageRead]):
    """Soonest first."""

    total_count: int
