from datetime import timedelta

import pytest

from ansero.features.scheduled_messages.tasks import release_due_messages
from tests.support.api import send_message


@pytest.fixture
def schedule_message(agent_client, conversation, now):
    async def schedule_message(body="Hello", minutes=5, client=agent_client, target=conversation):
        """Return the scheduled message's path."""
        scheduled_for = (now + timedelta(minutes=minutes)).isoformat()
        response = await send_message(client, target, body, scheduled_for=scheduled_for)
        return f"/scheduled-messages/{response.raise_for_status().json()['id']}"

    return schedule_message


@pytest.fixture
def run_worker(context):
    async def run_worker():
        await release_due_messages(context)
        await context.background.wait_until_idle()

    return run_worker
