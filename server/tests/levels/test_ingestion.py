import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from covewatch.jobs.definitions import LEVEL_INGESTION_JOB
from covewatch.jobs.scheduler import run_job_if_due
from covewatch.levels.models import LakeGauge
from dev.providers.transport import FailureMode
from tests.fakes.clock import START_TIME
from tests.hazards.api import fetch_delta
from tests.lakes.factories import create_lake
from tests.levels.api import fetch_levels, fetch_series_levels_ft
from tests.levels.factories import SITE_ID, build_page_response, build_row, create_gauge
from tests.upstream.transports import pause_transport

OTHER_SITE_ID = "USGS-00000002"


@pytest.fixture
def transport(transports):
    return transports["levels"]


@pytest.fixture(autouse=True)
async def provider_rows(session, lake, transport):
    """The rows of every provider response, which a test may change."""
    await create_gauge(session, lake=lake)
    rows = [build_row()]
    transport.build_response = lambda _request: build_page_response(rows)
    return rows


@pytest.fixture
async def other_lake(session):
    lake = await create_lake(session, lat=46)
    await create_gauge(session, lake=lake, site_id=OTHER_SITE_ID)
    return lake


@pytest.fixture
def run_ingestion(session_factory, providers, clock, transport):
    """Returns a function that runs the job an hour later. `transport.requests` then has only that run's requests."""

    async def run_next_interval():
        clock.advance_time(timedelta(hours=1))
        transport.requests.clear()
        await run_job_if_due(LEVEL_INGESTION_JOB, session_factory, providers)

    return run_next_interval


def list_parameter_values(transport, name):
    return [request.url.params.get(name) for request in transport.requests]


async def load_ingestion_error(session, lake):
    return await session.scalar(select(LakeGauge.ingestion_error).filter_by(lake_id=lake.id))


async def test_first_run_backfills_30_days(run_ingestion, transport):
    await run_ingestion()

    assert list_parameter_values(transport, "time") == [None, "2026-05-02T13:00:00Z/.."]


async def test_later_run_makes_one_request_for_all_gauges(run_ingestion, transport, other_lake):
    await run_ingestion()

    await run_ingestion()

    assert list_parameter_values(transport, "monitoring_location_id") == [f"{SITE_ID},{OTHER_SITE_ID}"]


async def test_each_lake_gets_the_rows_of_its_site(client, run_ingestion, provider_rows, lake, other_lake):
    provider_rows.append(build_row(monitoring_location_id=OTHER_SITE_ID, value="12"))

    await run_ingestion()

    assert await fetch_series_levels_ft(client, lake) == [400]
    assert await fetch_series_levels_ft(client, other_lake) == [12]


async def test_gap_is_backfilled_when_the_gauge_reports_again(run_ingestion, provider_rows, transport, clock):
    await run_ingestion()
    clock.advance_time(timedelta(days=3))
    provider_rows[0] = build_row(time=clock.get_current_time())

    await run_ingestion()

    assert list_parameter_values(transport, "time") == [None, "2026-06-01T12:00:00Z/.."]


async def test_gauge_without_new_rows_is_not_backfilled(run_ingestion, transport, clock):
    await run_ingestion()
    clock.advance_time(timedelta(days=3))

    await run_ingestion()

    assert len(transport.requests) == 1


async def test_discontinued_gauge_keeps_the_time_of_its_last_row(client, lake, run_ingestion, provider_rows):
    provider_rows[0] = build_row(time=START_TIME - timedelta(days=365))

    await run_ingestion()

    assert (await fetch_levels(client, lake))["latest"]["readAt"]["utc"] == "2025-06-01T12:00:00Z"


async def test_revised_row_replaces_its_reading(client, lake, run_ingestion, provider_rows):
    await run_ingestion()
    provider_rows[0] = build_row(value="400.25")

    await run_ingestion()

    assert await fetch_series_levels_ft(client, lake) == [400.25]


@pytest.mark.parametrize("failure_mode", [FailureMode.UNAVAILABLE, FailureMode.RATE_LIMITED, FailureMode.TRUNCATED])
async def test_outage_keeps_the_last_reading(client, lake, run_ingestion, transport, failure_mode):
    await run_ingestion()
    transport.failure_mode = failure_mode

    await run_ingestion()

    assert await fetch_series_levels_ft(client, lake) == [400]


