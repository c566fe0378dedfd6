from io import StringIO

import pytest
from alembic import command

from covewatch.database_admin import build_alembic_config, check_database_is_migrated, open_connection
from covewatch.errors import ConfigurationError
from dev.databases import create_temporary_database


@pytest.fixture
def disposable_database_url():
    with create_temporary_database("covewatch_test") as url:
        yield url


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
