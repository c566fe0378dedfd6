"""Alembic's entry point. It runs for `covewatch migrate` and for the `alembic` command."""

from importlib import import_module
from pathlib import Path

from alembic import context
from alembic.runtime.environment import NameFilterParentNames, NameFilterType
from sqlalchemy import NullPool, create_engine

import covewatch
from covewatch.database import Base, build_engine_url
from covewatch.database_admin import create_extensions
from covewatch.settings import DatabaseSettings, load_settings

POSTGIS_TABLE_NAME = "spatial_ref_sys"


def import_models() -> None:
    """Register the tables of every feature package on `Base.metadata`."""
    for path in Path(covewatch.__file__).parent.glob("*/models.py"):
        import_module(f"covewatch.{path.parent.name}.models")


def is_application_object(name: str | None, object_type: NameFilterType, _parent_names: NameFilterParentNames) -> bool:
    return (object_type, name) != ("table", POSTGIS_TABLE_NAME)


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
    create_extensions(database_url)
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata, include_name=is_application_object)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
