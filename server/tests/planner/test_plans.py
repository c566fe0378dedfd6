from datetime import timedelta

import pytest

from tests.billing.api import expire_subscription
from tests.helpers import (
    count_status_codes,
    fetch_all_pages,
    format_local_range,
    get_item_ids,
    get_status_and_code,
    get_status_and_field_names,
    send_in_parallel,
)
from tests.lakes.factories import create_lake
from tests.planner.api import HOURS_UNTIL_TOMORROW, TODAY, fetch_plan, fetch_plans, get_plan_path, post_plan, save_plan
from tests.weather.responses import set_all_hourly_values, set_hourly_values

pytestmark = pytest.mark.usefixtures("forecast_body")


@pytest.fixture
async def plan(pro_client, lake):
    """For tomorrow, when every hour is calm."""
    return await save_plan(pro_client, lake, notes="Bring the net")


@pytest.fixture
def shortened_plan(plan, forecast_body, clock):
    set_hourly_values(forecast_body, hours_ahead=HOURS_UNTIL_TOMORROW + 15, wind_speed_10m=9)
    clock.advance_time(timedelta(hours=1))
    return plan


async def test_plan_stores_the_best_window(plan):
    assert plan["bestWindowStart"] == {"utc": "2026-06-02T05:00:00Z", "utcOffsetMinutes": -300}
    assert plan["bestWindowEnd"] == {"utc": "2026-06-03T05:00:00Z", "utcOffsetMinutes": -300}


async def test_parallel_saves_make_one_plan(pro_client, lake):
    responses = await send_in_parallel(lambda: post_plan(pro_client, lake), count=10)

    assert (count_status_codes(responses), len(await fetch_plans(pro_client))) == ({201: 1, 200: 9}, 1)


@pytest.mark.parametrize(("field_name", "value"), [("date", "2026-06-08"), ("notes", "x" * 1001), ("notes", "a\0")])
async def test_invalid_plan_names_its_field(pro_client, lake, field_name, value):
    assert get_status_and_field_names(await post_plan(pro_client, lake, **{field_name: value})) == (422, [field_name])


async def test_list_says_how_the_best_window_changed(pro_client, shortened_plan):
    comparison = (await fetch_plans(pro_client))[0]["comparison"]

    assert (comparison["change"], format_local_range(comparison["currentBestWindow"])) == ("shortened", "00:00-15:00")


async def test_editing_notes_keeps_the_saved_window(pro_client, shortened_plan):
    edited_plan = (await pro_client.patch(get_plan_path(shortened_plan), json={"notes": "Launch early"})).json()

    assert (edited_plan["notes"], edited_plan["comparison"]["change"]) == ("Launch early", "shortened")


async def test_saving_again_adopts_the_current_window_and_keeps_the_notes(pro_client, lake, shortened_plan):
    saved_plan = await save_plan(pro_client, lake)

    assert (saved_plan["notes"], saved_plan["comparison"]["change"]) == ("Bring the net", "unchanged")


@pytest.mark.parametrize("elapsed_hours", [1, 8, 12])
async def test_elapsed_hours_are_not_a_change(pro_client, lake, forecast_body, clock, elapsed_hours):
    set_hourly_values(forecast_body, hours_ahead=10, wind_speed_10m=9)
    plan = await save_plan(pro_client, lake, date=TODAY)

    clock.advance_time(timedelta(hours=elapsed_hours))

    assert (await fetch_plan(pro_client, plan))["comparison"]["change"] == "unchanged"


async def test_revision_of_an_elapsed_hour_is_not_a_change(pro_client, lake, forecast_body, clock):
    plan = await save_plan(pro_client, lake, date=TODAY)
    set_hourly_values(forecast_body, hours_ahead=10, wind_speed_10m=9)

    clock.advance_time(timedelta(hours=12))

    assert (await fetch_plan(pro_client, plan))["comparison"]["change"] == "unchanged"


async def test_window_appears_although_a_longer_one_has_elapsed(pro_client, lake, forecast_body, clock):
    set_all_hourly_values(forecast_body, wind_speed_10m=9)
    plan = await save_plan(pro_client, lake, date=TODAY)
    set_all_hourly_values(forecast_body, wind_speed_10m=3)
    set_hourly_values(forecast_body, hours_ahead=10, wind_speed_10m=9)

    clock.advance_time(timedelta(hours=12))

    assert (await fetch_plan(pro_client, plan))["comparison"]["change"] == "appeared"


async def test_past_plan_needs_no_forecast(pro_client, plan, transports, clock):
    clock.advance_time(timedelta(days=2))
    transports["weather"].requests.clear()

    assert await fetch_plans(pro_client) == [plan | {"comparison": None}]
    assert not transports["weather"].requests


async def test_comparison_is_dated_during_an_outage(pro_client, plan, transports, clock):
    transports["weather"].failure_mode = "unavailable"
    clock.advance_time(timedelta(hours=2))

    comparison = (await fetch_plan(pro_client, plan))["comparison"]

    assert (comparison["isFallback"], comparison["fetchedAt"]["utc"]) == (True, "2026-06-01T12:00:00Z")


async def test_pages_descend_by_date(pro_client, lake, plan, monkeypatch):
    monkeypatch.setattr("covewatch.planner.queries.DEFAULT_PAGE_SIZE", 1)
    later_plan = await save_plan(pro_client, lake, date="2026-06-05")

    pages = await fetch_all_pages(pro_client, "/v1/day-plans")

    assert list(map(get_item_ids, pages)) == [[later_plan["id"]], [plan["id"]]]


async def test_list_can_be_limited_to_a_lake(pro_client, session, lake, plan):
    await save_plan(pro_client, await create_lake(session, lat=46))

    assert await fetch_plans(pro_client, lakeId=str(lake.id)) == [plan]


async def test_list_compares_the_lakes_of_the_earliest_plans(pro_client, session, plan, monkeypatch):
    monkeypatch.setattr("covewatch.planner.queries.MAX_COMPARED_LAKE_COUNT", 1)
    later_plan = await save_plan(pro_client, await create_lake(session, lat=46), date="2026-06-05")

    assert await fetch_plans(pro_client) == [later_plan | {"comparison": None}, plan]


async def test_lapsed_user_lists_plans_without_a_comparison(pro_client, plan):
    await expire_subscription(pro_client)

    assert await fetch_plans(pro_client) == [plan | {"comparison": None}]


async def test_lapsed_user_can_edit_notes(pro_client, plan):
    await expire_subscription(pro_client)

    response = await pro_client.patch(get_plan_path(plan), json={"notes": None})

    assert response.json() == plan | {"notes": None, "comparison": None}


async def test_lapsed_user_can_delete_a_plan(pro_client, plan):
    await expire_subscription(pro_client)

    await pro_client.delete(get_plan_path(plan))

    assert await fetch_plans(pro_client) == []


async def test_moderator_cannot_read_a_plan(moderator_client, plan):
    assert get_status_and_code(await moderator_client.get(get_plan_path(plan))) == (404, "day_plan_not_found")


async def test_moderator_cannot_list_the_plan_of_another_user(moderator_client, plan):
    assert await fetch_plans(moderator_client) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_another_user_cannot_change_a_plan(pro_client, other_user_client, plan, method):
    await other_user_client.request(method, get_plan_path(plan), json={"notes": "Changed"})

    assert await fetch_plans(pro_client) == [plan]
