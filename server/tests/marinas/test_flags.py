from uuid import uuid4

import pytest
from sqlalchemy import select

from covewatch.contributions import service as contributions
from covewatch.marinas.models import FuelReportFlag
from covewatch.moderation.models import ModerationLogEntry
from tests.fakes.clock import START_TIME
from tests.hazards.api import post_vote, report_hazard
from tests.hazards.factories import create_hazards
from tests.helpers import fetch_all_pages, get_status_and_code, send_in_parallel
from tests.marinas.api import fetch_fuel_reports, post_decision, post_flag
from tests.marinas.factories import create_fuel_reports

ITEM_FIELDS_BY_KIND = {"hazard": "hazard", "fuel_report": "fuelReport"}


async def fetch_moderation_items(client, list_name):
    return [item for page in await fetch_all_pages(client, f"/v1/moderation/{list_name}") for item in page["items"]]


async def test_first_flag_adds_the_report_to_the_queue(moderator_client, report, add_flags):
    await add_flags(1)

    assert await fetch_moderation_items(moderator_client, "queue") == [
        {
            "kind": "fuel_report",
            "fuelReport": report | {"flagCount": 1},
            "marinaName": "Test Marina",
            "lakeName": "Test Lake",
            "authorName": "Avery",
            "isAutoHidden": False,
            "flaggedAt": "2026-06-01T12:00:00Z",
        }
    ]


@pytest.mark.parametrize(("role", "expected"), [("other_user", True), ("moderator", False), ("guest", False)])
async def test_only_the_user_who_flagged_sees_their_flag(clients_by_role, lake, report, role, expected):
    await post_flag(clients_by_role["other_user"], report)

    assert (await fetch_fuel_reports(clients_by_role[role], lake))[0]["isFlaggedByMe"] is expected


async def test_repeated_flags_count_once(other_user_client, lake, report):
    await send_in_parallel(lambda: post_flag(other_user_client, report), count=3)

    assert (await fetch_fuel_reports(other_user_client, lake))[0]["flagCount"] == 1


async def test_author_cannot_flag_their_report(author_client, report):
    assert get_status_and_code(await post_flag(author_client, report)) == (403, "own_fuel_report_flag")


async def test_flag_on_an_unknown_report_is_a_404(author_client):
    assert get_status_and_code(await post_flag(author_client, {"id": uuid4()})) == (404, "fuel_report_not_found")


async def test_flag_limit_is_shared_with_hazards(other_user_client, hazard, report, monkeypatch):
    monkeypatch.setattr(contributions, "MAX_FLAGS_PER_HOUR", 1)
    await post_vote(other_user_client, hazard, "flag")

    assert (await post_flag(other_user_client, report)).status_code == 429


@pytest.mark.parametrize(
    ("flag_count", "role", "expected_statuses"),
    [(2, "guest", ["active"]), (3, "guest", []), (3, "other_user", []), (3, "author", ["hidden"])],
)
async def test_third_flag_hides_the_report_from_all_but_its_author(
    clients_by_role, lake, add_flags, flag_count, role, expected_statuses
):
    await add_flags(flag_count)

    assert [report["status"] for report in await fetch_fuel_reports(clients_by_role[role], lake)] == expected_statuses


async def test_guest_does_not_see_a_hidden_report_without_an_author(client, session, lake, marina):
    await create_fuel_reports(session, marina=marina, count=1, hidden_at=START_TIME)

    assert await fetch_fuel_reports(client, lake) == []


async def test_moderator_gets_one_alert_however_many_flags_arrive(moderator_client, mail_sender, add_flags):
    await add_flags(6)

    (message,) = mail_sender.messages
    assert message.body.startswith("A fuel price at Test Marina on Test Lake was flagged by 3 boaters")


@pytest.mark.parametrize(("decision", "expected"), [("hide", "hidden"), ("restore", "active"), ("dismiss", "active")])
async def test_decision_resolves_the_flags(
    moderator_client, author_client, lake, report, add_flags, decision, expected
):
    await add_flags(3)

    await post_decision(moderator_client, report, decision)

    (listed_report,) = await fetch_fuel_reports(author_client, lake)
    assert (listed_report["status"], listed_report["flagCount"]) == (expected, 0)


async def test_user_cannot_flag_again_after_a_decision(moderator_client, other_user_client, report):
    await post_flag(other_user_client, report)
    await post_decision(moderator_client, report, "dismiss")

    await post_flag(other_user_client, report)

    assert await fetch_moderation_items(moderator_client, "queue") == []


async def test_decision_is_logged_with_its_kind(moderator_client, session, report):
    await post_decision(moderator_client, report, "hide")

    entry = (await session.scalars(select(ModerationLogEntry))).one()
    assert (entry.item_kind, str(entry.item_id)) == ("fuel_report", report["id"])


@pytest.mark.parametrize(("list_name", "is_descending"), [("queue", False), ("hidden", True)])
async def test_pages_interleave_both_kinds(moderator_client, session, lake, marina, list_name, is_descending):
    state = {"flagged_at": START_TIME, "hidden_at": START_TIME}
    hazard_ids = await create_hazards(session, lake=lake, count=40, **state)
    report_ids = await create_fuel_reports(session, marina=marina, count=40, **state)

    items = await fetch_moderation_items(moderator_client, list_name)

    item_ids = [item[ITEM_FIELDS_BY_KIND[item["kind"]]]["id"] for item in items]
    assert item_ids == sorted(hazard_ids + report_ids, reverse=is_descending)


async def test_hazard_with_the_same_id_does_not_replace_the_item(moderator_client, author_client, report, add_flags):
    await report_hazard(author_client, clientId=report["id"])
    await add_flags(1)

    assert [item["kind"] for item in await fetch_moderation_items(moderator_client, "queue")] == ["fuel_report"]


async def test_account_deletion_keeps_the_flag_without_a_user(other_user_client, session, report):
    await post_flag(other_user_client, report)

    await other_user_client.delete("/v1/me")

    assert (await session.scalars(select(FuelReportFlag.user_id))).all() == [None]
