"""Tests run on a temporary database with real commits, because a rollback cannot exercise locks or NOTIFY."""

import asyncio
import gc
import os
import socket
from datetime import datetime
from pathlib import Path

import pytest
from httpx import ASGITransport, AsyncClient, Response

from covewatch.accounts.models import UserRole
from covewatch.app import create_app, create_unconfigured_app, set_app_state
from covewatch.auth.sessions import create_session_token
from covewatch.database import open_session_factory
from covewatch.database_admin import drop_database
from covewatch.logs import JsonFormatter, build_logging_config
from covewatch.production import GC_ALLOCATION_THRESHOLD
from covewatch.providers import create_providers
from dev.databases import build_unique_database_url
from dev.providers.fakes import create_fake_transports
from tests.accounts.factories import create_user
from tests.app_setup import build_reset_statement, build_settings, create_test_database
from tests.billing.api import send_event
from tests.fakes.clock import FakeClock
from tests.fakes.fish_identifier import FakeFishIdentifier
from tests.fakes.mail import FakeMailSender
from tests.fakes.push import FakePushSender
from tests.hazards.api import post_vote, report_hazard
from tests.lakes.factories import create_lake
from tests.marinas.factories import create_marina
from tests.processes import list_variable_names
from tests.weather.responses import build_calm_body

RESET_STATEMENT = build_reset_statement()


def pytest_configure():
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def pytest_collection_finish():
    # Otherwise each full collection traverses all imported modules and collected tests.
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    with create_test_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_session_factory(database_url):
    async with open_session_factory(database_url) as factory:
        yield factory


@pytest.fixture
async def session_factory(shared_session_factory):
    """A session factory on a database that has only the rows of its migrations."""
    async with shared_session_factory.begin() as session:
        await session.execute(RESET_STATEMENT)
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
def transports(clock):
    return create_fake_transports(clock)


@pytest.fixture
def forecast_body(transports):
    """The body that the provider returns, which a test may change. `START_TIME` is 07:00 on its second day."""
    body = build_calm_body(datetime.fromisoformat("2026-05-31T00:00-05:00"))
    transports["weather"].build_response = lambda _request: Response(200, json=body)
    return body


@pytest.fixture
def fish_identifier():
    return FakeFishIdentifier()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def providers(settings, clock, mail_sender, fish_identifier, push_sender, transports):
    return create_providers(
        settings,
        clock=clock,
        mail_sender=mail_sender,
        fish_identifier=fish_identifier,
        push_sender=push_sender,
        transports=transports,
    )


@pytest.fixture
def settings(database_url, tmp_path):
    return build_settings(database_url, tmp_path / "data")


@pytest.fixture(scope="session")
def shared_app():
    """FastAPI analyses every route for each new instance, which costs more than most tests."""
    return create_unconfigured_app()


@pytest.fixture(scope="session")
async def app_session_factory(database_url):
    """The app has its own engine, so that a test can count its statements and connections."""
    async with open_session_factory(database_url) as factory:
        yield factory


@pytest.fixture
def app(shared_app, app_session_factory, settings, providers, session_factory):
    """The shared instance with this test's settings and providers. It runs no jobs and no revision listener."""
    set_app_state(shared_app, settings, providers)
    shared_app.state.session_factory = app_session_factory
    return shared_app


@pytest.fixture
async def isolated_app(settings, providers, session_factory):
    """A new instance, started as in production. A test may add routes to it."""
    app = create_app(settings, providers)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    """A guest's HTTP client."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


@pytest.fixture
def create_user_client(app, settings, session_factory, clock):
    """Returns a function that creates a user with the given columns, and returns their signed-in HTTP client."""

    async def create_client(**columns):
        async with session_factory() as session:
            user = await create_user(session, **columns)
            now = clock.get_current_time()
            token = await create_session_token(session, secret=settings.jwt_secret, user_id=user.id, now=now)
            await session.commit()
        headers = {"Authorization": f"Bearer {token}"}
        return AsyncClient(transport=ASGITransport(app), base_url="http://testserver", headers=headers)

    return create_client


@pytest.fixture
async def author_client(create_user_client):
    return await create_user_client(email="author@example.com", display_name="Avery")


@pytest.fixture
async def other_user_client(create_user_client):
    return await create_user_client()


@pytest.fixture
async def moderator_client(create_user_client):
    return await create_user_client(email="moderator@example.com", role=UserRole.MODERATOR)


@pytest.fixture
async def pro_client(create_user_client):
    client = await create_user_client()
    await send_event(client)
    return client


@pytest.fixture
def clients_by_role(client, author_client, other_user_client, moderator_client):
    return {"guest": client, "author": author_client, "other_user": other_user_client, "moderator": moderator_client}


@pytest.fixture
async def lake(session):
    return await create_lake(session)


@pytest.fixture
async def supported_lake(session):
    return await create_lake(session, supported=True)


@pytest.fixture
async def marina(session, lake):
    return await create_marina(session, lake=lake)


@pytest.fixture
async def hazard(lake, author_client):
    """The JSON of a rock that `author_client` reported on `lake`."""
    return await report_hazard(author_client)


@pytest.fixture
def cast_votes(create_user_client):
    """Returns a function that votes in parallel as `count` new users, and returns the responses."""

    async def cast_parallel_votes(hazard, kind, *, count):
        clients = [await create_user_client() for _ in range(count)]
        responses = await asyncio.gather(*(post_vote(client, hazard, kind) for client in clients))
        return [response.raise_for_status() for response in responses]

    return cast_parallel_votes


@pytest.fixture
async def auto_hidden_hazard(hazard, cast_votes):
    await cast_votes(hazard, "flag", count=3)
    return hazard


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections, because its socket is bound but does not listen."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def absent_database_url():
    """The URL of a database that the test may create. It is dropped afterwards."""
    url = build_unique_database_url("covewatch_test")
    yield url
    drop_database(url)


@pytest.fixture
def sample_data_directory():
    if not os.environ.get("SAMPLE_DATA_DIRECTORY"):
        pytest.skip("SAMPLE_DATA_DIRECTORY is not set")
    return Path(os.environ["SAMPLE_DATA_DIRECTORY"])


@pytest.fixture
def empty_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in list_variable_names():
        monkeypatch.delenv(name, raising=False)


@pytest.fixture
def json_log(caplog):
    """Captures what the production configuration would write."""
    config = build_logging_config("json")
    caplog.set_level(config["root"]["level"])
    caplog.set_level(config["loggers"]["covewatch"]["level"], logger="covewatch")
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield caplog
    caplog.handler.setFormatter(default_formatter)
