"""A forecast as it is cached, independent of the provider. None means unknown, never zero."""

from datetime import date, datetime

from pydantic import BaseModel

from covewatch.times import ONE_HOUR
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
        one_hour_ago = now - ONE_HOUR
        return [hour for hour in self.hours if hour.start.utc > one_hour_ago]
