"""Recorded Open-Meteo responses. None was requested in m/s with Unix times, so each is rejected as it is."""

import json
from datetime import datetime, timedelta, timezone
from zoneinfo import ZoneInfo

import pytest

from covewatch.upstream.client import ProviderError, parse_response
from covewatch.weather.open_meteo import ForecastLocation, ForecastResponse, HourlySeries, build_weather_data
from dev.providers.weather import HOURLY_UNITS

pytestmark = pytest.mark.sample_data


@pytest.fixture
def read_recording(sample_data_directory):
    return lambda name: (sample_data_directory / "providers/open-meteo" / f"{name}.json").read_bytes()


def parse_relabeled_recording(content):
    """Convert times to Unix seconds, fill absent variables with nulls and relabel the units. Values are unchanged."""
    body = json.loads(content)
    fixed_offset = timezone(timedelta(seconds=body["utc_offset_seconds"]))

    def convert_times(texts):
        return [int(datetime.fromisoformat(text).replace(tzinfo=fixed_offset).timestamp()) for text in texts]

    hourly, daily = body["hourly"], body["daily"]
    absent_hourly = {name: [None] * len(hourly["time"]) for name in HourlySeries.model_fields}
    converted_daily = {name: convert_times(daily[name]) for name in {"time", "sunrise", "sunset"} & set(daily)}
    body["hourly"] = absent_hourly | hourly | {"time": convert_times(hourly["time"])}
    body["daily"] = {"sunset": [None] * len(daily["time"])} | converted_daily
    body["hourly_units"] = HOURLY_UNITS
    location = ForecastLocation(body["latitude"], body["longitude"], ZoneInfo(body["timezone"]))
    return build_weather_data(ForecastResponse.model_validate(body), location)


@pytest.mark.parametrize(
    ("name", "expected_reason"),
    [
        ("forecast-toronto-dst-imperial", "hourly_units.wind_speed_10m: Input should be 'm/s'"),
        ("forecast-sydney-dst-kmh", "hourly_units.wind_speed_10m: Input should be 'm/s'"),
        ("forecast-all-variables", "hourly_units.wind_speed_10m: Input should be 'm/s'"),
        ("forecast-null-tail", "hourly_units.wind_speed_10m: Field required"),
        ("multi-location", "body: Input should be an object"),
        ("error-400", "hourly_units: Field required"),
    ],
)
def test_recording_is_rejected_with_its_reason(read_recording, name, expected_reason):
    with pytest.raises(ProviderError, match=expected_reason):
        parse_response(read_recording(name), ForecastResponse)


def test_every_variable_is_read_by_its_recorded_name(read_recording):
    hour = parse_relabeled_recording(read_recording("forecast-all-variables")).hours[0]

    assert hour.model_dump(by_alias=False) == {
        "start": {"utc": datetime.fromisoformat("2026-10-02T22:00Z"), "utc_offset_minutes": 120},
        "temperature_c": 11.8,
        "wind_speed_mps": 9,
        "wind_direction_degrees": 142,
        "pressure_hpa": 1031.5,
        "cloud_cover_percent": 1,
        "is_day": False,
        "wind_gust_mps": 14,
        "precipitation_mm": 0,
        "precipitation_probability_percent": 0,
        "condition": "clear",
        # The recorded speeds are in km/h, and exceed the thresholds once relabeled as m/s.
        "caution_kinds": ["wind", "gusts"],
    }


def test_null_tail_stays_unknown(read_recording):
    hour = parse_relabeled_recording(read_recording("forecast-null-tail")).hours[0]

    assert (hour.temperature_c, hour.condition, hour.is_day) == (None, None, False)


@pytest.mark.parametrize(
    ("name", "day_index", "expected_sunrise"),
    [
        ("forecast-toronto-dst-imperial", 3, "2026-03-07T06:43-05:00"),
        ("forecast-toronto-dst-imperial", 4, "2026-03-08T07:41-04:00"),
        ("forecast-sydney-dst-kmh", 2, "2026-10-03T05:30+10:00"),
        ("forecast-sydney-dst-kmh", 3, "2026-10-04T06:28+11:00"),
    ],
)
def test_sun_times_are_right_across_a_dst_change(read_recording, name, day_index, expected_sunrise):
    day = parse_relabeled_recording(read_recording(name)).days[day_index]

    assert (str(day.date), day.sunrise) == (expected_sunrise[:10], datetime.fromisoformat(expected_sunrise))
    assert timedelta(minutes=22) < day.sunrise - day.dawn < timedelta(minutes=32)
