import pytest

from tests.support.appointments import create_professional


async def test_overlap_is_saved_and_names_the_other_appointment(book_appointment):
    first = await book_appointment()

    second = await book_appointment(start="2027-01-15T14:59:00Z")

    assert [overlap["id"] for overlap in second["overlaps"]] == [first["id"]]


@pytest.mark.parametrize("start", ["2027-01-15T14:00:00Z", "2027-01-15T15:00:00Z"])
async def test_back_to_back_appointments_do_not_overlap(book_appointment, start):
    await book_appointment()

    assert (await book_appointment(start=start))["overlaps"] == []


async def test_cancelled_appointment_does_not_overlap(book_appointment):
    await book_appointment(status="cancelled")

    assert (await book_appointment())["overlaps"] == []


async def test_another_professional_does_not_overlap(book_appointment, session, company):
    other = await create_professional(session, company, "Dr. Yang")
    await book_appointment(professional_id=str(other.id))

    assert (await book_appointment())["overlaps"] == []


async def test_longer_duration_reports_the_new_overlap(
    agent_client, appointment_path, book_appointment
):
    later = await book_appointment(start="2027-01-15T15:00:00Z")

    response = await agent_client.patch(appointment_path, json={"duration_min": 45})

    assert [overlap["id"] for overlap in response.json()["overlaps"]] == [later["id"]]
