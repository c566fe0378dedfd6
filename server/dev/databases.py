"""Creates and drops the databases of the dev entry, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from covewatch.database_admin import migrate_database, open_connection
from covewatch.errors import ConfigurationError
from covewatch.settings import load_settings
from dev.settings import DevSettings

MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ConfigurationError("DATABASE_URL must end with a database name, as in postgresql://host/covewatch")
    return database_name


def create_database_if_absent(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with open_connection(database_url, database_name=MAINTENANCE_DATABASE_NAME) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege as error:
            role = connection.info.user
            raise ConfigurationError(
                f'Role "{role}" cannot create database "{database_name}". '
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB'
            ) from error


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with open_connection(database_url, database_name=MAINTENANCE_DATABASE_NAME) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def build_unique_database_url(name_prefix: str) -> str:
    """Return the URL of a database that does not exist yet, on the server in DATABASE_URL."""
    server_url = make_url(load_settings(DevSettings).database_url)
    return server_url.set(database=f"{name_prefix}_{uuid4().hex[:12]}").render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it on exit."""
    database_url = build_unique_database_url(name_prefix)
    create_database_if_absent(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
