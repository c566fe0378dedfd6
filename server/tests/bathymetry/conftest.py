import asyncio

import pytest
from typer.testing import CliRunner

from covewatch.bathymetry.service import get_public_chart
from covewatch.cli import app as cli_app
from tests.bathymetry.factories import SHORELINE, write_soundings
from tests.lakes.factories import create_lake


@pytest.fixture
async def lake(session):
    return await create_lake(session, shoreline=SHORELINE, supported=True)


@pytest.fixture
def run_cli(database_url, session_factory):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return lambda *arguments: asyncio.to_thread(runner.invoke, cli_app, [*map(str, arguments)], catch_exceptions=False)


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
