from uuid import UUID

from ansero.core.schemas import Color, Name, RequestModel, ResponseModel


class TagWrite(RequestModel):
    name: Name
    color: Color


class TagRead(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
    color: str
