import asyncio

import pytest
from shapely import GeometryCollection, LineString, MultiPolygon, Point, Polygon, box
from sqlalchemy import select

from covewatch.imports.errors import ImportFileError
from covewatch.imports.lakes import LakeImportOptions, import_lakes
from covewatch.imports.options import ReadOptions
from covewatch.imports.reader import read_features
from covewatch.imports.report import Diagnostic, Outcome
from covewatch.lakes.models import Lake
from covewatch.lakes.placement import find_lake_id_for_position
from tests.imports.files import write_geojson
from tests.lakes.factories import build_square, create_lake

SQUARE = build_square()
SQUARE_ACRES = 866.1
WEST_HALF = box(-90.01, 44.99, -90.0, 45.01)
EAST_HALF = box(-90.0, 44.99, -89.99, 45.01)
TROUT_LAKE = {"name": "Trout Lake"}


@pytest.fixture
def import_features(session_factory, tmp_path):
    async def import_features(*features, **options):
        feature_set = read_features(write_geojson(tmp_path, *features), ReadOptions())
        import_options = LakeImportOptions(**{"region": "Wisconsin", "time_zone": "America/Chicago", **options})
        async with session_factory.begin() as session:
            return await import_lakes(session, feature_set=feature_set, options=import_options)

    return import_features


async def load_lakes(session):
    statement = select(Lake).order_by(Lake.south, Lake.west).execution_options(populate_existing=True)
    return (await session.scalars(statement)).all()


async def load_names(session):
    return [lake.name for lake in await load_lakes(session)]


async def test_stores_the_options_with_the_lake(import_features, session):
    await import_features((SQUARE, TROUT_LAKE), region="Maine", time_zone="America/New_York", source="USGS")

    (lake,) = await load_lakes(session)
    assert (lake.region, lake.time_zone, lake.source, lake.supported) == ("Maine", "America/New_York", "USGS", False)


@pytest.mark.parametrize(
    ("geometry", "square_count"),
    [
        pytest.param(SQUARE - build_square(radius_degrees=0.005), 0.75, id="island"),
        pytest.param(MultiPolygon([SQUARE, build_square(lng=-89)]), 2, id="two parts"),
        pytest.param(MultiPolygon([SQUARE, build_square(lng=-89.99)]), 1.5, id="overlapping parts"),
        pytest.param(
            Polygon([(-90.01, 44.99), (-89.99, 45.01), (-89.99, 44.99), (-90.01, 45.01)]), 0.5, id="self-intersection"
        ),
        pytest.param({"type": "Polygon", "coordinates": [SQUARE.exterior.coords[:-1]]}, 1, id="unclosed ring"),
        pytest.param(GeometryCollection([SQUARE, Point(-90, 45)]), 1, id="polygon with a label point"),
    ],
)
async def test_imports_geometry_with_its_true_area(import_features, session, geometry, square_count):
    await import_features((geometry, TROUT_LAKE))

    (lake,) = await load_lakes(session)
    assert lake.area_acres == pytest.approx(SQUARE_ACRES * square_count, rel=0.001)


async def test_stores_a_centroid_on_the_water(import_features, session):
    shoreline = SQUARE - build_square(radius_degrees=0.005)

    await import_features((shoreline, TROUT_LAKE))

    (lake,) = await load_lakes(session)
    assert shoreline.contains(Point(lake.centroid_lng, lake.centroid_lat))


@pytest.mark.parametrize(
    "properties",
    [{"NAME": " Trout  Lake "}, {"name": None, "GNIS_Name": "Trout Lake"}, {"tags": {"name": "Trout Lake"}}],
)
async def test_finds_the_usual_name_fields(import_features, session, properties):
    await import_features((SQUARE, properties))

    assert await load_names(session) == ["Trout Lake"]


async def test_name_field_overrides_the_usual_ones(import_features, session):
    await import_features((SQUARE, {"name": "TR", "Label": "Trout Lake"}), name_field="label")

    assert await load_names(session) == ["Trout Lake"]


async def test_name_merges_all_features(import_features, session):
    await import_features((SQUARE, {"name": "West"}), (build_square(lng=-89), {"name": "East"}), name="Twin Lakes")

    (lake,) = await load_lakes(session)
    assert (lake.name, lake.area_acres) == ("Twin Lakes", pytest.approx(2 * SQUARE_ACRES, rel=0.001))


async def test_merges_touching_sections_with_the_same_name(import_features, session):
    await import_features((WEST_HALF, TROUT_LAKE), (EAST_HALF, {"name": "TROUT LAKE"}))

    assert await load_names(session) == ["Trout Lake"]


async def test_keeps_separate_lakes_with_the_same_name(import_features, session):
    await import_features((SQUARE, TROUT_LAKE), (build_square(lat=46), TROUT_LAKE))

    assert await load_names(session) == ["Trout Lake", "Trout Lake"]


