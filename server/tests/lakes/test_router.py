from uuid import uuid4

import pytest
from shapely.geometry import shape

from tests.helpers import get_status_and_code, get_status_and_field_names
from tests.lakes.factories import build_square, create_lake


async def list_names(client, **parameters):
    response = await client.get("/v1/lakes", params=parameters)
    return [lake["name"] for lake in response.raise_for_status().json()["items"]]


async def test_guest_reads_a_lake(client, session):
    lake = await create_lake(session, name="Trout Lake", supported=True, source="USGS")

    response = await client.get(f"/v1/lakes/{lake.id}")

    assert response.json() == {
        "id": str(lake.id),
        "name": "Trout Lake",
        "region": "Wisconsin",
        "timeZone": "America/Chicago",
        "centroid": pytest.approx({"lat": 45.0, "lng": -90.0}),
        "bounds": {"west": -90.01, "south": 44.99, "east": -89.99, "north": 45.01},
        "areaAcres": pytest.approx(866.1, abs=0.1),
        "supported": True,
        "normalPoolFt": None,
        "bathymetryTileUrl": None,
        "tilePackSizeMb": 0,
        "boundaryVersion": 1,
        "source": "USGS",
    }


@pytest.mark.parametrize("path_suffix", ["", "/boundary"])
async def test_unknown_lake_is_not_found(client, path_suffix):
    response = await client.get(f"/v1/lakes/{uuid4()}{path_suffix}")

    assert get_status_and_code(response) == (404, "lake_not_found")


async def test_boundary_is_a_multipolygon_with_its_islands(client, session):
    shoreline = build_square() - build_square(radius_degrees=0.002)
    lake = await create_lake(session, shoreline=shoreline)

    geometry = (await client.get(f"/v1/lakes/{lake.id}/boundary")).json()["geometry"]

    assert geometry["type"] == "MultiPolygon"
    assert shape(geometry).equals(shoreline)


async def test_boundary_states_its_version_and_tolerance(client, session):
    lake = await create_lake(session, boundary_version=3)

    boundary = (await client.get(f"/v1/lakes/{lake.id}/boundary")).json()

    assert (boundary["version"], boundary["toleranceMeters"]) == (3, 1.1)


@pytest.mark.parametrize("parameters", [{}, {"query": "  "}])
async def test_suggests_supported_lakes_then_the_largest(client, session, parameters):
    await create_lake(session, name="Medium", shoreline=build_square(lat=45, radius_degrees=0.02))
    await create_lake(session, name="Large", shoreline=build_square(lat=46, radius_degrees=0.03))
    await create_lake(session, name="Small", shoreline=build_square(lat=47, radius_degrees=0.01), supported=True)

    assert await list_names(client, **parameters) == ["Small", "Large", "Medium"]


async def test_search_orders_by_distance_from_lat_and_lng(client, session):
    await create_lake(session, name="Mud Lake", lat=45, supported=True)
    await create_lake(session, name="Mud Pond", lat=47)

    assert await list_names(client, query="mud", lat=47, lng=-90) == ["Mud Pond", "Mud Lake"]


async def test_bbox_lists_intersecting_lakes_largest_first(client, session):
    await create_lake(session, name="Small", lat=45, supported=True)
    await create_lake(session, name="Large", shoreline=build_square(lat=46, radius_degrees=0.03))
    await create_lake(session, name="Outside", lat=47)

    assert await list_names(client, bbox="-91,44,-89,46") == ["Large", "Small"]


async def test_bbox_within_an_island_excludes_the_lake(client, session):
    await create_lake(session, shoreline=build_square() - build_square(radius_degrees=0.005))

    assert await list_names(client, bbox="-90.001,44.999,-89.999,45.001") == []


async def test_bbox_may_cross_the_antimeridian(client, session):
    await create_lake(session, name="Inside", lng=-176)
    await create_lake(session, name="Outside", lng=0)

    assert await list_names(client, bbox="170,40,-170,50") == ["Inside"]


async def test_cursor_returns_the_next_page(client, session):
    await create_lake(session, name="Small", lat=45)
    await create_lake(session, name="Large", shoreline=build_square(lat=46, radius_degrees=0.03))
    parameters = {"bbox": "-91,44,-89,47", "limit": 1}
    first_page = (await client.get("/v1/lakes", params=parameters)).json()

    last_page = (await client.get("/v1/lakes", params={**parameters, "cursor": first_page["nextCursor"]})).json()

    assert [lake["name"] for lake in first_page["items"] + last_page["items"]] == ["Large", "Small"]


async def test_last_page_has_no_cursor(client, session):
    await create_lake(session, name="Small", lat=45)
    await create_lake(session, name="Large", shoreline=build_square(lat=46, radius_degrees=0.03))
    parameters = {"bbox": "-91,44,-89,47", "limit": 1}
    first_page = (await client.get("/v1/lakes", params=parameters)).json()

    last_page = (await client.get("/v1/lakes", params={**parameters, "cursor": first_page["nextCursor"]})).json()

    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("parameters", "field_name"),
    [
        ({"bbox": "-91,44,-89"}, "bbox"),
        ({"bbox": "a,b,c,d"}, "bbox"),
        ({"bbox": "nan,44,-89,46"}, "bbox"),
        ({"bbox": "-91,44,-89,91"}, "bbox"),
        ({"bbox": "-91,46,-89,44"}, "bbox"),
        ({"query": "mud", "lat": 45}, "lng"),
        ({"query": "mud", "lat": "nan", "lng": 0}, "lat"),
        ({"query": "mud", "lat": 0, "lng": 181}, "lng"),
        ({"query": "mud\0"}, "query"),
        ({"query": "m" * 101}, "query"),
        ({"limit": 0}, "limit"),
        ({"limit": 201}, "limit"),
    ],
)
async def test_invalid_parameter_is_named_in_the_error(client, parameters, field_name):
    response = await client.get("/v1/lakes", params=parameters)

    assert get_status_and_field_names(response) == (422, [field_name])


async def test_invalid_cursor_is_rejected(client):
    response = await client.get("/v1/lakes", params={"cursor": "not-a-cursor"})

    assert get_status_and_code(response) == (422, "invalid_cursor")
