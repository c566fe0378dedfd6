"""Migrates a database, and explains the usual set-up failures in one line."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from psycopg import sql

from covewatch.database import CONNECT_TIMEOUT_SECONDS
from covewatch.errors import ConfigurationError

REQUIRED_EXTENSIONS = ("postgis", "pg_trgm")


@contextmanager
def open_connection(database_url: str, *, database_name: str | None = None) -> Iterator[psycopg.Connection]:
    """Yield an autocommit connection. `database_name` overrides the database in `database_url`."""
    try:
        connection = psycopg.connect(
            database_url, dbname=database_name, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise ConfigurationError(
            f"Cannot connect to PostgreSQL ({reason}). Start the server or correct DATABASE_URL."
        ) from error
    with connection:
        yield connection


def create_extensions(database_url: str) -> None:
    with open_connection(database_url) as connection:
        for extension in REQUIRED_EXTENSIONS:
            try:
                connection.execute(sql.SQL("CREATE EXTENSION IF NOT EXISTS {}").format(sql.Identifier(extension)))
            except (psycopg.errors.FeatureNotSupported, psycopg.errors.UndefinedFile) as error:
                major_version = connection.info.server_version // 10_000
                raise ConfigurationError(
                    f"PostgreSQL has no {extension} extension. Install it on the database server "
                    f"(PostGIS on Debian: apt install postgresql-{major_version}-postgis-3)."
                ) from error
            except psycopg.errors.InsufficientPrivilege as error:
                raise ConfigurationError(
                    f'Role "{connection.info.user}" cannot create the {extension} extension. As a superuser in '
                    f'database "{connection.info.dbname}", run: CREATE EXTENSION {extension}'
                ) from error


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "covewatch:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def check_database_is_migrated(database_url: str) -> None:
    """Raise `ConfigurationError` if a migration is pending. A newer schema passes, which allows rolling deployments."""
    with open_connection(database_url) as connection:
        try:
            applied_revisions = {row[0] for row in connection.execute("SELECT version_num FROM alembic_version")}
        except psycopg.errors.UndefinedTable:
            applied_revisions = set()
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url)).walk_revisions()
    outdated_revisions = {script.revision for script in scripts if not script.is_head}
    if not applied_revisions or applied_revisions & outdated_revisions:
        raise ConfigurationError("The database schema is out of date. Run: covewatch migrate")
