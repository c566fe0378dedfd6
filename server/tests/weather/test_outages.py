from datetime import datetime, timedelta
from functools import partial

import pytest

from covewatch.providers import create_providers
from dev.providers.transport import FailureMode
from tests.helpers import count_status_codes, get_status_and_code, send_in_parallel
from tests.lakes.factories import create_lake
from tests.weather.api import fetch_forecast, request_forecast
from tests.weather.responses import build_calm_body, set_hourly_values

BODY_CORRUPTIONS = {
    "km/h": lambda body: body["hourly_units"].update(wind_speed_10m="km/h"),
    "inches": lambda body: body["hourly_units"].update(precipitation="inch"),
    "Fahrenheit": lambda body: body["hourly_units"].update(temperature_2m="°F"),
    "missing variable": lambda body: body["hourly"].pop("wind_gusts_10m"),
    "short array": lambda body: body["hourly"]["precipitation"].pop(),
    "unordered times": lambda body: body["hourly"]["time"].reverse(),
    "empty object": lambda body: body.clear(),
    "past dates": lambda body: body.update(build_calm_body(datetime.fromisoformat("2026-05-01T00:00-05:00"))),
    "future dates": lambda body: body.update(build_calm_body(datetime.fromisoformat("2026-06-02T00:00-05:00"))),
    "null wind": partial(set_hourly_values, hours_ahead=23, wind_speed_10m=None),
    "null rain": partial(set_hourly_values, hours_ahead=1, precipitation=None),
    "null weather code": partial(set_hourly_values, hours_ahead=5, weather_code=None),
    "NaN wind": partial(set_hourly_values, hours_ahead=5, wind_speed_10m="NaN"),
    "negative wind": partial(set_hourly_values, hours_ahead=5, wind_speed_10m=-999),
}


@pytest.fixture
async def expired_forecast(client, lake, clock, forecast_body):
    forecast = await fetch_forecast(client, lake)
    clock.advance_time(timedelta(minutes=31))
    return forecast


@pytest.mark.parametrize("failure_mode", [FailureMode.UNAVAILABLE, FailureMode.RATE_LIMITED, FailureMode.TRUNCATED])
async def test_outage_serves_the_cached_forecast_with_its_time(client, lake, transport, expired_forecast, failure_mode):
    transport.failure_mode = failure_mode

    assert await fetch_forecast(client, lake) == expired_forecast | {"isFallback": True}


async def test_timeout_serves_the_cached_forecast(app, client, lake, settings, clock, transports, expired_forecast):
    short_timeout_settings = settings.model_copy(update={"weather_timeout_seconds": 0.01})
    app.state.providers = create_providers(
        short_timeout_settings,
        clock=clock,
        mail_sender=None,
        push_sender=None,
        fish_identifier=None,
        transports=transports,
    )
    transports["weather"].failure_mode = FailureMode.TIMEOUT

    assert await fetch_forecast(client, lake) == expired_forecast | {"isFallback": True}


@pytest.mark.parametrize("corrupt_body", BODY_CORRUPTIONS.values(), ids=BODY_CORRUPTIONS)
async def test_bad_body_does_not_replace_the_cache(client, lake, forecast_body, expired_forecast, corrupt_body):
    corrupt_body(forecast_body)

    assert await fetch_forecast(client, lake) == expired_forecast | {"isFallback": True}


async def test_outage_without_a_cache_is_a_503(client, lake, transport):
    transport.failure_mode = FailureMode.UNAVAILABLE

    response = await request_forecast(client, lake)

    assert get_status_and_code(response) == (503, "forecast_unavailable")
    assert response.json()["message"] == "Forecast unavailable \N{EN DASH} check official sources"


async def test_fallback_starts_at_the_current_hour(client, lake, clock, transport, expired_forecast):
    transport.failure_mode = FailureMode.UNAVAILABLE
    clock.advance_time(timedelta(days=2))

    forecast = await fetch_forecast(client, lake)

    assert (forecast["hours"][0]["start"]["utc"], forecast["days"][0]["date"]) == ("2026-06-03T12:00:00Z", "2026-06-03")


async def test_fallback_has_only_its_remaining_hours(pro_client, lake, clock, transport, expired_forecast):
    transport.failure_mode = FailureMode.UNAVAILABLE
    clock.advance_time(timedelta(days=8))

    forecast = await fetch_forecast(pro_client, lake)

    assert (len(forecast["hours"]), len(forecast["detailedDays"])) == (16, 1)


async def test_fallback_that_has_ended_is_a_503(client, lake, clock, transport, expired_forecast):
    transport.failure_mode = FailureMode.UNAVAILABLE
    clock.advance_time(timedelta(days=9))

    assert (await request_forecast(client, lake)).status_code == 503


async def test_parallel_requests_during_an_outage_make_one_call(client, lake, transport):
    transport.failure_mode = FailureMode.UNAVAILABLE

    responses = await send_in_parallel(lambda: request_forecast(client, lake), count=20)

    assert (count_status_codes(responses), len(transport.requests)) == ({503: 20}, 1)


@pytest.mark.parametrize(
    ("failure_mode", "elapsed_seconds", "is_fallback"),
    [
        (FailureMode.UNAVAILABLE, 29, True),
        (FailureMode.UNAVAILABLE, 30, False),
        (FailureMode.RATE_LIMITED, 119, True),
        (FailureMode.RATE_LIMITED, 120, False),
    ],
)
async def test_provider_is_called_again_after_the_retry_delay(
    client, lake, clock, transport, expired_forecast, failure_mode, elapsed_seconds, is_fallback
):
    transport.failure_mode = failure_mode
    await fetch_forecast(client, lake)
    transport.failure_mode = FailureMode.NONE

    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert (await fetch_forecast(client, lake))["isFallback"] is is_fallback


@pytest.mark.parametrize(
    ("failure_mode", "expected_call_count"), [(FailureMode.RATE_LIMITED, 1), (FailureMode.UNAVAILABLE, 2)]
)
async def test_only_a_429_suspends_the_calls_for_other_lakes(
    client, session, lake, transport, failure_mode, expected_call_count
):
    transport.failure_mode = failure_mode
    await request_forecast(client, lake)

    await request_forecast(client, await create_lake(session, lat=46))

    assert len(transport.requests) == expected_call_count