async def test_imports_each_unnamed_feature_as_its_own_lake(import_features, session):
    await import_features((WEST_HALF, {"name": None}), (EAST_HALF, {"name": " "}), (build_square(lat=46), TROUT_LAKE))

    assert await load_names(session) == ["Unnamed lake", "Unnamed lake", "Trout Lake"]


async def test_skips_a_line_with_its_reason(import_features):
    report = await import_features((SQUARE, TROUT_LAKE), (LineString([(0, 0), (1, 1)]), {"name": "Creek"}))

    assert report.skipped == [Diagnostic("feature 2", "the LineString encloses no area")]


@pytest.mark.parametrize("batch_size", [1, 2], ids=["next batch", "same batch"])
async def test_skips_a_second_feature_for_the_same_water(import_features, monkeypatch, batch_size):
    monkeypatch.setattr("covewatch.imports.lakes.BATCH_SIZE", batch_size)

    report = await import_features((SQUARE, TROUT_LAKE), (SQUARE, {"name": "Copy"}))

    assert report.skipped == [Diagnostic("feature 2", "same lake as feature 1")]


@pytest.mark.parametrize(
    ("feature", "options", "message"),
    [
        ((Point(-90, 45), TROUT_LAKE), {}, "No polygons to import .* check FILE and --where"),
        ((SQUARE, {"label": "TR"}), {}, "pass --name, or --name-field with one of: label"),
        ((SQUARE, TROUT_LAKE), {"name_field": "title"}, "Unknown field 'title'; pass --name-field with one of: name"),
    ],
)
async def test_bad_file_is_rejected_with_its_cause(import_features, feature, options, message):
    with pytest.raises(ImportFileError, match=message):
        await import_features(feature, **options)


async def test_repeated_import_changes_nothing(import_features):
    features = [(SQUARE, TROUT_LAKE), (build_square(lat=46), TROUT_LAKE), (build_square(lat=47), {})]
    await import_features(*features)

    report = await import_features(*reversed(features))

    assert report.counts == {Outcome.UNCHANGED: 3}


async def test_concurrent_imports_create_one_lake(import_features, session):
    await asyncio.gather(import_features((SQUARE, TROUT_LAKE)), import_features((SQUARE, TROUT_LAKE)))

    assert await load_names(session) == ["Trout Lake"]


@pytest.mark.parametrize(
    ("shoreline", "name", "expected_version"),
    [
        pytest.param(SQUARE.reverse(), "Trout Lake", 1, id="reversed ring"),
        pytest.param(SQUARE, "Big Trout Lake", 1, id="new name"),
        pytest.param(build_square(radius_degrees=0.011), "Big Trout Lake", 2, id="new name and similar shoreline"),
        pytest.param(build_square(radius_degrees=0.03), "Trout Lake", 2, id="much larger shoreline"),
    ],
)
async def test_reimport_keeps_the_id_and_versions_the_shoreline(
    import_features, session, shoreline, name, expected_version
):
    await import_features((SQUARE, TROUT_LAKE))
    lake_id = await session.scalar(select(Lake.id))

    await import_features((shoreline, {"name": name}))

    (lake,) = await load_lakes(session)
    assert (lake.id, lake.name, lake.boundary_version) == (lake_id, name, expected_version)


async def test_reimport_keeps_the_supported_flag(import_features, session):
    await create_lake(session, supported=True)

    await import_features((build_square(radius_degrees=0.011), TROUT_LAKE))

    assert [lake.supported for lake in await load_lakes(session)] == [True]


async def test_reimport_without_a_name_keeps_the_name(import_features, session):
    await import_features((SQUARE, TROUT_LAKE))

    await import_features((SQUARE, {"name": None}), name_field="name")

    assert await load_names(session) == ["Trout Lake"]


@pytest.mark.parametrize(("radius_degrees", "expected_source"), [(0.01, "USGS"), (0.011, None)])
async def test_reimport_keeps_the_source_only_with_its_shoreline(
    import_features, session, radius_degrees, expected_source
):
    await import_features((SQUARE, TROUT_LAKE), source="USGS")

    await import_features((build_square(radius_degrees=radius_degrees), TROUT_LAKE))

    assert [lake.source for lake in await load_lakes(session)] == [expected_source]


async def test_placement_follows_a_replaced_shoreline(import_features, session):
    await import_features((SQUARE, TROUT_LAKE))

    await import_features((WEST_HALF, TROUT_LAKE))

    assert await find_lake_id_for_position(session, lat=45.0, lng=-89.991) is None


async def test_bay_with_its_own_name_does_not_replace_the_lake(import_features, session):
    await import_features((SQUARE, TROUT_LAKE))

    await import_features((build_square(radius_degrees=0.002), {"name": "Mud Bay"}))

    assert await load_names(session) == ["Trout Lake", "Mud Bay"]
