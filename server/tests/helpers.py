import asyncio
import socket
from collections import Counter
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime, timedelta

import uvicorn
from sqlalchemy import event, func, select, text

from covewatch.database import Base

WAIT_TIMEOUT_SECONDS = 60
FILES_PER_PHOTO = 2


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def get_status_and_field_names(response):
    return response.status_code, list(response.json()["fieldErrors"])


def format_local_time(local_time):
    return f"{datetime.fromisoformat(local_time['utc']) + timedelta(minutes=local_time['utcOffsetMinutes']):%H:%M}"


def format_local_range(time_range):
    return f"{format_local_time(time_range['start'])}-{format_local_time(time_range['end'])}"


def count_photo_files(settings):
    return len(list(settings.data_directory.rglob("*.jpg")))


def get_item_ids(page):
    return [item["id"] for item in page["items"]]


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


async def send_in_parallel(send_request, *, count):
    return await asyncio.gather(*(send_request() for _ in range(count)))


async def fetch_all_pages(client, path):
    pages = [(await client.get(path)).raise_for_status().json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append((await client.get(path, params={"cursor": cursor})).raise_for_status().json())
    return pages


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def dump_database(session):
    selects = " UNION ALL ".join(f"SELECT {name}::text FROM {name}" for name in Base.metadata.tables)
    return "\n".join(await session.scalars(text(selects)))


def get_engine(app):
    return app.state.session_factory.kw["bind"].sync_engine


@contextmanager
def listen_to_engine(app, event_name, listener):
    event.listen(get_engine(app), event_name, listener)
    try:
        yield
    finally:
        event.remove(get_engine(app), event_name, listener)


@contextmanager
def record_statements(app):
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with listen_to_engine(app, "before_cursor_execute", append_statement):
        yield statements


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if predicate():
                return
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, and yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve(sockets=[listener]))
        try:
            await wait_until(lambda: server.started)
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
