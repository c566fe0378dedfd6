import pytest

from dev.app import create_dev_app
from dev.settings import DevSettings
from tests.dev.api import sign_in
from tests.fish_ids.api import post_fish_id
from tests.weather.api import fetch_forecast, request_forecast


async def update_provider(client, name, **fields):
    (await client.put(f"/dev/providers/{name}", json=fields)).raise_for_status()


async def test_weather_outage_with_an_aged_cache_gives_a_fallback(client, lake):
    await fetch_forecast(client, lake)

    await update_provider(client, "weather", failureMode="unavailable", cacheAgeMinutes=31)

    assert (await fetch_forecast(client, lake))["isFallback"] is True


async def test_recovery_skips_the_retry_delay(client, lake):
    await update_provider(client, "weather", failureMode="rate_limited")
    failed_response = await request_forecast(client, lake)

    await update_provider(client, "weather", failureMode="none")

    assert (failed_response.status_code, (await request_forecast(client, lake)).status_code) == (503, 200)


async def test_radar_outage_applies_to_the_next_request(client):
    await client.get("/v1/radar/frames")

    await update_provider(client, "radar", failureMode="unavailable")

    assert (await client.get("/v1/radar/frames")).status_code == 503


@pytest.mark.parametrize(("failure_mode", "expected_status"), [("none", 201), ("no_fish", 422), ("unavailable", 503)])
async def test_fake_identifier_follows_its_mode(client, failure_mode, expected_status):
    await sign_in(client)

    await update_provider(client, "fishId", failureMode=failure_mode)

    assert (await post_fish_id(client)).status_code == expected_status


@pytest.mark.parametrize("failure_mode", ["none", "no_fish", "unavailable"])
async def test_fake_identifier_counts_a_call_in_any_mode(client, failure_mode):
    await sign_in(client)
    await update_provider(client, "fishId", failureMode=failure_mode)

    await post_fish_id(client)

    assert (await client.get("/dev/providers/fishId")).json() == {"failureMode": failure_mode, "callCount": 1}


def test_live_providers_have_no_fake_transport(settings):
    providers = create_dev_app(DevSettings(_env_file=None, **dict(settings), dev_live_providers=True)).state.providers

    assert {adapter.client.transport for adapter in (providers.weather, providers.radar, providers.levels)} == {None}
