"""Links a phone to a direct WhatsApp connection, and unlinks it."""

from uuid import UUID

from ansero.core.context import AppContext
from ansero.core.jobs import JobType
from ansero.core.phones import parse_phone
from ansero.core.queries import get_record
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_gateway_adapter
from ansero.features.connections.errors import translate_channel_errors
from ansero.features.connections.health import check_connection
from ansero.models.companies import Company
from ansero.models.connections import Connection


async def fetch_qr_code_url(
    context: AppContext, company_id: UUID, connection_id: UUID
) -> str | None:
    async with open_transaction(context) as session:
        connection = await get_record(session, Connection, company_id, connection_id)
    with translate_channel_errors():
        image_url = await create_gateway_adapter(context, connection).session.fetch_qr_code_url()
    if image_url is None:
        # The code was scanned or has expired, and the event that reports this can be late.
        await check_connection(context, connection)
    return image_url


async def request_pairing_code(
    context: AppContext, company_id: UUID, connection_id: UUID, phone: str
) -> str:
    async with open_transaction(context) as session:
        connection = await get_record(session, Connection, company_id, connection_id)
        company = await session.get_one(Company, company_id)
    adapter = create_gateway_adapter(context, connection)
    with translate_channel_errors():
        return await adapter.session.request_pairing_code(parse_phone(phone, company.country_code))


async def _unlink_phone(context: AppContext, connection_id: UUID) -> None:
    async with open_transaction(context) as session:
        connection = await session.get_one(Connection, connection_id)
    await create_gateway_adapter(context, connection).session.delete_session()


UNLINK_PHONE = JobType("unlink_phone", _unlink_phone)
