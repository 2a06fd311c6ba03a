from uuid import UUID

from ansero.core.schemas import Name, RequestModel, ResponseModel


class ProfessionalWrite(RequestModel):
    name: Name


class ProfessionalRead(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
