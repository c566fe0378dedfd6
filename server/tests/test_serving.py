import asyncio
import os
import re
import signal
import subprocess
import sys

import pytest
from sqlalchemy import select, text
from websockets.asyncio.client import connect

from covewatch.clock import SystemClock
from covewatch.lakes.models import Lake
from dev.databases import create_database_if_absent
from dev.providers.http_server import serve_fake_providers
from dev.server_process import LOG_FILE_NAME, list_worker_pids, run_server_process
from tests.hazards.api import post_report, report_hazard
from tests.helpers import WAIT_TIMEOUT_SECONDS, count_status_codes, send_in_parallel
from tests.mail.smtp_server import REFUSED_RECIPIENT, run_smtp_server
from tests.processes import COVEWATCH_COMMAND, build_environment, run_command


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def clock():
    """The fake providers must agree with the clock of the server process."""
    return SystemClock()


@pytest.fixture
def provider_variables(transports):
    with serve_fake_providers(transports) as variables:
        yield variables


@pytest.fixture
def serve_variables(database_url, smtp_server, provider_variables):
    return {
        **provider_variables,
        "DATABASE_URL": database_url,
        "JWT_SECRET": "s" * 32,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "codes@example.com",
    }


@pytest.fixture
def run_serve_command(serve_variables, tmp_path):
    command = [*COVEWATCH_COMMAND, "serve"]
    return lambda **variables: run_command(command, working_directory=tmp_path, **serve_variables | variables)


@pytest.fixture
def worker_count():
    return 2


@pytest.fixture
async def production_client(session_factory, serve_variables, worker_count, tmp_path):
    environment = build_environment(**serve_variables, WORKER_COUNT=str(worker_count))
    command = [*COVEWATCH_COMMAND, "serve"]
    async with run_server_process(command, environment=environment, working_directory=tmp_path) as client:
        yield client


async def sign_in_by_email(client, smtp_server):
    await client.post("/v1/auth/codes", json={"email": "boater@example.com"})
    code = re.search(r"\d{6}", smtp_server.handler.messages[0].get_content()).group()
    response = await client.post("/v1/auth/sessions", json={"email": "boater@example.com", "code": code})
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


async def wait_until_blocking_a_query(session):
    statement = text(
        "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if await session.scalar(statement):
                return
            await asyncio.sleep(0.1)


async def test_serve_signs_in_a_user_through_smtp(production_client, smtp_server):
    await sign_in_by_email(production_client, smtp_server)

    assert (await production_client.get("/v1/me")).json()["email"] == "boater@example.com"


async def test_serve_logs_no_email_token_or_coordinate(production_client, smtp_server, lake, tmp_path):
    await sign_in_by_email(production_client, smtp_server)
    await report_hazard(production_client, lat=45.00123)
    await production_client.get("/v1/lakes?lat=45.00123&lng=-90")
    await production_client.get("/v1/unknown/45.00123")
    await production_client.post("/v1/auth/codes", json={"email": REFUSED_RECIPIENT})

    log = (tmp_path / LOG_FILE_NAME).read_text()
    assert re.search(r"POST /hazards 201.*SMTPRecipientsRefused", log, re.DOTALL)
    assert re.findall(r"@example|eyJ|45\.00123", log) == []


@pytest.mark.parametrize("worker_count", [1])
async def test_report_in_progress_is_answered_after_sigterm(production_client, smtp_server, session, lake, tmp_path):
    await sign_in_by_email(production_client, smtp_server)
    events_url = production_client.base_url.copy_with(scheme="ws", path=f"/v1/lakes/{lake.id}/events")
    websocket = await connect(str(events_url), proxy=None)
    await session.execute(select(Lake).with_for_update())
    report = asyncio.create_task(post_report(production_client))
    await wait_until_blocking_a_query(session)

    os.kill(list_worker_pids(tmp_path)[0], signal.SIGTERM)
    # The socket closes when the shutdown begins.
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    await session.rollback()

    assert (await report).status_code == 201


async def test_two_workers_make_one_forecast_call_for_20_parallel_requests(production_client, transports, lake):
    responses = await send_in_parallel(lambda: production_client.get(f"/v1/lakes/{lake.id}/forecast"), count=20)

    assert (count_status_codes(responses), len(transports["weather"].requests)) == ({200: 20}, 1)


@pytest.mark.parametrize("name", ["JWT_SECRET", "SMTP_HOST"])
def test_serve_refuses_to_start_without_a_required_setting(run_serve_command, name):
    result = run_serve_command(**{name: ""})

    assert (result.returncode, result.stderr) == (1, f"Error: {name} is not set\n")


def test_serve_refuses_to_start_before_the_migrations(run_serve_command, absent_database_url):
    create_database_if_absent(absent_database_url)

    result = run_serve_command(DATABASE_URL=absent_database_url)

    assert result.stderr == "Error: The database schema is out of date. Run: covewatch migrate\n"


def test_worker_does_not_load_the_packages_of_the_importers():
    source = "import sys, covewatch.cli, covewatch.production; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", source], text=True).split()

    assert {"pyogrio", "rasterio", "scipy"} & set(module_names) == set()
