from datetime import timedelta

import pytest

from tests.hazards.api import fetch_delta, fetch_hazard, post_vote
from tests.helpers import count_status_codes, get_status_and_code, send_in_parallel

VOTE_KINDS = ["confirm", "gone", "flag"]


@pytest.mark.parametrize("kind", VOTE_KINDS)
async def test_vote_returns_the_updated_hazard(other_user_client, hazard, kind):
    detail = (await post_vote(other_user_client, hazard, kind)).json()["hazard"]

    assert (detail[f"{kind}Count"], detail["myVotes"], detail["revision"]) == (1, [kind], 2)


@pytest.mark.parametrize("kind", VOTE_KINDS)
async def test_author_cannot_vote(author_client, hazard, kind):
    assert get_status_and_code(await post_vote(author_client, hazard, kind)) == (403, "own_hazard_vote")


@pytest.mark.parametrize("kind", VOTE_KINDS)
async def test_repeated_vote_succeeds_and_changes_nothing(other_user_client, clock, hazard, kind):
    first_response = await post_vote(other_user_client, hazard, kind)
    clock.advance_time(timedelta(hours=1))

    second_response = await post_vote(other_user_client, hazard, kind)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_confirm_records_its_arrival_time(other_user_client, clock, hazard):
    clock.advance_time(timedelta(days=3))

    response = await post_vote(other_user_client, hazard, "confirm")

    assert response.json()["hazard"]["lastConfirmedAt"] == "2026-06-04T12:00:00Z"


@pytest.mark.parametrize("kind", VOTE_KINDS)
async def test_twenty_parallel_votes_give_a_count_of_twenty(author_client, hazard, cast_votes, kind):
    await cast_votes(hazard, kind, count=20)

    assert (await fetch_hazard(author_client, hazard))[f"{kind}Count"] == 20


async def test_twenty_parallel_replays_of_a_vote_count_once(other_user_client, hazard):
    responses = await send_in_parallel(lambda: post_vote(other_user_client, hazard, "confirm"), count=20)

    assert count_status_codes(responses) == {200: 20}
    assert (await fetch_hazard(other_user_client, hazard))["confirmCount"] == 1


@pytest.mark.parametrize(
    ("confirm_count", "gone_count", "expected_status"),
    [(0, 2, "active"), (0, 3, "gone"), (3, 3, "active"), (3, 4, "gone")],
)
async def test_gone_needs_three_votes_and_a_majority(
    client, hazard, cast_votes, confirm_count, gone_count, expected_status
):
    await cast_votes(hazard, "confirm", count=confirm_count)
    await cast_votes(hazard, "gone", count=gone_count)

    assert (await fetch_hazard(client, hazard))["status"] == expected_status


async def test_gone_hazard_stays_on_the_map(client, lake, hazard, cast_votes):
    await cast_votes(hazard, "gone", count=3)

    assert [item["status"] for item in (await fetch_delta(client, lake))["items"]] == ["gone"]


async def test_new_confirm_revives_a_gone_hazard_and_keeps_the_counts(other_user_client, hazard, cast_votes):
    await cast_votes(hazard, "gone", count=5)

    detail = (await post_vote(other_user_client, hazard, "confirm")).json()["hazard"]

    assert (detail["status"], detail["goneCount"], detail["confirmCount"]) == ("active", 5, 1)


async def test_repeated_confirm_does_not_revive(other_user_client, hazard, cast_votes):
    await post_vote(other_user_client, hazard, "confirm")
    await cast_votes(hazard, "gone", count=3)

    assert (await post_vote(other_user_client, hazard, "confirm")).json()["hazard"]["status"] == "gone"


@pytest.mark.parametrize(("kind", "expected_status"), [("flag", "active"), ("gone", "gone")])
async def test_only_a_new_gone_vote_reevaluates_a_revived_hazard(client, hazard, cast_votes, kind, expected_status):
    await cast_votes(hazard, "gone", count=3)
    await cast_votes(hazard, "confirm", count=1)

    await cast_votes(hazard, kind, count=1)

    assert (await fetch_hazard(client, hazard))["status"] == expected_status


@pytest.mark.parametrize(("flag_count", "expected_status"), [(2, "active"), (3, "hidden")])
async def test_third_flag_hides_the_hazard(author_client, hazard, cast_votes, flag_count, expected_status):
    await cast_votes(hazard, "flag", count=flag_count)

    assert (await fetch_hazard(author_client, hazard))["status"] == expected_status


async def test_third_flag_and_its_replay_return_no_hazard(other_user_client, hazard, cast_votes):
    await cast_votes(hazard, "flag", count=2)

    responses = await send_in_parallel(lambda: post_vote(other_user_client, hazard, "flag"), count=2)

    assert [response.json() for response in responses] == [{"hazard": None}] * 2


async def test_confirm_on_a_hidden_hazard_counts_without_unhiding(author_client, auto_hidden_hazard, cast_votes):
    await cast_votes(auto_hidden_hazard, "confirm", count=1)

    detail = await fetch_hazard(author_client, auto_hidden_hazard)
    assert (detail["status"], detail["confirmCount"]) == ("hidden", 1)


@pytest.mark.parametrize(
    ("observed_at", "expected_time"),
    [("2026-06-02T09:00:00Z", "2026-06-02T09:00:00Z"), ("2030-01-01T00:00:00Z", "2026-06-06T12:00:00Z")],
)
async def test_late_confirm_keeps_its_time_up_to_now(other_user_client, clock, hazard, observed_at, expected_time):
    clock.advance_time(timedelta(days=5))

    response = await post_vote(other_user_client, hazard, "confirm", observedAt=observed_at)

    assert response.json()["hazard"]["lastConfirmedAt"] == expected_time


async def test_late_confirm_keeps_the_time_of_a_newer_one(other_user_client, moderator_client, clock, hazard):
    clock.advance_time(timedelta(days=5))
    await post_vote(moderator_client, hazard, "confirm")

    response = await post_vote(other_user_client, hazard, "confirm", observedAt="2026-06-02T09:00:00Z")

    assert response.json()["hazard"]["lastConfirmedAt"] == "2026-06-06T12:00:00Z"
