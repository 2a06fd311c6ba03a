from ansero.models.appointments import Professional
from tests.support.factories import save_record

FRIDAY_START = "2027-01-15T14:30:00Z"


async def create_professional(session, company, name="Dr. Okafor", **fields):
    return await save_record(session, Professional(company_id=company.id, name=name, **fields))
