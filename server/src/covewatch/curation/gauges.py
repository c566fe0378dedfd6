"""Shows what ingestion would store for a gauge, without saving anything."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime

from covewatch.curation.schemas import GaugeSeries, GaugeTest, GaugeTestOutcome
from covewatch.errors import ServiceUnavailableError
from covewatch.lakes.models import Lake
from covewatch.levels.ingestion import NO_READINGS_MESSAGE
from covewatch.levels.models import LakeGauge
from covewatch.levels.observations import AmbiguousSeriesError, GaugeDataError, extract_readings
from covewatch.levels.queries import serialize_reading
from covewatch.levels.schemas import GaugeUpdate, LevelReading
from covewatch.levels.usgs import Observation, UsgsAdapter
from covewatch.upstream.client import ProviderError

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, unlike the deadline of ingestion.
GAUGE_TEST_TIMEOUT_SECONDS = 10


class LevelsUnavailableError(ServiceUnavailableError):
    code = "levels_unavailable"
    message = "USGS didn't answer. Check the site ID, or try again in a moment."


async def run_gauge_test(*, usgs: UsgsAdapter, lake: Lake, candidate: GaugeUpdate, now: datetime) -> GaugeTest:
    try:
        async with asyncio.timeout(GAUGE_TEST_TIMEOUT_SECONDS):
            observations = await usgs.fetch_latest_observations(
                site_ids=[candidate.site_id], parameter_codes=[candidate.parameter_code]
            )
        return _evaluate_observations(observations, lake, candidate, now)
    except (ProviderError, TimeoutError) as error:
        logger.warning("Test of gauge %s failed: %r", candidate.site_id, error)
        raise LevelsUnavailableError from error
    except GaugeDataError as error:
        return GaugeTest(outcome=GaugeTestOutcome.NO_READINGS, latest=None, series=[], message=str(error))


def _evaluate_observations(
    observations: Sequence[Observation], lake: Lake, candidate: GaugeUpdate, now: datetime
) -> GaugeTest:
    def get_latest_reading(time_series_id: str | None) -> LevelReading:
        gauge = LakeGauge(**dict(candidate, time_series_id=time_series_id))
        readings = extract_readings(observations, gauge, now)
        if not readings:
            raise GaugeDataError(NO_READINGS_MESSAGE)
        return serialize_reading(max(readings, key=lambda reading: reading.read_at), lake)

    try:
        latest = get_latest_reading(candidate.time_series_id)
    except AmbiguousSeriesError as error:
        series = [
            GaugeSeries(time_series_id=series_id, latest=get_latest_reading(series_id))
            for series_id in error.series_ids
        ]
        message = "This site reports several series. Choose one."
        return GaugeTest(outcome=GaugeTestOutcome.SEVERAL_SERIES, latest=None, series=series, message=message)
    return GaugeTest(outcome=GaugeTestOutcome.OK, latest=latest, series=[], message=None)
