from ansero.realtime.event_source import EventSource

EVENT_SOURCES: list[EventSource] = []
