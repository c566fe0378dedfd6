from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Attribution, LocalTime, LocalTimeRange
from covewatch.fishing.rules import FishingRating
from covewatch.fishing.schemas import FishingWindow
from covewatch.planner.rules import BestWindowChange
from covewatch.weather.schemas import DetailedForecastHour, ForecastDay, WeatherCaution

Notes = Annotated[str, Field(max_length=1000), NORMALIZED_TEXT]


class DayPlanCreate(ApiModel):
    lake_id: UUID
    date: date
    notes: Notes | None = None


class DayPlanUpdate(ApiModel):
    notes: Notes | None


class DayOutlookHour(DetailedForecastHour):
    """The fishing fields are `null` on an unsupported lake."""

    fishing_score: int | None
    fishing_rating: FishingRating | None


class BestWindow(LocalTimeRange):
    """The longest run of calm and dry hours. The fishing fields are `null` on an unsupported lake."""

    fishing_score: int | None = Field(description="The mean of its hours, rounded down.")
    fishing_rating: FishingRating | None
    daylight: LocalTimeRange | None = Field(description="Its part in daylight. `null` if it is all at night.")


class DayOutlook(ForecastDay):
    lake_id: UUID
    selectable_dates: list[date] = Field(description="Today and six more days, in the lake's time zone.")
    fetched_at: LocalTime
    is_fallback: bool = Field(description="The provider is unavailable, and this is from the last forecast it gave.")
    start: LocalTime = Field(description="The local midnight that starts `date`.")
    daylight: LocalTimeRange | None = Field(description="The rest of the day is night. `null` in a polar night.")
    hours: list[DayOutlookHour] = Field(description="Today's start at the current hour. A DST day has 23 or 25.")
    fishing_windows: list[FishingWindow] | None = Field(description="Within `hours`. `null` on an unsupported lake.")
    best_window: BestWindow | None = Field(description="`null` if no hour qualifies.")
    cautions: list[WeatherCaution] = Field(
        description="Within `hours`, most important first. Show the first that has not ended, whatever its `showFrom`."
    )
    attribution: Attribution


class DayPlanComparison(ApiModel):
    """A plan against the latest forecast. Hours that have only elapsed are not a change."""

    change: BestWindowChange
    current_best_window: BestWindow | None
    cautions: list[WeatherCaution] = Field(description="As in the day outlook.")
    fetched_at: LocalTime
    is_fallback: bool


class DayPlan(ApiModel):
    id: UUID
    lake_id: UUID
    lake_name: str
    date: date
    day_end: LocalTime = Field(description="The plan is in the past from this time.")
    notes: str | None
    best_window_start: LocalTime | None = Field(description="As of `savedAt`. `null` if no hour qualified.")
    best_window_end: LocalTime | None
    saved_at: datetime
    comparison: DayPlanComparison | None = Field(description="`null` for a past day, without Pro or a forecast.")


class DayPlanPage(Page[DayPlan]):
    pass
