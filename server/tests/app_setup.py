"""The database, settings and HTTP client of an app under test."""

from contextlib import contextmanager

from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from covewatch.database import Base
from covewatch.database_admin import open_connection
from covewatch.settings import Settings
from covewatch.species.models import FishSpecies
from dev.databases import create_temporary_database, get_database_name
from dev.settings import DEV_BILLING_SETTINGS
from tests.helpers import WAIT_TIMEOUT_SECONDS

MAX_IDLE_CONNECTION_COUNT = 2


@contextmanager
def create_test_database():
    with create_temporary_database("covewatch_test") as url:
        with open_connection(url) as connection:
            connection.execute(f"ALTER DATABASE {get_database_name(url)} SET synchronous_commit = off")
            # A transaction that one test leaves open must fail the next test instead of blocking it.
            connection.execute(f"ALTER DATABASE {get_database_name(url)} SET lock_timeout = '{WAIT_TIMEOUT_SECONDS}s'")
        yield url


async def close_excess_connections(session_factory):
    """Parallel requests fill a pool, and the full pools of all workers would exceed PostgreSQL's `max_connections`."""
    engine = session_factory.kw["bind"]
    if engine.pool.checkedin() > MAX_IDLE_CONNECTION_COUNT:
        await engine.dispose()


def list_resettable_tables():
    """Every table but the one that a migration fills, referenced tables first."""
    return [table for table in Base.metadata.sorted_tables if table is not FishSpecies.__table__]


def build_reset_statement():
    # DELETE on a table with few rows takes microseconds, whereas TRUNCATE recreates the files of each table and index.
    return text(";".join(f"DELETE FROM {table.name}" for table in reversed(list_resettable_tables())))


def build_settings(database_url, data_directory, **fields):
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret="t" * 32,
        data_directory=data_directory,
        billing=DEV_BILLING_SETTINGS,
        **fields,
    )


def create_app_client(app, *, headers=None, **transport_options):
    return AsyncClient(transport=ASGITransport(app, **transport_options), base_url="http://testserver", headers=headers)
