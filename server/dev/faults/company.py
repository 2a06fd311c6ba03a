from dataclasses import dataclass

from ansero.core.context import open_context
from ansero.core.encryption import encrypt_credentials
from ansero.core.enums import Channel, ConnectionStatus, Role
from ansero.core.settings import Settings
from ansero.core.transactions import open_transaction
from ansero.features.auth.sessions import create_session_token
from ansero.features.queues.service import create_queue
from ansero.models.connections import Connection
from dev.demo.seed import create_test_company
from dev.demo.team import create_test_user
from dev.fakes.whatsapp.simulator import WhatsAppSimulator

PHONE_NUMBER_ID = "1000000001"


@dataclass(frozen=True)
class SeededCompany:
    queue_ids: list[str]
    # Each queue has one agent.
    agent_ids: list[str]
    agent_tokens: list[str]
    supervisor_token: str


async def seed_company(settings: Settings) -> SeededCompany:
    async with open_context(settings) as context, open_transaction(context) as session:
        now = context.clock()
        company = await create_test_company(session, "Lumen Dental", now)
        queues = [await create_queue(session, company.id, name=name) for name in ("Sales", "Care")]
        agents = [
            await create_test_user(
                session, company, queue.name, f"agent{index}@example.com", Role.AGENT, [queue]
            )
            for index, queue in enumerate(queues)
        ]
        supervisor = await create_test_user(
            session, company, "Ben Cole", "supervisor@example.com", Role.SUPERVISOR
        )
        credentials = WhatsAppSimulator.build_credentials(PHONE_NUMBER_ID)
        session.add(
            Connection(
                company_id=company.id,
                channel=Channel.WHATSAPP_OFFICIAL,
                label="Main line",
                external_id=PHONE_NUMBER_ID,
                default_queue_id=queues[0].id,
                status=ConnectionStatus.CONNECTED,
                encrypted_credentials=encrypt_credentials(settings, credentials),
                created_at=now,
            )
        )
        return SeededCompany(
            queue_ids=[str(queue.id) for queue in queues],
            agent_ids=[str(agent.id) for agent in agents],
            agent_tokens=[create_session_token(session, settings, agent, now) for agent in agents],
            supervisor_token=create_session_token(session, settings, supervisor, now),
        )
