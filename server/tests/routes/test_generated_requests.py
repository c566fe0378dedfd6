"""No request may get a 5xx, or a response that `openapi.json` does not describe."""

import asyncio
import os
from dataclasses import replace
from urllib.parse import quote

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from covewatch.openapi_export import OPENAPI_PATH
from tests.billing.api import sign_body
from tests.routes.table import ROUTES

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("SCHEMATHESIS_SEED", "1"))

# The clients send real tokens.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]

# Values that random generation rarely combines with an otherwise valid request.
EXTREME_NUMBERS = [float("nan"), float("inf"), 1e308, 5e-324, 2**31, -(2**63) - 1, 10**400]
EXTREME_STRINGS = ["a\x00b", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"]
EXTREME_PARAMETERS = ["a\x00b", "NaN", "1e308", "5e-324", "9" * 30, "9999-12-31"]
EXTREME_PATH_SEGMENTS = ["a\x00b", "9" * 30]


def get_operation(route):
    return SCHEMA[route.path][route.method]


DOCUMENTED_ROUTES = [route for route in ROUTES if route.path in SCHEMA.raw_schema["paths"]]
ROUTES_WITH_BODY = [route for route in DOCUMENTED_ROUTES if get_operation(route).body]
ROUTES_WITH_QUERY = [route for route in DOCUMENTED_ROUTES if get_operation(route).query]
ROUTES_WITH_INPUT = [
    route for route in DOCUMENTED_ROUTES if route in ROUTES_WITH_BODY or list(get_operation(route).iter_parameters())
]


def generate_extreme_json(value):
    """Yield copies of `value` in which one number or string is extreme."""
    if isinstance(value, dict):
        for name, item in value.items():
            yield from (value | {name: variant} for variant in generate_extreme_json(item))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_extreme_json(value[0]))
    elif isinstance(value, int | float):
        yield from EXTREME_NUMBERS
    else:
        yield from [*EXTREME_STRINGS, "\ud800", float("nan"), 10**400]


def generate_extreme_requests(route):
    """Yield a route and path values for each extreme value of each input."""
    operation = get_operation(route)
    for parameter in operation.path_parameters:
        yield from ((route, {parameter.name: quote(value)}) for value in EXTREME_PATH_SEGMENTS)
    for value in EXTREME_PARAMETERS:
        yield from ((replace(route, query=route.query | {parameter.name: value}), {}) for parameter in operation.query)
        yield from ((replace(route, form=route.form | {name: value}), {}) for name in route.form or {})
    yield from ((replace(route, json=body), {}) for body in generate_extreme_json(route.json or {}))


def get_path_values(api, route):
    ids = api.ids_by_role[route.allowed_role]
    return {parameter.name: ids[parameter.name] for parameter in get_operation(route).path_parameters}


def check_response(api, route, response):
    get_operation(route).Case(path_parameters=get_path_values(api, route)).validate_response(response, checks=CHECKS)


async def check_extreme_requests(api, route):
    for extreme_route, path_values in generate_extreme_requests(route):
        response = await api.send_request(extreme_route, route.allowed_role, path_values=path_values)
        check_response(api, route, response)
        if route.method == "POST" and response.is_success:
            # The next request would otherwise be a replay.
            api.restore_snapshot()


async def send_case(client, case):
    """Serialize `case` as Schemathesis does, and send it in process."""
    request = requests.Request(**case.as_transport_kwargs(base_url=str(client.base_url))).prepare()
    headers = {"Content-Type": request.headers.get("Content-Type", "")}
    if isinstance(request.body, bytes):
        headers |= sign_body(request.body.decode(errors="replace"))
    return await client.request(request.method, request.url, content=request.body, headers=headers)


async def check_generated_cases(api, route, mode):
    """Send the cases as a user who is allowed to, and for records that exist, so that they reach the service."""
    client, loop = api.clients_by_role[route.allowed_role], asyncio.get_running_loop()

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(get_operation(route).as_strategy(mode, path_parameters=get_path_values(api, route)))
    def check_case(case):
        response = asyncio.run_coroutine_threadsafe(send_case(client, case), loop).result()
        case.validate_response(response, checks=CHECKS)

    await asyncio.to_thread(check_case)


@pytest.mark.parametrize("route", DOCUMENTED_ROUTES, ids=str)
async def test_response_to_the_valid_request_conforms(api, route):
    response = await api.send_request(route, route.allowed_role)

    check_response(api, route, response.raise_for_status())


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT, ids=str)
async def test_responses_to_extreme_values_conform(api, route):
    await check_extreme_requests(api, route)


@pytest.mark.parametrize("route", ROUTES_WITH_BODY + ROUTES_WITH_QUERY, ids=str)
async def test_responses_to_generated_valid_input_conform(api, route):
    await check_generated_cases(api, route, GenerationMode.POSITIVE)


@pytest.mark.parametrize("route", ROUTES_WITH_BODY, ids=str)
async def test_responses_to_generated_invalid_bodies_conform(api, route):
    await check_generated_cases(api, route, GenerationMode.NEGATIVE)
