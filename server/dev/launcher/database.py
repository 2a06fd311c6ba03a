"""Creates and migrates the development database."""

from urllib.parse import unquote, urlsplit

import asyncpg

from ansero.core.database import connect_database
from ansero.migrations.runner import upgrade_database
from dev.databases import create_database, explain_database_errors


async def prepare_database(database_url: str) -> None:
    with explain_database_errors():
        try:
            connection = await connect_database(database_url)
        except asyncpg.InvalidCatalogNameError:
            await create_database(get_database_name(database_url))
        else:
            await connection.close()
    await upgrade_database(database_url)


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))
