from datetime import timedelta

import pytest

from covewatch.contributions.models import Contribution, ContributionKind
from tests.accounts.api import fetch_user_id
from tests.fakes.clock import START_TIME
from tests.hazards.api import delete_hazard, fetch_hazard, post_report, post_vote
from tests.helpers import count_status_codes, send_in_parallel


@pytest.fixture
def add_contributions(session):
    async def add_rows(client, *, count, kind=ContributionKind.VOTE):
        user_id = await fetch_user_id(client)
        session.add_all(Contribution(user_id=user_id, kind=kind, created_at=START_TIME) for _ in range(count))
        await session.commit()

    return add_rows


async def test_parallel_reports_stop_at_300_contributions(author_client, lake, add_contributions):
    await add_contributions(author_client, count=295)

    responses = await send_in_parallel(lambda: post_report(author_client), count=20)

    assert count_status_codes(responses) == {201: 5, 429: 15}


async def test_response_names_the_limit(other_user_client, hazard, add_contributions):
    await add_contributions(other_user_client, count=300)

    response = await post_vote(other_user_client, hazard, "confirm")

    assert response.json()["message"] == "You’ve reached the limit of 300 reports and votes an hour. Try again later."


async def test_response_says_when_to_retry(other_user_client, clock, hazard, add_contributions):
    await add_contributions(other_user_client, count=300)
    clock.advance_time(timedelta(minutes=50))

    response = await post_vote(other_user_client, hazard, "confirm")

    assert response.headers["Retry-After"] == "600"


async def test_refused_vote_counts_when_retried_an_hour_later(other_user_client, clock, hazard, add_contributions):
    await add_contributions(other_user_client, count=300)
    await post_vote(other_user_client, hazard, "confirm")
    clock.advance_time(timedelta(hours=1))

    await post_vote(other_user_client, hazard, "confirm")

    assert (await fetch_hazard(other_user_client, hazard))["confirmCount"] == 1


async def test_replayed_report_succeeds_at_the_limit(author_client, hazard, add_contributions):
    await add_contributions(author_client, count=299)

    assert (await post_report(author_client, clientId=hazard["id"])).status_code == 200


async def test_replayed_vote_succeeds_at_the_limit(other_user_client, hazard, add_contributions):
    await post_vote(other_user_client, hazard, "confirm")
    await add_contributions(other_user_client, count=299)

    assert (await post_vote(other_user_client, hazard, "confirm")).status_code == 200


async def test_deleted_report_still_counts(author_client, hazard, add_contributions):
    await add_contributions(author_client, count=299)
    await delete_hazard(author_client, hazard)

    assert (await post_report(author_client)).status_code == 429


async def test_limit_is_per_user(author_client, other_user_client, lake, add_contributions):
    await add_contributions(other_user_client, count=300)

    assert (await post_report(author_client)).status_code == 201


@pytest.mark.parametrize(
    ("flag_count", "kind", "expected_status"), [(19, "flag", 200), (20, "flag", 429), (20, "confirm", 200)]
)
async def test_flags_have_a_limit_of_twenty(
    other_user_client, hazard, add_contributions, flag_count, kind, expected_status
):
    await add_contributions(other_user_client, count=flag_count, kind=ContributionKind.FLAG)

    assert (await post_vote(other_user_client, hazard, kind)).status_code == expected_status
