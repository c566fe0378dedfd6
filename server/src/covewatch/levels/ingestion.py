"""Stores new USGS readings. Each gauge has its own transaction, and none is open during a provider call."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory
from covewatch.levels.models import LakeGauge, LakeLevelReading
from covewatch.levels.observations import GaugeDataError, extract_readings
from covewatch.levels.rules import HISTORY_PERIOD
from covewatch.levels.service import lock_lake_levels, save_readings
from covewatch.levels.usgs import Observation
from covewatch.providers import Providers
from covewatch.upstream.client import ProviderError, ProviderQueryError, ProviderRateLimitError

logger = logging.getLogger(__name__)

GAUGE_BATCH_SIZE = 50
MAX_GAP_WITHOUT_BACKFILL = timedelta(hours=6)
NO_READINGS_MESSAGE = "USGS has no usable reading for this site and measurement."
PROVIDER_FAILURE_MESSAGE = "USGS didn’t send readings. We’ll try again within an hour."


async def ingest_lake_gauge(session_factory: SessionFactory, providers: Providers, *, lake_id: UUID) -> None:
    """Run this as a background task after a gauge is set."""
    async with session_factory() as session:
        await ingest_gauges(session, providers, LakeGauge.lake_id == lake_id)


async def ingest_gauges(session: AsyncSession, providers: Providers, *conditions: ColumnElement[bool]) -> None:
    # New gauges are last, so that their backfills cannot use up the rate limit of the others.
    statement = select(LakeGauge).where(*conditions).order_by(LakeGauge.ingested_at.desc().nulls_last(), LakeGauge.id)
    gauges = (await session.scalars(statement)).all()
    await session.commit()
    try:
        for start_index in range(0, len(gauges), GAUGE_BATCH_SIZE):
            await _ingest_batch(session, providers, gauges[start_index : start_index + GAUGE_BATCH_SIZE])
    except ProviderRateLimitError:
        logger.warning("USGS rate limit reached; the remaining gauges wait for the next run. Check USGS_API_KEY")


async def _ingest_batch(session: AsyncSession, providers: Providers, gauges: Sequence[LakeGauge]) -> None:
    try:
        latest_observations = await providers.levels.fetch_latest_observations(
            site_ids={gauge.site_id for gauge in gauges}, parameter_codes={gauge.parameter_code for gauge in gauges}
        )
    except ProviderRateLimitError:
        raise
    except ProviderError as error:
        if len(gauges) == 1 or not isinstance(error, ProviderQueryError):
            for gauge in gauges:
                await _record_failure(session, gauge, error)
            return
        # One site can fail the query for all, so bisect the batch until that site is alone.
        middle_index = len(gauges) // 2
        await _ingest_batch(session, providers, gauges[:middle_index])
        await _ingest_batch(session, providers, gauges[middle_index:])
    else:
        for gauge in gauges:
            await _ingest_gauge(session, providers, gauge, latest_observations)


async def _ingest_gauge(
    session: AsyncSession, providers: Providers, gauge: LakeGauge, latest_observations: Sequence[Observation]
) -> None:
    now = providers.clock.get_current_time()
    observations = list(latest_observations)
    try:
        backfill_start = await _find_backfill_start(session, gauge, latest_observations, now)
        await session.commit()
        if backfill_start is not None:
            observations += await providers.levels.fetch_history(
                site_id=gauge.site_id, parameter_code=gauge.parameter_code, since=backfill_start
            )
        await _save_observations(session, gauge.id, gauge.lake_id, observations, now)
        await session.commit()
    except ProviderRateLimitError:
        raise
    except (GaugeDataError, ProviderError) as error:
        await _record_failure(session, gauge, error)


async def _find_backfill_start(
    session: AsyncSession, gauge: LakeGauge, latest_observations: Sequence[Observation], now: datetime
) -> datetime | None:
    """A new gauge needs a backfill, and so does a gap after an outage of the gauge, the provider or this server."""
    history_start = now - HISTORY_PERIOD
    if gauge.ingested_at is None:
        return history_start
    last_stored_time = await session.scalar(
        select(func.max(LakeLevelReading.read_at)).filter_by(lake_id=gauge.lake_id, is_manual=False)
    )
    gap_start = max(last_stored_time or history_start, history_start)
    latest_readings = extract_readings(latest_observations, gauge, now)
    has_gap = any(reading.read_at - gap_start > MAX_GAP_WITHOUT_BACKFILL for reading in latest_readings)
    return gap_start if has_gap else None


async def _save_observations(
    session: AsyncSession, gauge_id: UUID, lake_id: UUID, observations: Sequence[Observation], now: datetime
) -> None:
    await lock_lake_levels(session, lake_id=lake_id)
    # A moderator can change or delete the gauge during the provider call.
    gauge = await session.get(LakeGauge, gauge_id, populate_existing=True)
    if gauge is None:
        return
    readings = extract_readings(observations, gauge, now)
    await save_readings(session, lake_id=lake_id, readings=readings, now=now)
    gauge.ingested_at = now
    gauge.ingestion_error = None if readings else NO_READINGS_MESSAGE


async def _record_failure(session: AsyncSession, gauge: LakeGauge, error: GaugeDataError | ProviderError) -> None:
    logger.warning("Ingestion of gauge %s failed: %s", gauge.site_id, error)
    message = str(error) if isinstance(error, GaugeDataError) else PROVIDER_FAILURE_MESSAGE
    await session.execute(update(LakeGauge).filter_by(id=gauge.id).values(ingestion_error=message))
    await session.commit()
