from ansero.core.database import connect_database
from dev.faults.database import TERMINATE_CONNECTIONS, run_query
from dev.faults.polling import wait_until
from tests.support.locks import wait_for_blocked_queries

# The job's message does not exist, so one attempt ends it.
ENQUEUE_JOB = """
    INSERT INTO pending_jobs (id, name, entity_id, attempt_count, next_attempt_at)
    VALUES (gen_random_uuid(), 'send_reaction', gen_random_uuid(), 0, now())
"""


async def run_job(cluster):
    async def is_finished():
        cluster.require_no_crash()
        return await run_query(cluster.database_url, "SELECT count(*) = 0 FROM pending_jobs")

    await run_query(cluster.database_url, ENQUEUE_JOB)
    await wait_until(is_finished, "the job has run")


async def test_workers_start_together_on_new_database(start_cluster):
    cluster = await start_cluster(worker_count=3)

    await run_job(cluster)

    assert not any(worker.has_crashed() for worker in cluster.workers)


async def test_worker_recovers_from_termination_during_broker_queries(start_cluster):
    cluster = await start_cluster(worker_count=1)
    await run_job(cluster)
    connection = await connect_database(cluster.database_url)
    await connection.execute("BEGIN; LOCK TABLE kombu_message")
    # One query is the consumer's and one is the scheduler's.
    await wait_for_blocked_queries(cluster.database_url, min_count=2)

    await connection.execute(TERMINATE_CONNECTIONS)
    await connection.close()

    await run_job(cluster)
    assert not cluster.workers[0].has_crashed()
