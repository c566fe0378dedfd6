from functools import partial

import pytest

from covewatch.bathymetry.service import get_public_chart
from tests.bathymetry.factories import SHORELINE, write_soundings
from tests.imports.cli import invoke_command
from tests.lakes.factories import create_lake


@pytest.fixture
async def lake(session):
    return await create_lake(session, shoreline=SHORELINE, supported=True)


@pytest.fixture
def run_cli(database_url, session_factory):
    return partial(invoke_command, database_url)


@pytest.fixture
def import_chart(run_cli):
    """Returns a function that runs `import-bathymetry`. Its `options` override the defaults."""
    return lambda path, *options: run_cli(
        "import-bathymetry", path, "--lake", "Test Lake", "--unit", "ft", "--source", "Test survey", *options
    )


@pytest.fixture
async def chart(lake, session, import_chart, tmp_path):
    await import_chart(write_soundings(tmp_path), "--reference-level-ft", "850.5")
    return await get_public_chart(session, lake_id=lake.id)
