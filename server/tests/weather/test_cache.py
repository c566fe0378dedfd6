import asyncio
from datetime import timedelta

import pytest

from covewatch.jobs.definitions import CACHE_CLEANUP_JOB, FORECAST_REFRESH_JOB
from covewatch.jobs.scheduler import run_job_if_due
from covewatch.upstream.cache import LEASE_DURATION
from covewatch.upstream.models import CacheEntry
from dev.providers.transport import FailureMode
from tests.hazards.api import post_report
from tests.helpers import count_rows, count_status_codes, get_engine, record_statements, send_in_parallel, wait_until
from tests.upstream.transports import pause_transport, send_during_provider_call
from tests.weather.api import fetch_forecast, request_forecast


@pytest.mark.parametrize(("elapsed_seconds", "expected_call_count"), [(1799, 1), (1800, 2)])
async def test_forecast_is_cached_for_30_minutes(client, lake, clock, transport, elapsed_seconds, expected_call_count):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    forecast = await fetch_forecast(client, lake)

    assert (len(transport.requests), forecast["isFallback"]) == (expected_call_count, False)


async def test_20_parallel_requests_on_a_cold_cache_make_one_call(client, lake, transport):
    responses = await send_in_parallel(lambda: request_forecast(client, lake), count=20)

    assert (count_status_codes(responses), len(transport.requests)) == ({200: 20}, 1)


async def test_20_parallel_requests_on_an_expired_cache_make_one_call(client, lake, clock, transport):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(hours=1))

    await send_in_parallel(lambda: fetch_forecast(client, lake), count=20)

    assert len(transport.requests) == 2


@pytest.mark.parametrize(("age_minutes", "is_fallback"), [(59, False), (60, True)])
async def test_cached_forecast_is_served_during_a_refresh(client, lake, clock, transport, age_minutes, is_fallback):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(minutes=age_minutes))

    forecast = await send_during_provider_call(transport, lambda: fetch_forecast(client, lake))

    assert (forecast["fetchedAt"]["utc"], forecast["isFallback"]) == ("2026-06-01T12:00:00Z", is_fallback)


async def test_forecast_stays_a_fallback_during_a_retry(client, lake, clock, transport):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(minutes=30))
    transport.failure_mode = FailureMode.UNAVAILABLE
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(minutes=1))

    forecast = await send_during_provider_call(transport, lambda: fetch_forecast(client, lake))

    assert forecast["isFallback"] is True


async def test_request_on_a_cold_cache_polls_only_the_lease(app, client, lake, transport):
    async with asyncio.TaskGroup() as tasks, pause_transport(transport) as request_received:
        tasks.create_task(fetch_forecast(client, lake))
        await request_received.wait()
        with record_statements(app) as statements:
            tasks.create_task(fetch_forecast(client, lake))
            await wait_until(lambda: sum("provider_cache_entries" in statement for statement in statements) >= 3)

    assert sum("provider_cache_entries.content" in statement for statement in statements) == 1


async def test_provider_call_holds_no_database_connection(app, client, lake, transport):
    async with asyncio.TaskGroup() as tasks, pause_transport(transport) as request_received:
        tasks.create_task(fetch_forecast(client, lake))
        await request_received.wait()
        connection_count = get_engine(app).pool.checkedout()

    assert connection_count == 0


async def test_hazard_is_reported_while_20_requests_wait_for_the_provider(client, author_client, lake, transport):
    async with asyncio.TaskGroup() as tasks, pause_transport(transport) as request_received:
        waiting_requests = tasks.create_task(send_in_parallel(lambda: request_forecast(client, lake), count=20))
        await request_received.wait()
        report_response = await post_report(author_client)

    assert (report_response.status_code, count_status_codes(waiting_requests.result())) == (201, {200: 20})


async def test_lease_of_an_interrupted_call_expires(client, lake, clock, transport):
    transport.failure_mode = FailureMode.TIMEOUT
    async with asyncio.TaskGroup() as tasks:
        interrupted_request = tasks.create_task(request_forecast(client, lake))
        await wait_until(lambda: transport.requests)
        interrupted_request.cancel()
    transport.failure_mode = FailureMode.NONE

    clock.advance_time(LEASE_DURATION)

    assert (await request_forecast(client, lake)).status_code == 200


@pytest.mark.parametrize(("minutes_since_view", "expected_call_count"), [(24, 1), (25, 2), (180, 2), (181, 1)])
async def test_job_refreshes_a_recently_viewed_forecast_before_it_expires(
    client, lake, clock, transport, session_factory, providers, minutes_since_view, expected_call_count
):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(minutes=minutes_since_view))

    await run_job_if_due(FORECAST_REFRESH_JOB, session_factory, providers)

    assert len(transport.requests) == expected_call_count


async def test_refresh_by_the_job_is_not_a_view(client, lake, clock, transport, session_factory, providers):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(hours=2))
    await run_job_if_due(FORECAST_REFRESH_JOB, session_factory, providers)
    clock.advance_time(timedelta(hours=2))

    await run_job_if_due(FORECAST_REFRESH_JOB, session_factory, providers)

    assert len(transport.requests) == 2


async def test_cache_hit_is_a_view(client, lake, clock, transport, session_factory, providers):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(minutes=20))
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(hours=3))

    await run_job_if_due(FORECAST_REFRESH_JOB, session_factory, providers)

    assert len(transport.requests) == 2


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(8, 1), (10, 0)])
async def test_cleanup_keeps_a_forecast_while_it_can_be_a_fallback(
    client, lake, clock, session, session_factory, providers, age_days, expected_row_count
):
    await fetch_forecast(client, lake)
    clock.advance_time(timedelta(days=age_days))

    await run_job_if_due(CACHE_CLEANUP_JOB, session_factory, providers)

    assert await count_rows(session, CacheEntry) == expected_row_count
