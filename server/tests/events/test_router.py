"""Writes go to the `app` fixture and sockets to a second instance, so every event crosses PostgreSQL."""

import asyncio
import json
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from covewatch.app import create_app
from covewatch.events.listener import APPLICATION_NAME
from covewatch.hazards.revisions import reserve_revisions
from tests.hazards.api import delete_hazard, post_vote, report_hazard
from tests.helpers import WAIT_TIMEOUT_SECONDS, get_engine, serve_app, wait_until


@pytest.fixture
def second_app(settings, providers, session_factory):
    return create_app(settings, providers)


@pytest.fixture
async def connect_to_lake(second_app):
    async with serve_app(second_app) as address:
        yield lambda lake_id: connect(f"ws://{address}/v1/lakes/{lake_id}/events", proxy=None)


@pytest.fixture
async def websocket(connect_to_lake, lake, hazard):
    """A subscriber that has received revision 1."""
    async with connect_to_lake(lake.id) as websocket:
        await receive_event(websocket)
        yield websocket


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def terminate_listener_connections(session):
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = :name"
    )
    return (await session.scalars(statement, {"name": APPLICATION_NAME})).all()


async def test_connection_starts_with_the_current_revision(connect_to_lake, lake, hazard):
    async with connect_to_lake(lake.id) as websocket:
        assert await receive_event(websocket) == {"revision": 1}


async def test_empty_lake_starts_with_revision_zero(connect_to_lake, lake):
    async with connect_to_lake(lake.id) as websocket:
        assert await receive_event(websocket) == {"revision": 0}


async def test_report_reaches_a_subscriber(websocket, author_client):
    await report_hazard(author_client)

    assert await receive_event(websocket) == {"revision": 2}


async def test_vote_reaches_a_subscriber(websocket, other_user_client, hazard):
    await post_vote(other_user_client, hazard, "confirm")

    assert await receive_event(websocket) == {"revision": 2}


async def test_deletion_reaches_a_subscriber(websocket, author_client, hazard):
    await delete_hazard(author_client, hazard)

    assert await receive_event(websocket) == {"revision": 2}


async def test_rolled_back_change_sends_no_event(websocket, author_client, session, lake):
    await reserve_revisions(session, lake_ids=[lake.id] * 50)
    await session.rollback()

    await report_hazard(author_client)

    assert await receive_event(websocket) == {"revision": 2}


async def test_client_messages_are_ignored(websocket, author_client):
    await websocket.send("hello")
    await websocket.send(b"\x00")

    await report_hazard(author_client)

    assert await receive_event(websocket) == {"revision": 2}


async def test_subscriber_catches_up_after_the_listener_reconnects(websocket, author_client, session):
    await report_hazard(author_client)
    await receive_event(websocket)
    assert any(await terminate_listener_connections(session))

    await report_hazard(author_client)

    assert await receive_event(websocket) == {"revision": 3}


async def test_open_socket_holds_no_database_connection(second_app, websocket):
    assert get_engine(second_app).pool.checkedout() == 0


async def test_disconnect_ends_the_subscription(second_app, websocket, lake):
    assert second_app.state.broadcaster.list_lake_ids() == [lake.id]

    await websocket.close()

    await wait_until(lambda: second_app.state.broadcaster.list_lake_ids() == [])


async def test_unknown_lake_refuses_the_handshake(connect_to_lake):
    with pytest.raises(InvalidStatus, match="HTTP 404"):
        await connect_to_lake(uuid4())
