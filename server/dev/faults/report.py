"""Checks the invariants after a scenario and prints what happened."""

from collections import Counter
from collections.abc import Mapping
from contextlib import suppress
from typing import Any

from ansero.core.enums import Direction
from dev.fakes.meta import ACCESS_TOKEN, APP_SECRET
from dev.faults import invariants
from dev.faults.polling import wait_until
from dev.faults.replica import Replica
from dev.faults.scenario import Scenario
from dev.faults.traffic import TEXT_PREFIX

MAX_PRINTED_VIOLATION_COUNT = 30


async def report_results(scenario: Scenario) -> bool:
    """Return whether every invariant holds."""
    company = scenario.company
    violations: list[str] = []
    direction_counts: Counter[str] = Counter()
    status_counts: Counter[str] = Counter()
    for customer in scenario.customers:
        path = f"{customer.conversation_path}/messages"
        thread = await scenario.api.list_items(company.supervisor_token, path)
        outbound_texts = customer.reply_texts + customer.scheduled_texts
        delivered_texts = scenario.channel.list_delivered_texts(customer.phone)
        violations += invariants.find_storage_violations(customer.acknowledged_texts, thread)
        violations += invariants.find_delivery_violations(outbound_texts, delivered_texts)
        violations += invariants.find_status_violations(thread, delivered_texts)
        for message in thread:
            direction_counts[message["direction"]] += 1
            if message["direction"] == Direction.OUT:
                status_counts[message["failure_code"] or message["status"]] += 1

    await scenario.polling_replica.fetch_changes()
    for replica in [*scenario.socket_replicas, scenario.polling_replica]:
        if stale_ids := await _find_remaining_stale_ids(replica):
            violations.append(f"cache of {replica.name} differs from a fresh fetch: {stale_ids}")

    secrets = [TEXT_PREFIX, ACCESS_TOKEN, APP_SECRET, company.supervisor_token]
    secrets += company.agent_tokens
    violations += invariants.find_log_violations(scenario.cluster.read_log_lines(), secrets)
    if scenario.deadlock_count:
        violations.append(f"deadlock_count must be 0, got {scenario.deadlock_count}")

    _print_counts("Stored messages", direction_counts)
    _print_counts("Faults", scenario.fault_counts)
    _print_counts("Channel responses", scenario.channel.outcome_counts)
    _print_counts("Outbound statuses", status_counts)
    print(f"Repeated requests: {scenario.api.retry_count}")
    print(f"Violations: {len(violations)}", *violations[:MAX_PRINTED_VIOLATION_COUNT], sep="\n")
    return not violations


async def _find_remaining_stale_ids(replica: Replica) -> set[str]:
    """The last frames can still be on their way, so a difference counts only if it lasts."""

    async def is_current() -> bool:
        return not await replica.find_stale_ids()

    with suppress(TimeoutError):
        await wait_until(is_current, f"the cache of {replica.name} is current")
        return set()
    return await replica.find_stale_ids()


def _print_counts(title: str, counts: Mapping[Any, int]) -> None:
    parts = "; ".join(f"{name}: {count}" for name, count in sorted(counts.items()))
    print(f"{title}: {sum(counts.values())} ({parts})")
