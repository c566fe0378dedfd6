from uuid import uuid4

import pytest
from sqlalchemy import make_url

from covewatch.database_admin import create_extensions, open_connection
from covewatch.errors import ConfigurationError
from dev.databases import create_database_if_absent


@pytest.fixture
def unprivileged_database_url(database_url, absent_database_url):
    """`absent_database_url`, for a session that acts as a role with no privileges."""
    role = f"covewatch_test_{uuid4().hex[:12]}"
    url = make_url(absent_database_url).update_query_dict({"options": f"-crole={role}"})
    with open_connection(database_url) as connection:
        connection.execute(f"CREATE ROLE {role}")
        yield url.render_as_string(hide_password=False)
        connection.execute(f"DROP ROLE {role}")


def test_existing_database_keeps_its_tables(database_url):
    create_database_if_absent(database_url)

    with open_connection(database_url) as connection:
        assert connection.execute("SELECT to_regclass('users')").fetchone() == ("users",)


def test_refused_connection_gets_one_line_with_the_fix(closed_port):
    with pytest.raises(ConfigurationError) as error_info:
        create_database_if_absent(f"postgresql://postgres:secret@127.0.0.1:{closed_port}/covewatch")

    assert str(error_info.value) == (
        "Cannot connect to PostgreSQL (Connection refused). Start the server or correct DATABASE_URL."
    )


def test_url_without_a_database_name_is_rejected():
    with pytest.raises(ConfigurationError, match="must end with a database name"):
        create_database_if_absent("postgresql://postgres@localhost")


def test_role_without_createdb_gets_the_statement_to_run(unprivileged_database_url):
    with pytest.raises(ConfigurationError, match=r"ALTER ROLE .* CREATEDB$"):
        create_database_if_absent(unprivileged_database_url)


def test_role_that_cannot_create_postgis_gets_the_statement_to_run(absent_database_url, unprivileged_database_url):
    create_database_if_absent(absent_database_url)

    with pytest.raises(ConfigurationError, match=r"CREATE EXTENSION postgis$"):
        create_extensions(unprivileged_database_url)


def test_missing_extension_gets_the_package_to_install(database_url, monkeypatch):
    monkeypatch.setattr("covewatch.database_admin.REQUIRED_EXTENSIONS", ["absent"])

    with pytest.raises(ConfigurationError, match=r"no absent extension.* postgresql-\d+-postgis-3"):
        create_extensions(database_url)
