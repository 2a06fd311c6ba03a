from dataclasses import dataclass
from uuid import uuid4

import httpx
import pytest

from ansero.features.notifications.dispatch import dispatch_notifications
from dev.fakes.state import FakeState


@dataclass(frozen=True)
class Phone:
    client: httpx.AsyncClient
    token: str
    fake_state: FakeState

    @property
    def pushes(self):
        return [push for push in self.fake_state.captured_messages if push.recipient == self.token]

    @property
    def bodies(self):
        return [push.body for push in self.pushes]


@pytest.fixture
def register_phone(create_client, fake_state):
    async def register_phone(user, token=None, platform="android", client=None):
        """Registers a device token in a new session, unless client is given."""
        phone = Phone(client or await create_client(user), token or uuid4().hex, fake_state)
        body = {"token": phone.token, "platform": platform}
        (await phone.client.put("/me/device-token", json=body)).raise_for_status()
        return phone

    return register_phone


@pytest.fixture
async def phone(register_phone, agent):
    return await register_phone(agent)


@pytest.fixture
async def get_team_pushes(register_phone, agent, colleague, supervisor, admin):
    """Gives everyone a phone. The function returns the push bodies of those who received any."""
    users = {"agent": agent, "colleague": colleague, "supervisor": supervisor, "admin": admin}
    phones = {name: await register_phone(user) for name, user in users.items()}
    return lambda: {name: phone.bodies for name, phone in phones.items() if phone.pushes}


@pytest.fixture
def run_worker(context, clock):
    async def run_worker(**elapsed_time):
        clock.advance_time(**elapsed_time)
        await dispatch_notifications(context)
        await context.background.wait_until_idle()

    return run_worker
