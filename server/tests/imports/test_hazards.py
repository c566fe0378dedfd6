from datetime import UTC, datetime, timedelta

import pytest
from shapely import LineString, MultiPoint, Point
from sqlalchemy import select, update

from covewatch.hazards.models import Hazard, HazardStatus
from covewatch.hazards.revisions import record_hazard_deletion
from covewatch.hazards.types import HazardType
from covewatch.imports.errors import ImportFileError
from covewatch.imports.hazards import HazardImportOptions, import_hazards
from covewatch.imports.lakes import LakeImportOptions, import_lakes
from covewatch.imports.options import ReadOptions
from covewatch.imports.reader import read_features
from covewatch.imports.report import Diagnostic, Outcome
from tests.imports.files import write_dataset, write_geojson, write_gpx, write_text_file
from tests.lakes.factories import build_square, create_lake

NOW = datetime(2026, 7, 1, tzinfo=UTC)
ON_WATER = Point(-90, 45)
ROCK = {"type": "rock"}


@pytest.fixture
def import_file(session_factory, lake):
    async def import_file(path, *, now=NOW, **options):
        feature_set = read_features(path, ReadOptions())
        import_options = HazardImportOptions(source="County survey", **options)
        async with session_factory.begin() as session:
            return await import_hazards(session, feature_set=feature_set, options=import_options, now=now)

    return import_file


@pytest.fixture
def import_features(import_file, tmp_path):
    return lambda *features, **options: import_file(write_geojson(tmp_path, *features), **options)


async def load_values(session, column):
    return (await session.scalars(select(column).order_by(Hazard.lat))).all()


async def load_rows(session, *columns):
    return (await session.execute(select(*columns).order_by(Hazard.lat))).all()


async def test_imported_hazard_has_a_source_and_no_author(import_features, session):
    await import_features((ON_WATER, ROCK))

    assert await load_rows(session, Hazard.source, Hazard.author_id) == [("County survey", None)]


async def test_imported_hazard_reaches_the_app_with_its_source(import_features, client, lake):
    await import_features((ON_WATER, ROCK))

    delta = (await client.get(f"/v1/lakes/{lake.id}/hazards", params={"sinceRevision": 0})).json()

    assert [hazard["source"] for hazard in delta["items"]] == ["County survey"]


async def test_imports_csv(import_file, session, tmp_path):
    await import_file(write_text_file(tmp_path / "rows.csv", "Lat;Lon;Type;Depth (ft)\n45,001;-90,002;Stump;2,5\n"))

    rows = await load_rows(session, Hazard.lat, Hazard.lng, Hazard.type, Hazard.depth_ft)
    assert rows == [(45.001, -90.002, HazardType.STUMP, 2.5)]


async def test_imports_gpx_waypoint(import_file, session, tmp_path):
    details = "<time>2025-06-21T19:30:00Z</time><name>R1</name><cmt>Marked</cmt><desc>Marked</desc><sym>Rock</sym>"

    await import_file(write_gpx(tmp_path, f'<wpt lat="45" lon="-90">{details}</wpt>'))

    rows = await load_rows(session, Hazard.type, Hazard.note, Hazard.observed_at)
    assert rows == [(HazardType.ROCK, "R1 · Marked", datetime(2025, 6, 21, 19, 30, tzinfo=UTC))]


async def test_gpx_track_does_not_become_hazards(import_file, tmp_path):
    track = '<trk><trkseg><trkpt lat="45" lon="-90"/><trkpt lat="45.001" lon="-90"/></trkseg></trk>'

    report = await import_file(write_gpx(tmp_path, track))

    assert (report.counts.total(), [row.label for row in report.skipped]) == (0, ["feature 1 of tracks"])


async def test_imports_projected_shapefile(import_file, session, tmp_path):
    await import_file(write_dataset(tmp_path / "rocks.shp", ON_WATER, crs="EPSG:3071"))

    assert await load_rows(session, Hazard.lat, Hazard.lng) == [(pytest.approx(45), pytest.approx(-90))]


