"""A forecast as it is cached, independent of the provider. None means unknown, never zero."""

from datetime import date, datetime

from pydantic import BaseModel

from covewatch.times import ONE_HOUR


class WeatherHour(BaseModel):
    start: datetime
    # Values at `start`.
    temperature_c: float | None
    wind_speed_mps: float | None
    wind_direction_degrees: float | None
    pressure_hpa: float | None
    cloud_cover_percent: float | None
    is_day: bool | None
    # Values for the hour that follows `start`.
    wind_gust_mps: float | None
    precipitation_mm: float | None
    precipitation_probability_percent: float | None
    weather_code: int | None

    @property
    def end(self) -> datetime:
        return self.start + ONE_HOUR


class SunDay(BaseModel):
    """A time is None on a date without that event, as in a polar summer."""

    date: date
    dawn: datetime | None
    sunrise: datetime | None
    sunset: datetime | None
    dusk: datetime | None


class WeatherData(BaseModel):
    """Starts a day before the fetch, so that a pressure trend exists for the first hours."""

    hours: list[WeatherHour]
    days: list[SunDay]

    def list_remaining_hours(self, now: datetime) -> list[WeatherHour]:
        """Start with the hour that contains `now`."""
        return [hour for hour in self.hours if hour.end > now]
