from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Channel
from ansero.core.queries import add_row_lock
from ansero.models.connections import Connection


def select_active_connections(*channels: Channel) -> Select[Connection]:
    """Across all companies."""
    return select(Connection).where(
        Connection.channel.in_(channels), Connection.archived_at.is_(None)
    )


async def lock_connection_unscoped(session: AsyncSession, connection_id: UUID) -> Connection:
    statement = select(Connection).where(Connection.id == connection_id)
    return (await session.scalars(add_row_lock(statement, Connection))).one()
