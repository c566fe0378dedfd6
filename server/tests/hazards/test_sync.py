from uuid import uuid4

import pytest
from sqlalchemy import text

from covewatch.hazards.sync import DELTA_PAGE_SIZE
from tests.hazards.api import delete_hazard, edit_hazard, fetch_delta, post_decision, report_hazard
from tests.hazards.factories import create_hazards
from tests.helpers import fetch_all_pages, get_item_ids, get_status_and_code, record_statements
from tests.lakes.factories import LAKE_LAT, create_lake

OTHER_LAKE_LAT = 46


@pytest.fixture
async def other_lake(session):
    return await create_lake(session, lat=OTHER_LAKE_LAT)


async def test_first_sync_returns_the_hazards_of_one_lake(client, author_client, lake, other_lake, hazard):
    await report_hazard(author_client, lat=OTHER_LAKE_LAT)

    delta = await fetch_delta(client, lake)

    assert (delta["items"], delta["revision"], delta["nextCursor"]) == ([hazard], 1, None)


async def test_delta_holds_only_later_changes(client, author_client, lake, hazard):
    await report_hazard(author_client)
    edited_hazard = await edit_hazard(author_client, hazard, note="Edited")

    delta = await fetch_delta(client, lake, sinceRevision=2)

    assert (delta["items"], delta["revision"]) == ([edited_hazard], 3)


async def test_unchanged_lake_has_a_body_under_300_bytes(client, lake, hazard):
    response = await client.get(f"/v1/lakes/{lake.id}/hazards?sinceRevision=1")

    assert response.json()["items"] == []
    assert len(response.content) < 300


async def test_unchanged_lake_costs_one_query(app, client, lake, hazard):
    with record_statements(app) as statements:
        await fetch_delta(client, lake, sinceRevision=1)

    assert len(statements) == 1


async def test_deleted_hazard_is_removed(client, author_client, lake, hazard):
    await delete_hazard(author_client, hazard)

    delta = await fetch_delta(client, lake, sinceRevision=1)

    assert (delta["items"], delta["removedIds"]) == ([], [hazard["id"]])


async def test_hidden_hazard_is_removed(client, lake, auto_hidden_hazard):
    delta = await fetch_delta(client, lake, sinceRevision=1)

    assert (delta["items"], delta["removedIds"]) == ([], [auto_hidden_hazard["id"]])


async def test_restored_hazard_returns(client, moderator_client, lake, auto_hidden_hazard):
    revision = (await fetch_delta(client, lake))["revision"]
    await post_decision(moderator_client, auto_hidden_hazard, "restore")

    delta = await fetch_delta(client, lake, sinceRevision=revision)

    assert (get_item_ids(delta), delta["removedIds"]) == ([auto_hidden_hazard["id"]], [])


async def test_moved_hazard_leaves_the_old_lake_and_enters_the_new(client, author_client, lake, other_lake, hazard):
    moved_hazard = await edit_hazard(author_client, hazard, lat=OTHER_LAKE_LAT)

    assert (await fetch_delta(client, lake, sinceRevision=1))["removedIds"] == [hazard["id"]]
    assert (await fetch_delta(client, other_lake))["items"] == [moved_hazard]


async def test_hazard_moved_away_and_back_is_not_removed(client, author_client, lake, other_lake, hazard):
    await edit_hazard(author_client, hazard, lat=OTHER_LAKE_LAT)
    await edit_hazard(author_client, hazard, lat=LAKE_LAT)

    delta = await fetch_delta(client, lake, sinceRevision=1)

    assert (get_item_ids(delta), delta["removedIds"]) == ([hazard["id"]], [])


async def test_pages_cover_every_hazard_once(client, session, lake):
    hazard_ids = await create_hazards(session, lake=lake, count=2 * DELTA_PAGE_SIZE)

    first_page, second_page = await fetch_all_pages(client, f"/v1/lakes/{lake.id}/hazards")

    assert get_item_ids(first_page) + get_item_ids(second_page) == hazard_ids


async def test_interrupted_sync_resumes_from_the_revision_of_a_page(client, session, lake):
    hazard_ids = await create_hazards(session, lake=lake, count=DELTA_PAGE_SIZE + 1)
    first_page = await fetch_delta(client, lake)

    second_page = await fetch_delta(client, lake, sinceRevision=first_page["revision"])

    assert get_item_ids(second_page) == hazard_ids[-1:]


async def test_removal_after_a_full_page_is_on_the_next_page(client, author_client, session, lake, hazard):
    await create_hazards(session, lake=lake, count=DELTA_PAGE_SIZE)
    await delete_hazard(author_client, hazard)

    pages = await fetch_all_pages(client, f"/v1/lakes/{lake.id}/hazards")

    assert [page["removedIds"] for page in pages] == [[], [hazard["id"]]]


async def test_page_is_compressed(client, session, lake):
    await create_hazards(session, lake=lake, count=10)

    response = await client.get(f"/v1/lakes/{lake.id}/hazards")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("since_revision", [2, 10**30])
async def test_revision_from_the_future_gets_the_real_revision(client, lake, hazard, since_revision):
    delta = await fetch_delta(client, lake, sinceRevision=since_revision)

    assert (delta["items"], delta["revision"]) == ([], 1)


async def test_sync_epoch_is_stable_across_writes(client, author_client, lake):
    sync_epoch = (await fetch_delta(client, lake))["syncEpoch"]

    await report_hazard(author_client)

    assert (await fetch_delta(client, lake))["syncEpoch"] == sync_epoch


async def test_sync_epoch_changes_when_the_table_is_emptied_for_a_restore(client, session, lake):
    sync_epoch = (await fetch_delta(client, lake))["syncEpoch"]

    await session.execute(text("TRUNCATE hazards CASCADE"))
    await session.commit()

    assert (await fetch_delta(client, lake))["syncEpoch"] != sync_epoch


async def test_unknown_lake_is_a_404(client):
    assert get_status_and_code(await client.get(f"/v1/lakes/{uuid4()}/hazards")) == (404, "lake_not_found")


@pytest.mark.parametrize(
    ("since_revision", "expected_message"), [("-1", "Enter 0 or more."), ("NaN", "Enter a whole number.")]
)
async def test_invalid_revision_gets_a_field_error(client, lake, since_revision, expected_message):
    response = await client.get(f"/v1/lakes/{lake.id}/hazards?sinceRevision={since_revision}")

    assert response.json()["fieldErrors"] == {"sinceRevision": expected_message}
