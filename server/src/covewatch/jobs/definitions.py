from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.alerts.device_tokens import delete_expired_device_tokens
from covewatch.alerts.service import erase_expired_positions
from covewatch.billing.service import close_ended_periods
from covewatch.jobs.scheduler import Job
from covewatch.levels.ingestion import ingest_all_gauges
from covewatch.providers import Providers
from covewatch.radar.service import delete_old_tiles
from covewatch.upstream.cache import delete_old_entries
from covewatch.weather.service import FORECAST_CACHE_POLICY, REFRESH_JOB_INTERVAL, refresh_viewed_forecasts


async def run_period_end_job(session: AsyncSession, providers: Providers) -> None:
    await close_ended_periods(session, now=providers.clock.get_current_time())


async def run_cache_cleanup_job(session: AsyncSession, providers: Providers) -> None:
    now = providers.clock.get_current_time()
    await delete_old_entries(session, policy=FORECAST_CACHE_POLICY, now=now)
    await delete_old_tiles(session, now=now)


async def run_alert_cleanup_job(session: AsyncSession, providers: Providers) -> None:
    now = providers.clock.get_current_time()
    await erase_expired_positions(session, now=now)
    # Holding row locks in both tables could deadlock with the cascade of an account deletion.
    await session.commit()
    await delete_expired_device_tokens(session, now=now)


PERIOD_END_JOB = Job("period_end", timedelta(minutes=5), run_period_end_job)
LEVEL_INGESTION_JOB = Job("level_ingestion", timedelta(hours=1), ingest_all_gauges)
FORECAST_REFRESH_JOB = Job("forecast_refresh", REFRESH_JOB_INTERVAL, refresh_viewed_forecasts)
CACHE_CLEANUP_JOB = Job("cache_cleanup", timedelta(minutes=30), run_cache_cleanup_job)
ALERT_CLEANUP_JOB = Job("alert_cleanup", timedelta(minutes=15), run_alert_cleanup_job)

JOBS = (PERIOD_END_JOB, LEVEL_INGESTION_JOB, FORECAST_REFRESH_JOB, CACHE_CLEANUP_JOB, ALERT_CLEANUP_JOB)
