from ansero.core.enums import EventType
from ansero.features.contacts.schemas import ContactRead
from ansero.models.contacts import Contact
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource([EventType.CONTACT_UPDATED], ContactRead, create_company_wide_loader(Contact))
]
