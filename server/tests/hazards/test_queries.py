from datetime import timedelta

import pytest

from tests.hazards.api import delete_hazard, fetch_hazard, get_hazard_path, post_vote, report_hazard
from tests.hazards.factories import create_hazards
from tests.helpers import fetch_all_pages, get_item_ids


async def test_detail_adds_the_lake_and_author_names(client, hazard):
    detail = await fetch_hazard(client, hazard)

    assert detail == hazard | {"lakeName": "Test Lake", "authorName": "Avery", "myVotes": []}


async def test_detail_lists_only_the_votes_of_the_viewer(other_user_client, hazard, cast_votes):
    await cast_votes(hazard, "gone", count=1)
    await post_vote(other_user_client, hazard, "confirm")
    await post_vote(other_user_client, hazard, "flag")

    assert (await fetch_hazard(other_user_client, hazard))["myVotes"] == ["confirm", "flag"]


async def test_detail_of_an_imported_hazard_has_a_source_and_no_author(client, session, lake):
    (hazard_id,) = await create_hazards(session, lake=lake, count=1, source="State survey")

    detail = await fetch_hazard(client, {"id": hazard_id})

    assert (detail["source"], detail["authorId"], detail["authorName"]) == ("State survey", None, None)


async def test_expired_token_is_a_401_where_the_token_is_optional(author_client, clock, hazard):
    clock.advance_time(timedelta(days=61))

    assert (await author_client.get(get_hazard_path(hazard))).status_code == 401


@pytest.mark.parametrize(
    ("role", "expected_status"), [("guest", 404), ("other_user", 404), ("author", 200), ("moderator", 200)]
)
async def test_hidden_hazard_is_for_its_author_and_moderators(
    clients_by_role, auto_hidden_hazard, role, expected_status
):
    response = await clients_by_role[role].get(get_hazard_path(auto_hidden_hazard))

    assert response.status_code == expected_status


async def test_own_hazards_exclude_those_of_other_users(author_client, other_user_client, hazard):
    await report_hazard(other_user_client)

    response = await author_client.get("/v1/me/hazards")

    assert response.json() == {"items": [hazard | {"lakeName": "Test Lake"}], "nextCursor": None}


async def test_own_hazards_are_newest_first(author_client, clock, hazard):
    clock.advance_time(timedelta(minutes=1))
    newer_hazard = await report_hazard(author_client)

    response = await author_client.get("/v1/me/hazards")

    assert get_item_ids(response.json()) == [newer_hazard["id"], hazard["id"]]


async def test_own_hazards_include_hidden_ones(author_client, auto_hidden_hazard):
    response = await author_client.get("/v1/me/hazards")

    assert [item["status"] for item in response.json()["items"]] == ["hidden"]


async def test_own_hazards_exclude_deleted_ones(author_client, hazard):
    await delete_hazard(author_client, hazard)

    assert (await author_client.get("/v1/me/hazards")).json()["items"] == []


async def test_own_hazards_with_equal_timestamps_span_pages_without_gaps(author_client, session, lake):
    author_id = (await author_client.get("/v1/me")).json()["id"]
    hazard_ids = await create_hazards(session, lake=lake, count=100, author_id=author_id)

    first_page, second_page = await fetch_all_pages(author_client, "/v1/me/hazards")

    assert get_item_ids(first_page) + get_item_ids(second_page) == sorted(hazard_ids, reverse=True)
