from uuid import uuid4

import pytest

from tests.support.api import get_json, get_sync_cursor, list_changes
from tests.support.appointments import FRIDAY_START, create_professional


async def test_new_appointment_is_pending_and_names_both_people(book_appointment):
    appointment = await book_appointment()

    assert appointment["status"] == "pending"
    assert appointment["contact"]["name"] == "Marina Costa"
    assert appointment["professional_name"] == "Dr. Okafor"


async def test_repeated_id_creates_one_appointment(agent_client, book_appointment):
    appointment_id = str(uuid4())

    await book_appointment(id=appointment_id)
    await book_appointment(id=appointment_id)

    page = await get_json(agent_client, "/appointments")
    assert [item["id"] for item in page["items"]] == [appointment_id]


@pytest.mark.parametrize(
    "fields",
    [
        {"duration_min": 0},
        {"duration_min": 1441},
        {"start": "2027-01-15T14:30:00"},
        {"notes": "x" * 5001},
    ],
)
async def test_invalid_field_is_refused(post_appointment, fields):
    response = await post_appointment(**fields)

    assert response.json()["code"] == "validation_error"


async def test_archived_professional_cannot_be_booked(post_appointment, session, company, now):
    archived = await create_professional(session, company, "Dr. Yang", archived_at=now)

    response = await post_appointment(professional_id=str(archived.id))

    assert response.status_code == 404


async def test_appointment_stays_editable_after_its_professional_is_archived(
    agent_client, appointment_path, session, professional, now
):
    professional.archived_at = now
    await session.flush()
    body = {"professional_id": str(professional.id), "notes": "Bring the X-ray"}

    response = await agent_client.patch(appointment_path, json=body)

    assert response.json()["notes"] == "Bring the X-ray"


async def test_new_start_sets_rescheduled(agent_client, appointment_path):
    await agent_client.patch(appointment_path, json={"status": "confirmed"})

    response = await agent_client.patch(appointment_path, json={"start": "2027-01-16T09:00:00Z"})

    assert response.json()["status"] == "rescheduled"
    assert response.json()["start"] == "2027-01-16T09:00:00Z"


async def test_new_start_keeps_an_explicit_status(agent_client, appointment_path):
    body = {"start": "2027-01-16T09:00:00Z", "status": "pending"}

    response = await agent_client.patch(appointment_path, json=body)

    assert response.json()["status"] == "pending"


async def test_same_start_in_another_offset_keeps_the_status(agent_client, appointment_path):
    body = {"start": "2027-01-15T11:30:00-03:00"}

    response = await agent_client.patch(appointment_path, json=body)

    assert (response.json()["status"], response.json()["start"]) == ("pending", FRIDAY_START)


async def test_update_changes_the_professional(agent_client, appointment_path, session, company):
    other = await create_professional(session, company, "Dr. Yang")

    response = await agent_client.patch(appointment_path, json={"professional_id": str(other.id)})

    assert response.json()["professional_name"] == "Dr. Yang"


@pytest.mark.parametrize("status", ["confirmed", "cancelled", "done"])
async def test_status_change_reaches_colleagues(
    agent_client, colleague_client, appointment_path, status
):
    cursor = await get_sync_cursor(colleague_client)

    await agent_client.patch(appointment_path, json={"status": status})

    [change] = await list_changes(colleague_client, cursor)
    assert (change["type"], change["data"]["status"]) == ("appointment.updated", status)


async def test_replayed_update_keeps_a_later_change(
    agent_client, colleague_client, appointment_path
):
    headers = {"Idempotency-Key": str(uuid4())}
    await agent_client.patch(appointment_path, json={"status": "confirmed"}, headers=headers)
    await colleague_client.patch(appointment_path, json={"status": "cancelled"})

    await agent_client.patch(appointment_path, json={"status": "confirmed"}, headers=headers)

    assert (await get_json(agent_client, appointment_path))["status"] == "cancelled"


async def test_deletion_reaches_colleagues(agent_client, colleague_client, book_appointment):
    appointment = await book_appointment()
    cursor = await get_sync_cursor(colleague_client)

    await agent_client.delete(f"/appointments/{appointment['id']}")

    [change] = await list_changes(colleague_client, cursor)
    assert change["data"] == {"entity_type": "appointment.updated", "id": appointment["id"]}


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_another_company_finds_no_appointment(other_company_client, appointment_path, method):
    response = await other_company_client.request(method, appointment_path, json={})

    assert response.status_code == 404
