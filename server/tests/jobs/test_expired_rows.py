from datetime import timedelta

import pytest
from sqlalchemy import select

from covewatch.auth.models import SignInCode, UserSession
from covewatch.contributions.models import Contribution
from covewatch.jobs.models import JobRun
from tests.helpers import count_rows


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, timedelta(minutes=59), 1),
        (SignInCode, timedelta(minutes=60), 0),
        (Contribution, timedelta(minutes=59), 1),
        (Contribution, timedelta(minutes=60), 0),
        (UserSession, timedelta(days=59), 1),
        (UserSession, timedelta(days=60), 0),
    ],
)
async def test_row_is_deleted_once_it_has_expired(client, hazard, session, clock, run_job, model, age, expected_count):
    await client.post("/v1/auth/codes", json={"email": "boater@example.com"})
    clock.advance_time(age)

    await run_job("row_cleanup")

    assert await count_rows(session, model) == expected_count


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (30, False)])
async def test_claim_of_a_job_that_no_longer_runs_is_deleted(session, clock, run_job, age_days, is_kept):
    await run_job("period_end")
    clock.advance_time(timedelta(days=age_days))

    await run_job("row_cleanup")

    assert (await session.get(JobRun, "period_end") is not None) is is_kept


async def test_row_that_a_request_has_locked_is_skipped(author_client, session, clock, run_job):
    clock.advance_time(timedelta(days=60))
    await session.execute(select(UserSession).with_for_update())

    await run_job("row_cleanup")

    assert await count_rows(session, UserSession) == 1
