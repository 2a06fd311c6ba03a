import pytest
from sqlalchemy import event

from tests.support.api import send_message


@pytest.fixture
def failing_commit(engine, conversation, agent_client):
    def raise_error(connection):
        raise ConnectionError("commit failed")

    event.listen(engine.sync_engine, "commit", raise_error)
    yield
    event.remove(engine.sync_engine, "commit", raise_error)


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_returns_500_and_sends_nothing(agent_client, conversation, network):
    response = await send_message(agent_client, conversation)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert network.requests == []
