import hmac
from uuid import UUID

from ansero.channels.events import NewMessage
from ansero.channels.whatsapp_direct.signature import compute_signature
from ansero.channels.whatsapp_direct.webhook import parse_webhook
from ansero.core.context import AppContext
from ansero.core.encryption import decrypt_credentials
from ansero.core.enums import Channel
from ansero.core.errors import ForbiddenError
from ansero.core.settings import Settings
from ansero.core.transactions import open_read_session
from ansero.features.connections.adapters import create_gateway_adapter
from ansero.features.connections.queries import select_active_connections
from ansero.features.inbound.service import receive_events
from ansero.models.connections import Connection


async def receive_webhook(
    context: AppContext, connection_id: UUID, body: bytes, signature: str
) -> None:
    statement = select_active_connections(Channel.WHATSAPP_DIRECT)
    async with open_read_session(context) as session:
        connection = await session.scalar(statement.where(Connection.id == connection_id))
    if connection is None:
        return
    _verify_signature(context.settings, connection, body, signature)
    event = parse_webhook(body)
    if event is None:
        return
    if isinstance(event, NewMessage):
        await create_gateway_adapter(context, connection).chats.add_missing_phone(event.customer)
    await receive_events(context, connection, [event])


def _verify_signature(
    settings: Settings, connection: Connection, body: bytes, signature: str
) -> None:
    webhook_key = decrypt_credentials(settings, connection.encrypted_credentials)["webhook_key"]
    if not hmac.compare_digest(signature.encode(), compute_signature(body, webhook_key).encode()):
        raise ForbiddenError("X-Webhook-Hmac does not match the body")
