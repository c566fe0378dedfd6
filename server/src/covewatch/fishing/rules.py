"""The fishing outlook score. Each of its five parts is all or nothing, and an unknown value scores nothing."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

PRESSURE_POINTS = 40
WIND_POINTS = 20
SUN_POINTS = 20
CLOUD_POINTS = 10
CLARITY_POINTS = 10

PRESSURE_TREND_PERIOD = timedelta(hours=3)
MAX_STEADY_PRESSURE_CHANGE_HPA = 1.0
MIN_LIGHT_WIND_SPEED_MPS = 2
MAX_LIGHT_WIND_SPEED_MPS = 6
MAX_SUN_EVENT_INTERVAL = timedelta(hours=1)
MIN_CLOUD_COVER_PERCENT = 50

MIN_FAIR_SCORE = 40
MIN_GOOD_SCORE = 60
MIN_EXCELLENT_SCORE = 80


class FishingRating(StrEnum):
    POOR = "poor"
    FAIR = "fair"
    GOOD = "good"
    EXCELLENT = "excellent"


class PressureTrend(StrEnum):
    FALLING = "falling"
    STEADY = "steady"
    RISING = "rising"


class WindStrength(StrEnum):
    """`light` is 2 to 6 m/s. `calm` is below that range and `strong` is above it."""

    CALM = "calm"
    LIGHT = "light"
    STRONG = "strong"


class SunEventKind(StrEnum):
    SUNRISE = "sunrise"
    SUNSET = "sunset"


@dataclass(frozen=True, order=True)
class SunEvent:
    time: datetime
    kind: SunEventKind


def calculate_pressure_change_hpa(*, earlier_hpa: float | None, later_hpa: float | None) -> float | None:
    if earlier_hpa is None or later_hpa is None:
        return None
    # Unrounded, 1024.4 - 1023.4 exceeds the inclusive limit of 1.0.
    return round(later_hpa - earlier_hpa, 2)


def get_pressure_trend(change_hpa: float | None) -> PressureTrend | None:
    if change_hpa is None:
        return None
    if abs(change_hpa) <= MAX_STEADY_PRESSURE_CHANGE_HPA:
        return PressureTrend.STEADY
    return PressureTrend.RISING if change_hpa > 0 else PressureTrend.FALLING


def get_wind_strength(speed_mps: float | None) -> WindStrength | None:
    if speed_mps is None:
        return None
    if speed_mps < MIN_LIGHT_WIND_SPEED_MPS:
        return WindStrength.CALM
    return WindStrength.LIGHT if speed_mps <= MAX_LIGHT_WIND_SPEED_MPS else WindStrength.STRONG


def find_nearby_sun_event(hour_start: datetime, sorted_events: Sequence[SunEvent]) -> SunEventKind | None:
    index = bisect_left(sorted_events, hour_start - MAX_SUN_EVENT_INTERVAL, key=lambda event: event.time)
    if index < len(sorted_events) and sorted_events[index].time <= hour_start + MAX_SUN_EVENT_INTERVAL:
        return sorted_events[index].kind
    return None


def get_rating(score: int) -> FishingRating:
    if score >= MIN_EXCELLENT_SCORE:
        return FishingRating.EXCELLENT
    if score >= MIN_GOOD_SCORE:
        return FishingRating.GOOD
    return FishingRating.FAIR if score >= MIN_FAIR_SCORE else FishingRating.POOR


def calculate_mean_score(scores: Sequence[int]) -> int:
    """Round down, so that the result is in the band of the exact mean."""
    return sum(scores) // len(scores)
