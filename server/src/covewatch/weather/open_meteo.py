"""The adapter for Open-Meteo's forecast API."""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BaseModel, Field, NonNegativeFloat, NonNegativeInt, PositiveFloat, model_validator

from covewatch.api.schemas import Attribution, Timestamp, build_local_time
from covewatch.times import ONE_HOUR
from covewatch.upstream.client import ProviderClient, ProviderError, parse_response
from covewatch.weather.data import SunDay, WeatherData
from covewatch.weather.rules import BASIC_HOUR_COUNT, MIN_PRECIPITATION_WEATHER_CODE, get_condition, list_caution_kinds
from covewatch.weather.schemas import DetailedForecastHour
from covewatch.weather.twilight import calculate_twilight

ATTRIBUTION = Attribution(text="Weather data by Open-Meteo.com", url="https://open-meteo.com/")
# Beyond the seven days that are shown, so that they are still complete during an outage of a day.
FORECAST_DAY_COUNT = 9
# A response that lacks one of these within the basic forecast could hide a caution, so it counts as an outage.
REQUIRED_VARIABLE_NAMES = ("temperature_2m", "wind_speed_10m", "wind_gusts_10m", "precipitation", "weather_code")


def clamp_percentage(value: float) -> float:
    """The provider can overshoot by a point or two, which must not cost the whole forecast."""
    return min(max(value, 0), 100)


Percentage = Annotated[float, AfterValidator(clamp_percentage)]


class TimeSeries(BaseModel, allow_inf_nan=False):
    """Parallel arrays."""

    time: list[Timestamp]

    @model_validator(mode="after")
    def check_array_lengths(self) -> Self:
        if any(len(values) != len(self.time) for _name, values in self):
            raise ValueError("every array must have the length of time")
        return self


class HourlySeries(TimeSeries):
    temperature_2m: list[float | None]
    wind_speed_10m: list[NonNegativeFloat | None]
    wind_direction_10m: list[NonNegativeFloat | None]
    wind_gusts_10m: list[NonNegativeFloat | None]
    precipitation: list[NonNegativeFloat | None]
    precipitation_probability: list[Percentage | None]
    pressure_msl: list[PositiveFloat | None]
    cloud_cover: list[Percentage | None]
    weather_code: list[NonNegativeInt | None]
    is_day: list[bool | None]

    @model_validator(mode="after")
    def check_time_steps(self) -> Self:
        if any(later - earlier != ONE_HOUR for earlier, later in pairwise(self.time)):
            raise ValueError("time must ascend in steps of one hour")
        return self


class DailySeries(TimeSeries):
    sunrise: list[Timestamp | None]
    sunset: list[Timestamp | None]


class HourlyUnits(BaseModel):
    wind_speed_10m: Literal["m/s"]
    wind_gusts_10m: Literal["m/s"]
    temperature_2m: Literal["°C"]
    precipitation: Literal["mm"]
    pressure_msl: Literal["hPa"]
    time: Literal["unixtime"]


class ForecastResponse(BaseModel):
    hourly_units: HourlyUnits
    utc_offset_seconds: int = Field(gt=-86_400, lt=86_400)
    hourly: HourlySeries
    daily: DailySeries


@dataclass(frozen=True)
class ForecastLocation:
    lat: float
    lng: float
    time_zone: ZoneInfo


@dataclass(frozen=True)
class OpenMeteoAdapter:
    client: ProviderClient

    async def fetch_weather(self, location: ForecastLocation, *, now: datetime) -> WeatherData:
        parameters: dict[str, str | float] = {
            "latitude": round(location.lat, 4),
            "longitude": round(location.lng, 4),
            "timezone": location.time_zone.key,
            "hourly": _format_variable_names(HourlySeries),
            "daily": _format_variable_names(DailySeries),
            "wind_speed_unit": "ms",
            # ISO times use one UTC offset throughout, so they are an hour off after a DST change.
            "timeformat": "unixtime",
            "past_days": 1,
            "forecast_days": FORECAST_DAY_COUNT,
        }
        content = await self.client.fetch_content(self.client.build_url("/v1/forecast", parameters))
        response = parse_response(content, ForecastResponse)
        _check_basic_forecast(response.hourly, now)
        return build_weather_data(response, location)


def build_weather_data(response: ForecastResponse, location: ForecastLocation) -> WeatherData:
    return WeatherData(
        hours=[_build_hour(response.hourly, index, location) for index in range(len(response.hourly.time) - 1)],
        days=[_build_day(response, index, location) for index in range(len(response.daily.time))],
    )


def _format_variable_names(series_class: type[TimeSeries]) -> str:
    return ",".join(name for name in series_class.model_fields if name != "time")


def _build_hour(hourly: HourlySeries, index: int, location: ForecastLocation) -> DetailedForecastHour:
    # Gusts and precipitation describe the hour before their timestamp.
    next_index = index + 1
    condition = get_condition(_select_weather_code(hourly.weather_code[index], hourly.weather_code[next_index]))
    speed_mps, gust_mps = hourly.wind_speed_10m[index], hourly.wind_gusts_10m[next_index]
    return DetailedForecastHour(
        start=build_local_time(hourly.time[index], location.time_zone),
        condition=condition,
        is_day=hourly.is_day[index],
        temperature_c=hourly.temperature_2m[index],
        wind_speed_mps=speed_mps,
        wind_direction_degrees=hourly.wind_direction_10m[index],
        wind_gust_mps=gust_mps,
        precipitation_mm=hourly.precipitation[next_index],
        precipitation_probability_percent=hourly.precipitation_probability[next_index],
        pressure_hpa=hourly.pressure_msl[index],
        cloud_cover_percent=hourly.cloud_cover[index],
        caution_kinds=list_caution_kinds(condition=condition, wind_speed_mps=speed_mps, wind_gust_mps=gust_mps),
    )


def _select_weather_code(start_code: int | None, end_code: int | None) -> int | None:
    """A code for cloud or fog describes its instant. One for precipitation or thunder describes the hour before."""
    return start_code if _is_sky_code(start_code) and _is_sky_code(end_code) else end_code


def _is_sky_code(weather_code: int | None) -> bool:
    return weather_code is not None and weather_code < MIN_PRECIPITATION_WEATHER_CODE


def _build_day(response: ForecastResponse, index: int, location: ForecastLocation) -> SunDay:
    local_date = (response.daily.time[index] + timedelta(seconds=response.utc_offset_seconds)).date()
    sunrise, sunset = response.daily.sunrise[index], response.daily.sunset[index]
    # The provider encodes polar night and polar day as 0 and 24 hours of daylight.
    if sunrise and sunset and not timedelta() < sunset - sunrise < timedelta(days=1):
        sunrise = sunset = None
    dawn, dusk = calculate_twilight(
        lat=location.lat, lng=location.lng, local_date=local_date, time_zone=location.time_zone
    )
    return SunDay(date=local_date, dawn=dawn, sunrise=sunrise, sunset=sunset, dusk=dusk)


def _check_basic_forecast(hourly: HourlySeries, now: datetime) -> None:
    first_index = bisect_right(hourly.time, now) - 1
    last_index = first_index + BASIC_HOUR_COUNT
    if first_index < 0 or last_index >= len(hourly.time):
        raise ProviderError(f"forecast does not cover the next {BASIC_HOUR_COUNT} hours")
    for name in REQUIRED_VARIABLE_NAMES:
        if None in getattr(hourly, name)[first_index : last_index + 1]:
            raise ProviderError(f"{name} is null within the next {BASIC_HOUR_COUNT} hours")
