import pytest

from tests.hazards.api import edit_hazard, fetch_delta, fetch_hazard, post_vote
from tests.lakes.factories import offset_position


async def move_hazard(client, hazard, *, distance_meters=100):
    return await edit_hazard(client, hazard, **offset_position(bearing_degrees=45, distance_meters=distance_meters))


@pytest.mark.parametrize(("distance_meters", "expected"), [(24.9, (1, "2026-06-01T12:00:00Z")), (25.1, (0, None))])
async def test_move_beyond_25_meters_clears_confirms(author_client, hazard, cast_votes, distance_meters, expected):
    await cast_votes(hazard, "confirm", count=1)

    moved_hazard = await move_hazard(author_client, hazard, distance_meters=distance_meters)

    assert (moved_hazard["confirmCount"], moved_hazard["lastConfirmedAt"]) == expected


async def test_moved_gone_hazard_syncs_as_active(author_client, lake, hazard, cast_votes):
    await cast_votes(hazard, "gone", count=3)
    revision = (await fetch_delta(author_client, lake))["revision"]

    await move_hazard(author_client, hazard)

    (synced_hazard,) = (await fetch_delta(author_client, lake, sinceRevision=revision))["items"]
    assert (synced_hazard["status"], synced_hazard["goneCount"]) == ("active", 0)


async def test_voter_keeps_only_their_flag_after_a_move(author_client, other_user_client, hazard):
    await post_vote(other_user_client, hazard, "confirm")
    await post_vote(other_user_client, hazard, "gone")
    await post_vote(other_user_client, hazard, "flag")

    await move_hazard(author_client, hazard)

    assert (await fetch_hazard(other_user_client, hazard))["myVotes"] == ["flag"]


async def test_move_does_not_unhide(author_client, auto_hidden_hazard):
    moved_hazard = await move_hazard(author_client, auto_hidden_hazard)

    assert (moved_hazard["status"], moved_hazard["flagCount"]) == ("hidden", 3)
