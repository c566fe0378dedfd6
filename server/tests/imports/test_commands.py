import os
import subprocess
import sys

import pytest
from sqlalchemy import select

from covewatch.hazards.models import Hazard
from covewatch.hazards.types import HazardType
from covewatch.imports.errors import ImportFileError
from covewatch.lakes.models import Lake
from tests.imports.files import write_dataset, write_text_file
from tests.lakes.factories import build_square, create_lake

LAKE_OPTIONS = ("--region", "Wisconsin", "--time-zone", "America/Chicago")


@pytest.fixture
def shapefile(tmp_path):
    return write_dataset(tmp_path / "lake.shp", build_square())


def run_python(source, *arguments, **environment):
    command = [sys.executable, "-c", source, *arguments]
    return subprocess.run(command, capture_output=True, text=True, env=os.environ | environment)


async def test_import_lakes_prints_a_summary(run_command, shapefile):
    result = await run_command("import-lakes", shapefile, *LAKE_OPTIONS, "--source", "USGS")

    assert (result.exit_code, result.stdout) == (0, "Lakes: 1 created, 0 updated, 0 unchanged, 0 skipped.\n")


async def test_import_lakes_commits(run_command, session, shapefile):
    await run_command("import-lakes", shapefile, *LAKE_OPTIONS, "--source", "USGS")

    assert (await session.execute(select(Lake.name, Lake.source))).all() == [("Trout Lake", "USGS")]


async def test_dry_run_reports_and_writes_nothing(run_command, session, shapefile):
    result = await run_command("import-lakes", shapefile, *LAKE_OPTIONS, "--dry-run")

    assert "1 created" in result.stdout
    assert await session.scalar(select(Lake.id)) is None


async def test_time_zone_is_stored_in_its_canonical_case(run_command, session, shapefile):
    await run_command("import-lakes", shapefile, "--region", "Maine", "--time-zone", "america/new_york")

    assert await session.scalar(select(Lake.time_zone)) == "America/New_York"


@pytest.mark.parametrize(
    ("options", "message"),
    [
        (("--time-zone", "Central"), "--time-zone must be an IANA name"),
        (("--region", " "), "--region must not be empty"),
        (("--name", "Trout Lake", "--name-field", "name"), "either --name or --name-field"),
        (("--name-field", "title"), "Unknown field 'title'"),
        (("--where", "FTYPE"), "FIELD=VALUE"),
    ],
)
async def test_bad_option_is_named_and_writes_nothing(run_command, session, shapefile, options, message):
    with pytest.raises(ImportFileError, match=message):
        await run_command("import-lakes", shapefile, *LAKE_OPTIONS, *options)

    assert await session.scalar(select(Lake.id)) is None


async def test_import_hazards_applies_its_options(run_command, session, tmp_path):
    await create_lake(session)
    path = write_text_file(tmp_path / "rows.csv", "n,e,checked\n45,-90,yes\n45.001,-90,no\n")
    options = ("--type", "Rock", "--lat-field", "n", "--lng-field", "e", "--where", "checked=yes")

    await run_command("import-hazards", path, "--source", "Survey", *options)

    assert (await session.execute(select(Hazard.type, Hazard.lat))).all() == [(HazardType.ROCK, 45)]


async def test_import_fails_and_lists_the_rows_when_all_are_skipped(run_command, tmp_path):
    path = write_text_file(tmp_path / "rows.csv", "lat,lng,type\n45,90,rock\n")

    result = await run_command("import-hazards", path, "--source", "Survey")

    assert result.exit_code == 1
    assert result.stdout.splitlines() == [
        "Skipped line 2: no lake within 200 m of latitude, longitude 45.00000, 90.00000",
        "Hazards: 0 created, 0 updated, 0 unchanged, 1 skipped.",
    ]


def test_covewatch_prints_a_file_error_as_one_line(shapefile, database_url):
    shapefile.with_suffix(".prj").unlink()

    result = run_python(
        "from covewatch.cli import main; main()", "import-lakes", shapefile, *LAKE_OPTIONS, DATABASE_URL=database_url
    )

    assert result.returncode == 1
    assert (
        result.stderr == "Error: lake.shp declares no coordinate reference system; pass --crs, as in --crs EPSG:4326\n"
    )
