"""The phases of the fault test."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum
from functools import partial
from random import Random

from dev.faults import database
from dev.faults.api_client import ApiClient
from dev.faults.channel import FaultyChannel
from dev.faults.cluster import Cluster
from dev.faults.company import SeededCompany
from dev.faults.polling import wait_until
from dev.faults.replica import Replica
from dev.faults.traffic import MESSAGES_PER_CUSTOMER, CustomerTraffic

CONCURRENT_CUSTOMER_COUNT = 6


class Fault(StrEnum):
    KILL_API = "API process killed"
    KILL_WORKER = "worker killed"
    TERMINATE_CONNECTIONS = "database connections terminated"


@dataclass
class Scenario:
    cluster: Cluster
    api: ApiClient
    channel: FaultyChannel
    company: SeededCompany
    customers: list[CustomerTraffic]
    socket_replicas: list[Replica]
    # Has no socket, and catches up once before each fault.
    polling_replica: Replica
    fault_counts: Counter[Fault] = field(default_factory=Counter)
    deadlock_count: int = 0

    async def send_traffic_with_faults(self, random: Random, repetition_count: int) -> None:
        """Each kind of fault occurs repetition_count times, evenly spread over the messages."""
        await wait_until(self._are_sockets_connected, "every socket is connected")
        # Its first cursor must precede the traffic.
        await self.polling_replica.fetch_changes()
        faults = [*Fault] * repetition_count
        random.shuffle(faults)
        messages_per_fault = len(self.customers) * MESSAGES_PER_CUSTOMER // (len(faults) + 1)
        waiting_customers = iter(self.customers)

        async def send_traffic() -> None:
            for customer in waiting_customers:
                await customer.send_traffic()

        async with asyncio.TaskGroup() as group:
            for _ in range(CONCURRENT_CUSTOMER_COUNT):
                group.create_task(send_traffic())
            for number, fault in enumerate(faults, start=1):
                await self.polling_replica.fetch_changes()
                message_count = number * messages_per_fault
                is_due = partial(self._has_acknowledged_messages, message_count)
                await wait_until(is_due, f"{message_count} messages are acknowledged")
                await self._inject_fault(fault)

    async def restart_after_outage(self, *, is_database_restored: bool) -> None:
        """With every process dead no lease has an owner, so they can expire without a wait."""
        self.cluster.require_no_crash()
        for process in self.cluster.processes:
            await process.kill_process()
        await self.channel.stop_faults()
        database_url = self.cluster.database_url
        # A killed process's backend can still commit a lease.
        await wait_until(
            partial(database.run_query, database_url, database.HAS_NO_CONNECTIONS),
            "the database has no connections",
        )
        self.deadlock_count = await database.run_query(database_url, database.COUNT_DEADLOCKS)
        if is_database_restored:
            await database.dump_and_restore(database_url)
        await database.run_query(database_url, database.EXPIRE_LEASES)
        for process in self.cluster.processes:
            process.start_process()
        await self._wait_until_idle()

    async def recover_without_restart(self) -> None:
        """Only a worker releases scheduled messages, and only a hub tells the sockets of them."""
        await self._inject_fault(Fault.TERMINATE_CONNECTIONS)
        await database.run_query(self.cluster.database_url, database.MAKE_SCHEDULED_MESSAGES_DUE)
        await self._wait_until_idle()

    async def _inject_fault(self, fault: Fault) -> None:
        self.fault_counts[fault] += 1
        if fault == Fault.TERMINATE_CONNECTIONS:
            await wait_until(self._have_processes_started, "every process has started")
            await database.run_query(self.cluster.database_url, database.TERMINATE_CONNECTIONS)
            return
        processes = self.cluster.apis if fault == Fault.KILL_API else self.cluster.workers
        process = processes[self.fault_counts[fault] % len(processes)]
        await process.kill_process()
        process.start_process()

    async def _wait_until_idle(self) -> None:
        await wait_until(self._are_sockets_connected, "every socket is connected")
        await wait_until(self._is_backlog_empty, "every due message has left the outbox")
        await self.channel.pending_receipts.join()
        await wait_until(self._is_backlog_empty, "every receipt is applied")

    async def _has_acknowledged_messages(self, min_count: int) -> bool:
        self.cluster.require_no_crash()
        return sum(len(customer.acknowledged_texts) for customer in self.customers) >= min_count

    async def _have_processes_started(self) -> bool:
        self.cluster.require_no_crash()
        return all(process.has_started() for process in self.cluster.processes)

    async def _are_sockets_connected(self) -> bool:
        self.cluster.require_no_crash()
        return all(replica.is_connected for replica in self.socket_replicas)

    async def _is_backlog_empty(self) -> bool:
        self.cluster.require_no_crash()
        return bool(await database.run_query(self.cluster.database_url, database.IS_BACKLOG_EMPTY))
