"""Creates and drops databases on the server that DATABASE_URL names."""

import os
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from ansero.core.database import connect_database
from ansero.migrations.runner import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/ansero_dev"


class SetupError(Exception):
    """The message is one line that says what to change on this machine."""


@contextmanager
def explain_database_errors() -> Iterator[None]:
    try:
        yield
    except OSError:
        address = urlsplit(get_database_url()).netloc.rpartition("@")[2]
        raise SetupError(
            f"No PostgreSQL server answers at {address}. Start one, or set DATABASE_URL."
        ) from None
    except (asyncpg.InvalidAuthorizationSpecificationError, ValueError) as error:
        raise SetupError(
            f"Cannot log in to PostgreSQL ({error}). "
            "Set DATABASE_URL=postgresql://ROLE:PASSWORD@HOST:PORT/ansero_dev."
        ) from None
    except asyncpg.InsufficientPrivilegeError as error:
        raise SetupError(
            f"PostgreSQL refused ({error}). Set DATABASE_URL to a role with CREATEDB."
        ) from None


def get_database_url(database_name: str | None = None) -> str:
    url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if database_name is None:
        return url
    parts = urlsplit(url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


async def create_database(database_name: str) -> None:
    await _execute_command(f"CREATE DATABASE {_quote_name(database_name)}")


async def drop_database(database_name: str) -> None:
    await _execute_command(f"DROP DATABASE IF EXISTS {_quote_name(database_name)} WITH (FORCE)")


@asynccontextmanager
async def open_scratch_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    await create_database(database_name)
    try:
        await upgrade_database(get_database_url(database_name))
        yield get_database_url(database_name)
    finally:
        await drop_database(database_name)


async def _execute_command(command: str) -> None:
    with explain_database_errors():
        connection = await connect_database(get_database_url("postgres"))
        try:
            await connection.execute(command)
        finally:
            await connection.close()


def _quote_name(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'
