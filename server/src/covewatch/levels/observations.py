"""Selects one gauge's usable rows from a USGS response and converts them to lake levels."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from covewatch.errors import CovewatchError
from covewatch.levels.models import LakeGauge
from covewatch.levels.rules import LEVEL_DECIMAL_PLACES, MAX_CURRENT_READING_AGE, MAX_LEVEL_FT, MIN_LEVEL_FT
from covewatch.levels.usgs import SOURCE_NAME, Observation

FEET_BY_UNIT = {"ft": 1.0, "m": 1 / 0.3048}
# An equipment fault, and a value in another datum than the rest of its series.
UNUSABLE_QUALIFIERS = frozenset({"EQUIP", "DIFFDATUM"})
MAX_CLOCK_SKEW = timedelta(minutes=15)
SEVERAL_SERIES_MESSAGE = "This site has several sensors. Choose one."


class GaugeDataError(CovewatchError):
    """A gauge's rows cannot be interpreted. Moderators read the message."""


@dataclass(frozen=True, kw_only=True)
class ReadingValues:
    read_at: datetime
    level_ft: float
    source: str
    is_manual: bool
    is_provisional: bool
    qualifiers: list[str]
    time_series_id: str | None = None


def extract_readings(observations: Iterable[Observation], gauge: LakeGauge, now: datetime) -> list[ReadingValues]:
    usable_rows = _list_usable_rows(observations, gauge, now)
    series_ids = _find_live_series_ids(usable_rows)
    if len(series_ids) > 1:
        raise GaugeDataError(SEVERAL_SERIES_MESSAGE)
    rows_by_time = {row.time: row for row in usable_rows if row.time_series_id in series_ids}
    return [_build_reading(row, gauge) for row in rows_by_time.values()]


def extract_live_series_ids(observations: Iterable[Observation], gauge: LakeGauge, now: datetime) -> set[str]:
    return _find_live_series_ids(_list_usable_rows(observations, gauge, now))


def _list_usable_rows(observations: Iterable[Observation], gauge: LakeGauge, now: datetime) -> list[Observation]:
    return [row for row in observations if _is_from_gauge(row, gauge) and _is_usable(row, now)]


def _is_from_gauge(row: Observation, gauge: LakeGauge) -> bool:
    is_same_parameter = (row.monitoring_location_id, row.parameter_code) == (gauge.site_id, gauge.parameter_code)
    return is_same_parameter and gauge.time_series_id in (None, row.time_series_id)


def _parse_value(row: Observation) -> float:
    """Return NaN for a missing or non-numeric value."""
    try:
        return float("nan" if row.value is None else row.value)
    except ValueError:
        return float("nan")


def _is_usable(row: Observation, now: datetime) -> bool:
    return (
        MIN_LEVEL_FT <= _parse_value(row) <= MAX_LEVEL_FT
        and UNUSABLE_QUALIFIERS.isdisjoint(row.qualifier or [])
        and row.time <= now + MAX_CLOCK_SKEW
    )


def _find_live_series_ids(rows: Sequence[Observation]) -> set[str]:
    """Ignore the series that ended before the newest one did."""
    if not rows:
        return set()
    newest_time = max(row.time for row in rows)
    return {row.time_series_id for row in rows if newest_time - row.time <= MAX_CURRENT_READING_AGE}


def _build_reading(row: Observation, gauge: LakeGauge) -> ReadingValues:
    if row.unit_of_measure not in FEET_BY_UNIT:
        raise GaugeDataError(f"This series isn’t in feet or meters. Its unit is {row.unit_of_measure or 'missing'}.")
    level_ft = _parse_value(row) * FEET_BY_UNIT[row.unit_of_measure] + gauge.datum_offset_ft
    return ReadingValues(
        read_at=row.time,
        level_ft=round(level_ft, LEVEL_DECIMAL_PLACES),
        source=SOURCE_NAME,
        is_manual=False,
        is_provisional=row.approval_status != "Approved",
        qualifiers=row.qualifier or [],
        time_series_id=row.time_series_id,
    )
