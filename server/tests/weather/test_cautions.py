import pytest

from tests.weather.api import fetch_forecast
from tests.weather.responses import set_hourly_values


async def fetch_caution_kinds(client, lake):
    return [caution["kind"] for caution in (await fetch_forecast(client, lake))["cautions"]]


@pytest.mark.parametrize(
    ("values", "expected_kinds"),
    [
        ({"weather_code": 86}, []),
        ({"weather_code": 95}, ["thunder"]),
        ({"weather_code": 97}, ["thunder"]),
        ({"wind_speed_10m": 7.9}, []),
        ({"wind_speed_10m": 8}, ["wind"]),
        ({"wind_gusts_10m": 11.9}, []),
        ({"wind_gusts_10m": 12}, ["gusts"]),
    ],
)
async def test_guest_gets_a_caution_at_each_threshold(client, lake, forecast_body, values, expected_kinds):
    set_hourly_values(forecast_body, hours_ahead=3, **values)

    assert await fetch_caution_kinds(client, lake) == expected_kinds


async def test_consecutive_hours_form_one_caution_that_shows_12_hours_ahead(client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=20, wind_speed_10m=9)
    set_hourly_values(forecast_body, hours_ahead=21, wind_speed_10m=9)

    assert (await fetch_forecast(client, lake))["cautions"] == [
        {
            "kind": "wind",
            "showFrom": "2026-06-01T20:00:00Z",
            "start": {"utc": "2026-06-02T08:00:00Z", "utcOffsetMinutes": -300},
            "end": {"utc": "2026-06-02T10:00:00Z", "utcOffsetMinutes": -300},
        }
    ]


async def test_thunder_precedes_earlier_wind(client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=1, wind_speed_10m=9)
    set_hourly_values(forecast_body, hours_ahead=9, wind_speed_10m=9, weather_code=95)

    assert await fetch_caution_kinds(client, lake) == ["thunder", "wind", "wind"]


@pytest.mark.parametrize(("hours_ahead", "expected_kinds"), [(-1, []), (0, ["wind"]), (35, ["wind"]), (36, [])])
async def test_cautions_extend_12_hours_past_the_basic_forecast(
    client, lake, forecast_body, hours_ahead, expected_kinds
):
    set_hourly_values(forecast_body, hours_ahead=hours_ahead, wind_speed_10m=9)

    assert await fetch_caution_kinds(client, lake) == expected_kinds


async def test_cautions_cover_the_week_of_a_subscriber(pro_client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=150, wind_speed_10m=9)

    assert await fetch_caution_kinds(pro_client, lake) == ["wind"]


async def test_hour_lists_its_cautions(client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=3, weather_code=95, wind_gusts_10m=15)

    assert (await fetch_forecast(client, lake))["hours"][2]["cautionKinds"] == ["thunder", "gusts"]
