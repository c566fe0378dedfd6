from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from functools import partial
from itertools import groupby

from covewatch.weather.data import WeatherHour

BASIC_HOUR_COUNT = 24
DETAILED_DAY_COUNT = 7
CAUTION_LEAD_TIME = timedelta(hours=12)
CAUTION_WIND_SPEED_MPS = 8
CAUTION_WIND_GUST_MPS = 12
MIN_THUNDER_WEATHER_CODE = 95


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    OVERCAST = "overcast"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    FREEZING_RAIN = "freezing_rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


WMO_CODES_BY_CONDITION = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.OVERCAST: (3,),
    WeatherCondition.FOG: (45, 48),
    WeatherCondition.DRIZZLE: (51, 53, 55),
    WeatherCondition.RAIN: (61, 63, 65, 80, 81, 82),
    WeatherCondition.FREEZING_RAIN: (56, 57, 66, 67),
    WeatherCondition.SNOW: (71, 73, 75, 77, 85, 86),
}
CONDITIONS_BY_WMO_CODE = {code: condition for condition, codes in WMO_CODES_BY_CONDITION.items() for code in codes}


class CautionKind(StrEnum):
    """In descending order of priority."""

    THUNDER = "thunder"
    WIND = "wind"
    GUSTS = "gusts"


@dataclass(frozen=True)
class CautionPeriod:
    kind: CautionKind
    start: datetime
    end: datetime


def get_condition(hour: WeatherHour) -> WeatherCondition | None:
    if has_caution(hour, CautionKind.THUNDER):
        return WeatherCondition.THUNDERSTORM
    return None if hour.weather_code is None else CONDITIONS_BY_WMO_CODE.get(hour.weather_code)


def has_caution(hour: WeatherHour, kind: CautionKind) -> bool:
    match kind:
        case CautionKind.THUNDER:
            return _is_at_least(hour.weather_code, MIN_THUNDER_WEATHER_CODE)
        case CautionKind.WIND:
            return _is_at_least(hour.wind_speed_mps, CAUTION_WIND_SPEED_MPS)
        case CautionKind.GUSTS:
            return _is_at_least(hour.wind_gust_mps, CAUTION_WIND_GUST_MPS)


def find_caution_periods(hours: Sequence[WeatherHour]) -> list[CautionPeriod]:
    """Return each run of consecutive `hours` with a caution, ordered by the priority of its kind and then by time."""
    periods = []
    for kind in CautionKind:
        runs = [list(run) for is_caution, run in groupby(hours, partial(has_caution, kind=kind)) if is_caution]
        periods += [CautionPeriod(kind, run[0].start, run[-1].end) for run in runs]
    return periods


def _is_at_least(value: float | None, threshold: float) -> bool:
    return value is not None and value >= threshold
