from uuid import uuid4

import pytest

from tests.support.api import get_json
from tests.support.contacts import create_contact
from tests.support.factories import save_record


@pytest.fixture
async def brazilian_company(session, company):
    company.country_code = "BR"
    return await save_record(session, company)


@pytest.mark.parametrize(
    "phone",
    ["+55 31 98765-0142", "(31) 98765-0142", "031 98765 0142", " 31987650142 ", "+553187650142"],
)
async def test_duplicate_phone_names_existing_contact(
    agent_client, session, brazilian_company, phone
):
    contact = await create_contact(session, brazilian_company, "João", phone="+5531987650142")

    response = await agent_client.post("/contacts", json={"name": "Joao", "phone": phone})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_phone")
    assert response.json()["parameters"] == {"contact_id": str(contact.id), "contact_name": "João"}


async def test_national_phone_is_stored_as_e164(agent_client):
    response = await agent_client.post("/contacts", json={"name": "Tom", "phone": "(415) 555-0142"})

    assert response.json()["phone"] == "+14155550142"


@pytest.mark.parametrize("phone", ["555-0142", "call me", "+1 415 555 01420"])
async def test_invalid_phone_is_refused(agent_client, phone):
    response = await agent_client.post("/contacts", json={"name": "Tom", "phone": phone})

    assert response.json()["code"] == "invalid_phone"


async def test_repeated_id_returns_stored_contact(agent_client):
    body = {"id": str(uuid4()), "name": "Tom Becker", "phone": "415 555 0142"}
    first_response = await agent_client.post("/contacts", json=body)

    second_response = await agent_client.post("/contacts", json=body)

    assert second_response.json() == first_response.json()


async def test_update_keeps_omitted_fields(agent_client, session, company):
    contact = await create_contact(session, company, phone="+14155550142")

    response = await agent_client.patch(f"/contacts/{contact.id}", json={"notes": "Afternoons"})

    expected = {"name": "Marina Costa", "phone": "+14155550142", "notes": "Afternoons"}
    assert response.json().items() >= expected.items()


async def test_null_removes_phone(agent_client, session, company):
    contact = await create_contact(session, company, phone="+14155550142")

    response = await agent_client.patch(f"/contacts/{contact.id}", json={"phone": None})

    assert response.json()["phone"] is None


async def test_update_refuses_other_contacts_phone(agent_client, session, company):
    await create_contact(session, company, phone="+14155550142")
    contact = await create_contact(session, company, "Tom Becker")

    response = await agent_client.patch(f"/contacts/{contact.id}", json={"phone": "415 555 0142"})

    assert response.json()["parameters"]["contact_name"] == "Marina Costa"


async def test_channel_profile_does_not_overwrite_edited_name(agent_client, conversation, whatsapp):
    path = f"/contacts/{conversation.contact_id}"
    await agent_client.patch(path, json={"name": "Marina (aligners)"})

    await whatsapp.post_text("Hello", phone=conversation.contact.phone)

    assert (await get_json(agent_client, path))["name"] == "Marina (aligners)"
