from ansero.core.enums import EventType
from ansero.features.appointments.schemas import AppointmentRead
from ansero.models.appointments import Appointment
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource(
        [EventType.APPOINTMENT_UPDATED], AppointmentRead, create_company_wide_loader(Appointment)
    )
]
