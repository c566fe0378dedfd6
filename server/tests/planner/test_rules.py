from fractions import Fraction
from itertools import combinations

import pytest
from hypothesis import given, seed, settings, strategies

from covewatch.planner.rules import CandidateHour, classify_window_change, find_best_window, is_calm_and_dry
from covewatch.times import ONE_HOUR
from tests.fakes.clock import START_TIME, build_hour_range

# Wind in m/s, precipitation in mm and fishing score.
WINDY = (8, 0, 100)
FAIR = (3, 0, 40)
EXCELLENT = (3, 0, 100)
UNSCORED = (3, 0, None)

HOUR_VALUES_STRATEGY = strategies.tuples(
    strategies.sampled_from([0, 1, 3, 5, 6, 7, 7.9, 8, None]),
    strategies.sampled_from([0, 0.1, 0.2, 0.3, 0.4, 0.49, 0.5, None]),
    strategies.sampled_from([0, 40, 60, 100]),
)


def build_hours(hour_values):
    return [CandidateHour(START_TIME + index * ONE_HOUR, *values) for index, values in enumerate(hour_values)]


def find_best_window_by_brute_force(hour_values):
    ranked_windows = [
        (end - start, Fraction(sum(score for *_, score in hour_values[start:end]), end - start), -start, (start, end))
        for start, end in combinations(range(len(hour_values) + 1), 2)
        if all(None not in (wind, rain) and wind < 8 and rain < 0.5 for wind, rain, _ in hour_values[start:end])
    ]
    return build_hour_range(*max(ranked_windows)[-1]) if ranked_windows else None


@pytest.mark.parametrize(
    ("wind_speed_mps", "precipitation_mm", "expected"),
    [(0, 0, True), (7.9, 0.49, True), (8, 0, False), (0, 0.5, False), (None, 0, False), (0, None, False)],
)
def test_hour_must_be_known_to_be_below_both_limits(wind_speed_mps, precipitation_mm, expected):
    assert is_calm_and_dry(CandidateHour(START_TIME, wind_speed_mps, precipitation_mm, 60)) is expected


@pytest.mark.parametrize(
    ("hour_values", "expected_window"),
    [
        pytest.param([WINDY, WINDY], None, id="no hour qualifies"),
        pytest.param([FAIR, FAIR], build_hour_range(0, 2), id="every hour qualifies"),
        pytest.param([EXCELLENT, WINDY, FAIR, FAIR], build_hour_range(2, 4), id="length precedes score"),
        pytest.param([FAIR, WINDY, EXCELLENT], build_hour_range(2, 3), id="tie goes to the higher score"),
        pytest.param([FAIR, WINDY, FAIR], build_hour_range(0, 1), id="full tie goes to the earlier run"),
        pytest.param([UNSCORED, WINDY, UNSCORED], build_hour_range(0, 1), id="tie without scores"),
    ],
)
def test_best_window_is_the_longest_run(hour_values, expected_window):
    assert find_best_window(build_hours(hour_values)) == expected_window


@seed(1)
@settings(max_examples=300, deadline=None, database=None)
@given(strategies.lists(HOUR_VALUES_STRATEGY, max_size=25))
def test_best_window_matches_brute_force(hour_values):
    assert find_best_window(build_hours(hour_values)) == find_best_window_by_brute_force(hour_values)


@pytest.mark.parametrize(
    ("saved", "current", "expected_change"),
    [
        (None, None, "unchanged"),
        (build_hour_range(2, 6), build_hour_range(2, 6), "unchanged"),
        (build_hour_range(2, 6), build_hour_range(2, 5), "shortened"),
        (build_hour_range(2, 6), build_hour_range(1, 6), "extended"),
        (build_hour_range(2, 6), build_hour_range(3, 7), "moved"),
        (build_hour_range(2, 6), build_hour_range(8, 9), "moved"),
        (None, build_hour_range(2, 6), "appeared"),
        (build_hour_range(2, 6), None, "disappeared"),
    ],
)
def test_change_is_classified_by_containment(saved, current, expected_change):
    assert classify_window_change(saved=saved, current=current) == expected_change
