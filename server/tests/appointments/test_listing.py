from tests.support.api import get_json
from tests.support.appointments import create_professional
from tests.support.statements import record_statements

SATURDAY = {"ends_after": "2027-01-16T00:00:00Z", "starts_before": "2027-01-17T00:00:00Z"}


async def list_appointment_ids(client, **params):
    return [item["id"] for item in (await get_json(client, "/appointments", **params))["items"]]


async def test_range_includes_an_appointment_that_crosses_midnight(agent_client, book_appointment):
    overnight = await book_appointment(start="2027-01-15T23:30:00Z", duration_min=60)

    assert await list_appointment_ids(agent_client, **SATURDAY) == [overnight["id"]]


async def test_range_excludes_appointments_that_only_touch_it(agent_client, book_appointment):
    await book_appointment(start="2027-01-15T23:30:00Z", duration_min=30)
    await book_appointment(start="2027-01-17T00:00:00Z")

    assert await list_appointment_ids(agent_client, **SATURDAY) == []


async def test_list_filters_by_professional(agent_client, book_appointment, session, company):
    other_id = str((await create_professional(session, company, "Dr. Yang")).id)
    await book_appointment()
    expected = await book_appointment(professional_id=other_id)

    assert await list_appointment_ids(agent_client, professional_id=other_id) == [expected["id"]]


async def test_list_filters_by_contact(agent_client, book_appointment, waiting_conversation):
    contact_id = str(waiting_conversation.contact_id)
    await book_appointment()
    expected = await book_appointment(contact_id=contact_id)

    assert await list_appointment_ids(agent_client, contact_id=contact_id) == [expected["id"]]


async def test_pages_cover_appointments_with_one_start(agent_client, book_appointment):
    expected_ids = sorted([(await book_appointment())["id"] for _ in range(3)])

    first_page = await get_json(agent_client, "/appointments", limit=2)
    remaining_ids = await list_appointment_ids(agent_client, cursor=first_page["next_cursor"])

    assert [item["id"] for item in first_page["items"]] + remaining_ids == expected_ids


async def test_statement_count_is_independent_of_row_count(agent_client, book_appointment, engine):
    await book_appointment()
    with record_statements(engine) as one_row_statements:
        await list_appointment_ids(agent_client)
    for _ in range(4):
        await book_appointment()

    with record_statements(engine) as five_row_statements:
        await list_appointment_ids(agent_client)

    assert len(five_row_statements) == len(one_row_statements)
