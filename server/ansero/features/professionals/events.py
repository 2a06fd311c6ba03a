from ansero.core.enums import EventType
from ansero.features.professionals.schemas import ProfessionalRead
from ansero.models.appointments import Professional
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource(
        [EventType.PROFESSIONAL_UPDATED], ProfessionalRead, create_company_wide_loader(Professional)
    )
]
