from ansero.core.enums import EventType
from ansero.features.users.schemas import UserRead
from ansero.models.users import User
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource(
        [EventType.USER_UPDATED, EventType.PRESENCE], UserRead, create_company_wide_loader(User)
    )
]
