from typing import Annotated
from uuid import UUID

from pydantic import Field

from ansero.core.schemas import Color, Name, RequestModel, ResponseModel

# An index into the board. One past the end means the last column.
Position = Annotated[int, Field(ge=0, le=10_000)]


class StageCreate(RequestModel):
    name: Name
    color: Color = "#64748b"
    is_won: bool = False
    is_lost: bool = False
    position: Position | None = None


class StageUpdate(RequestModel):
    name: Name | None = None
    color: Color | None = None
    is_won: bool | None = None
    is_lost: bool | None = None
    position: Position | None = None


class StageRead(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
    color: str
    position: int
    is_won: bool
    is_lost: bool
