from ansero.core.enums import EventType
from ansero.features.stickers.schemas import StickerRead
from ansero.models.media import Sticker
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource([EventType.STICKER_UPDATED], StickerRead, create_company_wide_loader(Sticker))
]
