"""Imports files as agencies publish them. The expected areas were measured independently, in EPSG:5070."""

import pytest
from sqlalchemy import func, select

from covewatch.hazards.models import Hazard
from covewatch.hazards.types import HazardType
from covewatch.lakes.geometry import BOUNDARY_VERTEX_BUDGET
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary

pytestmark = pytest.mark.sample_data


@pytest.fixture
def lakes_directory(sample_data_directory):
    return sample_data_directory / "lakes"


@pytest.fixture
def import_shorelines(run_command, lakes_directory):
    return lambda relative_path, *options: run_command(
        "import-lakes", lakes_directory / relative_path, "--region", "USA", "--time-zone", "America/Chicago", *options
    )


@pytest.mark.parametrize(
    ("relative_path", "options", "expected_count", "expected_acres"),
    [
        ("shorelines/oahe/merc069dissolve.shp", (), 1, 306_313),
        ("shorelines/texana/texana_boundary_v2.shp", ("--name", "Lake Texana"), 1, 9_678),
        ("shorelines/champlain/champlain_osm.geojson", (), 1, 276_917),
        ("shorelines/madison/yld_study_lakes.shp", (), 4, 13_684),
        ("shorelines/madison/LakeMendota.shp", (), 1, 9_788),
        ("shorelines/millinocket/lake.geojson", (), 1, 8_528),
        ("shorelines/alum-creek/alumCreekEqArea.shp", (), 1, 2_941),
        ("shorelines/harsha/Harsha_Lake_CRS.gpkg", (), 1, 2_107),
        ("shorelines/highland-lakes/lakes.geojson", ("--where", "lake=travis"), 1, 45_303),
        ("catalogues/vilas-county/vilasNHD.shp", (), 616, 90_025),
    ],
)
async def test_imports_within_one_percent_of_the_area(
    import_shorelines, session, relative_path, options, expected_count, expected_acres
):
    await import_shorelines(relative_path, *options)

    totals = (await session.execute(select(func.count(), func.sum(Lake.area_acres)))).one()
    assert totals == (expected_count, pytest.approx(expected_acres, rel=0.01))


async def test_centroid_of_lake_oahe_is_on_the_water(import_shorelines, session):
    await import_shorelines("shorelines/oahe/merc069dissolve.shp")

    is_on_water = func.ST_Contains(
        LakeBoundary.geometry, func.ST_Point(Lake.centroid_lng, Lake.centroid_lat, WGS84_SRID)
    )
    assert await session.scalar(select(is_on_water).join_from(Lake, LakeBoundary))


async def test_boundary_of_lake_champlain_fits_the_vertex_budget(import_shorelines, session):
    await import_shorelines("shorelines/champlain/champlain_osm.geojson")

    assert await session.scalar(select(func.ST_NPoints(LakeBoundary.simplified_geometry))) <= BOUNDARY_VERTEX_BUDGET


async def test_lake_mendota_from_a_second_publisher_is_the_same_lake(import_shorelines):
    await import_shorelines("shorelines/madison/yld_study_lakes.shp")

    result = await import_shorelines("shorelines/madison/LakeMendota.shp")

    assert "0 created, 1 updated" in result.stdout


async def test_imports_all_rocks_of_millinocket_lake(import_shorelines, run_command, lakes_directory, session):
    await import_shorelines("shorelines/millinocket/lake.geojson")

    await run_command(
        "import-hazards", lakes_directory / "hazards/millinocket/reference_rocks.geojson", "--source", "OSM"
    )

    assert (await session.scalars(select(Hazard.type))).all() == [HazardType.ROCK] * 32


async def test_skips_the_buoyed_areas_of_lake_travis(import_shorelines, run_command, lakes_directory):
    await import_shorelines("shorelines/highland-lakes/lakes.geojson")

    result = await run_command(
        "import-hazards", lakes_directory / "hazards/travis/lake_hazards.shp", "--source", "TNRIS"
    )

    assert result.stdout.count("Polygon is not a point") == 104
