import re
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4
from xml.etree.ElementTree import fromstring

import pytest
from sqlalchemy.exc import OperationalError

from covewatch.hazards import gpx
from covewatch.hazards.types import HazardType
from tests.hazards.api import report_hazard
from tests.hazards.factories import create_hazards
from tests.helpers import get_engine, get_status_and_code
from tests.lakes.factories import create_lake

TAG_PREFIX = "{http://www.topografix.com/GPX/1/1}"


async def request_gpx(client, lake):
    return (await client.get(f"/v1/lakes/{lake.id}/hazards.gpx")).raise_for_status()


async def fetch_waypoints(client, lake):
    waypoints = fromstring((await request_gpx(client, lake)).content).findall(f"{TAG_PREFIX}wpt")
    return [
        waypoint.attrib | {child.tag.removeprefix(TAG_PREFIX): child.text for child in waypoint}
        for waypoint in waypoints
    ]


async def test_waypoint_describes_its_hazard(client, author_client, lake):
    await report_hazard(author_client, type="stump", lat=45.0012345, note="East of the buoy")

    (waypoint,) = await fetch_waypoints(client, lake)

    assert re.fullmatch("STMP-[0-9A-F]{5}", waypoint.pop("name"))
    assert waypoint == {
        "lat": "45.0012345",
        "lon": "-90.0000000",
        "time": "2026-06-01T12:00:00Z",
        "cmt": "Stump: East of the buoy",
        "desc": "Stump: East of the buoy",
        "src": "Covewatch",
        "sym": "Stump",
        "type": "stump",
    }


@pytest.mark.parametrize("hazard_type", HazardType)
async def test_name_has_10_characters(client, session, lake, hazard_type):
    await create_hazards(session, lake=lake, count=1, type=hazard_type)

    assert len((await fetch_waypoints(client, lake))[0]["name"]) == 10


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"note": 'depth < 2 ft & "sharp" ]]> <b>'}, 'Rock: depth < 2 ft & "sharp" ]]> <b>'),
        ({"note": "a\x01\x0b\x1bb\r\nc\uffff"}, "Rock: a b c"),
        ({"note": "Écueil \N{ROCK}"}, "Rock: Écueil \N{ROCK}"),
        ({"depth_ft": 2.5}, "Rock, 2.5 ft below the surface when reported"),
        ({"depth_ft": 0}, "Rock, at the surface when reported"),
        ({"depth_ft": -1}, "Rock, 1 ft above the surface when reported"),
    ],
)
async def test_description_is_plain_text(client, session, lake, columns, expected):
    await create_hazards(session, lake=lake, count=1, **columns)

    assert (await fetch_waypoints(client, lake))[0]["desc"] == expected


async def test_names_are_unique_when_hashes_collide(client, session, lake, monkeypatch):
    monkeypatch.setattr(gpx, "NAME_CODE_COUNT", 30)
    await create_hazards(session, lake=lake, count=30)

    assert len({waypoint["name"] for waypoint in await fetch_waypoints(client, lake)}) == 30


async def test_name_is_unchanged_after_an_earlier_hazard_is_deleted(author_client, lake, hazard, clock):
    clock.advance_time(timedelta(hours=1))
    await report_hazard(author_client)
    _, expected = await fetch_waypoints(author_client, lake)

    await author_client.delete(f"/v1/hazards/{hazard['id']}")

    assert await fetch_waypoints(author_client, lake) == [expected]


async def test_gone_hazard_is_labelled(client, session, lake):
    await create_hazards(session, lake=lake, count=1, is_gone=True)

    (waypoint,) = await fetch_waypoints(client, lake)

    assert (waypoint["desc"], waypoint["sym"]) == ("Rock, marked gone", "Waypoint")


async def test_imported_hazard_credits_its_source(client, session, lake):
    await create_hazards(session, lake=lake, count=1, source="County survey")

    assert (await fetch_waypoints(client, lake))[0]["src"] == "County survey"


async def test_hidden_hazard_is_absent_even_for_its_author(author_client, lake, auto_hidden_hazard):
    assert await fetch_waypoints(author_client, lake) == []


async def test_hazard_of_another_lake_is_absent(client, session, hazard):
    assert await fetch_waypoints(client, await create_lake(session, lat=46)) == []


@pytest.mark.parametrize(("name", "expected"), [('Lac "Écho"/2', "lac-echo-2-hazards.gpx"), ("琵琶湖", "hazards.gpx")])
async def test_file_name_is_ascii(client, session, name, expected):
    response = await request_gpx(client, await create_lake(session, name=name))

    assert response.headers["Content-Disposition"] == f'attachment; filename="{expected}"'


async def test_lake_name_is_escaped(client, session):
    response = await request_gpx(client, await create_lake(session, name="Lewis & <Clark>"))

    assert fromstring(response.content).findtext(f"*/{TAG_PREFIX}name") == "Lewis & <Clark> hazards"


async def test_failure_after_the_first_waypoints_is_an_error_response(client, session, lake, monkeypatch):
    await create_hazards(session, lake=lake, count=2)
    connection_error = OperationalError("FETCH", None, ConnectionResetError())
    monkeypatch.setattr("covewatch.hazards.exports.BATCH_ROW_COUNT", 1)
    monkeypatch.setattr(gpx.WaypointFormatter, "format_waypoint", Mock(side_effect=["<wpt/>", connection_error]))

    assert get_status_and_code(await client.get(f"/v1/lakes/{lake.id}/hazards.gpx")) == (503, "service_unavailable")


async def test_sending_the_file_holds_no_database_connection(app, client, lake, monkeypatch):
    def report_connection_count(_file):
        yield str(get_engine(app).pool.checkedout())

    monkeypatch.setattr("covewatch.api.spooling.read_chunks", report_connection_count)

    assert (await request_gpx(client, lake)).text == "0"


async def test_unknown_lake_is_a_404(client):
    assert get_status_and_code(await client.get(f"/v1/lakes/{uuid4()}/hazards.gpx")) == (404, "lake_not_found")
