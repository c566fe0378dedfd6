"""Synthetic Open-Meteo responses."""

from datetime import timedelta

from dev.providers.weather import HOURLY_UNITS
from tests.fakes.clock import START_TIME

DAY_COUNT = 10
CALM_HOUR = {
    "temperature_2m": 20,
    "wind_speed_10m": 3,
    "wind_direction_10m": 225,
    "wind_gusts_10m": 5,
    "precipitation": 0,
    "precipitation_probability": 10,
    "pressure_msl": 1015,
    "cloud_cover": 40,
    "weather_code": 2,
    "is_day": 1,
}


def build_calm_body(first_midnight):
    start = int(first_midnight.timestamp())
    hour_times = list(range(start, start + DAY_COUNT * 86_400, 3600))
    return {
        "utc_offset_seconds": first_midnight.utcoffset().total_seconds(),
        "hourly_units": dict(HOURLY_UNITS),
        "hourly": {"time": hour_times} | {name: [value] * len(hour_times) for name, value in CALM_HOUR.items()},
        "daily": {"time": hour_times[::24], "sunrise": hour_times[6::24], "sunset": hour_times[20::24]},
    }


def set_hourly_values(body, *, hours_ahead, **values):
    """Change the row whose timestamp is `hours_ahead` after `START_TIME`."""
    index = body["hourly"]["time"].index((START_TIME + timedelta(hours=hours_ahead)).timestamp())
    for name, value in values.items():
        body["hourly"][name][index] = value


def set_all_hourly_values(body, **values):
    for name, value in values.items():
        body["hourly"][name] = [value] * len(body["hourly"]["time"])
