"""Builds the forecast response for one caller and one instant."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from covewatch.lakes.models import Lake
from covewatch.schemas import LocalTime, build_local_time
from covewatch.weather import schemas
from covewatch.weather.data import SunDay, WeatherHour
from covewatch.weather.open_meteo import ATTRIBUTION
from covewatch.weather.rules import (
    BASIC_HOUR_COUNT,
    CAUTION_LEAD_TIME,
    DETAILED_DAY_COUNT,
    CautionKind,
    find_caution_periods,
    get_condition,
    has_caution,
)
from covewatch.weather.service import CachedWeather

BASIC_DAY_COUNT = 2


def build_forecast(weather: CachedWeather, *, lake: Lake, is_pro: bool, now: datetime) -> schemas.Forecast:
    time_zone = ZoneInfo(lake.time_zone)
    hours = weather.data.list_remaining_hours(now)
    days = [day for day in weather.data.days if day.date >= now.astimezone(time_zone).date()]
    basic_hours = hours[:BASIC_HOUR_COUNT]
    return schemas.Forecast(
        lake_id=lake.id,
        fetched_at=build_local_time(weather.fetched_at, time_zone),
        is_fallback=weather.is_fallback,
        hours=[schemas.ForecastHour.model_validate(_get_hour_fields(hour, time_zone)) for hour in basic_hours],
        days=[_build_day(day, time_zone) for day in days[:BASIC_DAY_COUNT]],
        cautions=_build_cautions(hours, time_zone, until=(hours if is_pro else basic_hours)[-1].end),
        detailed_days=_build_detailed_days(days[:DETAILED_DAY_COUNT], hours, time_zone) if is_pro else None,
        attribution=ATTRIBUTION,
    )


def _build_cautions(
    hours: Sequence[WeatherHour], time_zone: ZoneInfo, *, until: datetime
) -> list[schemas.WeatherCaution]:
    """Include every caution that becomes current before `until`, for a phone that keeps the response offline."""
    return [
        schemas.WeatherCaution(
            kind=period.kind,
            show_from=period.start - CAUTION_LEAD_TIME,
            start=build_local_time(period.start, time_zone),
            end=build_local_time(period.end, time_zone),
        )
        for period in find_caution_periods(hours)
        if period.start - CAUTION_LEAD_TIME < until
    ]


def _get_hour_fields(hour: WeatherHour, time_zone: ZoneInfo) -> dict[str, object]:
    """Return the fields of `DetailedForecastHour`. Validating them as a `ForecastHour` drops the Pro fields."""
    return vars(hour) | {
        "start": build_local_time(hour.start, time_zone),
        "condition": get_condition(hour),
        "caution_kinds": [kind for kind in CautionKind if has_caution(hour, kind)],
    }


def _build_day(day: SunDay, time_zone: ZoneInfo) -> schemas.ForecastDay:
    return schemas.ForecastDay(
        date=day.date,
        end=build_local_time(datetime.combine(day.date + timedelta(days=1), time.min, time_zone), time_zone),
        sunrise=_build_optional_time(day.sunrise, time_zone),
        sunset=_build_optional_time(day.sunset, time_zone),
    )


def _build_detailed_days(
    days: Sequence[SunDay], hours: Sequence[WeatherHour], time_zone: ZoneInfo
) -> list[schemas.DetailedForecastDay]:
    hours_by_date = defaultdict(list)
    for hour in hours:
        hours_by_date[hour.start.astimezone(time_zone).date()].append(hour)
    return [_build_detailed_day(day, hours_by_date[day.date], time_zone) for day in days if day.date in hours_by_date]


def _build_detailed_day(day: SunDay, hours: Sequence[WeatherHour], time_zone: ZoneInfo) -> schemas.DetailedForecastDay:
    return schemas.DetailedForecastDay(
        **dict(_build_day(day, time_zone)),
        dawn=_build_optional_time(day.dawn, time_zone),
        dusk=_build_optional_time(day.dusk, time_zone),
        min_temperature_c=_aggregate_values(min, [hour.temperature_c for hour in hours]),
        max_temperature_c=_aggregate_values(max, [hour.temperature_c for hour in hours]),
        max_wind_speed_mps=_aggregate_values(max, [hour.wind_speed_mps for hour in hours]),
        max_wind_gust_mps=_aggregate_values(max, [hour.wind_gust_mps for hour in hours]),
        total_precipitation_mm=_aggregate_values(sum, [hour.precipitation_mm for hour in hours]),
        hours=[schemas.DetailedForecastHour.model_validate(_get_hour_fields(hour, time_zone)) for hour in hours],
    )


def _aggregate_values(aggregate: Callable[[list[float]], float], values: Sequence[float | None]) -> float | None:
    known_values = [value for value in values if value is not None]
    return round(aggregate(known_values), 2) if len(known_values) == len(values) else None


def _build_optional_time(event_time: datetime | None, time_zone: ZoneInfo) -> LocalTime | None:
    return build_local_time(event_time, time_zone) if event_time else None
