import httpx
import pytest

from dev.faults.api_client import ApiClient
from dev.faults.polling import TIMEOUT_SECONDS


@pytest.fixture
async def cluster(start_cluster):
    return await start_cluster(api_count=1)


@pytest.fixture
async def process_client(cluster):
    """A client of `ansero serve`, for what only the real process configures."""
    async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        client.base_url = f"http://{await ApiClient(cluster, client).select_address()}"
        yield client
