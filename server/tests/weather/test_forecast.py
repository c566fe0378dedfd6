import re
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.billing.api import send_event
from tests.helpers import get_status_and_code
from tests.lakes.factories import create_lake
from tests.weather.api import fetch_forecast, request_forecast
from tests.weather.responses import build_calm_body, set_all_hourly_values, set_hourly_values

pytestmark = pytest.mark.usefixtures("forecast_body")

PRO_FIELD_PATTERN = re.compile("Gust|pressure|cloudCover|dawn|dusk")


async def test_request_asks_for_meters_per_second_and_unix_times(client, lake, transport):
    await fetch_forecast(client, lake)

    assert dict(transport.requests[0].url.params) == {
        "latitude": "45.0",
        "longitude": "-90.0",
        "timezone": "America/Chicago",
        "hourly": "temperature_2m,wind_speed_10m,wind_direction_10m,wind_gusts_10m,precipitation,"
        "precipitation_probability,pressure_msl,cloud_cover,weather_code,is_day",
        "daily": "sunrise,sunset",
        "wind_speed_unit": "ms",
        "timeformat": "unixtime",
        "past_days": "1",
        "forecast_days": "9",
    }


async def test_basic_forecast_has_24_hours(client, lake, clock):
    clock.advance_time(timedelta(minutes=59))

    hours = (await fetch_forecast(client, lake))["hours"]

    assert len(hours) == 24


async def test_basic_forecast_starts_at_the_current_hour(client, lake, clock):
    clock.advance_time(timedelta(minutes=59))

    hours = (await fetch_forecast(client, lake))["hours"]

    assert hours[0] == {
        "start": {"utc": "2026-06-01T12:00:00Z", "utcOffsetMinutes": -300},
        "condition": "partly_cloudy",
        "isDay": True,
        "temperatureC": 20,
        "windSpeedMps": 3,
        "windDirectionDegrees": 225,
        "precipitationMm": 0,
        "precipitationProbabilityPercent": 10,
        "cautionKinds": [],
    }


async def test_today_is_the_date_at_the_lake(client, lake, clock):
    clock.current_time = datetime.fromisoformat("2026-06-02T04:30Z")

    assert (await fetch_forecast(client, lake))["days"][0] == {
        "date": "2026-06-01",
        "end": {"utc": "2026-06-02T05:00:00Z", "utcOffsetMinutes": -300},
        "sunrise": {"utc": "2026-06-01T11:00:00Z", "utcOffsetMinutes": -300},
        "sunset": {"utc": "2026-06-02T01:00:00Z", "utcOffsetMinutes": -300},
    }


@pytest.mark.parametrize("role", ["guest", "author", "moderator"])
async def test_response_without_pro_has_no_pro_field(clients_by_role, pro_client, lake, role):
    await fetch_forecast(pro_client, lake)

    response = await request_forecast(clients_by_role[role], lake)

    assert (response.json()["detailedDays"], PRO_FIELD_PATTERN.findall(response.text)) == (None, [])


async def test_lapsed_subscriber_gets_the_basic_forecast(pro_client, lake):
    await send_event(pro_client, status="expired")

    assert (await fetch_forecast(pro_client, lake))["detailedDays"] is None


async def test_subscriber_gets_the_rest_of_today_and_six_more_days(pro_client, lake):
    days = (await fetch_forecast(pro_client, lake))["detailedDays"]

    assert [len(day["hours"]) for day in days] == [17, 24, 24, 24, 24, 24, 24]


@pytest.mark.parametrize(
    ("variable", "row_hours_ahead", "field_name"),
    [
        ("temperature_2m", 0, "temperatureC"),
        ("wind_speed_10m", 0, "windSpeedMps"),
        ("pressure_msl", 0, "pressureHpa"),
        ("cloud_cover", 0, "cloudCoverPercent"),
        ("wind_gusts_10m", 1, "windGustMps"),
        ("precipitation", 1, "precipitationMm"),
        ("precipitation_probability", 1, "precipitationProbabilityPercent"),
    ],
)
async def test_hour_takes_instant_values_from_its_row_and_totals_from_the_next(
    pro_client, lake, forecast_body, variable, row_hours_ahead, field_name
):
    set_hourly_values(forecast_body, hours_ahead=row_hours_ahead, **{variable: 7})

    assert (await fetch_forecast(pro_client, lake))["detailedDays"][0]["hours"][0][field_name] == 7


@pytest.mark.parametrize(
    ("weather_code", "expected"),
    [(1, "clear"), (45, "fog"), (66, "freezing_rain"), (81, "rain"), (86, "snow"), (97, "thunderstorm"), (4, None)],
)
async def test_condition_follows_the_weather_code(client, lake, forecast_body, weather_code, expected):
    set_all_hourly_values(forecast_body, weather_code=weather_code)

    assert (await fetch_forecast(client, lake))["hours"][0]["condition"] == expected


