"""Changes of a gauge after the provider's backfill has stopped covering a hazard's reading."""

from datetime import timedelta

import pytest

from tests.hazards.api import fetch_hazard
from tests.lakes.factories import create_lake
from tests.levels.api import fetch_levels
from tests.levels.factories import PARAMETER_CODE, SITE_ID, build_page_response, build_row

TYPOS = [{"siteId": "USGS-9"}, {"parameterCode": "62615"}, {"timeSeriesId": "series-x"}]


def get_gauge_path(lake):
    return f"/v1/moderation/lakes/{lake.id}/gauge"


@pytest.fixture
def provider_rows(transports):
    rows = [build_row()]
    transports["levels"].build_response = lambda _request: build_page_response(rows)
    return rows


@pytest.fixture
def set_gauge(moderator_client, lake, provider_rows):
    async def put_gauge(target_lake=lake, **fields):
        gauge = {"siteId": SITE_ID, "parameterCode": PARAMETER_CODE, "datumOffsetFt": 0.1, **fields}
        (await moderator_client.put(get_gauge_path(target_lake), json=gauge)).raise_for_status()

    return put_gauge


@pytest.fixture
async def old_hazard(client, hazard, set_gauge, provider_rows, clock):
    """Its level of 400.1 ft is from `series-a`, 40 days ago."""
    await set_gauge()
    clock.advance_time(timedelta(days=40))
    provider_rows.clear()
    return await fetch_hazard(client, hazard)


async def fetch_report_level_ft(client, hazard):
    return (await fetch_hazard(client, hazard))["levelFtAtReport"]


async def test_narrowing_to_the_series_in_use_does_not_change_the_hazard(client, old_hazard, set_gauge):
    await set_gauge(timeSeriesId="series-a")

    assert await fetch_hazard(client, old_hazard) == old_hazard | {"levelFtAtReport": 400.1}


async def test_removing_the_series_id_keeps_the_level(client, old_hazard, set_gauge):
    await set_gauge(timeSeriesId="series-a")

    await set_gauge()

    assert await fetch_report_level_ft(client, old_hazard) == 400.1


@pytest.mark.parametrize("typo", TYPOS, ids=str)
async def test_another_series_does_not_use_the_previous_readings(client, old_hazard, set_gauge, typo):
    await set_gauge(**typo)

    assert await fetch_report_level_ft(client, old_hazard) is None


@pytest.mark.parametrize("typo", TYPOS, ids=str)
async def test_reverting_a_typo_restores_the_level(client, old_hazard, set_gauge, typo):
    await set_gauge(**typo)

    await set_gauge()

    assert await fetch_report_level_ft(client, old_hazard) == 400.1


async def test_deleted_gauge_is_restored_with_its_new_offset(moderator_client, lake, old_hazard, set_gauge):
    await moderator_client.delete(get_gauge_path(lake))

    await set_gauge(datumOffsetFt=10)

    assert await fetch_report_level_ft(moderator_client, old_hazard) == 410


async def test_removing_the_series_id_does_not_merge_two_series(client, old_hazard, set_gauge, provider_rows, clock):
    provider_rows.append(build_row(time_series_id="series-b", time=clock.get_current_time(), value="12"))
    await set_gauge(timeSeriesId="series-b")

    await set_gauge()

    assert await fetch_report_level_ft(client, old_hazard) is None


async def test_another_lake_does_not_take_the_archived_readings(moderator_client, session, lake, old_hazard, set_gauge):
    other_lake = await create_lake(session, lat=46)
    await moderator_client.delete(get_gauge_path(lake))

    await set_gauge(other_lake)

    assert (await fetch_levels(moderator_client, other_lake))["latest"] is None
