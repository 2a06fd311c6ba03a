from ansero.channels.adapter import ChannelAccount, ChannelAdapter
from ansero.channels.registry import ADAPTERS
from ansero.core.context import AppContext
from ansero.core.encryption import decrypt_credentials
from ansero.models.connections import Connection


def create_adapter(context: AppContext, connection: Connection) -> ChannelAdapter:
    account = ChannelAccount(
        connection_id=connection.id,
        external_id=connection.external_id,
        credentials=decrypt_credentials(context.settings, connection.encrypted_credentials),
    )
    return ADAPTERS[connection.channel](account, context.http_client, context.settings)
