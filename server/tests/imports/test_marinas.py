import pytest
from sqlalchemy import select

from covewatch.imports.errors import ImportFileError
from covewatch.marinas.models import Marina
from tests.helpers import count_rows
from tests.imports.files import write_geojson, write_text_file
from tests.lakes.factories import build_square, create_lake


@pytest.fixture
def import_rows(run_command, tmp_path, lake):
    async def import_csv_rows(*rows, header="name,lat,lng,services", options=()):
        path = write_text_file(tmp_path / "marinas.csv", "\n".join([header, *rows]))
        return (await run_command("import-marinas", path, *options)).stdout.splitlines()

    return import_csv_rows


async def load_columns(session, *columns):
    return (await session.execute(select(*columns))).all()


async def test_row_becomes_a_marina_of_its_lake(import_rows, session, lake):
    await import_rows("Cedar Point,45.011,-90,Fuel")

    rows = await load_columns(session, Marina.lake_id, Marina.name, Marina.lat, Marina.lng, Marina.services)
    assert rows == [(lake.id, "Cedar Point", 45.011, -90, ["Fuel"])]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("fuel, pump-out; RV park | Bait/tackle", ["Fuel", "Pump-out", "RV park", "Bait/tackle"]),
        ("Fuel,,FUEL,", ["Fuel"]),
        ("N/A", []),
        ("", []),
    ],
)
async def test_services_are_split_and_deduplicated(import_rows, session, text, expected):
    await import_rows(f'Cedar Point,45,-90,"{text}"')

    assert await session.scalar(select(Marina.services)) == expected


async def test_repeated_import_changes_nothing(import_rows):
    rows = "Public Ramp,45.005,-90,Ramp", "Public Ramp,44.995,-90,Ramp"
    await import_rows(*rows)

    assert await import_rows(*rows) == ["Marinas: 0 created, 0 updated, 2 unchanged, 0 skipped."]


async def test_corrected_row_keeps_the_id_that_fuel_reports_refer_to(import_rows, session, marina):
    await import_rows("TEST MARINA,45.009,-89.99,Slips")

    assert await load_columns(session, Marina.id, Marina.lat, Marina.services) == [(marina.id, 45.009, ["Slips"])]


async def test_file_without_a_services_field_keeps_the_services(import_rows, session, marina):
    await import_rows("Test Marina,45.009,-89.99", header="name,lat,lng")

    assert await load_columns(session, Marina.lat, Marina.services) == [(45.009, ["Fuel", "Ramp"])]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",45,-90,Fuel", "name is empty"),
        ("Inland,46,-90,Fuel", "no lake within 200 m of latitude, longitude 46.00000, -90.00000"),
        ("cedar point,45.001,-90,Fuel", "same marina as line 2"),
    ],
)
async def test_row_is_skipped_with_its_reason(import_rows, row, expected_reason):
    assert await import_rows("Cedar Point,45,-90,Fuel", row) == [
        f"Skipped line 3: {expected_reason}",
        "Marinas: 1 created, 0 updated, 0 unchanged, 1 skipped.",
    ]


async def test_file_without_a_name_field_names_the_option(import_rows):
    with pytest.raises(ImportFileError, match="pass --name-field with one of: site"):
        await import_rows("Cedar Point,45,-90", header="site,lat,lng")


async def test_name_field_option_selects_the_field(import_rows, session):
    await import_rows("Cedar Point,45,-90,County", header="site,lat,lng,name", options=("--name-field", "SITE"))

    assert await session.scalar(select(Marina.name)) == "Cedar Point"


async def test_dry_run_writes_nothing(import_rows, session):
    await import_rows("Cedar Point,45,-90,Fuel", options=("--dry-run",))

    assert await count_rows(session, Marina) == 0


async def test_polygon_becomes_a_point_inside_it(run_command, tmp_path, session, lake):
    path = write_geojson(tmp_path, (build_square(radius_degrees=0.001), {"name": "Boat Basin"}))

    await run_command("import-marinas", path)

    assert await load_columns(session, Marina.lat, Marina.lng) == [(45, -90)]


@pytest.mark.sample_data
async def test_agency_shapefile_is_imported(run_command, session, sample_data_directory):
    await create_lake(session, shoreline=build_square(lat=30.5, lng=-98, radius_degrees=2))

    result = await run_command("import-marinas", sample_data_directory / "lakes/marinas/travis/lake_boat_ramps.shp")

    assert result.stdout == "Marinas: 30 created, 0 updated, 0 unchanged, 0 skipped.\n"