@pytest.mark.parametrize(
    ("start_code", "end_code", "expected"),
    [(45, 0, "fog"), (0, 45, "clear"), (45, 61, "rain"), (61, 3, "overcast"), (0, 95, "thunderstorm")],
)
async def test_hour_has_the_sky_of_its_start_and_the_precipitation_of_its_end(
    client, lake, forecast_body, start_code, end_code, expected
):
    set_hourly_values(forecast_body, hours_ahead=0, weather_code=start_code)
    set_hourly_values(forecast_body, hours_ahead=1, weather_code=end_code)

    assert (await fetch_forecast(client, lake))["hours"][0]["condition"] == expected


@pytest.mark.parametrize(("value", "expected"), [(-1, 0), (102, 100)])
async def test_percentage_outside_its_range_is_clamped(pro_client, lake, forecast_body, value, expected):
    set_all_hourly_values(forecast_body, cloud_cover=value, precipitation_probability=value)

    hour = (await fetch_forecast(pro_client, lake))["detailedDays"][0]["hours"][0]

    assert (hour["cloudCoverPercent"], hour["precipitationProbabilityPercent"]) == (expected, expected)


async def test_day_summarizes_its_hours(pro_client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=25, temperature_2m=11, precipitation=0.1, wind_speed_10m=6)
    set_hourly_values(forecast_body, hours_ahead=30, temperature_2m=27, precipitation=0.2, wind_gusts_10m=9)

    day = (await fetch_forecast(pro_client, lake))["detailedDays"][1]

    assert (day["minTemperatureC"], day["maxTemperatureC"], day["totalPrecipitationMm"]) == (11, 27, 0.3)
    assert (day["maxWindSpeedMps"], day["maxWindGustMps"]) == (6, 9)


async def test_null_after_the_first_day_is_neither_calm_nor_dry(pro_client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=48, wind_speed_10m=None, precipitation=None)

    day = (await fetch_forecast(pro_client, lake))["detailedDays"][2]

    assert (day["hours"][7]["windSpeedMps"], day["hours"][6]["precipitationMm"]) == (None, None)


async def test_day_with_an_unknown_value_has_no_summary_of_it(pro_client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=48, wind_speed_10m=None, precipitation=None)

    day = (await fetch_forecast(pro_client, lake))["detailedDays"][2]

    assert (day["maxWindSpeedMps"], day["totalPrecipitationMm"]) == (None, None)


@pytest.mark.parametrize(
    ("first_midnight", "expected_hour_count", "expected_offsets_minutes"),
    [("2026-03-06T00:00-06:00", 23, (-360, -300)), ("2025-10-31T00:00-05:00", 25, (-300, -360))],
)
async def test_offset_changes_within_a_dst_day(
    pro_client, lake, clock, forecast_body, first_midnight, expected_hour_count, expected_offsets_minutes
):
    forecast_body.update(build_calm_body(datetime.fromisoformat(first_midnight)))
    clock.current_time = datetime.fromisoformat(first_midnight) + timedelta(hours=36)

    hours = (await fetch_forecast(pro_client, lake))["detailedDays"][1]["hours"]

    assert len(hours) == expected_hour_count
    assert (hours[1]["start"]["utcOffsetMinutes"], hours[2]["start"]["utcOffsetMinutes"]) == expected_offsets_minutes


async def test_twilight_is_civil_twilight_of_the_local_date(pro_client, lake):
    day = (await fetch_forecast(pro_client, lake))["detailedDays"][0]

    # At 45° N on 1 June the sun is 6° below the horizon 8 h 18 min from solar noon, which is 17:58 UTC at 90° W.
    assert "2026-06-01T09:38" < day["dawn"]["utc"] < "2026-06-01T09:42"
    assert "2026-06-02T02:14" < day["dusk"]["utc"] < "2026-06-02T02:18"


@pytest.mark.parametrize("daylight_seconds", [0, 86_400])
async def test_polar_night_and_day_have_no_sunrise_or_sunset(client, lake, forecast_body, daylight_seconds):
    daily = forecast_body["daily"]
    daily["sunrise"][1], daily["sunset"][1] = daily["time"][1], daily["time"][1] + daylight_seconds

    day = (await fetch_forecast(client, lake))["days"][0]

    assert (day["sunrise"], day["sunset"]) == (None, None)


async def test_arctic_summer_has_no_twilight(pro_client, session):
    day = (await fetch_forecast(pro_client, await create_lake(session, lat=68)))["detailedDays"][0]

    assert (day["dawn"], day["dusk"]) == (None, None)


async def test_unknown_lake_is_a_404(client):
    assert get_status_and_code(await client.get(f"/v1/lakes/{uuid4()}/forecast")) == (404, "lake_not_found")
