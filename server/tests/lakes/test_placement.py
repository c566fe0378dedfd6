import pytest
from shapely import MultiPolygon, box

from covewatch.lakes.placement import find_lake_id_for_position, find_lake_ids_for_positions
from covewatch.lakes.schemas import Position
from tests.lakes.factories import LAKE_LAT, LAKE_LNG, build_square, create_lake, offset_position

SHORE_POSITIONS = [
    pytest.param(45.0, {"lat": 45.01, "lng": -90.0, "bearing_degrees": 0}, id="north shore"),
    pytest.param(45.0, {"lat": 45.0, "lng": -89.99, "bearing_degrees": 90}, id="east shore"),
    pytest.param(45.0, {"lat": 44.99, "lng": -90.01, "bearing_degrees": 225}, id="southwest corner"),
    pytest.param(70.0, {"lat": 70.0, "lng": -89.99, "bearing_degrees": 90}, id="east shore at 70 degrees north"),
    pytest.param(0.0, {"lat": -0.01, "lng": -90.0, "bearing_degrees": 180}, id="south shore at the equator"),
]


async def test_returns_the_containing_lake(session):
    lake = await create_lake(session)

    assert await find_lake_id_for_position(session, lat=LAKE_LAT, lng=LAKE_LNG) == lake.id


@pytest.mark.parametrize(("lake_lat", "shore_position"), SHORE_POSITIONS)
async def test_accepts_a_position_199_meters_from_the_shore(session, lake_lat, shore_position):
    lake = await create_lake(session, lat=lake_lat)

    assert await find_lake_id_for_position(session, **offset_position(**shore_position, distance_meters=199)) == lake.id


@pytest.mark.parametrize(("lake_lat", "shore_position"), SHORE_POSITIONS)
async def test_rejects_a_position_201_meters_from_the_shore(session, lake_lat, shore_position):
    await create_lake(session, lat=lake_lat)

    assert await find_lake_id_for_position(session, **offset_position(**shore_position, distance_meters=201)) is None


async def test_accepts_a_position_on_an_island_within_200_meters_of_its_edge(session):
    lake = await create_lake(session, shoreline=build_square() - build_square(radius_degrees=0.002))

    assert await find_lake_id_for_position(session, lat=LAKE_LAT, lng=LAKE_LNG) == lake.id


async def test_rejects_a_position_on_an_island_beyond_200_meters_of_its_edge(session):
    await create_lake(session, shoreline=build_square() - build_square(radius_degrees=0.003))

    assert await find_lake_id_for_position(session, lat=LAKE_LAT, lng=LAKE_LNG) is None


async def test_accepts_a_position_in_a_detached_part(session):
    lake = await create_lake(session, shoreline=MultiPolygon([build_square(), build_square(lat=45.1)]))

    assert await find_lake_id_for_position(session, lat=45.1, lng=LAKE_LNG) == lake.id


async def test_prefers_the_containing_lake_to_an_adjacent_one(session):
    await create_lake(session, shoreline=box(-90.01, 45.0, -90.0, 45.01))
    containing_lake = await create_lake(session, shoreline=box(-90.0, 45.0, -89.99, 45.01))

    assert await find_lake_id_for_position(session, lat=45.005, lng=-89.99999) == containing_lake.id


@pytest.mark.parametrize(("lng", "expected_index"), [(-90.0002, 0), (-89.9998, 1)])
async def test_prefers_the_nearest_of_two_lakes_in_range(session, lng, expected_index):
    lakes = [
        await create_lake(session, shoreline=box(-90.01, 45.0, -90.001, 45.01)),
        await create_lake(session, shoreline=box(-89.999, 45.0, -89.99, 45.01)),
    ]

    assert await find_lake_id_for_position(session, lat=45.005, lng=lng) == lakes[expected_index].id


@pytest.mark.parametrize("supported", [True, False])
async def test_ignores_whether_the_lake_is_supported(session, supported):
    lake = await create_lake(session, supported=supported)

    assert await find_lake_id_for_position(session, lat=LAKE_LAT, lng=LAKE_LNG) == lake.id


@pytest.mark.parametrize(("lat", "lng"), [(90, 0), (-90, 180), (0, -180)])
async def test_returns_none_at_the_coordinate_limits(session, lat, lng):
    await create_lake(session)

    assert await find_lake_id_for_position(session, lat=lat, lng=lng) is None


async def test_bulk_placement_keeps_the_order_of_positions(session):
    south_lake = await create_lake(session, lat=45.0)
    north_lake = await create_lake(session, lat=46.0)
    positions = [Position(lat=46.0, lng=LAKE_LNG), Position(lat=45.5, lng=LAKE_LNG), Position(lat=45.0, lng=LAKE_LNG)]

    assert await find_lake_ids_for_positions(session, positions=positions) == [north_lake.id, None, south_lake.id]
