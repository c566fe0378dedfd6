from io import StringIO

import pytest
from alembic import command
from alembic.script import ScriptDirectory
from psycopg.rows import dict_row

from covewatch.database_admin import build_alembic_config, check_database_is_migrated, open_connection
from covewatch.errors import ConfigurationError
from tests.app_setup import create_test_database
from tests.routes.populated_api import open_populated_api


@pytest.fixture
def disposable_database_url():
    with create_test_database() as url:
        yield url


def read_tables(database_url):
    """Map the name of each of the app's tables to its rows."""
    with open_connection(database_url) as connection:
        names = connection.execute(
            "SELECT tablename FROM pg_tables "
            "WHERE schemaname = 'public' AND tablename NOT IN ('alembic_version', 'spatial_ref_sys')"
        ).fetchall()
        cursor = connection.cursor(row_factory=dict_row)
        return {name: cursor.execute(f"TABLE {name}").fetchall() for (name,) in names}


@pytest.fixture(scope="module")
async def tables_around_upgrades(tmp_path_factory):
    """For each migration, newest first: the rows of a populated database before and after it."""
    with create_test_database() as url:
        async with open_populated_api(url, tmp_path_factory.mktemp("data")):
            config = build_alembic_config(url)
        tables_by_revision = {}
        # A downgrade leaves the rows that the earlier schema can hold.
        for script in ScriptDirectory.from_config(config).walk_revisions():
            command.downgrade(config, script.down_revision or "base")
            tables_before = read_tables(url)
            command.upgrade(config, script.revision)
            tables_by_revision[script.revision] = (tables_before, read_tables(url))
        return tables_by_revision


def list_lost_rows(tables_before, tables_after):
    """A row may gain columns, but must keep its values."""
    return [
        (name, row)
        for name, rows in tables_before.items()
        for row in rows
        if not any(row.items() <= later_row.items() for later_row in tables_after.get(name, []))
    ]


def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table(disposable_database_url):
    command.downgrade(build_alembic_config(disposable_database_url), "base")

    with open_connection(disposable_database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").fetchall()
    assert rows == [("alembic_version",), ("spatial_ref_sys",)]


def test_pending_migration_is_detected(disposable_database_url):
    command.downgrade(build_alembic_config(disposable_database_url), "-1")

    with pytest.raises(ConfigurationError, match="covewatch migrate"):
        check_database_is_migrated(disposable_database_url)


def test_populated_database_has_a_row_in_every_table(tables_around_upgrades):
    tables, _ = next(iter(tables_around_upgrades.values()))

    assert [name for name, rows in tables.items() if not rows] == []


def test_every_migration_keeps_the_rows_of_a_populated_database(tables_around_upgrades):
    lost_rows_by_revision = {revision: list_lost_rows(*tables) for revision, tables in tables_around_upgrades.items()}

    assert lost_rows_by_revision == {revision: [] for revision in tables_around_upgrades}


def test_migration_gives_an_existing_depth_the_level_of_its_report(tables_around_upgrades):
    _, tables = tables_around_upgrades["0012"]

    assert {(row["depth_ft"], row["level_ft_at_depth"]) for row in tables["hazards"]} == {(1.5, 400), (None, None)}


def test_migration_estimates_the_tile_size_of_an_existing_chart(tables_around_upgrades):
    _, tables = tables_around_upgrades["0014"]

    # The chart has 2 blocks at each zoom from 3 to 14. Zooms 15 and 16 count them 3 and 9 times.
    assert [row["pack_tiles_size_bytes"] for row in tables["depth_charts"]] == [2 * (12 + 3 + 9) * 9000]