async def test_imports_each_point_of_a_multipoint(import_features, session):
    await import_features((MultiPoint([(-90, 45), (-90, 45.001)]), ROCK))

    assert await load_values(session, Hazard.lat) == [45, 45.001]


@pytest.mark.parametrize("geometry", [ON_WATER.buffer(0.001), LineString([(-90, 45), (-90, 45.001)])])
async def test_skips_an_area_or_a_line_with_its_reason(import_features, geometry):
    report = await import_features((geometry, ROCK))

    assert report.skipped[0].reason.startswith(f"a {geometry.geom_type} is not a point")


async def test_skips_only_points_beyond_200_meters_of_the_shore(import_features):
    report = await import_features((Point(-90, 45.0117), ROCK), (Point(-90, 45.0119), ROCK))

    assert report.skipped == [
        Diagnostic("feature 2", "no lake within 200 m of latitude, longitude 45.01190, -90.00000")
    ]


async def test_skips_a_second_row_at_the_same_position(import_features):
    report = await import_features((ON_WATER, ROCK), (ON_WATER, ROCK))

    assert report.skipped == [Diagnostic("feature 2", "same position as feature 1")]


async def test_each_hazard_takes_the_next_revision_of_its_lake(import_features, session, lake):
    other_lake = await create_lake(session, lat=46, hazard_revision=7)

    await import_features((ON_WATER, ROCK), (Point(-90, 46), ROCK), (Point(-90, 45.001), ROCK))

    assert await load_rows(session, Hazard.lake_id, Hazard.revision) == [(lake.id, 1), (lake.id, 2), (other_lake.id, 8)]


@pytest.mark.parametrize(
    ("type_text", "expected_type", "expected_note"),
    [
        ("ROCK", HazardType.ROCK, None),
        ("bare_rock", HazardType.ROCK, "bare rock"),
        ("Submerged stumps", HazardType.STUMP, "Submerged stumps"),
        ("Shoal", HazardType.SHALLOW, "Shoal"),
        ("No_Wake", HazardType.OTHER, "No_Wake"),
        ("Rocks and stumps", HazardType.OTHER, "Rocks and stumps"),
        (None, HazardType.OTHER, None),
    ],
)
async def test_maps_the_type_and_keeps_other_wording_in_the_note(
    import_features, session, type_text, expected_type, expected_note
):
    await import_features((ON_WATER, {"Class": type_text}), type_field="class")

    assert await load_rows(session, Hazard.type, Hazard.note) == [(expected_type, expected_note)]


async def test_type_option_overrides_the_type_field(import_features, session):
    await import_features((ON_WATER, ROCK), hazard_type=HazardType.STUMP)

    assert await load_values(session, Hazard.type) == [HazardType.STUMP]


async def test_warns_when_the_file_has_no_type(import_features):
    report = await import_features((ON_WATER, {}))

    assert "pass --type or --type-field" in report.warnings[0].reason


async def test_unknown_type_field_lists_the_fields(import_features):
    with pytest.raises(ImportFileError, match="Unknown field 'class'; pass --type-field with one of: type"):
        await import_features((ON_WATER, ROCK), type_field="class")


async def test_truncates_a_long_note_to_280_code_points_with_a_warning(import_features, session):
    report = await import_features((ON_WATER, {**ROCK, "description": "🪨" * 281}))

    assert await load_values(session, Hazard.note) == ["🪨" * 279 + "…"]
    assert report.warnings == [Diagnostic("feature 1", "note truncated from 281 to 280 characters")]


@pytest.mark.parametrize(
    ("properties", "expected_depth_ft"),
    [({"depth_ft": 0}, 0), ({"Depth (m)": 1.5}, 4.9), ({"depth": "3'"}, 3), ({"depth_ft": "1,5 m"}, 4.9)],
)
async def test_converts_depth_to_feet(import_features, session, properties, expected_depth_ft):
    await import_features((ON_WATER, properties))

    assert await load_values(session, Hazard.depth_ft) == [expected_depth_ft]


