"""Webhook parsing in which one malformed part never costs the rest of the batch."""

from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

import structlog
from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import PydanticUseDefault

logger = structlog.get_logger()

ModelT = TypeVar("ModelT", bound=BaseModel)
ValueT = TypeVar("ValueT")

# The server replaces a timestamp in the future with the time of arrival.
UNKNOWN_TIMESTAMP = datetime.max.replace(tzinfo=UTC)


class Payload(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)


def _use_default_on_error(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError as error:
        raise PydanticUseDefault from error


OrDefault = Annotated[ValueT, WrapValidator(_use_default_on_error)]

ExternalId = Annotated[str, StringConstraints(min_length=1, max_length=512)]
ChannelTimestamp = Annotated[
    AwareDatetime, Field(ge=datetime.fromtimestamp(0, UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


def parse_items(model: type[ModelT], items: list[Any]) -> list[ModelT]:
    parsed_items = []
    for item in items:
        try:
            parsed_items.append(model.model_validate(item))
        except ValidationError as error:
            locations = [detail["loc"] for detail in error.errors()]
            logger.warning("webhook_item_invalid", model=model.__name__, locations=locations)
    return parsed_items
