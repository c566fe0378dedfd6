from datetime import UTC, timedelta

import pytest

from covewatch.api.schemas import build_local_time
from covewatch.fishing.models import WaterClarity
from covewatch.fishing.rules import (
    SunEvent,
    SunEventKind,
    calculate_pressure_change_hpa,
    find_nearby_sun_event,
    get_pressure_trend,
    get_rating,
    get_wind_strength,
)
from covewatch.fishing.schemas import FishingHour
from covewatch.fishing.scoring import build_factors, find_fishing_windows
from covewatch.times import ONE_HOUR
from tests.fakes.clock import START_TIME, build_hour_range

UNKNOWN_VALUES = dict.fromkeys(["pressure_change_hpa", "wind_speed_mps", "sun_event", "cloud_cover_percent", "clarity"])
IDEAL_VALUES = {
    "pressure_change_hpa": 0,
    "wind_speed_mps": 4,
    "sun_event": SunEventKind.SUNSET,
    "cloud_cover_percent": 80,
    "clarity": WaterClarity.STAINED,
}


def find_windows(scores):
    hours = [
        FishingHour(
            start=build_local_time(START_TIME + index * ONE_HOUR, UTC),
            is_day=True,
            score=score,
            rating=get_rating(score),
            factors=[],
        )
        for index, score in enumerate(scores)
    ]
    return find_fishing_windows(hours, UTC)


@pytest.mark.parametrize(
    ("values", "expected_score"),
    [
        ({}, 0),
        ({"pressure_change_hpa": -5}, 40),
        ({"pressure_change_hpa": 0}, 40),
        ({"pressure_change_hpa": 1.0}, 40),
        ({"pressure_change_hpa": 1.1}, 0),
        ({"wind_speed_mps": 1.9}, 0),
        ({"wind_speed_mps": 2}, 20),
        ({"wind_speed_mps": 6}, 20),
        ({"wind_speed_mps": 6.1}, 0),
        ({"sun_event": SunEventKind.SUNRISE}, 20),
        ({"sun_event": SunEventKind.SUNSET}, 20),
        ({"cloud_cover_percent": 49}, 0),
        ({"cloud_cover_percent": 50}, 10),
        ({"clarity": WaterClarity.CLEAR}, 0),
        ({"clarity": WaterClarity.STAINED}, 10),
        ({"clarity": WaterClarity.MUDDY}, 0),
        (IDEAL_VALUES, 100),
    ],
)
def test_each_part_scores_all_or_nothing(values, expected_score):
    assert sum(factor.points for factor in build_factors(**UNKNOWN_VALUES | values)) == expected_score


@pytest.mark.parametrize(
    ("earlier_hpa", "later_hpa", "expected_trend"),
    [
        (1023.4, 1024.4, "steady"),
        (1023.4, 1024.5, "rising"),
        (1024.4, 1023.4, "steady"),
        (1024.4, 1023.3, "falling"),
        (None, 1015, None),
        (1015, None, None),
    ],
)
def test_pressure_is_steady_within_one_hectopascal(earlier_hpa, later_hpa, expected_trend):
    change_hpa = calculate_pressure_change_hpa(earlier_hpa=earlier_hpa, later_hpa=later_hpa)

    assert get_pressure_trend(change_hpa) == expected_trend


@pytest.mark.parametrize(("speed_mps", "expected"), [(0, "calm"), (4, "light"), (6.1, "strong"), (None, None)])
def test_wind_strength_names_the_side_of_the_range(speed_mps, expected):
    assert get_wind_strength(speed_mps) == expected


@pytest.mark.parametrize(
    ("offset_minutes", "expected"), [(-61, None), (-60, "sunrise"), (0, "sunrise"), (60, "sunrise"), (61, None)]
)
def test_sun_event_counts_within_sixty_minutes_of_the_hour_start(offset_minutes, expected):
    sunrise = SunEvent(START_TIME + timedelta(minutes=offset_minutes), SunEventKind.SUNRISE)

    assert find_nearby_sun_event(START_TIME, [sunrise]) == expected


@pytest.mark.parametrize(
    ("score", "expected_rating"),
    [(0, "poor"), (39, "poor"), (40, "fair"), (59, "fair"), (60, "good"), (79, "good"), (80, "excellent")],
)
def test_rating_follows_the_bands(score, expected_rating):
    assert get_rating(score) == expected_rating


@pytest.mark.parametrize(
    ("scores", "expected_hours"),
    [([], []), ([59, 50], []), ([60], [(0, 1)]), ([50, 60, 100, 50], [(1, 3)]), ([70, 59, 60, 60], [(0, 1), (2, 4)])],
)
def test_window_is_a_run_of_hours_scoring_sixty_or_more(scores, expected_hours):
    expected_ranges = [build_hour_range(*hours) for hours in expected_hours]

    assert [window.utc_range for window in find_windows(scores)] == expected_ranges


@pytest.mark.parametrize(
    ("scores", "expected"),
    [([60, 100], (80, "excellent")), ([60, 90], (75, "good")), ([80] * 23 + [70], (79, "good"))],
)
def test_window_is_rated_by_its_mean_score(scores, expected):
    (window,) = find_windows(scores)

    assert (window.score, window.rating) == expected
