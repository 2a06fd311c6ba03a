from uuid import UUID

from ansero.core.schemas import Name, RequestModel, ResponseModel


class QueueWrite(RequestModel):
    name: Name


class QueueRead(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
