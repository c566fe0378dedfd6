"""Periodic jobs. Every worker checks for due jobs, and the one that claims an interval in PostgreSQL runs it."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory
from covewatch.jobs.models import JobRun
from covewatch.providers import Providers
from covewatch.times import floor_time

# Shorter than any job's interval, so that a restart does not postpone a job by a whole interval.
DUE_CHECK_INTERVAL_SECONDS = 60
JOB_SHUTDOWN_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    # The session is committed when this returns.
    run: Callable[[AsyncSession, Providers], Awaitable[None]]


@asynccontextmanager
async def run_scheduler(
    jobs: Iterable[Job], session_factory: SessionFactory, providers: Providers
) -> AsyncIterator[None]:
    """On exit, a running job gets `JOB_SHUTDOWN_TIMEOUT_SECONDS` to finish, because its interval stays claimed."""
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_tracked_job(job: Job) -> None:
        task = asyncio.create_task(run_job_if_due(job, session_factory, providers))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(run_tracked_job, "interval", [job], name=job.name, seconds=DUE_CHECK_INTERVAL_SECONDS)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=JOB_SHUTDOWN_TIMEOUT_SECONDS)
        # This cancels the remaining jobs but does not wait for their rollback.
        scheduler.shutdown()
        await asyncio.gather(*running_tasks, return_exceptions=True)


async def run_job_if_due(job: Job, session_factory: SessionFactory, providers: Providers) -> None:
    """A job that raises is logged by the scheduler and runs again in its next interval."""
    async with session_factory() as session:
        if await _claim_interval(session, job, providers.clock.get_current_time()):
            await job.run(session, providers)
            await session.commit()


async def _claim_interval(session: AsyncSession, job: Job, now: datetime) -> bool:
    interval_start = floor_time(now, job.interval)
    claimed_job_name = await session.scalar(
        insert(JobRun)
        .values(job_name=job.name, interval_start=interval_start)
        .on_conflict_do_update(
            index_elements=[JobRun.job_name],
            set_={"interval_start": interval_start},
            where=JobRun.interval_start < interval_start,
        )
        .returning(JobRun.job_name)
    )
    await session.commit()
    return claimed_job_name is not None
