from ansero.core.enums import EventType
from ansero.features.quick_replies.schemas import QuickReplyRead
from ansero.models.quick_replies import QuickReply
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource(
        [EventType.QUICK_REPLY_UPDATED], QuickReplyRead, create_company_wide_loader(QuickReply)
    )
]
