"""The declarative base and the engine."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum

from sqlalchemy import URL, DateTime, Double, Enum, MetaData, Text, func, make_url, select
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, declared_attr, registry

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
# Below the app's 15 s request timeout, so that an overloaded server answers 503 before the client aborts.
POOL_TIMEOUT_SECONDS = 10

SessionFactory = async_sessionmaker[AsyncSession]


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            # VARCHAR instead of a native enum type, so that a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
        },
    )

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, bool]:
        # Fetch generated columns with RETURNING on UPDATE too: an async session cannot load them lazily.
        return {"eager_defaults": True}


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        # Bound parameters hold emails and coordinates, which must not reach the logs.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory on a new engine, and close its connections on exit."""
    engine = create_database_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


@asynccontextmanager
async def begin_connection(
    session_factory: SessionFactory, *, isolation_level: IsolationLevel
) -> AsyncIterator[AsyncConnection]:
    """Yield a connection from the sessions' pool, for a frequent read that needs no ORM entities."""
    engine: AsyncEngine = session_factory.kw["bind"]
    async with engine.connect() as connection:
        yield await connection.execution_options(isolation_level=isolation_level)
        if isolation_level != "AUTOCOMMIT":
            # A rollback would make psycopg discard the connection's prepared statements.
            await connection.commit()


async def acquire_advisory_lock(session: AsyncSession, *, name: str) -> None:
    """Wait for the lock `name` and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
