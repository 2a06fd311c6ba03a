import pytest
from sqlalchemy import delete, update

from ansero.models.changes import ChangeLogEntry
from ansero.realtime.positions import POSITION_CODEC
from tests.support.api import get_sync_cursor


@pytest.fixture
async def sync_parameters(connect_user, agent, agent_client, whatsapp):
    """The parameters of a client that has received a socket event beyond its cursor."""
    cursor = await get_sync_cursor(agent_client)
    socket = await connect_user(agent)
    await whatsapp.post_text("Hello")
    return {"cursor": cursor, "position": (await socket.receive_frame("message.new"))["position"]}


@pytest.fixture
def is_position_entry(sync_parameters, company):
    sequence_number, _ = POSITION_CODEC.decode_cursor(sync_parameters["position"])
    is_company_entry = ChangeLogEntry.company_id == company.id
    return is_company_entry & (ChangeLogEntry.sequence_number == sequence_number)


async def test_position_of_socket_event_is_accepted(agent_client, sync_parameters):
    response = await agent_client.get("/sync", params=sync_parameters)

    assert response.status_code == 200


async def test_cursor_expires_when_restored_database_lacks_position(
    agent_client, session, sync_parameters, is_position_entry
):
    await session.execute(delete(ChangeLogEntry).where(is_position_entry))

    response = await agent_client.get("/sync", params=sync_parameters)

    assert response.json()["code"] == "cursor_expired"


async def test_cursor_expires_when_restored_database_reuses_sequence_number(
    agent_client, session, sync_parameters, is_position_entry, now
):
    await session.execute(update(ChangeLogEntry).where(is_position_entry).values(created_at=now))

    response = await agent_client.get("/sync", params=sync_parameters)

    assert response.json()["code"] == "cursor_expired"
