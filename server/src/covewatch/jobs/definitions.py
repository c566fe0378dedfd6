import asyncio
from datetime import timedelta
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.alerts.service import erase_expired_positions
from covewatch.billing.service import close_ended_periods
from covewatch.jobs.depth_tile_eviction import evict_depth_tiles
from covewatch.jobs.expired_rows import delete_expired_rows
from covewatch.jobs.orphaned_photos import delete_orphaned_photos
from covewatch.jobs.scheduler import Job
from covewatch.levels.ingestion import ingest_gauges
from covewatch.photos.storage import PhotoStorage
from covewatch.providers import Providers
from covewatch.radar.service import delete_old_tiles
from covewatch.settings import Settings
from covewatch.upstream.cache import delete_old_entries
from covewatch.weather.service import FORECAST_CACHE_POLICY, REFRESH_JOB_INTERVAL, refresh_viewed_forecasts


async def run_period_end_job(session: AsyncSession, providers: Providers) -> None:
    await close_ended_periods(session, now=providers.clock.get_current_time())


async def run_cache_cleanup_job(session: AsyncSession, providers: Providers) -> None:
    now = providers.clock.get_current_time()
    await delete_old_entries(session, policy=FORECAST_CACHE_POLICY, now=now)
    await delete_old_tiles(session, now=now)


async def run_alert_cleanup_job(session: AsyncSession, providers: Providers) -> None:
    await erase_expired_positions(session, now=providers.clock.get_current_time())


async def run_row_cleanup_job(session: AsyncSession, providers: Providers) -> None:
    await delete_expired_rows(session, now=providers.clock.get_current_time())


async def run_photo_cleanup_job(settings: Settings, session: AsyncSession, providers: Providers) -> None:
    storage = PhotoStorage(settings.data_directory)
    await delete_orphaned_photos(session, storage=storage, now=providers.clock.get_current_time())


async def run_tile_eviction_job(settings: Settings, _session: AsyncSession, _providers: Providers) -> None:
    max_size_bytes = settings.depth_tile_cache_mb * 1024 * 1024
    await asyncio.to_thread(evict_depth_tiles, settings.data_directory, max_size_bytes=max_size_bytes)


PERIOD_END_JOB = Job("period_end", timedelta(minutes=5), run_period_end_job)
LEVEL_INGESTION_JOB = Job("level_ingestion", timedelta(hours=1), ingest_gauges)
FORECAST_REFRESH_JOB = Job("forecast_refresh", REFRESH_JOB_INTERVAL, refresh_viewed_forecasts)
CACHE_CLEANUP_JOB = Job("cache_cleanup", timedelta(minutes=30), run_cache_cleanup_job)
ALERT_CLEANUP_JOB = Job("alert_cleanup", timedelta(minutes=15), run_alert_cleanup_job)
ROW_CLEANUP_JOB = Job("row_cleanup", timedelta(minutes=15), run_row_cleanup_job)


def list_jobs(settings: Settings) -> list[Job]:
    return [
        PERIOD_END_JOB,
        LEVEL_INGESTION_JOB,
        FORECAST_REFRESH_JOB,
        CACHE_CLEANUP_JOB,
        ALERT_CLEANUP_JOB,
        ROW_CLEANUP_JOB,
        Job("tile_eviction", timedelta(minutes=30), partial(run_tile_eviction_job, settings)),
        Job("photo_cleanup", timedelta(days=1), partial(run_photo_cleanup_job, settings)),
    ]
