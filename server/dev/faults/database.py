"""Direct access to the scratch database. Each call opens its own connection."""

import asyncio
import subprocess
from typing import Any
from urllib.parse import urlsplit

from ansero.core.database import connect_database
from dev.databases import create_database, drop_database

OTHER_CONNECTIONS = """
    pg_stat_activity WHERE datname = current_database()
        AND backend_type = 'client backend' AND pid <> pg_backend_pid()
"""
TERMINATE_CONNECTIONS = f"SELECT count(pg_terminate_backend(pid)) FROM {OTHER_CONNECTIONS}"
HAS_NO_CONNECTIONS = f"SELECT count(*) = 0 FROM {OTHER_CONNECTIONS}"
EXPIRE_LEASES = """
    WITH jobs AS (UPDATE pending_jobs SET next_attempt_at = now()),
        events AS (UPDATE inbound_events SET next_attempt_at = now())
    UPDATE messages SET next_attempt_at = now() WHERE status IN ('queued', 'sending')
"""
MAKE_SCHEDULED_MESSAGES_DUE = """
    UPDATE messages SET scheduled_for = scheduled_for - interval '1 day' WHERE status = 'scheduled'
"""
IS_BACKLOG_EMPTY = """
    SELECT NOT EXISTS (SELECT FROM inbound_events) AND NOT EXISTS (
        SELECT FROM messages
        WHERE status IN ('queued', 'sending') OR status = 'scheduled' AND scheduled_for < now()
    )
"""
COUNT_DEADLOCKS = "SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()"


async def run_query(database_url: str, query: str) -> Any:
    """Return the first value of the first row."""
    connection = await connect_database(database_url)
    try:
        return await connection.fetchval(query)
    finally:
        await connection.close()


async def dump_and_restore(database_url: str) -> None:
    dump = await asyncio.to_thread(subprocess.check_output, ["pg_dump", "-Fc", database_url])
    database_name = urlsplit(database_url).path.removeprefix("/")
    await drop_database(database_name)
    await create_database(database_name)
    command = ["pg_restore", "--exit-on-error", "--dbname", database_url]
    await asyncio.to_thread(subprocess.check_output, command, input=dump)
