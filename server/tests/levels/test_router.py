from datetime import timedelta

import pytest

from covewatch.levels.hazard_levels import update_hazard_levels
from tests.fakes.clock import START_TIME
from tests.hazards.api import edit_hazard, fetch_delta, report_hazard
from tests.hazards.factories import create_hazards
from tests.lakes.factories import create_lake
from tests.levels.api import fetch_levels, fetch_series_levels_ft
from tests.levels.factories import create_reading


async def test_lake_without_a_gauge_has_no_level(client, lake):
    assert await fetch_levels(client, lake) == {
        "lakeId": str(lake.id),
        "hasGauge": False,
        "normalPoolFt": None,
        "latest": None,
        "series": [],
    }


async def test_latest_reading_has_its_labels_and_is_stale_after_48_hours(client, session):
    lake = await create_lake(session, normal_pool_ft=403)
    await create_reading(session, lake=lake, level_ft=399.8, qualifiers=["ICE", "UNDOCUMENTED", "ESTIMATED"])
    await create_reading(session, lake=lake, read_at=START_TIME - timedelta(hours=1))

    assert (await fetch_levels(client, lake))["latest"] == {
        "readAt": {"utc": "2026-06-01T12:00:00Z", "utcOffsetMinutes": -300},
        "levelFt": 399.8,
        "staleAt": "2026-06-03T12:00:00Z",
        "differenceFromNormalPoolFt": -3.2,
        "source": "USGS",
        "isManual": False,
        "isProvisional": True,
        "qualifierLabels": ["Affected by ice", "Estimated"],
    }


async def test_lake_without_a_normal_pool_has_no_difference(client, session, lake):
    await create_reading(session, lake=lake)

    assert (await fetch_levels(client, lake))["latest"]["differenceFromNormalPoolFt"] is None


async def test_series_has_the_last_reading_of_each_6_hours_within_30_days(client, session, lake):
    await create_reading(session, lake=lake, level_ft=1, read_at=START_TIME - timedelta(days=30, seconds=1))
    await create_reading(session, lake=lake, level_ft=2, read_at=START_TIME - timedelta(days=30))
    await create_reading(session, lake=lake, level_ft=3, read_at=START_TIME - timedelta(hours=6))
    await create_reading(session, lake=lake, level_ft=4, read_at=START_TIME - timedelta(minutes=15))
    await create_reading(session, lake=lake, level_ft=5, read_at=START_TIME)

    assert await fetch_series_levels_ft(client, lake) == [2, 4, 5]


@pytest.mark.parametrize(("age", "expected"), [(timedelta(hours=24), 400), (timedelta(hours=24, seconds=1), None)])
async def test_hazard_takes_a_reading_within_24_hours(author_client, session, lake, age, expected):
    await create_reading(session, lake=lake, read_at=START_TIME - age)

    assert (await report_hazard(author_client))["levelFtAtReport"] == expected


async def test_queued_hazard_takes_the_reading_nearest_to_its_observation(author_client, session, lake):
    await create_reading(session, lake=lake, level_ft=1, read_at=START_TIME - timedelta(hours=12))
    await create_reading(session, lake=lake, level_ft=2, read_at=START_TIME - timedelta(hours=9))
    await create_reading(session, lake=lake, level_ft=3, read_at=START_TIME)

    assert (await report_hazard(author_client, observedAt="2026-06-01T02:00:00Z"))["levelFtAtReport"] == 2


async def test_moved_hazard_takes_the_level_of_its_new_lake(author_client, session, lake):
    await create_reading(session, lake=lake)
    await create_reading(session, lake=await create_lake(session, lat=46), level_ft=900)
    hazard = await report_hazard(author_client)

    assert (await edit_hazard(author_client, hazard, lat=46))["levelFtAtReport"] == 900


async def test_imported_hazard_takes_no_level(client, session, lake):
    await create_hazards(session, lake=lake, count=1, source="Survey")
    await create_reading(session, lake=lake)

    await update_hazard_levels(session, lake_id=lake.id, readings_changed_since=START_TIME, now=START_TIME)
    await session.commit()

    assert (await fetch_delta(client, lake))["items"][0]["levelFtAtReport"] is None
