import asyncio

import pytest

from tests.hazards.api import fetch_delta, fetch_hazard, post_decision, post_report, post_vote, report_hazard
from tests.helpers import count_status_codes, dump_database, send_in_parallel
from tests.lakes.factories import create_lake


async def test_deletion_ends_the_session(author_client):
    await author_client.delete("/v1/me")

    assert (await author_client.get("/v1/me")).status_code == 401


async def test_hazard_stays_without_an_author(client, author_client, hazard):
    await author_client.delete("/v1/me")

    detail = await fetch_hazard(client, hazard)
    assert (detail["status"], detail["authorId"], detail["authorName"]) == ("active", None, None)


async def test_anonymized_hazards_get_new_revisions_in_each_lake(client, author_client, session, lake, hazard):
    other_lake = await create_lake(session, lat=46)
    await report_hazard(author_client, lat=46)
    await report_hazard(author_client)

    await author_client.delete("/v1/me")

    delta = await fetch_delta(client, lake, sinceRevision=2)
    other_delta = await fetch_delta(client, other_lake, sinceRevision=1)
    assert [(item["revision"], item["authorId"]) for item in delta["items"]] == [(3, None), (4, None)]
    assert [(item["revision"], item["authorId"]) for item in other_delta["items"]] == [(2, None)]


async def test_votes_keep_counting(client, other_user_client, hazard):
    await post_vote(other_user_client, hazard, "confirm")

    (await other_user_client.delete("/v1/me")).raise_for_status()

    assert (await fetch_hazard(client, hazard))["confirmCount"] == 1


@pytest.mark.parametrize("field_name", ["id", "email", "displayName"])
async def test_no_row_identifies_a_deleted_user(moderator_client, session, hazard, field_name):
    user = (await moderator_client.get("/v1/me")).json()
    await moderator_client.post("/v1/auth/codes", json={"email": user["email"]})
    await report_hazard(moderator_client)
    await post_vote(moderator_client, hazard, "flag")
    await post_decision(moderator_client, hazard, "dismiss")

    await moderator_client.delete("/v1/me")

    assert user[field_name] not in await dump_database(session)


async def test_reports_that_race_with_deletion_are_saved_or_unauthorized(client, author_client, lake):
    early_responses, _deletion, late_responses = await asyncio.gather(
        send_in_parallel(lambda: post_report(author_client), count=10),
        send_in_parallel(lambda: author_client.delete("/v1/me"), count=1),
        send_in_parallel(lambda: post_report(author_client), count=10),
    )

    status_counts = count_status_codes(early_responses + late_responses)
    assert status_counts[201] + status_counts[401] == 20
    assert [item["authorId"] for item in (await fetch_delta(client, lake))["items"]] == [None] * status_counts[201]
