import hmac

from sqlalchemy import ARRAY, Text, any_, bindparam, or_, select

from ansero.channels.events import AccountEvents, ChannelEvent
from ansero.channels.meta.signature import is_signature_valid
from ansero.channels.meta.webhook import parse_webhook
from ansero.core.context import AppContext
from ansero.core.encryption import decrypt_credentials, derive_key
from ansero.core.errors import ForbiddenError
from ansero.core.settings import Settings
from ansero.core.transactions import open_read_session
from ansero.features.inbound.queries import HAS_BACKLOG
from ansero.features.inbound.service import apply_earlier_messages, receive_events
from ansero.models.connections import Connection

VERIFY_TOKEN_LENGTH = 32

ACCOUNT_IDS = bindparam("account_ids", type_=ARRAY(Text))
SELECT_ADDRESSED_CONNECTIONS = (
    select(Connection, HAS_BACKLOG)
    .where(Connection.channel == bindparam("channel"), Connection.archived_at.is_(None))
    .where(
        or_(
            Connection.external_id == any_(ACCOUNT_IDS),
            Connection.business_account_id == any_(ACCOUNT_IDS),
        )
    )
    .order_by(Connection.id)
)


def get_verify_token(settings: Settings) -> str:
    if settings.meta_verify_token:
        return settings.meta_verify_token.get_secret_value()
    return derive_key(settings, "meta_verify_token")[:VERIFY_TOKEN_LENGTH]


def verify_subscription(settings: Settings, mode: str, verify_token: str) -> None:
    is_token_valid = hmac.compare_digest(verify_token.encode(), get_verify_token(settings).encode())
    if mode != "subscribe" or not is_token_valid:
        raise ForbiddenError("hub.mode must be subscribe and hub.verify_token must match")


async def receive_webhook(context: AppContext, body: bytes, signature: str) -> None:
    """Each connection takes its entries only if its own app secret signed the body."""
    webhook = parse_webhook(body)
    if webhook is None:
        return
    channel, batches = webhook
    parameters = {"channel": channel, "account_ids": list({batch.account_id for batch in batches})}
    async with open_read_session(context) as session:
        rows = (await session.execute(SELECT_ADDRESSED_CONNECTIONS, parameters)).all()
    verified_rows = [
        row for row in rows if _is_signed_for(context.settings, row.Connection, body, signature)
    ]
    if rows and not verified_rows:
        raise ForbiddenError("X-Hub-Signature-256 does not match the body")
    for connection, has_backlog in verified_rows:
        events = _select_events(connection, batches)
        if has_backlog:
            await apply_earlier_messages(context, connection.id, events)
        await receive_events(context, connection, events)


def _is_signed_for(settings: Settings, connection: Connection, body: bytes, signature: str) -> bool:
    credentials = decrypt_credentials(settings, connection.encrypted_credentials)
    secrets = filter(None, [credentials["app_secret"], credentials.get("meta_app_secret")])
    return any(is_signature_valid(body, signature, secret) for secret in secrets)


def _select_events(connection: Connection, batches: list[AccountEvents]) -> list[ChannelEvent]:
    account_ids = (connection.external_id, connection.business_account_id)
    return [event for batch in batches if batch.account_id in account_ids for event in batch.events]
