"""Applies the score to the hours of a forecast."""

from collections.abc import Sequence
from datetime import tzinfo

from covewatch.api.schemas import build_local_time
from covewatch.fishing import rules, schemas
from covewatch.fishing.models import WaterClarity
from covewatch.fishing.rules import PressureTrend, SunEvent, SunEventKind, WindStrength
from covewatch.runs import find_runs
from covewatch.times import ONE_HOUR
from covewatch.weather.data import SunDay, WeatherData
from covewatch.weather.schemas import DetailedForecastHour


def build_factors(
    *,
    pressure_change_hpa: float | None,
    wind_speed_mps: float | None,
    sun_event: SunEventKind | None,
    cloud_cover_percent: float | None,
    clarity: WaterClarity | None,
) -> list[schemas.FishingFactor]:
    trend = rules.get_pressure_trend(pressure_change_hpa)
    strength = rules.get_wind_strength(wind_speed_mps)
    is_cloudy = cloud_cover_percent is not None and cloud_cover_percent >= rules.MIN_CLOUD_COVER_PERCENT

    pressure_points = rules.PRESSURE_POINTS if trend in (PressureTrend.STEADY, PressureTrend.FALLING) else 0
    wind_points = rules.WIND_POINTS if strength is WindStrength.LIGHT else 0
    sun_points = rules.SUN_POINTS if sun_event else 0
    cloud_points = rules.CLOUD_POINTS if is_cloudy else 0
    clarity_points = rules.CLARITY_POINTS if clarity is WaterClarity.STAINED else 0
    factors: list[schemas.FishingFactor] = [
        schemas.PressureFactor(kind="pressure", points=pressure_points, trend=trend, change_hpa=pressure_change_hpa),
        schemas.WindFactor(kind="wind", points=wind_points, strength=strength, wind_speed_mps=wind_speed_mps),
        schemas.SunFactor(kind="sun", points=sun_points, event=sun_event),
        schemas.CloudFactor(kind="cloud", points=cloud_points, cloud_cover_percent=cloud_cover_percent),
        schemas.ClarityFactor(kind="clarity", points=clarity_points, clarity=clarity),
    ]
    return sorted(factors, key=lambda factor: -factor.points)


def score_hours(
    hours: Sequence[DetailedForecastHour], *, weather: WeatherData, clarity: WaterClarity | None
) -> list[schemas.FishingHour]:
    """`weather` supplies the sun times, and the pressure before the first of `hours`."""
    pressures_by_time = {hour.start.utc: hour.pressure_hpa for hour in weather.hours}
    sun_events = _list_sun_events(weather.days)

    def score_hour(hour: DetailedForecastHour) -> schemas.FishingHour:
        earlier_hpa = pressures_by_time.get(hour.start.utc - rules.PRESSURE_TREND_PERIOD)
        change_hpa = rules.calculate_pressure_change_hpa(earlier_hpa=earlier_hpa, later_hpa=hour.pressure_hpa)
        factors = build_factors(
            pressure_change_hpa=change_hpa,
            wind_speed_mps=hour.wind_speed_mps,
            sun_event=rules.find_nearby_sun_event(hour.start.utc, sun_events),
            cloud_cover_percent=hour.cloud_cover_percent,
            clarity=clarity,
        )
        score = sum(factor.points for factor in factors)
        return schemas.FishingHour(
            start=hour.start, is_day=hour.is_day, score=score, rating=rules.get_rating(score), factors=factors
        )

    return [score_hour(hour) for hour in hours]


def find_fishing_windows(hours: Sequence[schemas.FishingHour], time_zone: tzinfo) -> list[schemas.FishingWindow]:
    return [_build_window(run, time_zone) for run in find_runs(hours, lambda hour: hour.score >= rules.MIN_GOOD_SCORE)]


def _build_window(hours: Sequence[schemas.FishingHour], time_zone: tzinfo) -> schemas.FishingWindow:
    score = rules.calculate_mean_score([hour.score for hour in hours])
    end = build_local_time(hours[-1].start.utc + ONE_HOUR, time_zone)
    return schemas.FishingWindow(start=hours[0].start, end=end, score=score, rating=rules.get_rating(score))


def _list_sun_events(days: Sequence[SunDay]) -> list[SunEvent]:
    sunrises = [SunEvent(day.sunrise, SunEventKind.SUNRISE) for day in days if day.sunrise]
    sunsets = [SunEvent(day.sunset, SunEventKind.SUNSET) for day in days if day.sunset]
    return sorted(sunrises + sunsets)
