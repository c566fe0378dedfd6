"""Disposable databases for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from covewatch.database_admin import create_database_if_absent, drop_database, migrate_database
from covewatch.settings import load_settings
from dev.settings import DevSettings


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
