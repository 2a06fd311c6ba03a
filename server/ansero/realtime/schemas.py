"""The event types as OpenAPI schemas, built from the event sources."""

import operator
import re
from functools import reduce
from typing import Annotated, Any, Literal

from pydantic import BaseModel, Field, RootModel, create_model

from ansero.core.schemas import ResponseModel
from ansero.realtime.frames import REMOVAL_EVENT_TYPE, ActivityEvent, ControlFrame, Removal
from ansero.realtime.sources import EVENT_SOURCES


class BaseEvent(BaseModel):
    position: str | None = Field(
        default=None, description="Only on the socket.", exclude_if=lambda value: value is None
    )


def _create_event_schema(event_type: str, data_schema: type[BaseModel]) -> type[BaseModel]:
    name = re.sub(r"[._]", "", event_type.title()) + "Frame"
    fields: dict[str, Any] = {"type": Literal[str(event_type)], "data": data_schema}
    return create_model(name, __base__=BaseEvent, **fields)


EVENT_SCHEMAS = [
    _create_event_schema(REMOVAL_EVENT_TYPE, Removal),
    *(
        _create_event_schema(event_type, source.schema)
        for source in EVENT_SOURCES
        for event_type in source.event_types
    ),
]
EventUnion: Any = reduce(operator.or_, EVENT_SCHEMAS)


class ChangeEvent(RootModel[Any]):
    root: Annotated[EventUnion, Field(discriminator="type")]


class ServerFrame(RootModel[ChangeEvent | ActivityEvent | ControlFrame]):
    pass


class SyncPage(ResponseModel):
    items: list[ChangeEvent]
    next_cursor: str
    has_more: bool
