from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.billing.service import close_ended_periods
from covewatch.jobs.scheduler import Job
from covewatch.providers import Providers


async def run_period_end_job(session: AsyncSession, providers: Providers) -> None:
    await close_ended_periods(session, now=providers.clock.get_current_time())


PERIOD_END_JOB = Job("period_end", timedelta(minutes=5), run_period_end_job)

JOBS = (PERIOD_END_JOB,)
