import pytest

from tests.catches.api import fetch_catches, fetch_summary, log_catch
from tests.helpers import fetch_all_pages, get_item_ids, get_status_and_field_names


async def test_list_is_ordered_by_catch_time(author_client):
    newer_catch = await log_catch(author_client, caughtAt="2026-05-02T00:00:00Z")
    older_catch = await log_catch(author_client, caughtAt="2026-05-01T00:00:00Z")

    assert await fetch_catches(author_client) == [newer_catch, older_catch]


async def test_pages_cover_catches_with_equal_times_once(pro_client, create_catches):
    catch_ids = await create_catches(pro_client, count=51)

    first_page, second_page = await fetch_all_pages(pro_client, "/v1/catches")

    assert get_item_ids(first_page) + get_item_ids(second_page) == sorted(catch_ids, reverse=True)


async def test_page_can_hold_a_thousand_catches(pro_client, create_catches):
    await create_catches(pro_client, count=1001)

    assert len((await pro_client.get("/v1/catches?limit=1000")).json()["items"]) == 1000


@pytest.mark.parametrize("limit", [0, 1001])
async def test_page_size_is_bounded(author_client, limit):
    assert get_status_and_field_names(await author_client.get(f"/v1/catches?limit={limit}")) == (422, ["limit"])


async def test_list_omits_the_catches_of_other_users(moderator_client, catch):
    assert await fetch_catches(moderator_client) == []


async def test_page_has_the_version_of_the_summary(author_client, catch):
    page = (await author_client.get("/v1/catches")).json()

    assert page["version"] == (await fetch_summary(author_client))["version"]


async def test_new_catch_changes_the_version(author_client):
    summary = await fetch_summary(author_client)

    await log_catch(author_client)

    assert (await fetch_summary(author_client))["version"] != summary["version"]


async def test_catch_of_another_user_keeps_the_summary(author_client, other_user_client, catch):
    summary = await fetch_summary(author_client)

    await log_catch(other_user_client)

    assert await fetch_summary(author_client) == summary
