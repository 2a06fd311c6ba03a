from ansero.core.enums import EventType
from ansero.features.queues.schemas import QueueRead
from ansero.models.companies import Queue
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource([EventType.QUEUE_UPDATED], QueueRead, create_company_wide_loader(Queue))
]
