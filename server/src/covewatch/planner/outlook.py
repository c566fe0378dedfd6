"""Builds the timeline and the best window of one lake-local date."""

from collections.abc import Sequence
from datetime import date, datetime, tzinfo

from covewatch.api.schemas import build_local_time, build_local_time_range
from covewatch.fishing.rules import calculate_mean_score, get_rating
from covewatch.fishing.schemas import FishingHour
from covewatch.fishing.scoring import find_fishing_windows, score_hours
from covewatch.planner.forecasts import LakeForecast
from covewatch.planner.rules import CandidateHour, find_best_window
from covewatch.planner.schemas import BestWindow, DayOutlook, DayOutlookHour
from covewatch.times import TimeRange, get_day_range
from covewatch.weather.cautions import find_cautions
from covewatch.weather.data import SunDay
from covewatch.weather.open_meteo import ATTRIBUTION
from covewatch.weather.rules import list_detailed_dates
from covewatch.weather.schemas import DetailedForecastHour
from covewatch.weather.serialization import build_forecast_day


def build_day_outlook(forecast: LakeForecast, *, local_date: date, now: datetime) -> DayOutlook | None:
    """Return None if the day has ended, or if the forecast ends before the day does."""
    weather, time_zone, is_supported = forecast.weather, forecast.time_zone, forecast.lake.supported
    day_range = get_day_range(local_date, time_zone)
    hours = weather.data.list_hours(TimeRange(max(day_range.start, now), day_range.end))
    sun_day = next((day for day in weather.data.days if day.date == local_date), None)
    if sun_day is None or not hours or hours[-1].end_time < day_range.end:
        return None

    fishing_hours = score_hours(hours, weather=weather.data, clarity=forecast.clarity)
    outlook_hours = [
        _build_hour(hour, fishing_hour if is_supported else None)
        for hour, fishing_hour in zip(hours, fishing_hours, strict=True)
    ]
    daylight = _find_daylight(sun_day, day_range, hours)
    return DayOutlook(
        **dict(build_forecast_day(sun_day, time_zone)),
        lake_id=forecast.lake.id,
        selectable_dates=list_detailed_dates(now, time_zone),
        fetched_at=build_local_time(weather.fetched_at, time_zone),
        is_fallback=weather.is_fallback,
        start=build_local_time(day_range.start, time_zone),
        daylight=build_local_time_range(daylight, time_zone) if daylight else None,
        hours=outlook_hours,
        fishing_windows=find_fishing_windows(fishing_hours, time_zone) if is_supported else None,
        best_window=_build_best_window(outlook_hours, daylight, time_zone),
        cautions=find_cautions(hours, time_zone),
        attribution=ATTRIBUTION,
    )


def _build_hour(hour: DetailedForecastHour, fishing_hour: FishingHour | None) -> DayOutlookHour:
    return DayOutlookHour(
        **vars(hour),
        fishing_score=fishing_hour.score if fishing_hour else None,
        fishing_rating=fishing_hour.rating if fishing_hour else None,
    )


def _find_daylight(sun_day: SunDay, day_range: TimeRange, hours: Sequence[DetailedForecastHour]) -> TimeRange | None:
    if sun_day.sunrise and sun_day.sunset:
        return day_range.intersect(TimeRange(sun_day.sunrise, sun_day.sunset))
    is_polar_day = all(hour.is_day for hour in hours)
    return day_range if is_polar_day else None


def _build_best_window(
    hours: Sequence[DayOutlookHour], daylight: TimeRange | None, time_zone: tzinfo
) -> BestWindow | None:
    window = find_best_window(
        [
            CandidateHour(hour.start.utc, hour.wind_speed_mps, hour.precipitation_mm, hour.fishing_score)
            for hour in hours
        ]
    )
    if window is None:
        return None
    window_hours = [hour for hour in hours if window.start <= hour.start.utc < window.end]
    scores = [hour.fishing_score for hour in window_hours if hour.fishing_score is not None]
    mean_score = calculate_mean_score(scores) if scores else None
    daylight_part = window.intersect(daylight) if daylight else None
    return BestWindow(
        **dict(build_local_time_range(window, time_zone)),
        fishing_score=mean_score,
        fishing_rating=None if mean_score is None else get_rating(mean_score),
        daylight=build_local_time_range(daylight_part, time_zone) if daylight_part else None,
    )
