from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from covewatch.runs import find_runs
from covewatch.times import ONE_HOUR, TimeRange

# Both limits are exclusive.
WIND_SPEED_LIMIT_MPS = 8
PRECIPITATION_LIMIT_MM = 0.5


class BestWindowChange(StrEnum):
    """`appeared`: no hour qualified when the plan was saved. `disappeared`: none does now."""

    UNCHANGED = "unchanged"
    SHORTENED = "shortened"
    EXTENDED = "extended"
    MOVED = "moved"
    APPEARED = "appeared"
    DISAPPEARED = "disappeared"


@dataclass(frozen=True)
class CandidateHour:
    start: datetime
    wind_speed_mps: float | None
    precipitation_mm: float | None
    fishing_score: int | None


def is_calm_and_dry(hour: CandidateHour) -> bool:
    if hour.wind_speed_mps is None or hour.precipitation_mm is None:
        return False
    return hour.wind_speed_mps < WIND_SPEED_LIMIT_MPS and hour.precipitation_mm < PRECIPITATION_LIMIT_MM


def find_best_window(hours: Sequence[CandidateHour]) -> TimeRange | None:
    """Return the longest calm and dry run. A tie goes to the higher fishing score, and then to the earlier run."""
    runs = find_runs(hours, is_calm_and_dry)
    # Between runs of equal length the total orders as the mean does, and `max` returns the first of equal items.
    best_run = max(runs, key=lambda run: (len(run), sum(hour.fishing_score or 0 for hour in run)), default=None)
    return TimeRange(best_run[0].start, best_run[-1].start + ONE_HOUR) if best_run else None


def classify_window_change(*, saved: TimeRange | None, current: TimeRange | None) -> BestWindowChange:
    if saved == current:
        return BestWindowChange.UNCHANGED
    if saved is None:
        return BestWindowChange.APPEARED
    if current is None:
        return BestWindowChange.DISAPPEARED
    overlap = saved.intersect(current)
    if overlap == current:
        return BestWindowChange.SHORTENED
    return BestWindowChange.EXTENDED if overlap == saved else BestWindowChange.MOVED
