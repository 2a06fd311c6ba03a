import pytest

from tests.support.appointments import FRIDAY_START, create_professional


@pytest.fixture
async def professional(session, company):
    return await create_professional(session, company)


@pytest.fixture
def post_appointment(agent_client, conversation, professional):
    async def post_appointment(**fields):
        defaults = {
            "contact_id": str(conversation.contact_id),
            "professional_id": str(professional.id),
            "start": FRIDAY_START,
            "duration_min": 30,
        }
        return await agent_client.post("/appointments", json=defaults | fields)

    return post_appointment


@pytest.fixture
def book_appointment(post_appointment):
    async def book_appointment(**fields):
        return (await post_appointment(**fields)).raise_for_status().json()

    return book_appointment


@pytest.fixture
async def appointment_path(book_appointment):
    return f"/appointments/{(await book_appointment())['id']}"
