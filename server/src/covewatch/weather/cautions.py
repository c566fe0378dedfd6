from collections.abc import Sequence
from datetime import datetime, tzinfo

from covewatch.api.schemas import build_local_time
from covewatch.runs import find_runs
from covewatch.weather.rules import CAUTION_LEAD_TIME, CautionKind
from covewatch.weather.schemas import ForecastHour, WeatherCaution


def find_cautions(hours: Sequence[ForecastHour], time_zone: tzinfo) -> list[WeatherCaution]:
    """Return each run of consecutive `hours` with a caution, ordered by the priority of its kind and then by time."""
    return [
        WeatherCaution(
            kind=kind,
            show_from=run[0].start.utc - CAUTION_LEAD_TIME,
            start=run[0].start,
            end=build_local_time(run[-1].end_time, time_zone),
        )
        for kind in CautionKind
        for run in _find_caution_runs(hours, kind)
    ]


def find_cautions_shown_before(
    time: datetime, hours: Sequence[ForecastHour], time_zone: tzinfo
) -> list[WeatherCaution]:
    """A phone that keeps a response offline until `time` needs every caution that becomes current by then."""
    return [caution for caution in find_cautions(hours, time_zone) if caution.show_from < time]


def _find_caution_runs(hours: Sequence[ForecastHour], kind: CautionKind) -> list[list[ForecastHour]]:
    return find_runs(hours, lambda hour: kind in hour.caution_kinds)
