from datetime import timedelta

import pytest
from sqlalchemy import select

from covewatch.moderation.models import ModerationLogEntry
from tests.accounts.api import fetch_user_id
from tests.fakes.clock import START_TIME
from tests.hazards.api import delete_hazard, fetch_hazard, post_decision, post_vote
from tests.hazards.factories import create_hazards
from tests.helpers import fetch_all_pages, get_status_and_code

QUEUE_PATH = "/v1/moderation/queue"
HIDDEN_PATH = "/v1/moderation/hidden"


async def list_hazard_ids(client, path):
    return [item["hazard"]["id"] for page in await fetch_all_pages(client, path) for item in page["items"]]


async def test_unflagged_hazard_is_not_in_the_queue(moderator_client, hazard):
    assert await list_hazard_ids(moderator_client, QUEUE_PATH) == []


async def test_first_flag_adds_the_hazard_to_the_queue(moderator_client, hazard, cast_votes):
    await cast_votes(hazard, "flag", count=1)

    assert (await moderator_client.get(QUEUE_PATH)).json()["items"] == [
        {
            "kind": "hazard",
            "hazard": hazard | {"flagCount": 1, "revision": 2},
            "lakeName": "Test Lake",
            "authorName": "Avery",
            "isAutoHidden": False,
            "flaggedAt": "2026-06-01T12:00:00Z",
        }
    ]


@pytest.mark.parametrize("path", [QUEUE_PATH, HIDDEN_PATH])
async def test_auto_hidden_hazard_is_in_both_lists(moderator_client, auto_hidden_hazard, path):
    (item,) = (await moderator_client.get(path)).json()["items"]

    assert (item["isAutoHidden"], item["hazard"]["status"], item["hazard"]["flagCount"]) == (True, "hidden", 3)


async def test_queue_pages_list_auto_hidden_items_first_and_then_the_oldest(moderator_client, session, lake):
    later_time = START_TIME + timedelta(hours=1)
    newer_ids = await create_hazards(session, lake=lake, count=30, flagged_at=later_time)
    older_ids = await create_hazards(session, lake=lake, count=30, flagged_at=START_TIME)
    hidden_ids = await create_hazards(
        session, lake=lake, count=60, flagged_at=later_time, hidden_at=later_time, is_auto_hidden=True
    )

    hazard_ids = await list_hazard_ids(moderator_client, QUEUE_PATH)

    assert hazard_ids == sorted(hidden_ids) + sorted(older_ids) + sorted(newer_ids)


async def test_hidden_pages_list_the_most_recently_hidden_first(moderator_client, session, lake):
    older_ids = await create_hazards(session, lake=lake, count=40, hidden_at=START_TIME)
    newer_ids = await create_hazards(session, lake=lake, count=40, hidden_at=START_TIME + timedelta(hours=1))

    hazard_ids = await list_hazard_ids(moderator_client, HIDDEN_PATH)

    assert hazard_ids == sorted(newer_ids, reverse=True) + sorted(older_ids, reverse=True)


@pytest.mark.parametrize("decision", ["hide", "restore", "dismiss"])
async def test_decision_removes_the_item_from_the_queue(moderator_client, auto_hidden_hazard, decision):
    await post_decision(moderator_client, auto_hidden_hazard, decision)

    assert await list_hazard_ids(moderator_client, QUEUE_PATH) == []


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("hide", "hidden"), ("restore", "active"), ("dismiss", "active")]
)
async def test_decision_upholds_or_undoes_an_auto_hide(moderator_client, auto_hidden_hazard, decision, expected_status):
    await post_decision(moderator_client, auto_hidden_hazard, decision)

    assert (await fetch_hazard(moderator_client, auto_hidden_hazard))["status"] == expected_status


async def test_hazard_hidden_by_a_moderator_stays_listed(moderator_client, hazard):
    await post_decision(moderator_client, hazard, "hide")

    assert await list_hazard_ids(moderator_client, HIDDEN_PATH) == [hazard["id"]]


async def test_restore_returns_a_gone_hazard_to_gone(moderator_client, hazard, cast_votes):
    await cast_votes(hazard, "gone", count=3)
    await cast_votes(hazard, "flag", count=3)

    await post_decision(moderator_client, hazard, "restore")

    assert (await fetch_hazard(moderator_client, hazard))["status"] == "gone"


async def test_user_cannot_flag_again_after_a_decision(moderator_client, other_user_client, hazard):
    await post_vote(other_user_client, hazard, "flag")
    await post_decision(moderator_client, hazard, "dismiss")

    response = await post_vote(other_user_client, hazard, "flag")

    assert response.json()["hazard"]["flagCount"] == 0


@pytest.mark.parametrize(("flag_count", "expected_status"), [(2, "active"), (3, "hidden")])
async def test_restored_hazard_needs_three_new_flags_to_hide(
    moderator_client, auto_hidden_hazard, cast_votes, flag_count, expected_status
):
    await post_decision(moderator_client, auto_hidden_hazard, "restore")

    await cast_votes(auto_hidden_hazard, "flag", count=flag_count)

    assert (await fetch_hazard(moderator_client, auto_hidden_hazard))["status"] == expected_status


async def test_decision_is_logged(moderator_client, session, auto_hidden_hazard):
    moderator_id = await fetch_user_id(moderator_client)

    await post_decision(moderator_client, auto_hidden_hazard, "dismiss")

    entry = (await session.scalars(select(ModerationLogEntry))).one()
    assert (str(entry.item_id), str(entry.moderator_id)) == (auto_hidden_hazard["id"], moderator_id)
    assert (entry.decision, entry.resolved_flag_count, entry.created_at) == ("dismiss", 3, START_TIME)


async def test_decision_on_a_deleted_hazard_is_a_410(moderator_client, author_client, auto_hidden_hazard):
    await delete_hazard(author_client, auto_hidden_hazard)

    response = await post_decision(moderator_client, auto_hidden_hazard, "restore")

    assert get_status_and_code(response) == (410, "hazard_deleted")
