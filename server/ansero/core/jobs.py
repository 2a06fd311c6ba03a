"""Work that must survive a crash: a row that commits with the change and is retried until done."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.backoff import get_retry_delay
from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction, run_after_commit
from ansero.models.jobs import PendingJob

logger = structlog.get_logger()

JOB_BATCH_SIZE = 4

JobFunction = Callable[[AppContext, UUID], Awaitable[None]]


@dataclass(frozen=True)
class JobType:
    """function(context, entity_id) must be idempotent. It raises to be retried."""

    name: str
    function: JobFunction
    is_permanent_failure: Callable[[Exception], bool] = lambda _: False
    # Called after a permanent failure or the last attempt.
    on_failure: JobFunction | None = None
    max_attempt_count: int = 8
    lease_duration: timedelta = timedelta(minutes=1)
    # Otherwise the process that enqueues the job makes the first attempt.
    is_worker_only: bool = False


def enqueue_job(session: AsyncSession, job_type: JobType, entity_id: UUID, now: datetime) -> None:
    job = PendingJob(
        id=uuid4(), name=job_type.name, entity_id=entity_id, attempt_count=0, next_attempt_at=now
    )
    session.add(job)
    if not job_type.is_worker_only:
        _lease_job(job, job_type, now)
        run_after_commit(session, _run_job, job_type, job)


async def run_due_jobs(context: AppContext, job_types: Sequence[JobType]) -> None:
    types_by_name = {job_type.name: job_type for job_type in job_types}
    while jobs := await _lease_due_jobs(context, types_by_name):
        await asyncio.gather(*(_run_job(context, types_by_name[job.name], job) for job in jobs))


async def _lease_due_jobs(
    context: AppContext, types_by_name: dict[str, JobType]
) -> list[PendingJob]:
    now = context.clock()
    statement = (
        select(PendingJob)
        .where(PendingJob.name.in_(types_by_name), PendingJob.next_attempt_at <= now)
        .order_by(PendingJob.next_attempt_at)
        .limit(JOB_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with open_transaction(context) as session:
        jobs = list(await session.scalars(statement))
        for job in jobs:
            _lease_job(job, types_by_name[job.name], now)
    return jobs


def _lease_job(job: PendingJob, job_type: JobType, now: datetime) -> None:
    job.attempt_count += 1
    job.next_attempt_at = now + job_type.lease_duration


async def _run_job(context: AppContext, job_type: JobType, job: PendingJob) -> None:
    try:
        await job_type.function(context, job.entity_id)
    except Exception as error:
        logger.exception("job_failed", name=job.name, attempt_count=job.attempt_count)
        has_attempts_left = job.attempt_count < job_type.max_attempt_count
        if has_attempts_left and not job_type.is_permanent_failure(error):
            await _schedule_retry(context, job)
            return
        if job_type.on_failure:
            await job_type.on_failure(context, job.entity_id)
    async with open_transaction(context) as session:
        await session.execute(delete(PendingJob).where(PendingJob.id == job.id))


async def _schedule_retry(context: AppContext, job: PendingJob) -> None:
    next_attempt_at = context.clock() + get_retry_delay(job.attempt_count)
    async with open_transaction(context) as session:
        await session.execute(
            update(PendingJob)
            .where(PendingJob.id == job.id)
            .values(next_attempt_at=next_attempt_at)
        )
