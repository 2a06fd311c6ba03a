from functools import partial

from dev.faults.database import OTHER_CONNECTIONS, run_query
from dev.faults.polling import wait_until


async def wait_for_blocked_queries(database_url, min_count):
    query = f"SELECT count(*) >= {min_count} FROM {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'"
    await wait_until(partial(run_query, database_url, query), f"{min_count} queries are blocked")