@pytest.mark.parametrize("properties", [{"value": None}, {"value": "9", "unit_of_measure": "in"}], ids=str)
async def test_bad_row_keeps_the_last_reading(client, lake, run_ingestion, provider_rows, properties):
    await run_ingestion()
    provider_rows[0] = build_row(**properties)

    await run_ingestion()

    assert await fetch_series_levels_ft(client, lake) == [400]


async def test_site_that_fails_its_batch_does_not_stop_the_others(client, lake, other_lake, run_ingestion, transport):
    responses_by_sites = {SITE_ID: build_page_response([build_row()])}
    transport.build_response = lambda request: responses_by_sites.get(
        request.url.params["monitoring_location_id"], httpx.Response(400)
    )

    await run_ingestion()

    assert await fetch_series_levels_ft(client, lake) == [400]


async def test_ambiguous_gauge_does_not_stop_the_others(session, lake, other_lake, run_ingestion, provider_rows):
    provider_rows += [build_row(time_series_id="series-b"), build_row(monitoring_location_id=OTHER_SITE_ID)]

    await run_ingestion()

    assert await load_ingestion_error(session, lake) == "This site has several sensors. Choose one."
    assert await load_ingestion_error(session, other_lake) is None


async def test_429_ends_the_run(other_lake, run_ingestion, transport):
    transport.failure_mode = FailureMode.RATE_LIMITED

    await run_ingestion()

    assert len(transport.requests) == 1


@pytest.mark.parametrize(
    "response",
    [httpx.Response(503), httpx.Response(403), httpx.Response(200, content=b'{"features": [')],
    ids=["server error", "invalid key", "truncated"],
)
async def test_outage_makes_one_request_for_a_batch(other_lake, run_ingestion, transport, response):
    transport.build_response = lambda _request: response

    await run_ingestion()

    assert len(transport.requests) == 1


async def test_timeout_makes_one_request_for_a_batch(other_lake, run_ingestion, transport):
    def raise_timeout(_request):
        raise TimeoutError

    transport.build_response = raise_timeout

    await run_ingestion()

    assert len(transport.requests) == 1


async def test_outage_is_recorded_for_every_gauge_of_the_batch(session, other_lake, run_ingestion, transport):
    transport.failure_mode = FailureMode.UNAVAILABLE

    await run_ingestion()

    errors = await session.scalars(select(LakeGauge.ingestion_error))
    assert list(errors) == ["USGS didn’t send readings. We’ll try again within an hour."] * 2


async def test_site_with_a_malformed_row_does_not_stop_the_others(client, lake, other_lake, run_ingestion, transport):
    rows_by_sites = {SITE_ID: [build_row()]}
    transport.build_response = lambda request: build_page_response(
        rows_by_sites.get(request.url.params["monitoring_location_id"], [build_row(time_series_id=None)])
    )

    await run_ingestion()

    assert await fetch_series_levels_ft(client, lake) == [400]


async def test_failure_is_recorded_for_moderators(session, lake, run_ingestion, transport):
    transport.failure_mode = FailureMode.UNAVAILABLE

    await run_ingestion()

    assert await load_ingestion_error(session, lake) == "USGS didn’t send readings. We’ll try again within an hour."


async def test_success_clears_the_recorded_failure(session, lake, run_ingestion, transport):
    transport.failure_mode = FailureMode.UNAVAILABLE
    await run_ingestion()
    transport.failure_mode = FailureMode.NONE

    await run_ingestion()

    assert await load_ingestion_error(session, lake) is None


async def test_gauge_deleted_during_the_call_stores_nothing(moderator_client, lake, run_ingestion, transport):
    async with asyncio.TaskGroup() as tasks, pause_transport(transport) as request_received:
        tasks.create_task(run_ingestion())
        await request_received.wait()
        await moderator_client.delete(f"/v1/moderation/lakes/{lake.id}/gauge")

    assert await fetch_series_levels_ft(moderator_client, lake) == []


async def test_late_reading_reaches_phones_as_a_hazard_change(client, lake, hazard, run_ingestion):
    await run_ingestion()

    (changed_hazard,) = (await fetch_delta(client, lake, sinceRevision=hazard["revision"]))["items"]
    assert (hazard["levelFtAtReport"], changed_hazard["levelFtAtReport"]) == (None, 400)


async def test_unchanged_level_takes_no_hazard_revision(client, lake, hazard, run_ingestion):
    await run_ingestion()

    await run_ingestion()

    assert (await fetch_delta(client, lake))["revision"] == 2
