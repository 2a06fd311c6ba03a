from ansero.channels.adapter import ChannelAccount, ChannelAdapter
from ansero.channels.registry import ADAPTERS
from ansero.channels.whatsapp_direct.adapter import WhatsAppDirectAdapter
from ansero.core.context import AppContext
from ansero.core.encryption import decrypt_credentials
from ansero.core.errors import InvalidRequestError
from ansero.core.settings import Settings
from ansero.models.connections import Connection


def build_account(settings: Settings, connection: Connection) -> ChannelAccount:
    return ChannelAccount(
        connection_id=connection.id,
        external_id=connection.external_id,
        credentials=decrypt_credentials(settings, connection.encrypted_credentials),
    )


def create_adapter(context: AppContext, connection: Connection) -> ChannelAdapter:
    account = build_account(context.settings, connection)
    return ADAPTERS[connection.channel](account, context.http_client, context.settings)


def create_gateway_adapter(context: AppContext, connection: Connection) -> WhatsAppDirectAdapter:
    adapter = create_adapter(context, connection)
    if not isinstance(adapter, WhatsAppDirectAdapter):
        raise InvalidRequestError(f"channel must be whatsapp_direct, got {connection.channel}")
    return adapter
