from ansero.core.enums import EventType
from ansero.features.pipeline_stages.schemas import StageRead
from ansero.models.deals import PipelineStage
from ansero.realtime.event_source import EventSource, create_company_wide_loader

EVENT_SOURCES = [
    EventSource([EventType.STAGE_UPDATED], StageRead, create_company_wide_loader(PipelineStage))
]
