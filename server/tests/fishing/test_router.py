"""The calm forecast scores 60, and 80 within an hour of its 06:00 sunrise and 20:00 sunset. It is 07:00 at the lake."""

from datetime import timedelta

import pytest

from tests.curation.api import curate_lake
from tests.fishing.api import fetch_fishing, fetch_fishing_outlook
from tests.helpers import format_local_range
from tests.weather.api import fetch_forecast
from tests.weather.responses import set_hourly_values

pytestmark = pytest.mark.usefixtures("forecast_body")


async def test_hour_has_each_factor_with_its_points_and_value(client, moderator_client, supported_lake):
    await curate_lake(moderator_client, supported_lake, clarity="stained")

    assert (await fetch_fishing_outlook(client, supported_lake))["hours"][0] == {
        "start": {"utc": "2026-06-01T12:00:00Z", "utcOffsetMinutes": -300},
        "isDay": True,
        "score": 90,
        "rating": "excellent",
        "factors": [
            {"kind": "pressure", "points": 40, "trend": "steady", "changeHpa": 0},
            {"kind": "wind", "points": 20, "strength": "light", "windSpeedMps": 3},
            {"kind": "sun", "points": 20, "event": "sunrise"},
            {"kind": "clarity", "points": 10, "clarity": "stained"},
            {"kind": "cloud", "points": 0, "cloudCoverPercent": 40},
        ],
    }


async def test_first_hour_takes_its_trend_from_three_hours_earlier(client, supported_lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=-3, pressure_msl=1013)

    hours = (await fetch_fishing_outlook(client, supported_lake))["hours"]

    assert [hour["score"] for hour in hours[:2]] == [40, 60]


async def test_missing_values_score_nothing(pro_client, supported_lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=30, pressure_msl=None, wind_speed_10m=None, cloud_cover=None)

    hour = (await fetch_fishing_outlook(pro_client, supported_lake))["hours"][30]

    assert (hour["score"], hour["rating"]) == (0, "poor")


async def test_polar_night_has_no_sun_points(client, supported_lake, forecast_body):
    forecast_body["daily"]["sunrise"] = forecast_body["daily"]["sunset"] = forecast_body["daily"]["time"]

    assert {hour["score"] for hour in (await fetch_fishing_outlook(client, supported_lake))["hours"]} == {60}


async def test_hour_below_sixty_splits_the_windows(client, supported_lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=1, wind_speed_10m=0)

    windows = (await fetch_fishing_outlook(client, supported_lake))["windows"]

    assert [(format_local_range(window), window["rating"]) for window in windows] == [
        ("07:00-08:00", "excellent"),
        ("09:00-07:00", "good"),
    ]


async def test_free_user_gets_24_hours(author_client, supported_lake):
    assert len((await fetch_fishing_outlook(author_client, supported_lake))["hours"]) == 24


async def test_pro_user_gets_the_rest_of_today_and_six_days(pro_client, supported_lake):
    assert len((await fetch_fishing_outlook(pro_client, supported_lake))["hours"]) == 17 + 6 * 24


async def test_cautions_are_those_of_the_forecast(client, supported_lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=5, weather_code=95)
    (expected_caution,) = (await fetch_forecast(client, supported_lake))["cautions"]

    assert (await fetch_fishing_outlook(client, supported_lake))["cautions"] == [expected_caution]


async def test_guide_is_served_without_a_forecast(client, moderator_client, supported_lake, transports):
    await curate_lake(moderator_client, supported_lake, baits=["Leech"])
    transports["weather"].failure_mode = "unavailable"

    fishing = await fetch_fishing(client, supported_lake)

    assert (fishing["guide"]["baits"], fishing["outlook"]) == (["Leech"], None)


async def test_fallback_is_dated_and_has_no_past_hour(client, supported_lake, transports, clock):
    await fetch_fishing(client, supported_lake)
    transports["weather"].failure_mode = "unavailable"
    clock.advance_time(timedelta(hours=3, minutes=30))

    outlook = await fetch_fishing_outlook(client, supported_lake)

    assert (outlook["isFallback"], outlook["fetchedAt"]["utc"]) == (True, "2026-06-01T12:00:00Z")
    assert outlook["hours"][0]["start"]["utc"] == "2026-06-01T15:00:00Z"


async def test_unsupported_lake_has_no_fishing_data(pro_client, moderator_client, lake):
    await curate_lake(moderator_client, lake, baits=["Leech"])

    assert await fetch_fishing(pro_client, lake) == {"lakeId": str(lake.id), "guide": None, "outlook": None}
