from ansero.channels.instagram.adapter import InstagramAdapter
from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction
from ansero.features.connections.accounts import set_credentials
from ansero.features.connections.adapters import build_account
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.models.connections import Connection


async def renew_instagram_token(context: AppContext, snapshot: Connection) -> None:
    account = build_account(context.settings, snapshot)
    adapter = InstagramAdapter(account, context.http_client, context.settings)
    credentials = account.credentials | {"access_token": await adapter.renew_access_token()}
    async with open_transaction(context) as session:
        connection = await lock_connection_unscoped(session, snapshot.id)
        # Credentials that an administrator has entered in the meantime take precedence.
        if connection.encrypted_credentials == snapshot.encrypted_credentials:
            set_credentials(context, connection, credentials)
