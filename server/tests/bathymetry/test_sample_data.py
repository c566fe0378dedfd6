"""Imports surveys as agencies publish them. The expected depths were measured in the files themselves."""

import pytest
from sqlalchemy import update

from covewatch.lakes.models import Lake

pytestmark = pytest.mark.sample_data


@pytest.fixture
def import_sample(run_cli, import_chart, session, sample_data_directory):
    async def import_files(shoreline_path, survey_path, options):
        lake_options = ("--name", "Test Lake", "--region", "USA", "--time-zone", "America/Chicago")
        await run_cli("import-lakes", sample_data_directory / "lakes/shorelines" / shoreline_path, *lake_options)
        await import_chart(sample_data_directory / "lakes/bathymetry" / survey_path, *options)
        lake_id = await session.scalar(update(Lake).values(supported=True).returning(Lake.id))
        await session.commit()
        return lake_id

    return import_files


async def fetch_depth_ranges(client, lake_id, positions):
    ranges_by_position = {}
    for lat, lng in positions:
        depth = (await client.get(f"/v1/lakes/{lake_id}/depth", params={"lat": lat, "lng": lng})).json()
        ranges_by_position[lat, lng] = depth["minDepthFt"], depth["maxDepthFt"]
    return ranges_by_position


@pytest.mark.parametrize(
    ("shoreline_path", "survey_path", "options", "expected_ranges"),
    [
        pytest.param(
            "madison/LakeMendota.shp",
            "madison/mendota-contours-all.shp",
            ("--crs", "EPSG:3071"),
            {
                (43.10816, -89.40771): (80, 90),
                (43.09855, -89.40714): (80, 90),
                (43.12085, -89.40722): (80, 90),
                (43.105, -89.420): (60, 70),
                (43.140, -89.420): (3, 5),
                (43.096919, -89.389402): (5, 10),
            },
            id="Mendota polygons: 80, 65 and 3 ft rings, and a 10 ft hump",
        ),
        pytest.param(
            "texana/texana_boundary_v2.shp",
            "texana/texana_survey_points.csv.gz",
            (),
            {(28.89129, -96.57756): (60, 70), (29.025502, -96.558752): (0, 3)},
            id="Texana soundings: 62.8 and 2.7 ft",
        ),
        pytest.param(
            "millinocket/lake.geojson",
            "millinocket/soundings.geojson",
            (),
            {(45.77040, -68.80689): (70, 80), (45.766235, -68.784163): (5, 10)},
            id="Millinocket soundings: 78 and 8 ft",
        ),
        pytest.param(
            "millinocket/lake.geojson",
            "millinocket/contours.geojson",
            (),
            {(45.77040, -68.80689): (70, 80), (45.767087, -68.784486): (5, 10)},
            id="Millinocket lines: 78 ft, and the 10 ft line",
        ),
        pytest.param(
            "alum-creek/alumCreekEqArea.shp",
            "alum-creek/alum_tin_ras",
            ("--unit", "m"),
            {(40.20253, -82.96320): (50, 60), (40.199653, -82.956496): (5, 10)},
            id="Alum Creek raster: 60 and 8.5 ft",
        ),
    ],
)
async def test_charted_depths_agree_with_the_survey(
    import_sample, client, shoreline_path, survey_path, options, expected_ranges
):
    lake_id = await import_sample(shoreline_path, survey_path, options)

    assert await fetch_depth_ranges(client, lake_id, expected_ranges) == expected_ranges
