from datetime import timedelta

import pytest

from tests.fakes.clock import START_TIME
from tests.hazards.api import edit_hazard, fetch_delta, report_hazard
from tests.lakes.factories import create_lake
from tests.levels.factories import create_reading


@pytest.fixture
async def hazard(author_client, session, lake, clock):
    """Reported at a level of 400 ft. The lake stood at 403 ft 5 days later, and stands at 406 ft now, after 10."""
    await create_reading(session, lake=lake, level_ft=400)
    hazard = await report_hazard(author_client, depthFt=2)
    clock.advance_time(timedelta(days=10))
    await create_reading(session, lake=lake, level_ft=403, read_at=START_TIME + timedelta(days=5))
    await create_reading(session, lake=lake, level_ft=406, read_at=clock.get_current_time())
    return hazard


def get_levels_ft(hazard):
    return hazard["levelFtAtReport"], hazard["levelFtAtDepth"]


async def test_reported_depth_has_the_level_of_the_report(hazard):
    assert get_levels_ft(hazard) == (400, 400)


@pytest.mark.parametrize(
    ("edited_at", "expected_ft"),
    [(None, 406), ("2026-06-06T12:00:00Z", 403), ("2030-01-01T00:00:00Z", 406), ("2026-06-03T20:00:00Z", None)],
    ids=["now", "queued", "future", "no reading"],
)
async def test_changed_depth_takes_the_level_of_the_edit(author_client, hazard, edited_at, expected_ft):
    assert get_levels_ft(await edit_hazard(author_client, hazard, depthFt=8, editedAt=edited_at)) == (400, expected_ft)


async def test_unchanged_depth_keeps_its_level(author_client, hazard):
    assert get_levels_ft(await edit_hazard(author_client, hazard, depthFt=2, note="Edited")) == (400, 400)


async def test_cleared_depth_has_no_level(author_client, hazard):
    assert get_levels_ft(await edit_hazard(author_client, hazard, depthFt=None)) == (400, None)


async def test_replayed_depth_edit_changes_nothing(author_client, hazard, clock):
    expected = await edit_hazard(author_client, hazard, depthFt=8)
    clock.advance_time(timedelta(days=3))

    assert await edit_hazard(author_client, hazard, depthFt=8) == expected


async def test_depth_takes_the_level_of_its_new_lake(author_client, session, hazard):
    await create_reading(session, lake=await create_lake(session, lat=46), level_ft=900)

    assert get_levels_ft(await edit_hazard(author_client, hazard, lat=46)) == (900, 900)


async def test_late_reading_reaches_an_edited_depth(author_client, moderator_client, lake, hazard, clock):
    clock.advance_time(timedelta(days=5))
    revision = (await edit_hazard(author_client, hazard, depthFt=8))["revision"]

    await moderator_client.post(
        f"/v1/moderation/lakes/{lake.id}/level-readings", json={"levelFt": 407, "source": "Dam"}
    )

    assert get_levels_ft((await fetch_delta(author_client, lake, sinceRevision=revision))["items"][0]) == (400, 407)
