from dataclasses import dataclass

from ansero.core.enums import Channel
from ansero.features.connections.adapters import build_account
from ansero.models.connections import Connection
from dev.simulator.channel import ChannelSimulator, Draft
from dev.simulator.registry import SIMULATORS
from tests.support import factories
from tests.support.api import get_json
from tests.support.clock import START_TIME

PHONE_CHANNELS = [Channel.WHATSAPP_OFFICIAL, Channel.WHATSAPP_DIRECT]


@dataclass(frozen=True)
class ConnectedAccount:
    """A connection and the simulator through which one customer writes to it."""

    connection: Connection
    simulator: ChannelSimulator
    customer_id: str

    async def send_as_customer(self, body="Hello", **fields):
        defaults = {"customer_name": "Marina Costa", "sent_at": START_TIME}
        draft = Draft(body=body, **(defaults | fields))
        return await self.simulator.send_message(self.customer_id, draft)


async def create_account(session, settings, client, fake_state, company, channel, **fields):
    external_id = f"20{next(factories.serial_numbers):08}"
    credentials = SIMULATORS[channel].build_credentials(external_id)
    connection = await factories.create_connection(
        session, settings, company, credentials, channel=channel, external_id=external_id, **fields
    )
    fake_state.gateway_sessions[external_id] = {"status": "WORKING"}
    simulator = SIMULATORS[channel](
        build_account(settings, connection), client, fake_state, settings
    )
    customer_id = "+14155550142" if channel in PHONE_CHANNELS else "7000000001"
    return ConnectedAccount(connection, simulator, customer_id)


async def get_connection(client, connection):
    items = (await get_json(client, "/connections"))["items"]
    return next(item for item in items if item["id"] == str(connection.id))
