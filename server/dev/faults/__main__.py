"""Runs two API processes and two workers under traffic and faults, on a scratch database."""

import argparse
import asyncio
import logging
import os
import sys
import time
from contextlib import AsyncExitStack
from dataclasses import dataclass
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

import httpx

from ansero.core.settings import Settings
from dev.databases import SetupError, open_scratch_database
from dev.environment import build_environment
from dev.faults.api_client import ApiClient
from dev.faults.channel import FaultyChannel
from dev.faults.cluster import open_cluster
from dev.faults.company import seed_company
from dev.faults.polling import TIMEOUT_SECONDS
from dev.faults.replica import Replica
from dev.faults.report import report_results
from dev.faults.scenario import Scenario
from dev.faults.traffic import CustomerTraffic
from dev.processes import get_listener_url, open_listener, run_until_stopped

RECEIPT_SENDER_COUNT = 3


@dataclass(frozen=True)
class Profile:
    customer_count: int
    fault_repetition_count: int
    # Needs pg_dump and pg_restore.
    is_database_restored: bool


LONG_PROFILE = Profile(customer_count=50, fault_repetition_count=10, is_database_restored=True)
SHORT_PROFILE = Profile(customer_count=5, fault_repetition_count=2, is_database_restored=False)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run test:faults --", description=__doc__)
    parser.add_argument("--short", action="store_true", help="500 messages instead of 5,000")
    parser.add_argument("--seed", type=int, default=1, help="seed of the traffic and the faults")
    parser.add_argument("--broker-url", default="", help="a scratch Redis server's URL")
    return parser.parse_args()


async def main() -> int:
    arguments = parse_arguments()
    profile = SHORT_PROFILE if arguments.short else LONG_PROFILE
    # Uvicorn logs each connection that the channel drops on purpose.
    logging.getLogger("uvicorn.error").setLevel(logging.CRITICAL)
    async with AsyncExitStack() as stack:
        data_directory = Path(stack.enter_context(TemporaryDirectory()))
        channel_listener = stack.enter_context(open_listener())
        environment = build_environment(
            database_url=await stack.enter_async_context(open_scratch_database("ansero_faults")),
            data_directory=data_directory,
            public_url="https://ansero.test",
            fakes_url=get_listener_url(channel_listener),
            smtp_url="",
        ) | {"BROKER_URL": arguments.broker_url}
        os.environ |= environment
        company = await seed_company(Settings())
        cluster = await stack.enter_async_context(
            open_cluster(environment, data_directory, api_count=2, worker_count=2)
        )
        http_client = httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False)
        api = ApiClient(cluster, await stack.enter_async_context(http_client))
        scenario = Scenario(
            cluster=cluster,
            api=api,
            channel=FaultyChannel(channel_listener, arguments.seed),
            company=company,
            customers=[
                CustomerTraffic(api, company, arguments.seed, index)
                for index in range(profile.customer_count)
            ],
            socket_replicas=[
                Replica("the supervisor", api, company.supervisor_token),
                Replica("the first agent", api, company.agent_tokens[0]),
                Replica("the second agent", api, company.agent_tokens[1]),
            ],
            polling_replica=Replica("the agent without a socket", api, company.agent_tokens[0]),
        )
        return 0 if await run_scenario(scenario, profile, arguments.seed) else 1


async def run_scenario(scenario: Scenario, profile: Profile, seed: int) -> bool:
    """Return False after a violation, and after a stop signal."""
    has_passed = False

    async def run_phases() -> None:
        nonlocal has_passed
        start_time = time.monotonic()
        await scenario.send_traffic_with_faults(Random(seed), profile.fault_repetition_count)
        await scenario.restart_after_outage(is_database_restored=profile.is_database_restored)
        await scenario.recover_without_restart()
        print(f"Seed {seed}, {time.monotonic() - start_time:.0f} s")
        has_passed = await report_results(scenario)

    await run_until_stopped(
        run_phases(),
        scenario.channel.serve_requests(),
        *(scenario.channel.post_receipts(scenario.api) for _ in range(RECEIPT_SENDER_COUNT)),
        *(replica.follow_socket() for replica in scenario.socket_replicas),
    )
    return has_passed


if __name__ == "__main__":
    try:
        sys.exit(asyncio.run(main()))
    except SetupError as error:
        sys.exit(str(error))
