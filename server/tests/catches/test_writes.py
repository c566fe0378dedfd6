from datetime import timedelta
from uuid import uuid4

import pytest

from tests.catches.api import fetch_catches, fetch_summary, get_catch_path, log_catch, patch_catch, post_catch
from tests.helpers import count_status_codes, get_status_and_code, get_status_and_field_names, send_in_parallel
from tests.photos.factories import build_jpeg

EDIT_REQUESTS = [
    ("PATCH", "", {"json": {"note": "Edited"}}),
    ("PUT", "/photo", {"files": {"file": build_jpeg()}}),
    ("DELETE", "/photo", {}),
]
WRITE_REQUESTS = [*EDIT_REQUESTS, ("DELETE", "", {})]
READ_REQUESTS = [("GET", "", {}), ("GET", "/photo", {})]
INVALID_VALUE_CASES = [
    ({"speciesName": " "}, "speciesName"),
    ({"speciesName": "x" * 81}, "speciesName"),
    ({"lengthIn": -0.1}, "lengthIn"),
    ({"lengthIn": 100.1}, "lengthIn"),
    ({"lengthIn": "21,5"}, "lengthIn"),
    ({"weightLb": 200.1}, "weightLb"),
    ({"weightLb": True}, "weightLb"),
    ({"caughtAt": "2026-06-01T12:15:01Z"}, "caughtAt"),
    ({"caughtAt": "2026-06-01T11:00:00"}, "caughtAt"),
    ({"lat": 45}, "lng"),
    ({"lat": 91, "lng": 0}, "lat"),
    ({"note": "a\0"}, "note"),
]


async def test_catch_keeps_every_field(author_client, lake):
    fields = {
        "speciesName": "Northern pike",
        "lengthIn": 100,
        "weightLb": 0,
        "lakeId": str(lake.id),
        "lat": 45.001,
        "lng": -90.002,
        "caughtAt": "2026-05-30T23:15:00Z",
        "note": "=1+1",
    }

    await log_catch(author_client, **fields)

    (catch,) = await fetch_catches(author_client)
    assert catch.items() >= {**fields, "lakeName": "Test Lake"}.items()


@pytest.mark.parametrize(("fields", "expected_field_name"), INVALID_VALUE_CASES)
async def test_invalid_catch_is_refused_with_its_field(author_client, fields, expected_field_name):
    assert get_status_and_field_names(await post_catch(author_client, **fields)) == (422, [expected_field_name])
    assert await fetch_catches(author_client) == []


@pytest.mark.parametrize(("fields", "expected_field_name"), INVALID_VALUE_CASES)
async def test_invalid_edit_is_refused_with_its_field(author_client, catch, fields, expected_field_name):
    assert get_status_and_field_names(await patch_catch(author_client, catch, **fields)) == (422, [expected_field_name])
    assert await fetch_catches(author_client) == [catch]


async def test_blank_species_is_reported_as_required(author_client):
    assert (await post_catch(author_client, speciesName="")).json()["fieldErrors"] == {
        "speciesName": "This is required."
    }


async def test_clock_slightly_ahead_is_accepted(author_client):
    assert (await post_catch(author_client, caughtAt="2026-06-01T12:15:00Z")).status_code == 201


async def test_catch_on_an_unknown_lake_is_a_404(author_client):
    assert get_status_and_code(await post_catch(author_client, lakeId=str(uuid4()))) == (404, "lake_not_found")


async def test_edit_to_an_unknown_lake_is_a_404(author_client, catch):
    assert get_status_and_code(await patch_catch(author_client, catch, lakeId=str(uuid4()))) == (404, "lake_not_found")


async def test_parallel_replays_create_one_catch(author_client):
    client_id = str(uuid4())

    responses = await send_in_parallel(lambda: post_catch(author_client, clientId=client_id), count=20)

    assert count_status_codes(responses) == {201: 1, 200: 19}


async def test_replay_does_not_undo_an_edit(author_client, catch):
    await patch_catch(author_client, catch, speciesName="Sauger")

    assert (await log_catch(author_client, clientId=catch["id"]))["speciesName"] == "Sauger"


async def test_replay_does_not_recreate_a_deleted_catch(author_client, catch):
    await author_client.delete(get_catch_path(catch))

    assert get_status_and_code(await post_catch(author_client, clientId=catch["id"])) == (410, "catch_deleted")


async def test_client_id_of_another_user_is_a_conflict(other_user_client, catch):
    assert get_status_and_code(await post_catch(other_user_client, clientId=catch["id"])) == (409, "client_id_conflict")


async def test_edit_changes_only_the_given_fields(author_client, lake, catch, clock):
    clock.advance_time(timedelta(hours=1))

    response = await patch_catch(author_client, catch, weightLb=200, lakeId=str(lake.id))

    changes = {"weightLb": 200, "lakeId": str(lake.id), "lakeName": "Test Lake", "updatedAt": "2026-06-01T13:00:00Z"}
    assert response.json() == catch | changes


async def test_null_clears_only_optional_fields(author_client, catch):
    response = await patch_catch(author_client, catch, lengthIn=None, note=None, speciesName=None, caughtAt=None)

    assert response.json() == catch | {"lengthIn": None, "note": None}


@pytest.mark.parametrize(("method", "suffix", "options"), WRITE_REQUESTS)
async def test_write_changes_the_version(author_client, catch_with_photo, method, suffix, options):
    summary = await fetch_summary(author_client)

    await author_client.request(method, get_catch_path(catch_with_photo) + suffix, **options)

    assert (await fetch_summary(author_client))["version"] != summary["version"]


@pytest.mark.parametrize(("method", "suffix", "options"), WRITE_REQUESTS)
async def test_replayed_write_changes_nothing(author_client, catch_with_photo, clock, method, suffix, options):
    path = get_catch_path(catch_with_photo) + suffix
    first_response = await author_client.request(method, path, **options)
    summary = await fetch_summary(author_client)
    clock.advance_time(timedelta(hours=1))

    second_response = await author_client.request(method, path, **options)

    assert second_response.raise_for_status().content == first_response.content
    assert await fetch_summary(author_client) == summary


@pytest.mark.parametrize(("method", "suffix", "options"), READ_REQUESTS + EDIT_REQUESTS)
async def test_deleted_catch_is_gone(author_client, catch, method, suffix, options):
    await author_client.delete(get_catch_path(catch))

    response = await author_client.request(method, get_catch_path(catch) + suffix, **options)

    assert get_status_and_code(response) == (410, "catch_deleted")


@pytest.mark.parametrize(("method", "suffix", "options"), READ_REQUESTS + WRITE_REQUESTS)
@pytest.mark.parametrize(("role", "expected_status"), [("guest", 401), ("other_user", 404), ("moderator", 404)])
async def test_nobody_else_has_access(
    clients_by_role, catch_with_photo, role, expected_status, method, suffix, options
):
    response = await clients_by_role[role].request(method, get_catch_path(catch_with_photo) + suffix, **options)

    assert response.status_code == expected_status
