from datetime import date, datetime, timedelta, tzinfo
from enum import StrEnum

BASIC_HOUR_COUNT = 24
DETAILED_DAY_COUNT = 7
CAUTION_LEAD_TIME = timedelta(hours=12)
CAUTION_WIND_SPEED_MPS = 8
CAUTION_WIND_GUST_MPS = 12
MIN_PRECIPITATION_WEATHER_CODE = 51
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


def list_detailed_dates(now: datetime, time_zone: tzinfo) -> list[date]:
    today = now.astimezone(time_zone).date()
    return [today + timedelta(days=day_offset) for day_offset in range(DETAILED_DAY_COUNT)]


def get_condition(weather_code: int | None) -> WeatherCondition | None:
    if weather_code is None:
        return None
    if weather_code >= MIN_THUNDER_WEATHER_CODE:
        return WeatherCondition.THUNDERSTORM
    return CONDITIONS_BY_WMO_CODE.get(weather_code)


def list_caution_kinds(
    *, condition: WeatherCondition | None, wind_speed_mps: float | None, wind_gust_mps: float | None
) -> list[CautionKind]:
    is_present_by_kind = {
        CautionKind.THUNDER: condition is WeatherCondition.THUNDERSTORM,
        CautionKind.WIND: wind_speed_mps is not None and wind_speed_mps >= CAUTION_WIND_SPEED_MPS,
        CautionKind.GUSTS: wind_gust_mps is not None and wind_gust_mps >= CAUTION_WIND_GUST_MPS,
    }
    return [kind for kind, is_present in is_present_by_kind.items() if is_present]
