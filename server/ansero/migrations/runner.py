from collections.abc import Callable
from typing import TypeVar

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, func, select

from ansero.core.database import create_engine

ResultT = TypeVar("ResultT")

MIGRATION_LOCK_ID = 1


class OutdatedSchemaError(Exception):
    pass


def build_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "ansero:migrations")
    return config


async def run_in_transaction(
    database_url: str, function: Callable[[Connection], ResultT]
) -> ResultT:
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            return await connection.run_sync(function)
    finally:
        await engine.dispose()


async def upgrade_database(database_url: str) -> None:
    await run_in_transaction(database_url, _upgrade_schema)


async def require_current_schema(database_url: str) -> None:
    await run_in_transaction(database_url, _check_revision)


def _upgrade_schema(connection: Connection) -> None:
    # Several hosts can run the command at once during a deployment.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    command.upgrade(build_config(connection), "head")


def _check_revision(connection: Connection) -> None:
    revision = MigrationContext.configure(connection).get_current_revision()
    expected_revision = ScriptDirectory.from_config(build_config(connection)).get_current_head()
    if revision != expected_revision:
        raise OutdatedSchemaError(
            f"Schema revision must be {expected_revision}, got {revision}. Run: ansero migrate"
        )
