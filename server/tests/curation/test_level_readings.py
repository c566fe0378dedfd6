from datetime import timedelta

import pytest

from covewatch.levels.models import LakeLevelReading
from tests.hazards.api import fetch_hazard
from tests.helpers import count_rows, get_status_and_field_names
from tests.lakes.factories import create_lake
from tests.levels.api import fetch_series_levels_ft
from tests.levels.factories import create_reading


async def test_manual_reading_is_labelled(post_reading):
    latest = (await post_reading()).json()["latest"]

    assert (latest["levelFt"], latest["source"], latest["isManual"]) == (401.5, "Dam staff gauge", True)


async def test_manual_reading_time_is_capped_at_the_server_time(post_reading):
    latest = (await post_reading(readAt="2030-01-01T00:00:00Z")).json()["latest"]

    assert latest["readAt"]["utc"] == "2026-06-01T12:00:00Z"


async def test_manual_reading_is_corrected_by_one_with_the_same_time(client, lake, post_reading):
    await post_reading(levelFt=4015, readAt="2026-06-01T08:00:00Z")

    await post_reading(levelFt=401.5, readAt="2026-06-01T08:00:00Z")

    assert await fetch_series_levels_ft(client, lake) == [401.5]


@pytest.mark.parametrize(
    ("time_of_day", "expected_count"), [("07:29:59", 2), ("07:30:00", 1), ("08:30:00", 1), ("08:30:01", 2)]
)
async def test_manual_reading_replaces_one_within_30_minutes(session, post_reading, time_of_day, expected_count):
    await post_reading(readAt="2026-06-01T08:00:00Z")

    await post_reading(readAt=f"2026-06-01T{time_of_day}Z")

    assert await count_rows(session, LakeLevelReading) == expected_count


async def test_manual_reading_keeps_a_gauge_reading_of_the_same_time(session, lake, post_reading):
    await create_reading(session, lake=lake)

    await post_reading()

    assert await count_rows(session, LakeLevelReading) == 2


async def test_manual_reading_keeps_that_of_another_lake(moderator_client, session, lake, post_reading):
    other_lake = await create_lake(session, lat=46)
    await post_reading()

    await moderator_client.post(
        f"/v1/moderation/lakes/{other_lake.id}/level-readings", json={"levelFt": 900, "source": "Dam"}
    )

    assert await count_rows(session, LakeLevelReading) == 2


@pytest.mark.parametrize(("hazard_age_hours", "expected_ft"), [(1, 401.5), (24, None)])
async def test_correction_removes_the_mistyped_level_from_an_earlier_hazard(
    client, hazard, clock, post_reading, hazard_age_hours, expected_ft
):
    clock.advance_time(timedelta(hours=hazard_age_hours))
    await post_reading(levelFt=410.5)
    clock.advance_time(timedelta(minutes=2))

    await post_reading(levelFt=401.5)

    assert (await fetch_hazard(client, hazard))["levelFtAtReport"] == expected_ft


@pytest.mark.parametrize(("field_name", "value"), [("source", " "), ("levelFt", -999_999), ("readAt", "yesterday")])
async def test_invalid_reading_names_its_field(post_reading, field_name, value):
    response = await post_reading(**{field_name: value})

    assert get_status_and_field_names(response) == (422, [field_name])
