from dataclasses import dataclass
from uuid import UUID, uuid4

from ansero.core.context import AppContext
from ansero.core.enums import Channel
from ansero.core.errors import ForbiddenError, NotFoundError
from ansero.core.rate_limits import enforce_rate_limit
from ansero.core.transactions import open_transaction
from ansero.features.connections.queries import select_active_connections
from ansero.features.webchat import limits
from ansero.features.webchat.schemas import VisitorToken, WidgetConfig
from ansero.features.webchat.tokens import build_visitor_token, parse_visitor_token
from ansero.models.companies import Company
from ansero.models.connections import Connection


@dataclass(frozen=True)
class Visitor:
    # The external_id of the visitor's ContactIdentity.
    id: str
    connection: Connection
    client_address: str

    @property
    def message_id_prefix(self) -> str:
        """Precedes client_id in a message's external_id, so visitors' ids cannot collide."""
        return f"{self.id}:"


async def get_allowed_connection(
    context: AppContext, connection_id: UUID, origin: str | None
) -> Connection:
    """A browser sends origin with every cross-origin call. Other clients could send any value."""
    statement = select_active_connections(Channel.WEBCHAT).where(Connection.id == connection_id)
    async with open_transaction(context) as session:
        connection = await session.scalar(statement)
    if connection is None:
        raise NotFoundError(f"Connection {connection_id} not found")
    if origin is not None and origin not in connection.allowed_origins:
        raise ForbiddenError(f"origin {origin} is not in the connection's allowed_origins")
    return connection


async def get_widget_config(context: AppContext, connection: Connection) -> WidgetConfig:
    async with open_transaction(context) as session:
        company = await session.get_one(Company, connection.company_id)
    return WidgetConfig(company_name=company.name)


async def create_visitor_token(
    context: AppContext, connection: Connection, client_address: str
) -> VisitorToken:
    await enforce_rate_limit(context, limits.TOKENS_PER_ADDRESS, client_address)
    return VisitorToken(token=build_visitor_token(context.settings, connection.id, uuid4().hex))


async def authenticate_visitor(
    context: AppContext, connection: Connection, token: str, client_address: str
) -> Visitor:
    visitor_id = parse_visitor_token(context.settings, connection.id, token)
    await enforce_rate_limit(context, limits.REQUESTS_PER_VISITOR, f"{connection.id}:{visitor_id}")
    return Visitor(visitor_id, connection, client_address)
