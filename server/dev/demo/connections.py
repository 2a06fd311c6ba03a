from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.encryption import encrypt_credentials
from ansero.core.enums import Channel, ConnectionStatus
from ansero.models.connections import Connection
from dev.demo.records import Demo
from dev.launcher.network import Ports
from dev.simulator.registry import SIMULATORS

WEBCHAT_EXTERNAL_ID = "lumendental"

# Label, channel, external_id, handle and default queue.
CONNECTIONS = [
    ("Main line", Channel.WHATSAPP_OFFICIAL, "106540352242922", "+1 415-555-0100", "Reception"),
    ("@lumendental", Channel.INSTAGRAM, "17841405309211844", "@lumendental", "Sales"),
    ("Facebook page", Channel.MESSENGER, "204817339562071", "Lumen Dental", "Reception"),
    ("Billing phone", Channel.WHATSAPP_DIRECT, "demo-billing", "+1 415-555-0101", "Billing"),
    ("Website chat", Channel.WEBCHAT, WEBCHAT_EXTERNAL_ID, None, "Billing"),
    ("Front desk phone", Channel.WHATSAPP_DIRECT, "stopped-desk", "+1 415-555-0102", "Reception"),
    ("Sales line", Channel.WHATSAPP_DIRECT, "unpaired-sales", None, "Sales"),
]
STATUSES = {
    "Facebook page": ConnectionStatus.ERROR,
    "Front desk phone": ConnectionStatus.DISCONNECTED,
    "Sales line": ConnectionStatus.PENDING,
}
ERRORS = {"Facebook page": "the access token is invalid or has expired"}


async def seed_connections(session: AsyncSession, demo: Demo) -> None:
    """The fakes are not running yet, so the rows are stored without the channels' check."""
    website_port = Ports().simulator_port
    website_origins = [f"http://{host}:{website_port}" for host in ("localhost", "127.0.0.1")]
    for index, (label, channel, external_id, handle, queue_name) in enumerate(CONNECTIONS):
        credentials = SIMULATORS[channel].build_credentials(external_id)
        demo.connections[label] = Connection(
            company_id=demo.company.id,
            channel=channel,
            label=label,
            external_id=external_id,
            business_account_id=credentials.get("business_account_id"),
            handle=handle,
            status=STATUSES.get(label, ConnectionStatus.CONNECTED),
            error=ERRORS.get(label),
            allowed_origins=website_origins if channel == Channel.WEBCHAT else [],
            default_queue_id=demo.queues[queue_name].id,
            encrypted_credentials=encrypt_credentials(demo.context.settings, credentials),
            created_at=demo.company.created_at + timedelta(days=index),
        )
    session.add_all(demo.connections.values())
    await session.flush()
