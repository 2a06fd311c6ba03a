from ansero.core.enums import EventType
from ansero.features.tags.schemas import TagRead
from ansero.models.companies import Tag
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [EventSource([EventType.TAG_UPDATED], TagRead, create_company_wide_loader(Tag))]
