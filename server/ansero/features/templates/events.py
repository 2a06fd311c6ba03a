from ansero.core.enums import EventType
from ansero.features.templates.schemas import TemplateRead
from ansero.models.templates import Template
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource([EventType.TEMPLATE_UPDATED], TemplateRead, create_company_wide_loader(Template))
]
