from uuid import UUID

from pydantic import Field

from ansero.core.schemas import Name, RequestModel, ResponseModel


class QueueWrite(RequestModel):
    name: Name
    # None leaves the members as they are.
    member_ids: set[UUID] | None = Field(default=None, max_length=1000)


class QueueRead(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
