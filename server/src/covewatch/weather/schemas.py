from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from covewatch.api.schemas import ApiModel, Attribution, LocalTime
from covewatch.times import ONE_HOUR
from covewatch.weather.rules import CautionKind, WeatherCondition


class ForecastHour(ApiModel):
    """The 60 minutes from `start`. `null` means unknown, never calm or dry."""

    start: LocalTime
    condition: WeatherCondition | None
    is_day: bool | None
    temperature_c: float | None
    wind_speed_mps: float | None
    wind_direction_degrees: float | None = Field(description="Where the wind blows from, clockwise from north.")
    precipitation_mm: float | None
    precipitation_probability_percent: float | None
    caution_kinds: list[CautionKind]

    @property
    def end_time(self) -> datetime:
        return self.start.utc + ONE_HOUR


class DetailedForecastHour(ForecastHour):
    wind_gust_mps: float | None
    pressure_hpa: float | None = Field(description="At sea level.")
    cloud_cover_percent: float | None


class ForecastDay(ApiModel):
    """One lake-local date. A time is `null` on a date without that event."""

    date: date
    end: LocalTime = Field(description="The next local midnight.")
    sunrise: LocalTime | None
    sunset: LocalTime | None


class DetailedForecastDay(ForecastDay):
    """The minimum, maximums and total cover `hours`, and are `null` if one of their values is unknown."""

    dawn: LocalTime | None = Field(description="Start of civil twilight.")
    dusk: LocalTime | None = Field(description="End of civil twilight.")
    min_temperature_c: float | None
    max_temperature_c: float | None
    max_wind_speed_mps: float | None
    max_wind_gust_mps: float | None
    total_precipitation_mm: float | None
    hours: list[DetailedForecastHour] = Field(description="Today's start at the current hour. A DST day has 23 or 25.")


class WeatherCaution(ApiModel):
    """A run of hours with one kind of danger. It is current from `showFrom` until `end`."""

    kind: CautionKind
    show_from: datetime
    start: LocalTime
    end: LocalTime


class Forecast(ApiModel):
    lake_id: UUID
    fetched_at: LocalTime
    is_fallback: bool = Field(description="The provider is unavailable, and this is the last forecast it gave.")
    hours: list[ForecastHour] = Field(description="24 hours from the current one. An old fallback can have fewer.")
    days: list[ForecastDay] = Field(description="Today and tomorrow.")
    cautions: list[WeatherCaution] = Field(description="Most important first: show the first one that is current.")
    detailed_days: list[DetailedForecastDay] | None = Field(description="Today and six more days. `null` without Pro.")
    attribution: Attribution
