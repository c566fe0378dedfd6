from datetime import timedelta
from uuid import uuid4

import pytest

from covewatch.hazards.models import HazardVote
from tests.hazards.api import delete_hazard, edit_hazard, fetch_hazard, get_hazard_path, report_hazard
from tests.helpers import count_rows, count_status_codes, get_status_and_code, send_in_parallel
from tests.lakes.factories import create_lake

HAZARD_REQUESTS = [
    ("GET", "", {}),
    ("PATCH", "", {"json": {"note": "Edited"}}),
    ("POST", "/votes", {"json": {"kind": "confirm"}}),
    ("GET", "/photo", {}),
    ("PUT", "/photo", {"files": {"file": b"content"}}),
    ("DELETE", "/photo", {}),
]


async def test_edit_changes_only_the_given_fields(author_client, clock, lake):
    hazard = await report_hazard(author_client, note="Original", depthFt=2)
    clock.advance_time(timedelta(hours=1))

    edited_hazard = await edit_hazard(author_client, hazard, type="shallow", lat=45.001)

    expected_changes = {"type": "shallow", "lat": 45.001, "revision": 2, "updatedAt": "2026-06-01T13:00:00Z"}
    assert edited_hazard == hazard | expected_changes


@pytest.mark.parametrize("field_name", ["note", "depthFt"])
async def test_null_clears_an_optional_field(author_client, lake, field_name):
    hazard = await report_hazard(author_client, note="Original", depthFt=2)

    await edit_hazard(author_client, hazard, **{field_name: None})

    assert (await fetch_hazard(author_client, hazard))[field_name] is None


async def test_null_leaves_required_fields_unchanged(author_client, hazard):
    assert await edit_hazard(author_client, hazard, type=None, lat=None, lng=None) == hazard


async def test_replayed_edit_takes_no_new_revision(author_client, hazard):
    edited_hazard = await edit_hazard(author_client, hazard, note="Edited")

    assert await edit_hazard(author_client, hazard, note="Edited") == edited_hazard


async def test_edit_onto_land_is_rejected(author_client, hazard):
    response = await author_client.patch(get_hazard_path(hazard), json={"lat": 45.5})

    assert get_status_and_code(response) == (422, "hazard_not_on_water")


async def test_edit_can_move_a_hazard_to_another_lake(author_client, session, hazard):
    other_lake = await create_lake(session, lat=46)

    assert (await edit_hazard(author_client, hazard, lat=46))["lakeId"] == str(other_lake.id)


async def test_edit_does_not_unhide(author_client, auto_hidden_hazard):
    assert (await edit_hazard(author_client, auto_hidden_hazard, note="It is real"))["status"] == "hidden"


async def test_parallel_deletes_all_succeed(author_client, hazard):
    responses = await send_in_parallel(lambda: author_client.delete(get_hazard_path(hazard)), count=20)

    assert count_status_codes(responses) == {204: 20}


async def test_delete_removes_the_votes(author_client, session, hazard, cast_votes):
    await cast_votes(hazard, "confirm", count=2)

    await delete_hazard(author_client, hazard)

    assert await count_rows(session, HazardVote) == 0


@pytest.mark.parametrize(("method", "suffix", "options"), HAZARD_REQUESTS)
async def test_request_for_a_deleted_hazard_is_a_410(author_client, hazard, method, suffix, options):
    await delete_hazard(author_client, hazard)

    response = await author_client.request(method, get_hazard_path(hazard) + suffix, **options)

    assert get_status_and_code(response) == (410, "hazard_deleted")


@pytest.mark.parametrize(("method", "suffix", "options"), [*HAZARD_REQUESTS, ("DELETE", "", {})])
async def test_request_for_an_unknown_hazard_is_a_404(author_client, method, suffix, options):
    response = await author_client.request(method, f"/v1/hazards/{uuid4()}{suffix}", **options)

    assert get_status_and_code(response) == (404, "hazard_not_found")
