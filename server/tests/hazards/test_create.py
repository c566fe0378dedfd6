import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from covewatch.hazards.models import Hazard
from tests.hazards.api import build_report, delete_hazard, edit_hazard, fetch_delta, post_report, report_hazard
from tests.helpers import count_rows, count_status_codes, get_status_and_code, listen_to_engine, send_in_parallel
from tests.lakes.factories import LAKE_LAT, LAKE_LNG, offset_position

pytestmark = pytest.mark.usefixtures("lake")

NORTH_SHORE_LAT = LAKE_LAT + 0.01


async def test_report_creates_an_active_hazard(author_client, lake):
    client_id = str(uuid4())

    response = await post_report(author_client, clientId=client_id, type="stump", note=" By the dock ", depthFt=1.5)

    assert response.status_code == 201
    assert response.json() == {
        "id": client_id,
        "clientId": client_id,
        "lakeId": str(lake.id),
        "authorId": (await author_client.get("/v1/me")).json()["id"],
        "type": "stump",
        "lat": LAKE_LAT,
        "lng": LAKE_LNG,
        "note": "By the dock",
        "depthFt": 1.5,
        "levelFtAtReport": None,
        "levelFtAtDepth": None,
        "photoUrl": None,
        "thumbnailUrl": None,
        "status": "active",
        "confirmCount": 0,
        "goneCount": 0,
        "flagCount": 0,
        "source": None,
        "observedAt": "2026-06-01T12:00:00Z",
        "lastConfirmedAt": None,
        "createdAt": "2026-06-01T12:00:00Z",
        "updatedAt": "2026-06-01T12:00:00Z",
        "revision": 1,
    }


async def test_position_within_200_meters_of_the_shore_is_accepted(author_client):
    position = offset_position(lat=NORTH_SHORE_LAT, bearing_degrees=0, distance_meters=195)

    assert (await post_report(author_client, **position)).status_code == 201


@pytest.mark.parametrize(
    "position",
    [
        offset_position(lat=NORTH_SHORE_LAT, bearing_degrees=0, distance_meters=205),
        {"lat": 90, "lng": 180},
        {"lat": 5e-324, "lng": -180},
    ],
)
async def test_position_on_land_is_rejected(author_client, position):
    response = await post_report(author_client, **position)

    assert response.status_code == 422
    assert response.json() == {"code": "hazard_not_on_water", "message": "Place the hazard on the water"}


async def test_near_duplicate_is_accepted(other_user_client, hazard):
    response = await post_report(other_user_client, type=hazard["type"], lat=hazard["lat"], lng=hazard["lng"])

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("observedAt", "2026-06-01T03:30:00-05:00", "2026-06-01T08:30:00Z"),
        ("observedAt", "2026-06-01T12:00:01Z", "2026-06-01T12:00:00Z"),
        ("note", "🪨" * 280, "🪨" * 280),
        ("note", "   ", None),
        ("depthFt", -30, -30),
        ("depthFt", 0, 0),
        ("depthFt", 200, 200),
    ],
    ids=["earlier time", "future time", "longest note", "blank note", "lowest depth", "zero depth", "highest depth"],
)
async def test_optional_field_is_normalized_and_stored(author_client, field_name, value, expected_value):
    hazard = await report_hazard(author_client, **{field_name: value})

    assert hazard[field_name] == expected_value


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("clientId", "not-a-uuid", "This value isn’t valid."),
        ("type", "shark", "Choose one of the options."),
        ("type", "\ud83d", "This value isn’t valid."),
        ("lat", 90.1, "Enter 90 or less."),
        ("lat", float("nan"), "Enter a number."),
        ("lat", None, "Enter a number."),
        ("lng", float("-inf"), "Enter a number."),
        pytest.param("lng", 10**400, "Enter a number.", id="huge integer"),
        ("depthFt", -30.1, "Enter -30 or more."),
        ("depthFt", 200.1, "Enter 200 or less."),
        ("depthFt", float("nan"), "Enter a number."),
        pytest.param("note", "x" * 281, "Use 280 characters or fewer.", id="long note"),
        ("note", "a\x00b", "Remove the characters that can’t be saved."),
        ("note", "\ud83d", "Remove the characters that can’t be saved."),
        ("observedAt", "2026-06-01T08:00:00", "Enter a valid date and time."),
        ("observedAt", "0001-01-01T00:00:00+14:00", "Enter a valid date and time."),
        ("observedAt", "yesterday", "Enter a valid date and time."),
        ("observedAt", 1e300, "Enter a valid date and time."),
    ],
)
async def test_invalid_field_gets_a_field_error(author_client, field_name, value, expected_message):
    body = json.dumps(build_report(**{field_name: value}))

    response = await author_client.post("/v1/hazards", content=body, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field_name: expected_message})


async def test_replay_hours_later_returns_the_same_hazard(author_client, clock, hazard):
    clock.advance_time(timedelta(hours=9))

    response = await post_report(author_client, clientId=hazard["id"])

    assert (response.status_code, response.json()) == (200, hazard)


async def test_replay_does_not_undo_a_later_edit(author_client, hazard):
    edited_hazard = await edit_hazard(author_client, hazard, type="debris")

    assert await report_hazard(author_client, clientId=hazard["id"], type="rock") == edited_hazard


async def test_twenty_parallel_replays_create_one_hazard(author_client, lake):
    client_id = str(uuid4())

    responses = await send_in_parallel(lambda: post_report(author_client, clientId=client_id), count=20)

    delta = await fetch_delta(author_client, lake)
    assert count_status_codes(responses) == {201: 1, 200: 19}
    assert (len(delta["items"]), delta["revision"]) == (1, 1)


async def test_client_id_of_another_user_is_a_conflict(other_user_client, hazard):
    response = await post_report(other_user_client, clientId=hazard["id"])

    assert get_status_and_code(response) == (409, "client_id_conflict")


async def test_one_user_wins_a_race_for_a_client_id(create_user_client):
    clients = [await create_user_client() for _ in range(10)]
    client_id = str(uuid4())

    responses = await asyncio.gather(*(post_report(client, clientId=client_id) for client in clients))

    assert count_status_codes(responses) == {201: 1, 409: 9}


async def test_replay_does_not_recreate_a_deleted_hazard(author_client, session, hazard):
    await delete_hazard(author_client, hazard)

    response = await post_report(author_client, clientId=hazard["id"])

    assert get_status_and_code(response) == (410, "hazard_deleted")
    assert await count_rows(session, Hazard) == 0


async def test_failed_commit_is_not_reported_as_success(app, author_client):
    def fail_commit(connection):
        # As PostgreSQL does when a commit fails.
        connection.connection.rollback()
        raise OperationalError("COMMIT", None, ConnectionResetError())

    with listen_to_engine(app, "commit", fail_commit):
        response = await post_report(author_client)

    assert get_status_and_code(response) == (503, "service_unavailable")
