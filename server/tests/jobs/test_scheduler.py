import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from covewatch.jobs import scheduler
from covewatch.jobs.scheduler import Job, run_job_if_due, run_scheduler
from tests.helpers import send_in_parallel, wait_until


@pytest.fixture
def job():
    return Job("hourly", timedelta(hours=1), AsyncMock())


async def test_parallel_workers_run_a_job_once(job, session_factory, providers):
    await send_in_parallel(lambda: run_job_if_due(job, session_factory, providers), count=8)

    assert job.run.await_count == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_run_count"), [(-1, 1), (59, 1), (60, 2)])
async def test_job_runs_again_only_in_a_later_interval(
    job, session_factory, providers, clock, elapsed_minutes, expected_run_count
):
    await run_job_if_due(job, session_factory, providers)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    await run_job_if_due(job, session_factory, providers)

    assert job.run.await_count == expected_run_count


async def test_jobs_claim_their_intervals_independently(job, session_factory, providers):
    await run_job_if_due(Job("other", job.interval, AsyncMock()), session_factory, providers)

    await run_job_if_due(job, session_factory, providers)

    assert job.run.await_count == 1


async def test_scheduler_runs_a_failed_job_in_its_next_interval(job, session_factory, providers, clock, monkeypatch):
    monkeypatch.setattr(scheduler, "DUE_CHECK_INTERVAL_SECONDS", 0.05)
    job.run.side_effect = RuntimeError

    async with run_scheduler([job], session_factory, providers):
        await wait_until(lambda: job.run.await_count > 0)
        clock.advance_time(job.interval)
        await wait_until(lambda: job.run.await_count > 1)

    assert job.run.await_count == 2


@pytest.mark.parametrize(
    ("job_seconds", "timeout_seconds", "expected_steps"),
    [(0.1, 60, ["started", "finished", "exited"]), (600, 0.01, ["started", "exited"])],
    ids=["short job finishes", "long job is cancelled"],
)
async def test_shutdown_waits_for_a_running_job_until_its_timeout(
    job, session_factory, providers, monkeypatch, job_seconds, timeout_seconds, expected_steps
):
    monkeypatch.setattr(scheduler, "DUE_CHECK_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(scheduler, "JOB_SHUTDOWN_TIMEOUT_SECONDS", timeout_seconds)
    steps = []

    async def record_steps(_session, _providers):
        steps.append("started")
        try:
            await asyncio.sleep(job_seconds)
            steps.append("finished")
        finally:
            steps.append("exited")

    job.run.side_effect = record_steps

    async with run_scheduler([job], session_factory, providers):
        await wait_until(lambda: steps)

    assert steps == expected_steps
