import json
import logging

import pytest
from httpx import AsyncClient
from sqlalchemy.exc import IntegrityError

from covewatch.app import create_app
from covewatch.logs import JsonFormatter, RedactingFormatter, format_redacted_traceback
from dev.providers.transport import FailureMode
from tests.accounts.factories import create_user
from tests.helpers import serve_app
from tests.weather.api import request_forecast

EMAIL = "private@example.com"
PROXY_REQUEST_ID = "0123456789abcdef0123456789abcdef"


@pytest.fixture
def get_log_entry(json_log):
    """Returns a function that parses the latest line of a logger."""
    return lambda name: [entry for entry in map(json.loads, json_log.text.splitlines()) if entry["logger"] == name][-1]


async def test_access_log_has_the_route_template_instead_of_the_url(client, lake, get_log_entry):
    await client.get(f"/v1/lakes/{lake.id}/hazards?sinceRevision=7")

    entry = get_log_entry("covewatch.access")
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/lakes/{lake_id}/hazards", 200)


@pytest.mark.parametrize("logger_name", ["covewatch.access", "covewatch.upstream.cache"])
async def test_each_line_of_a_request_has_the_id_of_its_response(client, lake, transports, get_log_entry, logger_name):
    transports["weather"].failure_mode = FailureMode.UNAVAILABLE

    response = await request_forecast(client, lake)

    assert get_log_entry(logger_name)["request_id"] == response.headers["X-Request-Id"]


async def test_each_request_gets_its_own_id(client):
    first_response, second_response = await client.get("/health"), await client.get("/health")

    assert first_response.headers["X-Request-Id"] != second_response.headers["X-Request-Id"]


@pytest.mark.parametrize(("received_id", "is_adopted"), [(PROXY_REQUEST_ID, True), (EMAIL, False), ("a" * 37, False)])
async def test_only_a_well_formed_request_id_is_adopted(client, received_id, is_adopted):
    response = await client.get("/health", headers={"X-Request-Id": received_id})

    assert (response.headers["X-Request-Id"] == received_id) is is_adopted


async def test_stack_of_an_unexpected_exception_has_the_id_of_its_response(settings, providers, get_log_entry):
    app = create_app(settings, providers)

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError

    async with serve_app(app) as address, AsyncClient(trust_env=False) as client:
        response = await client.get(f"http://{address}/failure")

    entry = get_log_entry("uvicorn.error")
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert entry["exception"].endswith("builtins.RuntimeError")


@pytest.mark.parametrize("formatter", [RedactingFormatter(), JsonFormatter()], ids=["text", "json"])
async def test_database_error_is_logged_by_type_without_its_values(session, formatter):
    await create_user(session, email=EMAIL)
    with pytest.raises(IntegrityError) as error_info:
        await create_user(session, email=EMAIL)
    record = logging.makeLogRecord({"exc_info": (error_info.type, error_info.value, error_info.tb)})

    text = formatter.format(record)

    assert "psycopg.errors.UniqueViolation" in text
    assert EMAIL not in text


def test_exception_group_is_logged_with_the_types_of_its_members():
    text = format_redacted_traceback(ExceptionGroup(EMAIL, [KeyError(EMAIL)]))

    assert "builtins.KeyError" in text
    assert EMAIL not in text
