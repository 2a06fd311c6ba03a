import asyncio
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection

from ansero.core.settings import DatabaseSettings
from ansero.migrations.runner import run_in_transaction
from ansero.models.base import Base, PydanticJson


def render_item(kind: str, item: Any, autogenerate_context: Any) -> str | Literal[False]:
    """A migration must not import application types, which change after it is written."""
    return "postgresql.JSONB()" if isinstance(item, PydanticJson) else False


def is_managed_name(name: str | None, kind: str, parent_names: Any) -> bool:
    """Celery's PostgreSQL transport creates its own tables."""
    return not (name or "").startswith("kombu_")


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_item=render_item,
        include_name=is_managed_name,
    )
    context.run_migrations()


# The ansero command passes its connection in. The alembic command has none.
if connection := context.config.attributes.get("connection"):
    run_migrations(connection)
else:
    asyncio.run(run_in_transaction(DatabaseSettings().database_url, run_migrations))
