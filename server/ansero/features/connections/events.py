from ansero.core.enums import EventType
from ansero.features.connections.schemas import ConnectionRead
from ansero.models.connections import Connection
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource(
        [EventType.CONNECTION_STATUS], ConnectionRead, create_company_wide_loader(Connection)
    )
]
