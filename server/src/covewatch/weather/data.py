"""A forecast as it is cached, independent of the provider. None means unknown, never zero."""

from bisect import bisect_left, bisect_right
from datetime import date, datetime

from pydantic import BaseModel

from covewatch.times import TimeRange
from covewatch.weather.schemas import DetailedForecastHour


class SunDay(BaseModel):
    """A time is None on a date without that event, as in a polar summer."""

    date: date
    dawn: datetime | None
    sunrise: datetime | None
    sunset: datetime | None
    dusk: datetime | None


class WeatherData(BaseModel):
    """Starts a day before the fetch, so that a pressure trend exists for the first hours."""

    # In their response form, because converting a week of hours costs as much as a whole request.
    hours: list[DetailedForecastHour]
    days: list[SunDay]

    def list_remaining_hours(self, now: datetime) -> list[DetailedForecastHour]:
        """Start with the hour that contains `now`."""
        return self.list_hours(TimeRange(now, self.hours[-1].end_time))

    def list_hours(self, time_range: TimeRange) -> list[DetailedForecastHour]:
        """Return the hours that overlap `time_range`."""
        start_index = bisect_right(self.hours, time_range.start, key=lambda hour: hour.end_time)
        end_index = bisect_left(self.hours, time_range.end, key=lambda hour: hour.start.utc)
        return self.hours[start_index:end_index]
