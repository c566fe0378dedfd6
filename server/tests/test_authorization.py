import pytest

from tests.billing.api import expire_subscription
from tests.hazards.api import build_report, fetch_delta
from tests.helpers import get_status_and_code
from tests.photos.factories import build_jpeg

AUTHOR_REQUESTS = [
    ("PATCH", "/v1/hazards/{id}", {"json": {"note": "Edited"}}),
    ("DELETE", "/v1/hazards/{id}", {}),
    ("PUT", "/v1/hazards/{id}/photo", {"files": {"file": build_jpeg()}}),
    ("DELETE", "/v1/hazards/{id}/photo", {}),
]
MODERATOR_REQUESTS = [
    ("GET", "/v1/moderation/queue", {}),
    ("GET", "/v1/moderation/hidden", {}),
    ("POST", "/v1/moderation/hazards/{id}/decisions", {"json": {"decision": "hide"}}),
    ("POST", "/v1/moderation/fuel-reports/{id}/decisions", {"json": {"decision": "hide"}}),
    ("GET", "/v1/moderation/lakes/{lakeId}", {}),
    ("PATCH", "/v1/moderation/lakes/{lakeId}", {"json": {"supported": True}}),
    ("PUT", "/v1/moderation/lakes/{lakeId}/gauge", {"json": {"siteId": "USGS-1", "parameterCode": "62614"}}),
    ("DELETE", "/v1/moderation/lakes/{lakeId}/gauge", {}),
    ("POST", "/v1/moderation/lakes/{lakeId}/level-readings", {"json": {"levelFt": 400, "source": "Dam"}}),
    ("POST", "/v1/moderation/lakes/{lakeId}/gauge-tests", {"json": {}}),
    ("POST", "/v1/moderation/lakes/{lakeId}/marinas", {"json": {}}),
    ("PUT", "/v1/moderation/lakes/{lakeId}/marinas/{id}", {"json": {}}),
    ("DELETE", "/v1/moderation/lakes/{lakeId}/marinas/{id}", {}),
    ("POST", "/v1/moderation/lakes/{lakeId}/zones", {"json": {}}),
    ("PUT", "/v1/moderation/lakes/{lakeId}/zones/{id}", {"json": {}}),
    ("DELETE", "/v1/moderation/lakes/{lakeId}/zones/{id}", {}),
]
PRO_REQUESTS = [
    ("GET", "/v1/lakes/{lakeId}/zones", {}),
    ("GET", "/v1/lakes/{lakeId}/day-outlook", {}),
    ("POST", "/v1/day-plans", {"json": {}}),
    ("GET", "/v1/lakes/{lakeId}/offline-pack", {}),
    ("GET", "/v1/lakes/{lakeId}/offline-pack/data", {}),
]
USER_REQUESTS = [
    ("DELETE", "/v1/auth/sessions/current", {}),
    ("GET", "/v1/me", {}),
    ("PATCH", "/v1/me", {"json": {"displayName": "Guest"}}),
    ("DELETE", "/v1/me", {}),
    ("GET", "/v1/me/hazards", {}),
    ("POST", "/v1/hazards", {"json": build_report()}),
    ("POST", "/v1/hazards/{id}/votes", {"json": {"kind": "confirm"}}),
    ("GET", "/v1/me/subscription", {}),
    ("POST", "/v1/billing/checkout-sessions", {"json": {"plan": "pro_monthly"}}),
    ("POST", "/v1/billing/portal-sessions", {}),
    ("POST", "/v1/marinas/{id}/fuel-reports", {"json": {}}),
    ("POST", "/v1/fuel-reports/{id}/flags", {}),
    ("GET", "/v1/day-plans", {}),
    ("GET", "/v1/fish-ids", {}),
    ("POST", "/v1/fish-ids", {}),
    ("GET", "/v1/fish-ids/quota", {}),
    ("GET", "/v1/catches", {}),
    ("POST", "/v1/catches", {"json": {}}),
    ("GET", "/v1/catches/summary", {}),
    ("GET", "/v1/me/alert-settings", {}),
    ("PUT", "/v1/me/alert-settings", {"json": {}}),
    ("PUT", "/v1/me/alert-position", {"json": {}}),
    ("POST", "/v1/me/device-tokens", {"json": {}}),
    ("DELETE", "/v1/me/device-tokens/current", {}),
]


@pytest.mark.parametrize(
    ("method", "path", "options"), USER_REQUESTS + PRO_REQUESTS + AUTHOR_REQUESTS + MODERATOR_REQUESTS
)
async def test_guest_must_sign_in(client, hazard, method, path, options):
    response = await client.request(method, path.format_map(hazard), **options)

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


@pytest.mark.parametrize(("method", "path", "options"), PRO_REQUESTS)
async def test_free_user_needs_pro(author_client, supported_lake, method, path, options):
    response = await author_client.request(method, path.format(lakeId=supported_lake.id), **options)

    assert get_status_and_code(response) == (403, "pro_required")


@pytest.mark.parametrize(("method", "path", "options"), PRO_REQUESTS)
async def test_lapsed_user_needs_pro(pro_client, supported_lake, method, path, options):
    await expire_subscription(pro_client)

    response = await pro_client.request(method, path.format(lakeId=supported_lake.id), **options)

    assert get_status_and_code(response) == (403, "pro_required")


@pytest.mark.parametrize("role", ["other_user", "moderator"])
@pytest.mark.parametrize(("method", "path", "options"), AUTHOR_REQUESTS)
async def test_only_the_author_can_change_a_hazard(clients_by_role, lake, hazard, role, method, path, options):
    response = await clients_by_role[role].request(method, path.format_map(hazard), **options)

    assert response.status_code == 403
    assert (await fetch_delta(clients_by_role[role], lake))["items"] == [hazard]


@pytest.mark.parametrize(("method", "path", "options"), MODERATOR_REQUESTS)
async def test_only_a_moderator_can_moderate(author_client, hazard, method, path, options):
    assert (await author_client.request(method, path.format_map(hazard), **options)).status_code == 403


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/dev/sessions"),
        ("GET", "/dev/mail"),
        ("GET", "/dev/push"),
        ("PUT", "/dev/subscription"),
        ("POST", "/dev/billing/checkout"),
        ("PUT", "/dev/providers/weather"),
        ("GET", "/dev/providers/fishId"),
    ],
)
async def test_production_app_has_no_dev_routes(client, method, path):
    assert (await client.request(method, path)).status_code == 404


async def test_production_app_allows_no_browser_origin(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
