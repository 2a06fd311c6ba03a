import asyncio
from contextlib import AsyncExitStack

from ansero.core.context import MAX_CONCURRENT_SEARCH_COUNT
from ansero.core.database import POOL_SIZE
from dev.faults.polling import TIMEOUT_SECONDS
from tests.support.api import get_json


async def test_inbox_loads_while_searches_wait(agent_client, context, conversation):
    async with AsyncExitStack() as stack, asyncio.timeout(TIMEOUT_SECONDS):
        for _ in range(MAX_CONCURRENT_SEARCH_COUNT):
            await stack.enter_async_context(context.search_semaphore)
        searches = [
            asyncio.create_task(get_json(agent_client, "/conversations", q="hello"))
            for _ in range(POOL_SIZE)
        ]

        # As a task, this request asks for a connection after the searches have.
        page = await asyncio.create_task(get_json(agent_client, "/conversations"))

        assert [item["id"] for item in page["items"]] == [str(conversation.id)]
        assert not any(search.done() for search in searches)
    await asyncio.gather(*searches)
