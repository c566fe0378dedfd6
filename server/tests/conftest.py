"""Tests run on a temporary database with real commits, because a rollback cannot exercise locks or NOTIFY."""

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from covewatch.app import create_app
from covewatch.database import Base, open_session_factory
from covewatch.providers import Providers
from covewatch.settings import Settings
from dev.databases import create_temporary_database
from tests.fakes.clock import FakeClock
from tests.fakes.mail import FakeMailSender


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("covewatch_test") as url:
        yield url


@pytest.fixture(scope="session")
async def shared_session_factory(database_url):
    async with open_session_factory(database_url) as factory:
        yield factory


@pytest.fixture
async def session_factory(shared_session_factory):
    """A session factory on an empty database."""
    async with shared_session_factory.begin() as session:
        await session.execute(text(f"TRUNCATE {', '.join({'users', *Base.metadata.tables})} CASCADE"))
    return shared_session_factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def providers(clock, mail_sender):
    return Providers(clock=clock, mail_sender=mail_sender)


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(_env_file=None, database_url=database_url, jwt_secret="t" * 32, data_directory=tmp_path / "data")


@pytest.fixture
async def app(settings, providers, session_factory):
    app = create_app(settings, providers)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    """A guest's HTTP client."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client
