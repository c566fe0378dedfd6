"""Builds the forecast response for one caller and one instant."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from covewatch.api.schemas import build_local_time, build_optional_local_time
from covewatch.lakes.models import Lake
from covewatch.times import get_day_range
from covewatch.weather import schemas
from covewatch.weather.cautions import find_cautions_shown_before
from covewatch.weather.data import SunDay
from covewatch.weather.open_meteo import ATTRIBUTION
from covewatch.weather.rules import BASIC_HOUR_COUNT, DETAILED_DAY_COUNT
from covewatch.weather.service import CachedWeather

BASIC_DAY_COUNT = 2


def build_forecast(weather: CachedWeather, *, lake: Lake, is_pro: bool, now: datetime) -> schemas.Forecast:
    time_zone = ZoneInfo(lake.time_zone)
    hours = weather.data.list_remaining_hours(now)
    days = [day for day in weather.data.days if day.date >= now.astimezone(time_zone).date()]
    basic_hours = [_remove_pro_fields(hour) for hour in hours[:BASIC_HOUR_COUNT]]
    last_hour_end = (hours[-1] if is_pro else basic_hours[-1]).end_time
    return schemas.Forecast(
        lake_id=lake.id,
        fetched_at=build_local_time(weather.fetched_at, time_zone),
        is_fallback=weather.is_fallback,
        hours=basic_hours,
        days=[build_forecast_day(day, time_zone) for day in days[:BASIC_DAY_COUNT]],
        cautions=find_cautions_shown_before(last_hour_end, hours, time_zone),
        detailed_days=_build_detailed_days(days[:DETAILED_DAY_COUNT], hours, time_zone) if is_pro else None,
        attribution=ATTRIBUTION,
    )


def _remove_pro_fields(hour: schemas.DetailedForecastHour) -> schemas.ForecastHour:
    return schemas.ForecastHour.model_validate(vars(hour))


def build_forecast_day(day: SunDay, time_zone: ZoneInfo) -> schemas.ForecastDay:
    return schemas.ForecastDay(
        date=day.date,
        end=build_local_time(get_day_range(day.date, time_zone).end, time_zone),
        sunrise=build_optional_local_time(day.sunrise, time_zone),
        sunset=build_optional_local_time(day.sunset, time_zone),
    )


def _build_detailed_days(
    days: Sequence[SunDay], hours: Sequence[schemas.DetailedForecastHour], time_zone: ZoneInfo
) -> list[schemas.DetailedForecastDay]:
    hours_by_date = defaultdict(list)
    for hour in hours:
        hours_by_date[hour.start.utc.astimezone(time_zone).date()].append(hour)
    return [_build_detailed_day(day, hours_by_date[day.date], time_zone) for day in days if day.date in hours_by_date]


def _build_detailed_day(
    day: SunDay, hours: Sequence[schemas.DetailedForecastHour], time_zone: ZoneInfo
) -> schemas.DetailedForecastDay:
    return schemas.DetailedForecastDay(
        **dict(build_forecast_day(day, time_zone)),
        dawn=build_optional_local_time(day.dawn, time_zone),
        dusk=build_optional_local_time(day.dusk, time_zone),
        min_temperature_c=_aggregate_values(min, [hour.temperature_c for hour in hours]),
        max_temperature_c=_aggregate_values(max, [hour.temperature_c for hour in hours]),
        max_wind_speed_mps=_aggregate_values(max, [hour.wind_speed_mps for hour in hours]),
        max_wind_gust_mps=_aggregate_values(max, [hour.wind_gust_mps for hour in hours]),
        total_precipitation_mm=_aggregate_values(sum, [hour.precipitation_mm for hour in hours]),
        hours=list(hours),
    )


def _aggregate_values(aggregate: Callable[[list[float]], float], values: Sequence[float | None]) -> float | None:
    known_values = [value for value in values if value is not None]
    return round(aggregate(known_values), 2) if len(known_values) == len(values) else None
