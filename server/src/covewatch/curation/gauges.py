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
from covewatch.levels.observations import (
    SEVERAL_SERIES_MESSAGE,
    GaugeDataError,
    extract_live_series_ids,
    extract_readings,
)
from covewatch.levels.queries import serialize_reading
from covewatch.levels.schemas import GaugeUpdate
from covewatch.levels.usgs import Observation, UsgsAdapter
from covewatch.upstream.client import ProviderError

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, unlike the deadline of ingestion.
GAUGE_TEST_TIMEOUT_SECONDS = 10
MISSING_SERIES_MESSAGE = "The chosen sensor has no readings. Choose another."


class LevelsUnavailableError(ServiceUnavailableError):
    code = "levels_unavailable"
    message = "USGS didn’t answer. Check the site ID, or try again in a moment."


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
    series = _list_series(observations, lake, candidate, now)
    if not series:
        raise GaugeDataError(NO_READINGS_MESSAGE)
    matching_series = [item for item in series if candidate.time_series_id in (None, item.time_series_id)]
    if len(matching_series) != 1:
        message = SEVERAL_SERIES_MESSAGE if matching_series else MISSING_SERIES_MESSAGE
        return GaugeTest(outcome=GaugeTestOutcome.SEVERAL_SERIES, latest=None, series=series, message=message)
    choices = series if len(series) > 1 else []
    return GaugeTest(outcome=GaugeTestOutcome.OK, latest=matching_series[0].latest, series=choices, message=None)


def _list_series(
    observations: Sequence[Observation], lake: Lake, candidate: GaugeUpdate, now: datetime
) -> list[GaugeSeries]:
    """Return the site's live series, and the one that `candidate` names even if it has ended."""

    def build_gauge(time_series_id: str | None) -> LakeGauge:
        return LakeGauge(**dict(candidate, time_series_id=time_series_id))

    series_ids = extract_live_series_ids(observations, build_gauge(None), now)
    if candidate.time_series_id is not None:
        series_ids.add(candidate.time_series_id)
    series = []
    for series_id in sorted(series_ids):
        if readings := extract_readings(observations, build_gauge(series_id), now):
            latest = max(readings, key=lambda reading: reading.read_at)
            series.append(GaugeSeries(time_series_id=series_id, latest=serialize_reading(latest, lake)))
    return series
