from shapely import Point

from covewatch.bathymetry.service import get_charted_depth
from dev.demo_data.bathymetry import load_demo_bathymetry
from dev.demo_data.catalog import DEMO_LAKES
from dev.demo_data.terrain import generate_terrain
from tests.lakes.factories import create_lake

LOON_POND = next(lake for lake in DEMO_LAKES if lake.name == "Loon Pond")


async def test_demo_chart_agrees_with_its_terrain(session, clock):
    terrain = generate_terrain(LOON_POND)
    shoreline = terrain.convert_to_wgs84(terrain.shoreline)
    lake = await create_lake(session, name=LOON_POND.name, shoreline=shoreline, supported=True)

    await load_demo_bathymetry(session, lake=lake, terrain=terrain, now=clock.get_current_time())

    depth = await get_charted_depth(session, lake_id=lake.id, lat=LOON_POND.lat, lng=LOON_POND.lng)
    assert depth.min_depth_ft <= terrain.get_depth_ft(Point(0, 0)) <= depth.max_depth_ft
