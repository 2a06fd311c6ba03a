from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)

from ansero.core.errors import ErrorCode
from ansero.core.sanitize import sanitize_json

MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
JsonObject = dict[str, Any]

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120),
    AfterValidator(lambda name: " ".join(name.split())),
]
Color = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$", to_lower=True)]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class RequestModel(BaseModel):
    """The base of every request body and query string: its text is safe to store."""

    @model_validator(mode="before")
    @classmethod
    def sanitize_input(cls, data: Any) -> Any:
        return sanitize_json(data)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=40, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorRead(ResponseModel):
    code: ErrorCode
    detail: str
    field: str | None = None
    parameters: dict[str, str] = {}
