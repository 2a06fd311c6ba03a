from ansero.features.contacts import service
from ansero.features.contacts.schemas import ContactCreate
from tests.support.clock import START_TIME
from tests.support.factories import save_record


async def create_contact(session, company, name="Marina Costa", **fields):
    request = ContactCreate(name=name, **fields)
    contact = await service.create_contact(session, company.id, request, START_TIME)
    return await save_record(session, contact)