async def test_negative_depth_among_positive_ones_is_above_the_surface(import_features, session):
    await import_features((ON_WATER, {"depth_ft": 2}), (Point(-90, 45.001), {"depth_ft": -1}))

    assert await load_values(session, Hazard.depth_ft) == [2, -1]


async def test_date_without_an_offset_is_in_the_time_zone_of_the_lake(import_features, session):
    await import_features((ON_WATER, {"date": "2025-06-21"}))

    assert await load_values(session, Hazard.observed_at) == [datetime(2025, 6, 21, 5, tzinfo=UTC)]


@pytest.mark.parametrize(("other_date", "expected_month"), [("6/21/2025", 3), ("21.06.2025", 4)])
async def test_other_rows_establish_the_order_of_day_and_month(import_features, session, other_date, expected_month):
    await import_features((ON_WATER, {"date": "03/04/2025"}), (Point(-90, 45.001), {"date": other_date}))

    observed_at, _ = await load_values(session, Hazard.observed_at)
    assert observed_at.month == expected_month


@pytest.mark.parametrize(
    ("properties", "cause"),
    [
        ({"depth": 3}, "has no unit"),
        ({"depth_ft": "2-3"}, "not a number"),
        ({"depth_ft": 9999}, "outside the range"),
        ({"depth_m": -2}, "every value is negative"),
        ({"date": "03/04/2025"}, "ambiguous"),
        ({"date": "2030-01-01"}, "in the future"),
    ],
)
async def test_imports_without_a_doubtful_value_and_warns(import_features, session, properties, cause):
    report = await import_features((ON_WATER, {**ROCK, **properties}))

    assert await load_rows(session, Hazard.depth_ft, Hazard.observed_at) == [(None, NOW)]
    assert cause in report.warnings[0].reason


async def test_repeated_import_changes_nothing(import_features, session):
    await import_features((ON_WATER, ROCK))

    report = await import_features((ON_WATER, ROCK), now=NOW + timedelta(days=1))

    assert report.counts == {Outcome.UNCHANGED: 1}
    assert await load_rows(session, Hazard.revision, Hazard.updated_at) == [(1, NOW)]


async def test_corrected_file_updates_the_hazard_under_a_new_revision(import_features, session):
    await import_features((ON_WATER, ROCK))

    await import_features((ON_WATER, {"type": "stump"}))

    assert await load_rows(session, Hazard.type, Hazard.revision) == [(HazardType.STUMP, 2)]


@pytest.mark.parametrize(
    ("columns", "expected_status"), [({"hidden_at": NOW}, HazardStatus.HIDDEN), ({"is_gone": True}, HazardStatus.GONE)]
)
async def test_reimport_keeps_the_status(import_features, session, columns, expected_status):
    await import_features((ON_WATER, ROCK))
    await session.execute(update(Hazard).values(columns))
    await session.commit()

    await import_features((ON_WATER, {**ROCK, "note": "Resurveyed"}))

    assert await load_values(session, Hazard.status) == [expected_status]


async def test_reimport_does_not_recreate_a_deleted_hazard(import_features, session):
    await import_features((ON_WATER, ROCK))
    hazard = await session.scalar(select(Hazard))
    await record_hazard_deletion(session, hazard=hazard)
    await session.delete(hazard)
    await session.commit()

    await import_features((ON_WATER, ROCK))

    assert await load_values(session, Hazard.id) == []


async def test_new_shoreline_keeps_the_hazards_of_the_lake(import_features, session, lake, tmp_path):
    await import_features((ON_WATER, ROCK))
    feature_set = read_features(write_dataset(tmp_path / "lake.shp", build_square(radius_degrees=0.011)), ReadOptions())

    report = await import_lakes(
        session, feature_set=feature_set, options=LakeImportOptions(lake.region, lake.time_zone)
    )

    assert report.counts == {Outcome.UPDATED: 1}
    assert await load_values(session, Hazard.lake_id) == [lake.id]
