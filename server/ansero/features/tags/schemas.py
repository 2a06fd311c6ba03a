from uuid import UUID

from ansero.core.schemas import Color, Name, RequestModel, ResponseModel


class TagWrite(RequestModel):
    name: Name
    color: Color


class TagUpdate(RequestModel):
    name: Name | None = None
    color: Color | None = None


class TagRead(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
    color: str
