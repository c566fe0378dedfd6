"""Builds the response for a saved plan, which compares it with the latest forecast."""

from datetime import datetime
from zoneinfo import ZoneInfo

from covewatch.api.schemas import build_local_time, build_optional_local_time
from covewatch.lakes.models import Lake
from covewatch.planner import schemas
from covewatch.planner.forecasts import LakeForecast
from covewatch.planner.models import DayPlan
from covewatch.planner.outlook import build_day_outlook
from covewatch.planner.rules import BestWindowChange, classify_window_change
from covewatch.times import TimeRange, get_day_range


def serialize_plan(plan: DayPlan, *, lake: Lake, forecast: LakeForecast | None, now: datetime) -> schemas.DayPlan:
    time_zone = ZoneInfo(lake.time_zone)
    return schemas.DayPlan(
        id=plan.id,
        lake_id=lake.id,
        lake_name=lake.name,
        date=plan.date,
        day_end=build_local_time(get_day_range(plan.date, time_zone).end, time_zone),
        notes=plan.notes,
        best_window_start=build_optional_local_time(plan.best_window_start, time_zone),
        best_window_end=build_optional_local_time(plan.best_window_end, time_zone),
        saved_at=plan.saved_at,
        comparison=_compare_plan(plan, forecast, now) if forecast else None,
    )


def _compare_plan(plan: DayPlan, forecast: LakeForecast, now: datetime) -> schemas.DayPlanComparison | None:
    outlook = build_day_outlook(forecast, local_date=plan.date, now=now)
    if outlook is None:
        return None
    return schemas.DayPlanComparison(
        change=_detect_change(plan, forecast, outlook),
        current_best_window=outlook.best_window,
        cautions=outlook.cautions,
        fetched_at=outlook.fetched_at,
        is_fallback=outlook.is_fallback,
    )


def _detect_change(plan: DayPlan, forecast: LakeForecast, outlook: schemas.DayOutlook) -> BestWindowChange:
    def remove_elapsed_hours(window: TimeRange | None) -> TimeRange | None:
        return window.intersect(TimeRange(outlook.hours[0].start.utc, outlook.end.utc)) if window else None

    # As the saved window elapses, a later run can become the longest although the forecast is the same. Recomputing
    # the window over the hours that were ahead at `saved_at` isolates the effect of the forecast.
    recomputed_window = _get_window_range(build_day_outlook(forecast, local_date=plan.date, now=plan.saved_at))
    remaining_window = remove_elapsed_hours(plan.best_window)
    if plan.best_window and remove_elapsed_hours(recomputed_window) == remaining_window:
        return BestWindowChange.UNCHANGED
    return classify_window_change(saved=remaining_window or plan.best_window, current=_get_window_range(outlook))


def _get_window_range(outlook: schemas.DayOutlook | None) -> TimeRange | None:
    return outlook.best_window.utc_range if outlook and outlook.best_window else None
