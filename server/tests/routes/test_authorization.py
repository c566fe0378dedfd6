import json

import pytest
from fastapi.routing import iter_route_contexts
from websockets.asyncio.client import connect

from covewatch.production import create_production_app
from tests.helpers import serve_app
from tests.processes import write_production_env_file
from tests.routes.populated_api import create_app_with_fakes
from tests.routes.table import ALLOWED, HTTP_ROUTES, ROLES, ROUTES

WEBSOCKET_ROUTES = [route for route in ROUTES if route.method == "WEBSOCKET"]


async def collect_outcomes(api, route):
    """Send the request as each role, from the same state. A refused write that changes a row matches no outcome."""
    outcomes_by_role = {}
    for role in ROLES:
        response = await api.send_request(route, role)
        outcome = ALLOWED if response.is_success else f"{response.status_code} {response.json()['code']}"
        if route.method != "GET" and response.is_success:
            api.restore_snapshot()
        elif route.method != "GET" and (table_names := api.list_changed_tables()):
            outcome += f", but changed {table_names}"
        outcomes_by_role[role] = outcome
    return outcomes_by_role


def list_route_labels(app):
    """Unlike the OpenAPI document, this includes WebSockets and routes with `include_in_schema=False`."""
    return sorted(
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in (route.methods or {"WEBSOCKET"}) - {"HEAD"}
    )


@pytest.fixture(scope="module")
async def server_address(shared_api):
    async with serve_app(create_app_with_fakes(shared_api.app.state.settings)) as address:
        yield address


@pytest.fixture
def production_app(empty_environment, tmp_path):
    write_production_env_file(tmp_path)
    return create_production_app()


def test_table_has_every_route_of_the_production_app(production_app):
    assert sorted(route.label for route in ROUTES) == list_route_labels(production_app)


def test_production_app_has_no_dev_route(production_app):
    assert [label for label in list_route_labels(production_app) if "/dev/" in f"{label}/"] == []


@pytest.mark.parametrize("route", HTTP_ROUTES, ids=str)
async def test_each_role_gets_the_outcome_in_the_table(api, route):
    assert await collect_outcomes(api, route) == route.outcomes_by_role


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", WEBSOCKET_ROUTES, ids=str)
async def test_every_role_can_subscribe_to_revisions(api, server_address, route, role):
    url = f"ws://{server_address}{route.path.format_map(api.ids_by_role[role])}"
    headers = [header for header in api.clients_by_role[role].headers.items() if header[0] == "authorization"]

    async with connect(url, additional_headers=headers, proxy=None) as websocket:
        assert list(json.loads(await websocket.recv())) == ["revision"]


async def test_no_browser_origin_is_allowed(api):
    response = await api.clients_by_role["guest"].get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
