import pytest
from sqlalchemy import event, func, select

from ansero.core.database import POOL_SIZE
from ansero.core.transactions import open_read_session, open_transaction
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


async def test_read_session_leaves_no_pooled_connection_in_autocommit(context):
    # The pool is FIFO, so this uses each of its connections.
    for _ in range(POOL_SIZE):
        async with open_read_session(context) as session:
            await session.execute(select(1))

    async with open_transaction(context) as session:
        transaction_ids = {await session.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 1
